import type { Dish } from '@tracker/core/dishes/dish';
import { mostAlikeFirst, searchDishes } from '@tracker/core/dishes/find-dishes';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useLocale, useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { PhotoTile } from '../../ui/photo-tile';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const SHOWN = 12;

interface MergeSheetProps {
  dish: Dish;
  onMerge: (kept: Dish) => unknown;
  onClose: () => void;
}

export function MergeSheet({ dish, onMerge, onClose }: MergeSheetProps) {
  const { common, logging: t } = useMessages();
  const dishes = useLive(useDiary().dishes.all());
  const [kept, setKept] = useState<Dish>();
  const others =
    dishes &&
    mostAlikeFirst(
      dishes.filter(({ id }) => id !== dish.id),
      dish,
    );
  return (
    <Sheet title={t.dish.merge} onClose={onClose}>
      {kept ? (
        <>
          <Text color="muted">{t.dish.mergeMessage(dish.name, kept.name)}</Text>
          <Stack gap="sm">
            <Button label={t.dish.mergeConfirm} onPress={() => onMerge(kept)} />
            <Button variant="plain" label={common.back} onPress={() => setKept(undefined)} />
          </Stack>
        </>
      ) : (
        others && <DishChoice dishes={others} onChoose={setKept} />
      )}
    </Sheet>
  );
}

function DishChoice({ dishes, onChoose }: { dishes: readonly Dish[]; onChoose: (dish: Dish) => void }) {
  const { messages, format } = useLocale();
  const t = messages.logging;
  const [query, setQuery] = useState('');
  const found = searchDishes(dishes, query, SHOWN).slice(0, SHOWN);
  return (
    <>
      <SearchField label={t.dishes.search} value={query} onChangeText={setQuery} />
      {found.length === 0 && <Text color="muted">{t.dish.noOther}</Text>}
      <List>
        {found.map((dish) => (
          <ListRow
            key={dish.id}
            title={dish.name}
            detail={`${format.kcal(mealTotals(dish.items).kcal)} · ${t.dishes.used(dish.timesUsed)}`}
            leading={<PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={44} />}
            onPress={() => onChoose(dish)}
          />
        ))}
      </List>
    </>
  );
}

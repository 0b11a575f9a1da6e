import { dishEntry, foodEntry, type PlateEntry } from '@tracker/core/logging/plate';
import type { FoodSection } from '@tracker/core/logging/shelves';
import { mealTotals } from '@tracker/core/nutrition/totals';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useLocale, useMessages } from '../../i18n/locale';
import { Button, IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { useFoodDetail } from './use-food-detail';

export interface Picking {
  choose: (entry: PlateEntry) => void;
  has: (key: string) => boolean;
  /** Absent when only one thing can be picked. */
  toggle?: (entry: PlateEntry) => void;
}

/** Enough to find the dish, and few enough that the plain food is still above the keyboard. */
const FIRST_DISHES = 3;

interface FoodSectionsProps {
  sections: readonly FoodSection[];
  picking: Picking;
}

export function FoodSections({ sections, picking }: FoodSectionsProps) {
  return sections.map((section) => <SectionRows key={section.title ?? ''} {...section} picking={picking} />);
}

function SectionRows({ title, dishes = [], foods = [], picking }: FoodSection & { picking: Picking }) {
  const { messages, format, volumeUnit } = useLocale();
  const t = messages.logging;
  const detailOf = useFoodDetail();
  const [showsAll, setShowsAll] = useState(false);
  const shownDishes = showsAll ? dishes : dishes.slice(0, FIRST_DISHES);

  const rowProps = (name: string, entry: PlateEntry) => ({
    title: name,
    onPress: () => picking.choose(entry),
    trailing: picking.toggle && (
      <AddToggle name={name} added={picking.has(entry.key)} onPress={() => picking.toggle?.(entry)} />
    ),
  });

  return (
    <Stack>
      {title && (
        <Text variant="label" color="muted" level={2}>
          {t.search.sections[title]}
        </Text>
      )}
      <List>
        {shownDishes.map((dish) => (
          <ListRow
            key={dish.id}
            {...rowProps(dish.name, dishEntry(dish))}
            detail={`${format.kcal(mealTotals(dish.items).kcal)} · ${t.dishes.used(dish.timesUsed)}`}
            leading={<PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={44} />}
          />
        ))}
        {foods.map((food) => (
          <ListRow
            key={food.foodRef}
            {...rowProps(food.name, foodEntry(food, volumeUnit))}
            detail={detailOf(food)}
          />
        ))}
      </List>
      {shownDishes.length < dishes.length && (
        <Button
          compact
          variant="plain"
          label={t.search.allDishes(dishes.length - shownDishes.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}

function AddToggle({ name, added, onPress }: { name: string; added: boolean; onPress: () => void }) {
  const t = useMessages().logging.search;
  return added ? (
    <IconButton icon={Check} color="onAction" fill="action" label={t.takeOff(name)} onPress={onPress} />
  ) : (
    <IconButton icon={Plus} color="action" fill="panel" label={t.add(name)} onPress={onPress} />
  );
}

import type { Drink } from '@tracker/core/water/drinks';
import Trash from 'lucide-react-native/icons/trash';
import { useDiary } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { List, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';

export function DrinksSheet({ drinks, onClose }: { drinks: readonly Drink[]; onClose: () => void }) {
  const { water: t } = useMessages().today;
  const format = useFormat();
  const navigation = useAppNavigation();
  const diary = useDiary();

  async function remove(id: string) {
    const entry = await diary.water.byId(id);
    if (!entry) return;
    await diary.water.remove(id);
    showToast({ message: t.removed(format.volume(entry.volumeMl)), undo: () => diary.water.put(entry) });
  }

  function openMeal(mealId: string) {
    onClose();
    navigation.navigate('MealEditor', { mealId });
  }

  return (
    <Sheet title={t.drinks} onClose={onClose}>
      {drinks.length === 0 && <Text color="muted">{t.noDrinks}</Text>}
      <List>
        {drinks.map(({ id, at, volumeMl, inMeal }) => {
          const row = { detail: format.time(at), value: format.volume(volumeMl) };
          return inMeal ? (
            <ListRow key={id} {...row} title={inMeal.name} onPress={() => openMeal(inMeal.mealId)} />
          ) : (
            <ListRow
              key={id}
              {...row}
              title={t.title}
              trailing={
                <IconButton
                  icon={Trash}
                  color="muted"
                  label={t.remove(row.value, row.detail)}
                  onPress={() => remove(id)}
                />
              }
            />
          );
        })}
      </List>
    </Sheet>
  );
}

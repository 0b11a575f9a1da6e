import { type Dish, dishSchema } from '@tracker/core/dishes/dish';
import type { MealItem } from '@tracker/core/meals/meal-item';
import { useState } from 'react';
import { deleteDish, editDish, mergeDishInto } from '../../data/actions/edit-dishes';
import type { Undo } from '../../data/actions/undoably';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useDiscardGuard } from '../../ui/discard-guard';
import { showToast } from '../../ui/toast-store';

export function useDishEditor(dish: Dish) {
  const t = useMessages().logging;
  const diary = useDiary();
  const navigation = useAppNavigation();
  const [changes, setChanges] = useState<{ name?: string; items?: MealItem[] }>({});
  const { name = dish.name, items = dish.items } = changes;
  const hasChanges = name !== dish.name || items !== dish.items;
  const hasName = dishSchema.shape.name.safeParse(name).success;
  const { guard, release } = useDiscardGuard(hasChanges);

  function leave(message: string, { undo }: { undo: Undo }) {
    release();
    navigation.goBack();
    showToast({ message, undo });
  }

  return {
    name,
    items,
    hasChanges,
    hasName,
    guard,
    canSave: hasName && dishSchema.shape.items.safeParse(items).success,
    setName: (name: string) => setChanges((earlier) => ({ ...earlier, name })),
    setItems: (items: MealItem[]) => setChanges((earlier) => ({ ...earlier, items })),
    setFavourite: (favourite: boolean) => editDish(diary, dish.id, { favourite }),
    save: async () => {
      await editDish(diary, dish.id, changes);
      setChanges({});
      showToast({ message: t.dish.saved });
    },
    remove: async () => leave(t.deleted(dish.name), await deleteDish(diary, dish.id)),
    mergeInto: async (kept: Dish) =>
      leave(t.dish.merged(kept.name), await mergeDishInto(diary, dish.id, kept.id)),
  };
}

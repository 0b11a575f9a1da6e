import type { Dish } from '@tracker/core/dishes/dish';
import { composition, mergeDishes, naming } from '@tracker/core/dishes/edit-dish';
import type { Diary, Transaction } from '../diary';
import { undoably } from './undoably';

async function existingDish(tx: Transaction, id: string) {
  const dish = await tx.dishes.byId(id);
  if (!dish) throw new Error('The dish no longer exists');
  return dish;
}

/** Past meals hold their own items, so none of them changes. */
export const editDish = (
  diary: Diary,
  id: string,
  { name, items, favourite }: Partial<Pick<Dish, 'name' | 'items' | 'favourite'>>,
) =>
  diary.transact(async (tx) => {
    tx.dishes.put({
      ...(await existingDish(tx, id)),
      ...(name !== undefined && naming(name)),
      ...(items && composition(items)),
      ...(favourite !== undefined && { favourite }),
    });
  });

async function replaceDish(tx: Transaction, id: string, successorId: string | undefined) {
  const meals = await tx.meals.ofDish(id);
  tx.meals.put(meals.map((meal) => ({ ...meal, dishId: successorId })));
  tx.dishes.remove(id);
}

export const deleteDish = (diary: Diary, id: string) =>
  undoably(diary, (tx) => replaceDish(tx, id, undefined));

export const mergeDishInto = (diary: Diary, id: string, keptId: string) =>
  undoably(diary, async (tx) => {
    if (id === keptId) return;
    tx.dishes.put(mergeDishes(await existingDish(tx, keptId), await existingDish(tx, id)));
    await replaceDish(tx, id, keptId);
  });

import { keyOf } from '@tracker/core/backup/contents';
import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import type { Meal } from '@tracker/core/meals/meal';
import type { Diary, Transaction } from '../diary';

export type Undo = () => Promise<void>;

type Watched = Meal | Dish | SavedFood;

interface Collection<T> {
  byIds(ids: readonly string[]): PromiseLike<T[]>;
  put(records: T | readonly T[]): unknown;
  remove(ids: string | readonly string[]): unknown;
}

function watch<T extends Watched>(writes: Collection<T>, stored: Collection<T>) {
  const touched = new Set<string>();
  return {
    put(records: T | readonly T[]) {
      for (const record of ([] as T[]).concat(records)) touched.add(keyOf(record));
      writes.put(records);
    },
    remove(ids: string | readonly string[]) {
      for (const id of [ids].flat()) touched.add(id);
      writes.remove(ids);
    },
    /** Until its transaction ends, the diary itself still shows the records as they were. */
    async rememberBefore() {
      const before = await stored.byIds([...touched]);
      for (const record of before) touched.delete(keyOf(record));
      return (later: Collection<T>) => {
        later.put(before);
        later.remove([...touched]);
      };
    },
  };
}

/** A transaction, and the way to put back exactly the meals, dishes and foods that it changed. */
export const undoably = <T>(diary: Diary, work: (tx: Transaction) => Promise<T> | T) =>
  diary.transact(async (tx) => {
    const meals = watch<Meal>(tx.meals, diary.meals);
    const dishes = watch<Dish>(tx.dishes, diary.dishes);
    const foods = watch<SavedFood>(tx.foods, diary.foods);
    const result = await work({
      ...tx,
      meals: { ...tx.meals, ...meals },
      dishes: { ...tx.dishes, ...dishes },
      foods: { ...tx.foods, ...foods },
    });
    const [restoreMeals, restoreDishes, restoreFoods] = await Promise.all([
      meals.rememberBefore(),
      dishes.rememberBefore(),
      foods.rememberBefore(),
    ]);
    const undo: Undo = () =>
      diary.transact((later) => {
        restoreMeals(later.meals);
        restoreDishes(later.dishes);
        restoreFoods(later.foods);
      });
    return { result, undo };
  });

import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import { dishEntry, type PlateEntry, startingGrams } from '@tracker/core/logging/plate';
import { isBareCalories, plateFields } from '@tracker/core/logging/plate-meal';
import { repeatedAt } from '@tracker/core/logging/repeated-at';
import { itemFromFood } from '@tracker/core/meals/item-from';
import type { MealType } from '@tracker/core/meals/meal-time';
import { type MealFields, newMeal } from '@tracker/core/meals/new-meal';
import { timestampOn } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';
import { removeMeal } from './delete-meal';
import { confirmMeal } from './save-meal';
import { undoably } from './undoably';

const mealOf = (id: string, fields: MealFields) => newMeal(fields, { now: new Date(), newId: () => id });

interface PlateTarget {
  /** Made once per screen, so that saving twice stores one meal. */
  mealId: string;
  name: string;
  date?: string;
  mealType?: MealType;
}

export function logPlate(
  diary: Diary,
  plate: readonly PlateEntry[],
  { mealId, name, date, mealType }: PlateTarget,
) {
  const { newId } = diary;
  const meal = mealOf(mealId, {
    ...plateFields(plate, name, newId),
    eatenAt: timestampOn(date, new Date()),
    mealType,
  });
  return undoably(diary, (tx) => confirmMeal(tx, meal, { newId, asDish: !isBareCalories(plate, name) }));
}

export function logDish(
  diary: Diary,
  dish: Dish,
  { portions = 1, date }: { portions?: number; date?: string } = {},
) {
  const { newId } = diary;
  const eatenAt = repeatedAt(date, dish.lastUsedAt, new Date());
  const meal = mealOf(newId(), { ...plateFields([dishEntry(dish, portions)], dish.name, newId), eatenAt });
  return undoably(diary, (tx) => confirmMeal(tx, meal, { newId }));
}

/** Logs the food's last amount. Foods given the same `mealId` join one meal. */
export const logFood = (diary: Diary, food: SavedFood, { mealId, date }: { mealId: string; date?: string }) =>
  undoably(diary, async (tx) => {
    const { newId } = diary;
    const earlier = await tx.meals.byId(mealId);
    // With one more food it is another dish, so the use of the earlier one is taken back first.
    if (earlier) await removeMeal(tx, mealId);
    const items = [...(earlier?.items ?? []), itemFromFood(food, newId(), startingGrams(food))];
    const eatenAt = earlier?.eatenAt ?? repeatedAt(date, food.lastUsedAt, new Date());
    return confirmMeal(tx, mealOf(mealId, { items, eatenAt, source: 'reused' }), { newId });
  });

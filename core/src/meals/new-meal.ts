import { clockTimeOf, localDateOf, momentAt, toTimestamp } from '../time/local-time.ts';
import { copyItem } from './item-from.ts';
import type { Meal } from './meal.ts';
import { mealTypeAt } from './meal-time.ts';
import type { Stamp } from './stamp.ts';

export type MealFields = Pick<Meal, 'items' | 'source' | 'eatenAt'> &
  Partial<Pick<Meal, 'mealType' | 'name' | 'dishId' | 'portions' | 'photoPath'>>;

export const newMeal = (fields: MealFields, { now, newId }: Stamp): Meal => ({
  ...fields,
  id: newId(),
  localDate: localDateOf(fields.eatenAt),
  mealType: fields.mealType ?? mealTypeAt(fields.eatenAt),
  status: 'confirmed',
  createdAt: toTimestamp(now),
  updatedAt: toTimestamp(now),
});

export const movedTo = (meal: Meal, eatenAt: string): Meal => ({
  ...meal,
  eatenAt,
  localDate: localDateOf(eatenAt),
});

/** The same food at the same time on another day. It shows the same photo, but teaches nothing about it. */
export function copyMeal(meal: Meal, localDate: string, stamp: Stamp): Meal {
  const { mealType, name, dishId, portions, photoPath } = meal;
  const eatenAt = toTimestamp(momentAt(localDate, clockTimeOf(meal.eatenAt)));
  const items = meal.items.map((item) => copyItem(item, stamp.newId()));
  return newMeal({ items, source: 'reused', eatenAt, mealType, name, dishId, portions, photoPath }, stamp);
}

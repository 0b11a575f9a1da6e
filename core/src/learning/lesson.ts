import type { Meal } from '../meals/meal.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { normalizeName } from '../text/normalize.ts';

/** Learning reads this many of the latest confirmed photo meals, so it follows changing habits at a fixed cost. */
export const LESSONS_KEPT = 120;

/** A meal together with what the server first said of it. */
export type Lesson = Meal & Required<Pick<Meal, 'estimate'>>;
export type EstimatedItem = MealItem & Required<Pick<MealItem, 'estimate'>>;

export const hasEstimate = <T extends Meal | MealItem>(
  record: T,
): record is T & Required<Pick<T, 'estimate'>> => record.estimate !== undefined;

export const foodKey = ({ foodRef, name }: Pick<MealItem, 'foodRef' | 'name'>) =>
  foodRef ?? normalizeName(name);

/** Newest first. */
export const lessonsIn = (meals: readonly Meal[]): Lesson[] =>
  meals
    .filter(hasEstimate)
    .filter((meal) => meal.status === 'confirmed')
    .sort((a, b) => Date.parse(b.eatenAt) - Date.parse(a.eatenAt))
    .slice(0, LESSONS_KEPT);

/** Whether the user changed, added or removed anything, as opposed to saving what was shown. */
export function wasCorrected({ items, estimate }: Lesson) {
  const keptGrams = items.reduce((sum, item) => sum + (item.estimate?.grams ?? 0), 0);
  return (
    items.some((item) => item.userEdited || !item.estimate) || Math.abs(keptGrams - estimate.grams) > 0.5
  );
}

import type { Meal } from '../meals/meal.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { itemNutrients } from '../nutrition/totals.ts';
import { normalizeName } from '../text/normalize.ts';

/** Learning reads this many of the latest confirmed photo meals, so it follows changing habits at a fixed cost. */
export const LESSONS_KEPT = 120;

/** A meal together with what the server first said of it. */
export type Lesson = Meal & Required<Pick<Meal, 'estimate'>>;

export const hasEstimate = (meal: Meal): meal is Lesson => meal.estimate !== undefined;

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

/** Errors are proportional, so sizes are logarithms. The offset keeps a black coffee from looking infinitely small. */
const OFFSET_KCAL = 50;
const sizeOf = (kcal: number) => Math.log(kcal + OFFSET_KCAL);
export const kcalOfSize = (size: number) => Math.exp(size) - OFFSET_KCAL;

export const kcalOf = (items: readonly MealItem[]) =>
  items.reduce((sum, item) => sum + (itemNutrients(item).kcal ?? 0), 0);
export const estimatedSize = ({ estimate }: Lesson) => sizeOf(estimate.kcal);
export const confirmedSize = ({ items }: Lesson) => sizeOf(kcalOf(items));

export const within = (factor: number, a: number, b: number) => a <= b * factor && b <= a * factor;

/** A photo estimated at half or twice an earlier one shows another amount, however alike they look. */
export const isLikeEstimate = (a: number, b: number) => within(1.5, a, b);

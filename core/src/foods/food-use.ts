import { latest } from '../logging/latest.ts';
import type { Meal } from '../meals/meal.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { isOwnFoodRef, type SavedFood } from './saved-food.ts';

export interface FoodUses {
  meal: Meal;
  /** The same meal as it was stored before this save. */
  previous?: Meal;
  /** At least the saved foods that the meal's items point to. */
  foods: readonly SavedFood[];
  now: string;
}

const itemOf = (meal: Meal | undefined, foodRef: string) =>
  meal?.status === 'confirmed' ? meal.items.find((item) => item.foodRef === foodRef) : undefined;

/** The saved foods to store for a confirmed meal. However often a meal is saved, it is one use of each. */
export function recordFoodUses({ meal, previous, foods, now }: FoodUses): SavedFood[] {
  const changed = new Map<string, SavedFood>();
  for (const item of meal.items) {
    const food = foods.find(({ foodRef }) => foodRef === item.foodRef) ?? cachedFood(item, now);
    if (!food || item.grams === undefined || changed.has(food.foodRef)) continue;
    const before = itemOf(previous, food.foodRef);
    if (before?.grams === item.grams) continue;
    changed.set(food.foodRef, {
      ...food,
      timesUsed: food.timesUsed + (before ? 0 : 1),
      lastGrams: item.grams / (meal.portions ?? 1),
      lastUsedAt: latest(food.lastUsedAt, meal.eatenAt),
      updatedAt: now,
    });
  }
  return [...changed.values()];
}

/** The saved foods to store when a confirmed meal is taken back. */
export const forgetFoodUses = (meal: Meal, foods: readonly SavedFood[]): SavedFood[] =>
  foods
    .filter((food) => food.timesUsed > 0 && itemOf(meal, food.foodRef))
    .map((food) => ({ ...food, timesUsed: food.timesUsed - 1 }));

/** A food of the user's own that they have deleted is not brought back by a dish that still holds it. */
function cachedFood({ foodRef, name, per100g, gramsPerMl }: MealItem, now: string): SavedFood | undefined {
  if (!foodRef || !per100g || isOwnFoodRef(foodRef)) return undefined;
  const unused = { favourite: false, timesUsed: 0, updatedAt: now };
  return { kind: 'reference', foodRef, name, per100g, gramsPerMl, portions: [], ...unused };
}

import type { Meal } from '../meals/meal.ts';
import { countsTowardDay, itemFluidMl } from '../nutrition/totals.ts';
import type { WaterEntry } from './water-entry.ts';

export interface Drink {
  /** For plain water, the id of its entry. */
  id: string;
  at: string;
  volumeMl: number;
  /** Absent for plain water. */
  inMeal?: { mealId: string; name: string };
}

/** Water entries and the drinks inside meals, in the order drunk. A drink is only ever stored as one of the two. */
export function drinksOf(meals: readonly Meal[], water: readonly WaterEntry[]): Drink[] {
  const inMeals = meals.filter(countsTowardDay).flatMap((meal) =>
    meal.items
      .filter((item) => item.gramsPerMl)
      .map((item) => ({
        id: `${meal.id}/${item.id}`,
        at: meal.eatenAt,
        volumeMl: itemFluidMl(item),
        inMeal: { mealId: meal.id, name: item.name },
      })),
  );
  const plain = water.map(({ id, drankAt, volumeMl }) => ({ id, at: drankAt, volumeMl }));
  return [...plain, ...inMeals].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

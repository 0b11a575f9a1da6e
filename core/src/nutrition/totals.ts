import type { Meal } from '../meals/meal.ts';
import type { MealItem } from '../meals/meal-item.ts';
import type { WaterEntry } from '../water/water-entry.ts';
import { type Nutrients, roundNutrients, scaleNutrients, sumNutrients } from './nutrients.ts';

export type Portion = Pick<MealItem, 'grams' | 'per100g' | 'totals' | 'gramsPerMl'>;

export function itemNutrients({ grams, per100g, totals }: Portion): Nutrients {
  return grams !== undefined && per100g ? scaleNutrients(per100g, grams / 100) : (totals ?? {});
}

export const mealTotals = (items: readonly Portion[]) =>
  roundNutrients(sumNutrients(items.map(itemNutrients)));

export const itemFluidMl = ({ grams, gramsPerMl }: Portion) =>
  grams && gramsPerMl ? Math.round(grams / gramsPerMl) : 0;

export const countsTowardDay = ({ status }: Pick<Meal, 'status'>) =>
  status === 'confirmed' || status === 'recognized';

export interface DayTotals {
  nutrients: Nutrients;
  /** Water entries plus the drinks inside meals; a drink is only ever stored as one of the two. */
  fluidMl: number;
}

export function dayTotals(meals: readonly Meal[], water: readonly WaterEntry[]): DayTotals {
  const counted = meals.filter(countsTowardDay);
  const volumes = [
    ...water.map((entry) => entry.volumeMl),
    ...counted.flatMap((meal) => meal.items.map(itemFluidMl)),
  ];
  return {
    nutrients: roundNutrients(sumNutrients(counted.map((meal) => mealTotals(meal.items)))),
    fluidMl: volumes.reduce((sum, ml) => sum + ml, 0),
  };
}

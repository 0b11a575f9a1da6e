import { NUTRIENT_KEYS, type Nutrients } from '../nutrition/nutrients.ts';
import type { Food } from './food.ts';

/** The stored form of a food, a third the size of its object: ref, name, nutrients, portions, density. */
export type FoodRow = [string, string, (number | null)[], [string, number][], number?];

export function toFoodRow({ foodRef, name, per100g, portions, gramsPerMl }: Food): FoodRow {
  const nutrients = NUTRIENT_KEYS.map((key) => per100g[key] ?? null);
  const pairs = portions.map(({ label, grams }): [string, number] => [label, grams]);
  return gramsPerMl ? [foodRef, name, nutrients, pairs, gramsPerMl] : [foodRef, name, nutrients, pairs];
}

export function fromFoodRow([foodRef, name, nutrients, pairs, gramsPerMl]: FoodRow): Food {
  const per100g: Nutrients = {};
  NUTRIENT_KEYS.forEach((key, index) => {
    const amount = nutrients[index];
    if (amount !== null) per100g[key] = amount;
  });
  const food: Food = { foodRef, name, per100g, portions: pairs.map(([label, grams]) => ({ label, grams })) };
  if (gramsPerMl) food.gramsPerMl = gramsPerMl;
  return food;
}

import type { Food, FoodReference } from '../foods/food.ts';
import { normalizeName } from '../text/normalize.ts';
import type { Candidate, RecognitionResult } from './contract.ts';

export type FoodLookup = FoodReference & { find(foodRef: string): Promise<Food | undefined> };

const SEARCHED_FOODS = 5;

const wordsOf = (name: string) => normalizeName(name).split(' ');

/** Search forgives typos, which would hand an unknown food the nutrients of one that only sounds like it. */
const namesFood = (name: string, food: Food) =>
  wordsOf(name).every((word) => wordsOf(food.name).some((own) => [word, `${word}s`].includes(own)));

async function lookUp({ foodRef, name }: Candidate, foods: FoodLookup) {
  const known = foodRef === undefined ? undefined : await foods.find(foodRef);
  return known ?? (await foods.search(name, SEARCHED_FOODS)).find((food) => namesFood(name, food));
}

async function filled<T extends Candidate>(candidate: T, foods: FoodLookup): Promise<T> {
  if (candidate.per100g?.kcal !== undefined) return candidate;
  const food = await lookUp(candidate, foods);
  return food ? { ...candidate, per100g: food.per100g, foodRef: food.foodRef } : candidate;
}

/** Foods that came without nutrients get them from the food table; those it lacks stay unknown. */
export async function fillNutrients(result: RecognitionResult, foods: FoodLookup) {
  if (result.kind !== 'food') return result;
  const items = result.items.map(async (item) => ({
    ...(await filled(item, foods)),
    alternatives: await Promise.all(item.alternatives.map((other) => filled(other, foods))),
  }));
  return { ...result, items: await Promise.all(items) };
}

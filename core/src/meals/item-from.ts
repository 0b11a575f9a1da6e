import type { Food } from '../foods/food.ts';
import type { Nutrients } from '../nutrition/nutrients.ts';
import type { Candidate, RecognizedItem } from '../recognition/contract.ts';
import type { MealItem } from './meal-item.ts';
import { fitGrams } from './scale-items.ts';

export const usualGrams = (food: Food) => food.portions[0]?.grams ?? 100;

export const itemFromFood = (food: Food, id: string, grams = usualGrams(food)): MealItem => ({
  id,
  name: food.name,
  grams: fitGrams(grams),
  per100g: food.per100g,
  gramsPerMl: food.gramsPerMl,
  foodRef: food.foodRef,
  userEdited: false,
});

export const itemFromTotals = (name: string, totals: Nutrients, id: string): MealItem => ({
  id,
  name,
  totals,
  userEdited: false,
});

export const itemFromCandidate = (candidate: Candidate, id: string): MealItem => ({
  id,
  name: candidate.name,
  grams: candidate.grams,
  per100g: candidate.per100g,
  gramsPerMl: candidate.volumeMl && candidate.grams / candidate.volumeMl,
  foodRef: candidate.foodRef,
  userEdited: false,
});

export const itemFromRecognized = (item: RecognizedItem, id: string): MealItem => ({
  ...itemFromCandidate(item, id),
  confidence: item.confidence,
  estimate: { name: item.name, grams: item.grams, foodRef: item.foodRef },
});

/** For another meal: what the server once said of this item is no evidence about the copy. */
export const copyItem = (item: MealItem, id: string): MealItem => ({
  ...item,
  id,
  confidence: undefined,
  estimate: undefined,
  userEdited: false,
});

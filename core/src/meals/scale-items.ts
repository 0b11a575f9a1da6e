import { scaleNutrients } from '../nutrition/nutrients.ts';
import { MAX_GRAMS, type MealItem, MIN_GRAMS } from './meal-item.ts';

/** The nearest weight an item may have, to a hundredth of a gram. */
export const fitGrams = (grams: number) =>
  Math.min(MAX_GRAMS, Math.max(MIN_GRAMS, Math.round(grams * 100) / 100));

export const scaleItem = (item: MealItem, factor: number): MealItem => ({
  ...item,
  ...(item.grams !== undefined && { grams: fitGrams(item.grams * factor) }),
  ...(item.totals && { totals: scaleNutrients(item.totals, factor) }),
});

export const scaleItems = (items: readonly MealItem[], factor: number) =>
  items.map((item) => (factor === 1 ? item : scaleItem(item, factor)));

/** The user's own weight. An imported item may hold totals beside its grams, and they follow. */
export const withGrams = (item: MealItem, grams: number): MealItem => ({
  ...scaleItem(item, grams / (item.grams ?? grams)),
  grams,
  userEdited: true,
});

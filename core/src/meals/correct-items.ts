import type { Food } from '../foods/food.ts';
import type { Nutrients } from '../nutrition/nutrients.ts';
import type { Candidate, RecognizedItem } from '../recognition/contract.ts';
import { itemFromCandidate, itemFromFood, usualGrams } from './item-from.ts';
import type { MealItem } from './meal-item.ts';
import { fitGrams, withGrams } from './scale-items.ts';

export const asEdited = (item: MealItem): MealItem => ({ ...item, userEdited: true });

export const replaceItem = (items: readonly MealItem[], id: string, replacements: readonly MealItem[]) =>
  items.flatMap((item) => (item.id === id ? replacements : item));

/** Another food in the same place, still tied to what the server said was there. */
const inPlaceOf = (item: MealItem, other: MealItem): MealItem => ({
  ...asEdited(other),
  id: item.id,
  estimate: item.estimate,
});

/** The food was wrong, not the amount. */
export const swappedFor = (item: MealItem, other: MealItem) =>
  inPlaceOf(item, item.grams && other.grams ? withGrams(other, item.grams) : other);

function candidatesOf({ estimate }: MealItem, recognized: readonly RecognizedItem[]): Candidate[] {
  const origin = recognized.find(({ name, grams }) => name === estimate?.name && grams === estimate.grams);
  return origin ? [origin, ...origin.alternatives] : [];
}

/** What the item would be as each of the server's other guesses. A weight that was corrected stays. */
export function alternativesOf(item: MealItem, recognized: readonly RecognizedItem[]): MealItem[] {
  const candidates = candidatesOf(item, recognized);
  const isAsGuessed = candidates.some(({ name, grams }) => name === item.name && grams === item.grams);
  return candidates
    .filter(({ name }) => name !== item.name)
    .map((candidate) => (isAsGuessed ? inPlaceOf : swappedFor)(item, itemFromCandidate(candidate, item.id)));
}

export const isWeighed = (item: MealItem) => item.grams !== undefined && (!!item.per100g || !item.totals);

/** Per 100 g for a weighed item, and for the whole of any other. */
export const statedNutrients = (item: MealItem) => (isWeighed(item) ? item.per100g : item.totals) ?? {};

/** With the user's own figures it is no longer the table's food. */
export const withNutrients = (item: MealItem, nutrients: Nutrients): MealItem => ({
  ...asEdited(item),
  ...(isWeighed(item) ? { per100g: nutrients } : { totals: nutrients }),
  foodRef: undefined,
});

export const itemsFromParts = (parts: readonly { food: Food; grams: number }[], newId: () => string) =>
  parts.map(({ food, grams }) => asEdited(itemFromFood(food, newId(), Math.round(grams))));

/** One more usual portion of something a photo does not show, such as oil. */
export function withExtra(items: readonly MealItem[], food: Food, id: string): MealItem[] {
  const present = items.find((item) => item.foodRef === food.foodRef);
  if (present?.grams === undefined) return [...items, asEdited(itemFromFood(food, id))];
  return replaceItem(items, present.id, [withGrams(present, fitGrams(present.grams + usualGrams(food)))]);
}

import { MAX_GRAMS, MIN_GRAMS } from '../../meals/meal-item.ts';
import type { Language } from '../../settings/language.ts';
import type { Food } from '../food.ts';
import type { FoodFinder } from '../food-finder.ts';
import { splitWords, stemOf } from '../search-words.ts';
import { chooseFood } from './choose-food.ts';
import { type PhrasePart, splitPhrase } from './split-phrase.ts';
import { weigh } from './weigh.ts';

export interface PhraseItem {
  /** The words this item came from. */
  text: string;
  /** An amount or a count was typed, so this is more than a search. */
  stated: boolean;
  /** Absent, with `grams`, when no food fits or the amount is not one a meal can hold. */
  food?: Food;
  grams?: number;
  alternatives: Food[];
}

/** Far above a dictated day of meals. What lies beyond comes back as one item that was not understood. */
export const MAX_PHRASE_LENGTH = 2000;

function toItem(
  { text, name, amount }: PhrasePart,
  language: Language,
  finders: readonly FoodFinder[],
): PhraseItem {
  const { food, others } = chooseFood(name, language, finders);
  const stated = amount.measures.length > 0;
  if (!food) return { text, stated, alternatives: others };
  const grams = weigh(food, amount);
  return grams > 0 && grams <= MAX_GRAMS
    ? { text, stated, food, grams: Math.max(MIN_GRAMS, Math.round(grams * 10) / 10), alternatives: others }
    : { text, stated, alternatives: [food, ...others] };
}

type PartsOf = (foodRef: string, grams: number) => { food: Food; grams: number }[];

const stemsOf = (name: string) => splitWords(name).map(stemOf);

/** A dish whose recipe holds what was left out becomes its other ingredients. */
function leaveOut(item: PhraseItem, omitted: string | undefined, partsOf: PartsOf): PhraseItem[] {
  if (!omitted || !item.food || !item.grams) return [item];
  const unwanted = stemsOf(omitted).at(-1);
  const parts = partsOf(item.food.foodRef, item.grams);
  const kept = parts.filter(({ food }) => !stemsOf(food.name).some((stem) => stem === unwanted));
  if (kept.length === parts.length || kept.length === 0) return [item];
  return kept.map((part) => ({ ...part, text: item.text, stated: true, alternatives: [] }));
}

/** "2 eggs, a slice of toast and 300 ml milk" as three weighed foods. */
export function parsePhrase(
  text: string,
  language: Language,
  finders: readonly FoodFinder[],
  partsOf: PartsOf,
): PhraseItem[] {
  const cut =
    text.length > MAX_PHRASE_LENGTH ? text.slice(0, MAX_PHRASE_LENGTH).search(/[^,;\n，、]*$/) : text.length;
  const parts = splitPhrase(text.slice(0, cut), language, (words) =>
    finders.some((finder) => finder.isName(words)),
  );
  const items = parts.flatMap((part) => leaveOut(toItem(part, language, finders), part.omitted, partsOf));
  const rest = text.slice(cut).trim();
  return rest ? [...items, { text: rest, stated: false, alternatives: [] }] : items;
}

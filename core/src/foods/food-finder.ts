import type { Food } from './food.ts';
import { type Match, type Searchable, createSearchIndex } from './search-index.ts';
import { splitWords, stemOf } from './search-words.ts';

/** Finds foods by name, for search and for the phrase parser. */
export interface FoodFinder {
  match(query: string, limit: number): Match<Food>[];
  /** Whether these words, in this order, are one food's whole name or synonym. */
  isName(words: string[]): boolean;
}

export interface NamedFood extends Searchable {
  /** Its food is read only when it is a result. */
  entry: { readonly food: Food };
}

const MIN_QUALITY = 0.45;

/** Unknown words may surround a whole name ("homemade lasagna"), but never complete half of one. */
export const isConvincing = ({ found, coverage, quality }: Match<Food>) =>
  found === 1 ? quality >= MIN_QUALITY : coverage === 1 && quality > 0.9;

const keyOf = (name: string) => splitWords(name.replaceAll('&', ' and ')).map(stemOf).join(' ');

/** `others` are searched as well, but nobody would say their names word for word. */
export function createFoodFinder(named: readonly NamedFood[], others: readonly NamedFood[] = []): FoodFinder {
  const index = createSearchIndex([...named, ...others], (entry) => entry);
  let keys: Set<string> | undefined;
  return {
    match: (query, limit) =>
      index.match(query, limit).map((match) => ({ ...match, item: match.item.entry.food })),
    isName(words) {
      keys ??= new Set(named.flatMap(({ name, synonyms = [] }) => [name, ...synonyms].map(keyOf)));
      return keys.has(keyOf(words.join(' ')));
    },
  };
}

import { once } from '../logging/once.ts';
import { normalizeName } from '../text/normalize.ts';

export const DISH_MATCH_THRESHOLD = 0.6;

/** A meal or a dish, as far as matching cares. */
export interface Composition {
  name?: string;
  items: readonly { name: string }[];
}

export const itemNamesOf = once(
  ({ items }: Composition) => new Set(items.map(({ name }) => normalizeName(name))),
);

/** Pairs of neighbouring letters forgive plurals, typos and word order, and need no spaces between words. */
const letterPairsOf = once(({ name = '' }: Composition) => {
  const text = ` ${normalizeName(name) || name} `;
  return new Set(Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2)));
});

function countShared(a: Set<string>, b: Set<string>) {
  let shared = 0;
  for (const member of a) if (b.has(member)) shared++;
  return shared;
}

function nameSimilarity(a: Composition, b: Composition) {
  const [pairs, otherPairs] = [letterPairsOf(a), letterPairsOf(b)];
  return (2 * countShared(pairs, otherPairs)) / (pairs.size + otherPairs.size);
}

export const jaccard = (shared: number, size: number, otherSize: number) =>
  shared && shared / (size + otherSize - shared);

export const scoreOf = (names: number, items: number) => 0.5 * names + 0.5 * items;

/** Half the likeness of the names (Dice, over letter pairs) and half the overlap of the items (Jaccard). */
export function dishScore(meal: Composition, dish: Composition): number {
  const [names, otherNames] = [itemNamesOf(meal), itemNamesOf(dish)];
  const overlap = jaccard(countShared(names, otherNames), names.size, otherNames.size);
  return scoreOf(nameSimilarity(meal, dish), overlap);
}

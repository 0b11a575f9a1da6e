import type { CatalogueFood } from './catalogue-food.ts';
import type { Food } from './food.ts';
import type { FoodFinder } from './food-finder.ts';
import type { Match } from './search-index.ts';

const MAX_VARIANTS = 8;
/** Enough matches to find a variant's relatives among them. */
const MIN_MATCHES = 30;
const SCORE_STEP = 0.001;

/** Someone who types "milk" is likelier to want skim milk than milk chocolate, so a food named exactly is followed by its family. */
export function withFamilyFirst(
  finder: FoodFinder,
  catalogue: readonly CatalogueFood[],
  foods: ReadonlyMap<string, Food>,
): FoodFinder {
  const familyOf = new Map(catalogue.map(({ foodRef, family }) => [foodRef, family]));

  function relativesOf({ foodRef }: Food, matches: readonly Match<Food>[]) {
    const family = familyOf.get(foodRef);
    const refs =
      family === foodRef
        ? catalogue.filter((food) => food.family === family).map((food) => food.foodRef)
        : matches.map(({ item }) => item.foodRef);
    return refs
      .filter((other) => other !== foodRef && familyOf.get(other) === family)
      .flatMap((other) => foods.get(other) ?? []);
  }

  function match(query: string, limit: number) {
    const matches = finder.match(query, Math.max(limit, MIN_MATCHES));
    const [first] = matches;
    if (!first?.exact || !familyOf.has(first.item.foodRef)) return matches.slice(0, limit);
    const named = matches.filter(({ exact, item }) => exact && familyOf.has(item.foodRef));
    const { score } = named.at(-1) ?? first;
    const relatives = relativesOf(first.item, matches)
      .slice(0, MAX_VARIANTS)
      .map((item, index) => ({ ...first, item, exact: false, score: score - SCORE_STEP * (index + 1) }));
    const all = [...named, ...relatives, ...matches];
    return all
      .filter(({ item }, index) => all.findIndex((other) => other.item === item) === index)
      .slice(0, limit);
  }

  return { ...finder, match };
}

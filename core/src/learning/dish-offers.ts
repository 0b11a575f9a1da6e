import type { Dish } from '../dishes/dish.ts';
import { matchDish } from '../dishes/match-dish.ts';
import type { Meal } from '../meals/meal.ts';
import { likenessToDish, lookalikes } from './dish-looks.ts';
import { sameMealOdds } from './fingerprint.ts';

const MAX_OFFERS = 3;
const SHORTLIST = 10;
/** Of repeated cafeteria plates, seven in eight are at least this like their earlier photo. */
const LEAST_LIKENESS = 0.4;
/** By its look alone, a dish must be twice as probable as all other dishes and a new meal together. */
const LIKELY_ODDS = 2;

export interface DishOffer {
  dish: Dish;
  score: number;
  /** Sure enough, by look or by name and items, to ask "Looks like this dish?". */
  likely: boolean;
}

/** The saved dishes that a photo may show: the best, which is a likely one if any is, and two runners-up. */
export function offerDishes(
  meal: Pick<Meal, 'name' | 'items' | 'fingerprint'>,
  dishes: readonly Dish[],
): DishOffer[] {
  const alike = meal.fingerprint ? lookalikes(meal.fingerprint, dishes, SHORTLIST, LEAST_LIKENESS) : [];
  const named = new Map(matchDish(meal, dishes).map(({ dish, score }) => [dish, score]));
  const candidates = [...new Set([...alike, ...named.keys()])].map((dish) => {
    const look = likenessToDish(meal.fingerprint, dish);
    // The look ranks better than names read from the same photo, so those rank only a dish never photographed.
    return { dish, score: look ?? named.get(dish) ?? 0, odds: look === undefined ? 0 : sameMealOdds(look) };
  });
  // Once names and items say that this is a saved dish, lookalikes no longer cast doubt; they only compete.
  const rivalsOf = (own: number) =>
    named.size > 0 ? 0 : candidates.reduce((sum, { odds }) => sum + odds, -own);

  const ranked = candidates
    .map(({ dish, score, odds }) => ({
      dish,
      score,
      likely: named.has(dish) || odds >= LIKELY_ODDS * (1 + rivalsOf(odds)),
    }))
    .sort((a, b) => b.score - a.score);
  const best = ranked.find(({ likely }) => likely);
  // A match by name and items always keeps a place.
  const kept = new Set([best, ranked.find(({ dish }) => named.has(dish)), ...ranked]);
  return [...kept].filter((offer) => offer !== undefined).slice(0, MAX_OFFERS);
}

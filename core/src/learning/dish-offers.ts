import type { Dish } from '../dishes/dish.ts';
import { matchDish } from '../dishes/match-dish.ts';
import type { Meal } from '../meals/meal.ts';
import { likenessToDish, lookalikes } from './dish-looks.ts';

export const MAX_OFFERS = 3;
/** Among weighed cafeteria plates, three in four photos this like an earlier one show the same foods. */
const LIKELY_LIKENESS = 0.8;
/** Of the repeated plates, seven in eight are at least this like their first photo. */
const LEAST_LIKENESS = 0.4;
const SHORTLIST = 10;

export interface DishOffer {
  dish: Dish;
  score: number;
  /** Close enough, by look or by name and items, to ask "Looks like this dish?". */
  likely: boolean;
}

/** The saved dishes that a photo may show: the best, which is a likely one if any is, and two runners-up. */
export function offerDishes(
  meal: Pick<Meal, 'name' | 'items' | 'fingerprint'>,
  dishes: readonly Dish[],
): DishOffer[] {
  const alike = meal.fingerprint ? lookalikes(meal.fingerprint, dishes, SHORTLIST, LEAST_LIKENESS) : [];
  const named = new Map(matchDish(meal, dishes).map(({ dish, score }) => [dish, score]));
  const offers = [...new Set([...alike, ...named.keys()])]
    .map((dish) => {
      // The look ranks better than names read from the same photo, so those rank only a dish never photographed.
      const score = likenessToDish(meal.fingerprint, dish) ?? named.get(dish) ?? 0;
      return { dish, score, likely: named.has(dish) || score >= LIKELY_LIKENESS };
    })
    .sort((a, b) => b.score - a.score);
  const best = offers.find(({ likely }) => likely);
  return (best ? [best, ...offers.filter((offer) => offer !== best)] : offers).slice(0, MAX_OFFERS);
}

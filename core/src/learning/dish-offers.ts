import type { Dish } from '../dishes/dish.ts';
import { dishScore } from '../dishes/dish-score.ts';
import { matchDish } from '../dishes/match-dish.ts';
import type { Meal } from '../meals/meal.ts';
import { likenessToDish, lookalikes } from './dish-looks.ts';

export const MAX_OFFERS = 3;
/** Among weighed cafeteria plates, three in four photos this like an earlier one show the same foods. */
const LIKELY_LIKENESS = 0.8;
/** Of the repeated plates, seven in eight are at least this like their first photo. */
const LEAST_LIKENESS = 0.4;
/** Names and items come from the same photo as the fingerprint, so they only settle close calls. */
const NAME_WEIGHT = 0.1;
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
  const named = new Set(matchDish(meal, dishes).map(({ dish }) => dish));
  const offers = [...new Set([...alike, ...named])]
    .map((dish) => {
      // A dish that was never photographed has only its name and items, and they matched.
      const look = likenessToDish(meal.fingerprint, dish) ?? LIKELY_LIKENESS;
      const score = look + NAME_WEIGHT * dishScore(meal, dish);
      return { dish, score, likely: named.has(dish) || look >= LIKELY_LIKENESS };
    })
    .sort((a, b) => b.score - a.score);
  const best = offers.find(({ likely }) => likely);
  return (best ? [best, ...offers.filter((offer) => offer !== best)] : offers).slice(0, MAX_OFFERS);
}

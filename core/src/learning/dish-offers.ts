import type { Dish } from '../dishes/dish.ts';
import { matchDish } from '../dishes/match-dish.ts';
import type { Meal } from '../meals/meal.ts';
import { likeness, SAME_MEAL_LIKENESS } from './fingerprint.ts';

export const MAX_OFFERS = 3;
const RESEMBLANCE = 0.4;

export interface DishOffer {
  dish: Dish;
  score: number;
  /** Close enough, by look or by name and items, to ask "Looks like this dish?". */
  likely: boolean;
}

/** The saved dishes that a photo may show, best first. */
export function offerDishes(
  meal: Pick<Meal, 'name' | 'items' | 'fingerprint'>,
  dishes: readonly Dish[],
): DishOffer[] {
  const named = new Map(
    matchDish({ name: meal.name ?? '', items: meal.items }, dishes).map(({ dish, score }) => [dish, score]),
  );
  const offers: DishOffer[] = [];
  for (const dish of dishes) {
    const look = Math.max(0, ...dish.fingerprints.map((known) => likeness(known, meal.fingerprint)));
    const name = named.get(dish);
    if (name !== undefined || look >= RESEMBLANCE)
      offers.push({
        dish,
        score: Math.max(look, name ?? 0),
        likely: name !== undefined || look >= SAME_MEAL_LIKENESS,
      });
  }
  return offers.sort((a, b) => b.score - a.score).slice(0, MAX_OFFERS);
}

import { once } from '../logging/once.ts';
import type { Dish } from './dish.ts';
import {
  type Composition,
  DISH_MATCH_THRESHOLD,
  dishScore,
  itemNamesOf,
  jaccard,
  scoreOf,
} from './dish-score.ts';

export interface DishMatch {
  dish: Dish;
  score: number;
}

const dishesByItemName = once((dishes: readonly Dish[]) => {
  const index = new Map<string, Dish[]>();
  for (const dish of dishes) {
    for (const name of itemNamesOf(dish)) {
      const holders = index.get(name);
      if (holders) holders.push(dish);
      else index.set(name, [dish]);
    }
  }
  return index;
});

/**
 * The dishes worth offering for a meal, best first. Even an equal name cannot reach the threshold alone, so
 * only dishes that share enough items are scored.
 */
export function matchDish(meal: Composition, dishes: readonly Dish[]): DishMatch[] {
  const index = dishesByItemName(dishes);
  const names = itemNamesOf(meal);
  const sharedItems = new Map<Dish, number>();
  for (const name of names) {
    for (const dish of index.get(name) ?? []) sharedItems.set(dish, (sharedItems.get(dish) ?? 0) + 1);
  }

  const matches: DishMatch[] = [];
  for (const [dish, shared] of sharedItems) {
    if (scoreOf(1, jaccard(shared, names.size, itemNamesOf(dish).size)) < DISH_MATCH_THRESHOLD) continue;
    const score = dishScore(meal, dish);
    if (score >= DISH_MATCH_THRESHOLD) matches.push({ dish, score });
  }
  return matches.sort((a, b) => b.score - a.score || b.dish.timesUsed - a.dish.timesUsed);
}

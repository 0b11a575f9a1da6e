import { createSearchIndex } from '../foods/search-index.ts';
import { once } from '../logging/once.ts';
import type { MealType, TimeOfDay } from '../meals/meal-time.ts';
import type { Dish } from './dish.ts';
import { dishScore } from './dish-score.ts';

export interface DishFilter {
  mealType?: MealType;
  timeOfDay?: TimeOfDay;
  /** A dish must have all of them. */
  tags: readonly string[];
  favourites: boolean;
}

export const NO_FILTER: DishFilter = { tags: [], favourites: false };

export const passesFilter = (dish: Dish, { mealType, timeOfDay, tags, favourites }: DishFilter) =>
  (!mealType || dish.mealTypes.includes(mealType)) &&
  (!timeOfDay || dish.timeOfDay === timeOfDay) &&
  (!favourites || dish.favourite) &&
  tags.every((tag) => dish.tags.includes(tag));

/** Highest first, with each rank worked out once. */
export const sortedBy = <T>(records: readonly T[], rankOf: (record: T) => number) =>
  records
    .map((record) => ({ record, rank: rankOf(record) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ record }) => record);

export const lastUsedFirst = <T extends { lastUsedAt?: string }>(records: readonly T[]) =>
  sortedBy(records, ({ lastUsedAt }) => (lastUsedAt ? Date.parse(lastUsedAt) : 0));

export const mostAlikeFirst = (dishes: readonly Dish[], dish: Dish) =>
  sortedBy(dishes, (other) => dishScore(dish, other));

/** Among equally good matches, what is used often or is a favourite comes first. */
export const boostOf = ({ timesUsed, favourite }: Pick<Dish, 'timesUsed' | 'favourite'>) =>
  Math.min(0.3, 0.1 * Math.log1p(timesUsed)) + (favourite ? 0.2 : 0);

export const dishIndex = once((dishes: readonly Dish[]) =>
  createSearchIndex(dishes, (dish) => ({
    name: dish.name,
    // As one longer name, so that a match among the ingredients ranks below a match in the name.
    synonyms: [[dish, ...dish.items].map(({ name }) => name).join(' ')],
    boost: boostOf(dish),
  })),
);

/** By name or ingredient, best first; for an empty query, the dishes as they are. */
export const searchDishes = (
  dishes: readonly Dish[],
  query: string,
  limit = dishes.length,
): readonly Dish[] => (query.trim() === '' ? dishes : dishIndex(dishes).search(query, limit));

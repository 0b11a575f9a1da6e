import { mealTypeSchema, type TimeOfDay, timeOfDaySchema } from '../meals/meal-time.ts';
import type { Dish } from './dish.ts';

type Uses = NonNullable<Dish['usesByTimeOfDay']>;

export const usesOf = (dish: Dish): Uses => dish.usesByTimeOfDay ?? { [dish.timeOfDay]: dish.timesUsed };

/** Adds (or with negative counts, takes back) uses. The dish's time of day moves only when it is outvoted. */
export function withUses(dish: Dish, change: Uses): Dish {
  const uses = { ...usesOf(dish) };
  const count = (time: TimeOfDay) => uses[time] ?? 0;
  let { timeOfDay, timesUsed } = dish;
  for (const time of timeOfDaySchema.options) {
    const added = change[time];
    if (!added) continue;
    uses[time] = Math.max(0, count(time) + added);
    timesUsed += added;
  }
  for (const time of timeOfDaySchema.options) if (count(time) > count(timeOfDay)) timeOfDay = time;
  return { ...dish, timeOfDay, usesByTimeOfDay: uses, timesUsed: Math.max(0, timesUsed) };
}

export const mealTypesOf = (...lists: Dish['mealTypes'][]) =>
  mealTypeSchema.options.filter((type) => lists.some((list) => list.includes(type)));

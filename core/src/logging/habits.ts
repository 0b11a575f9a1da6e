import type { Dish } from '../dishes/dish.ts';
import type { Meal } from '../meals/meal.ts';
import { type MealType, mealTypeAt } from '../meals/meal-time.ts';
import { clockTimeOf, localDateOf, MINUTES_PER_DAY, minutesOf } from '../time/local-time.ts';

/** About five weeks of meals: enough to know a routine, and the same work in a diary of any age. */
export const HABIT_MEALS = 150;

const HALF_LIFE_MS = 14 * 24 * 60 * 60 * 1000;
const CLOCK_SPREAD_MINUTES = 120;
/** What a meal at another time of day still counts, so that there is always something recent to offer. */
const OFF_HOURS = 0.05;
/** What was just eaten is seldom what comes next. */
const SAME_DAY = 0.3;

export interface Occasion {
  at: string;
  /** Given when the user is filling in a meal other than the one the clock suggests. */
  mealType?: MealType;
}

function likeness(meal: Meal, { at, mealType }: Occasion) {
  if (mealType && mealType !== mealTypeAt(at)) return meal.mealType === mealType ? 1 : 0;
  const apart = Math.abs(minutesOf(clockTimeOf(meal.eatenAt)) - minutesOf(clockTimeOf(at)));
  const byClock = Math.exp(-((Math.min(apart, MINUTES_PER_DAY - apart) / CLOCK_SPREAD_MINUTES) ** 2) / 2);
  return (byClock + (meal.mealType === mealTypeAt(at) ? 1 : 0)) / 2;
}

function weightOf(meal: Meal, occasion: Occasion) {
  const age = Math.abs(Date.parse(occasion.at) - Date.parse(meal.eatenAt));
  const sameDay = meal.localDate === localDateOf(occasion.at) ? SAME_DAY : 1;
  return (OFF_HOURS + likeness(meal, occasion)) * 0.5 ** (age / HALF_LIFE_MS) * sameDay;
}

/** The dishes and foods of these meals, likeliest first for the occasion: often, lately, and at this hour. */
export function rankHabits(meals: readonly Meal[], occasion: Occasion) {
  const dishes = new Map<string, number>();
  const foods = new Map<string, number>();
  const vote = (votes: Map<string, number>, id: string | undefined, weight: number) =>
    id && votes.set(id, (votes.get(id) ?? 0) + weight);

  for (const meal of meals) {
    const weight = weightOf(meal, occasion);
    vote(dishes, meal.dishId, weight);
    // The oil in a stir-fry is less likely to be logged alone than yesterday's apple.
    for (const item of meal.items) vote(foods, item.foodRef, weight / meal.items.length);
  }
  const ranked = (votes: Map<string, number>) => [...votes].sort((a, b) => b[1] - a[1]).map(([id]) => id);
  return { dishIds: ranked(dishes), foodRefs: ranked(foods) };
}

/** A dish that is one food under its own name, and has no photo, is offered as that food, not twice. */
export const isJustAFood = ({ name, items, photoPath }: Dish) =>
  !photoPath && items.every((item) => item.foodRef !== undefined && item.name === name);

/** The records with these ids, in the order of the ids. */
export function inOrderOf<T>(
  ids: readonly string[],
  records: readonly T[],
  idOf: (record: T) => string,
): T[] {
  const byId = new Map(records.map((record) => [idOf(record), record]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The ids of the dishes and foods in these meals, or in those of one type. */
export const alreadyEaten = (meals: readonly Meal[], mealType?: MealType) =>
  new Set(
    meals
      .filter((meal) => !mealType || meal.mealType === mealType)
      .flatMap((meal) => [meal.dishId, ...meal.items.map((item) => item.foodRef)]),
  );

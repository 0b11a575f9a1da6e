import type { Meal } from '../meals/meal.ts';
import { gramsSchema, MAX_NAME_LENGTH, type MealItem } from '../meals/meal-item.ts';
import { nameOfItems } from '../meals/meal-name.ts';
import { type MealType, mealTypeAt } from '../meals/meal-time.ts';
import { newMeal } from '../meals/new-meal.ts';
import type { Stamp } from '../meals/stamp.ts';
import { per100gSchema, scaleNutrients } from '../nutrition/nutrients.ts';
import { normalizeName } from '../text/normalize.ts';
import { minutesOf, momentAt, toTimestamp } from '../time/local-time.ts';
import type { FoodEntry } from './entry.ts';
import type { Keyed } from './read-export.ts';

/** In the user's language, for rows that the file gives no name. */
export interface FallbackNames {
  dayTotal: string;
  food: string;
}

/** What a meal's name suggests, with a usual hour for rows that have none. The first match counts. */
const MEAL_NAMES: [RegExp, MealType, string][] = [
  [/morning snack/, 'snack', '10:00'],
  [/(evening|night|late) snack/, 'snack', '21:00'],
  [/snack|collation|gouter|merienda|aperitivo|zwischen|零食|加餐/, 'snack', '15:30'],
  [/breakfast|morning|fruhstuck|desayuno|petit dejeuner|ontbijt|colazione|早/, 'breakfast', '08:00'],
  [/lunch|midday|\bnoon|mittag|almuerzo|comida|dejeuner|pranzo|午/, 'lunch', '12:30'],
  [/dinner|supper|evening|abend|\bcena|diner|souper|晚/, 'dinner', '19:00'],
];
export const TIME_IF_UNKNOWN = '12:00';
const SAME_MEAL_MINUTES = 60;

export type Sitting = [Keyed<FoodEntry>, ...Keyed<FoodEntry>[]];

/** Rows of one day and meal name make one meal, unless over an hour lies between them. */
export function sittingsOf(foods: readonly Keyed<FoodEntry>[]): Sitting[] {
  const sittings: Sitting[] = [];
  const open = new Map<string, Sitting>();
  const minutes = ({ time }: FoodEntry) => (time ? minutesOf(time) : -SAME_MEAL_MINUTES - 1);
  for (const food of [...foods].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || minutes(a) - minutes(b),
  )) {
    const group = `${food.date}|${normalizeName(food.meal ?? '')}`;
    const sitting = open.get(group);
    if (sitting && minutes(food) - minutes(sitting.at(-1)!) <= SAME_MEAL_MINUTES) sitting.push(food);
    else open.set(group, sittings[sittings.push([food]) - 1]!);
  }
  return sittings;
}

/** Control characters and line breaks have no place in a name. */
const cleaned = (text = '') =>
  text
    .slice(0, 4 * MAX_NAME_LENGTH)
    .normalize('NFC')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .trim();

/** Weighed where the grams and nutrients agree, so the user can change the amount; else the totals alone. */
function itemOf({ key, kind, name, meal, grams, totals }: Keyed<FoodEntry>, names: FallbackNames): MealItem {
  const fallback = kind === 'dayTotal' ? names.dayTotal : (name === undefined && cleaned(meal)) || names.food;
  const item = { id: key, name: cleaned(name) || fallback, userEdited: false };
  const per100g = grams && gramsSchema.safeParse(grams).success && scaleNutrients(totals, 100 / grams);
  return per100g && per100gSchema.safeParse(per100g).success
    ? { ...item, grams, per100g }
    : { ...item, totals };
}

export function mealOf(sitting: Sitting, names: FallbackNames, stamp: Stamp): Meal {
  const { date, time, meal } = sitting[0];
  const label = normalizeName(meal ?? '');
  const [, namedType, usualTime] = MEAL_NAMES.find(([words]) => words.test(label)) ?? [];
  const eatenAt = toTimestamp(momentAt(date, time ?? usualTime ?? TIME_IF_UNKNOWN));
  const items = sitting.map((food) => itemOf(food, names));
  // A name of the user's own, such as PreWorkout, says more than the foods do.
  const ownName = namedType || label === 'uncategorized' ? '' : cleaned(meal);
  const mealType = namedType ?? (time ? mealTypeAt(eatenAt) : 'snack');
  return newMeal({ items, source: 'import', eatenAt, mealType, name: ownName || nameOfItems(items) }, stamp);
}

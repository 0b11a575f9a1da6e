import type { WeightEntry } from '../body/weight-entry.ts';
import type { Meal } from '../meals/meal.ts';
import { normalizeName } from '../text/normalize.ts';
import { momentAt, toTimestamp } from '../time/local-time.ts';
import { WATER_ENTRY_ML, type WaterEntry } from '../water/water-entry.ts';
import type { DrinkEntry, FoodEntry, WeighIn } from './entry.ts';
import { type Sitting, sittingsOf, TIME_IF_UNKNOWN } from './imported-meals.ts';
import type { DiaryExport, Keyed } from './read-export.ts';

export interface ImportPlan {
  meals: Sitting[];
  water: Keyed<DrinkEntry>[];
  weights: WeighIn[];
  /** Entries that the diary already has. */
  duplicates: number;
}

export interface Existing {
  meals: readonly Meal[];
  water: readonly WaterEntry[];
  weights: readonly WeightEntry[];
}

export function dateRangeOf({ foods, water, weights }: DiaryExport) {
  const dates = [...new Set([...foods, ...water, ...weights].map(({ date }) => date))].sort();
  return { firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '' };
}

/** Zero energy keeps out watercress, coconut water and tuna in water. */
const isPlainWater = ({ name = '', grams, totals }: FoodEntry) =>
  totals.kcal === 0 &&
  grams !== undefined &&
  grams >= WATER_ENTRY_ML.min &&
  grams <= 5 * WATER_ENTRY_ML.max &&
  /(^| )(water|\S*wasser|eau|agua|acqua|вода|水)( |$)/.test(normalizeName(name));

/** A day's total can be more than one entry may hold, so it is shared out evenly. */
function servingsOf(drink: Keyed<DrinkEntry>): Keyed<DrinkEntry>[] {
  const total = Math.round(drink.ml);
  const count = total < WATER_ENTRY_ML.min ? 0 : Math.ceil(total / WATER_ENTRY_ML.max);
  return Array.from({ length: count }, (_, at) => ({
    ...drink,
    key: `${drink.key}|${at + 1}`,
    ml: Math.floor((total + at) / count),
  }));
}

/** An app can export a day as one total or food by food; whichever arrived first stands for that day. */
function foodsNotIn(meals: readonly Meal[], { format, foods }: DiaryExport) {
  const keys = new Set(meals.flatMap(({ items }) => items.map(({ id }) => id)));
  const days = new Set([...keys].map((key) => key.split('|', 2).join('|')));
  return foods.filter(({ key, kind, date }) =>
    kind === 'dayTotal'
      ? !days.has(`${format}|${date}`)
      : !keys.has(key) && !keys.has(`${format}|${date}|dayTotal|1`),
  );
}

/** What importing would add. Nothing already in the diary is replaced. */
export function planImport(read: DiaryExport, existing: Existing): ImportPlan {
  const foods = foodsNotIn(existing.meals, read);
  const drinks = foods
    .filter(isPlainWater)
    .map(({ key, date, time, grams }): Keyed<DrinkEntry> => ({ kind: 'water', key, date, time, ml: grams! }))
    .concat(read.water);
  const waterIds = new Set(existing.water.map(({ id }) => id));
  const newDrinks = drinks.filter(({ key }) => !waterIds.has(`${key}|1`));
  const weighedDays = new Set(existing.weights.map(({ localDate }) => localDate));
  const weights = read.weights.filter(({ date }) => !weighedDays.has(date));
  return {
    meals: sittingsOf(foods.filter((food) => !isPlainWater(food))),
    water: newDrinks.flatMap(servingsOf),
    weights,
    duplicates:
      read.foods.length -
      foods.length +
      (drinks.length - newDrinks.length) +
      (read.weights.length - weights.length),
  };
}

export const waterEntryOf = ({ key, date, time, ml }: Keyed<DrinkEntry>, now: Date): WaterEntry => ({
  id: key,
  drankAt: toTimestamp(momentAt(date, time ?? TIME_IF_UNKNOWN)),
  localDate: date,
  volumeMl: ml,
  createdAt: toTimestamp(now),
});

import type { Dish } from '../dishes/dish.ts';
import { dishItems } from '../dishes/dish-items.ts';
import type { Food, HouseholdPortion } from '../foods/food.ts';
import type { SavedFood } from '../foods/saved-food.ts';
import { itemFromFood, itemFromTotals, usualGrams } from '../meals/item-from.ts';
import { MAX_GRAMS, type MealItem, MIN_GRAMS } from '../meals/meal-item.ts';
import type { Nutrients } from '../nutrition/nutrients.ts';
import type { VolumeUnit } from '../settings/settings.ts';
import { type AmountUnit, amountToGrams, gramsToAmount } from '../meals/amount.ts';
import { clamp } from '../nutrition/clamp.ts';

/** A food as search offers it; one the user has had before knows its last amount. */
export type KnownFood = Food & Partial<Pick<SavedFood, 'kind' | 'favourite' | 'lastGrams'>>;

/** `amount` is kept as typed, so it can be empty or out of range until the user has corrected it. */
export interface FoodEntry {
  kind: 'food';
  key: string;
  food: KnownFood;
  unit: AmountUnit;
  amount: number | undefined;
  /** What the stepper counts. It never changes the meaning of `amount`. */
  portion: HouseholdPortion | undefined;
}

export interface DishEntry {
  kind: 'dish';
  key: string;
  dish: Dish;
  /** In standard portions. */
  amount: number | undefined;
}

export interface CaloriesEntry {
  kind: 'calories';
  key: string;
  name: string;
  /** False when `name` is only the app's word for a quick add. */
  named: boolean;
  totals: Nutrients;
}

/** One line of the meal being put together in food search. */
export type PlateEntry = FoodEntry | DishEntry | CaloriesEntry;

type Measure = Pick<FoodEntry, 'food' | 'unit'>;

export const gramsOf = ({ food, unit }: Measure, amount: number) =>
  amountToGrams(amount, unit, food.gramsPerMl);

export const amountOf = ({ food, unit }: Measure, grams: number) =>
  gramsToAmount(grams, unit, food.gramsPerMl);

export const startingGrams = (food: KnownFood) => food.lastGrams ?? usualGrams(food);

/** How many of the portion `grams` are, forgiving the rounding of volumes. */
export function countOf(grams: number, portion: HouseholdPortion) {
  const count = grams / portion.grams;
  const halves = Math.round(count * 2) / 2;
  return Math.abs(count - halves) < 0.02 * count ? halves : count;
}

/** Past this, "12 teaspoons" says less than the weight does. */
const MAX_TELLING_COUNT = 4;

/** The household portion of which `grams` are a few whole ones. */
export const wholePortion = (food: Food, grams: number) =>
  food.portions.find((portion) => countOf(grams, portion) === 1) ??
  food.portions.find((portion) => {
    const count = countOf(grams, portion);
    return Number.isInteger(count) && count <= MAX_TELLING_COUNT;
  });

export function foodEntry(food: KnownFood, volumeUnit: VolumeUnit, grams = startingGrams(food)): FoodEntry {
  const measure = { food, unit: food.gramsPerMl ? volumeUnit : ('g' as const) };
  const portion = wholePortion(food, grams) ?? food.portions[0];
  return { kind: 'food', key: food.foodRef, ...measure, amount: amountOf(measure, grams), portion };
}

export const dishEntry = (dish: Dish, amount = 1): DishEntry => ({
  kind: 'dish',
  key: dish.id,
  dish,
  amount,
});

const PORTIONS = { min: 0.1, max: 20 };

export function amountRange(entry: FoodEntry | DishEntry) {
  if (entry.kind === 'dish') {
    const heaviest = Math.max(...entry.dish.items.map(({ grams = 0 }) => grams));
    return { min: PORTIONS.min, max: Math.min(PORTIONS.max, Math.floor((10 * MAX_GRAMS) / heaviest) / 10) };
  }
  const min = entry.unit === 'floz' ? 0.1 : MIN_GRAMS;
  return { min, max: Math.floor(amountOf(entry, MAX_GRAMS)) };
}

export function isComplete(entry: PlateEntry) {
  if (entry.kind === 'calories') return true;
  const { min, max } = amountRange(entry);
  return entry.amount !== undefined && entry.amount >= min && entry.amount <= max;
}

/** Nothing while its amount is not valid. */
export function itemsOf(entry: PlateEntry, newId: () => string = () => entry.key): MealItem[] {
  if (entry.kind === 'calories') return [itemFromTotals(entry.name, entry.totals, newId())];
  if (entry.amount === undefined || !isComplete(entry)) return [];
  if (entry.kind === 'dish') return dishItems(entry.dish, entry.amount, newId);
  return [itemFromFood(entry.food, newId(), gramsOf(entry, entry.amount))];
}

/** A food named again adds to its line: "an egg" and later "2 eggs" are three. */
export function withEntries(plate: readonly PlateEntry[], added: readonly PlateEntry[]): PlateEntry[] {
  const entries = new Map(plate.map((entry) => [entry.key, entry]));
  for (const entry of added) {
    const known = entries.get(entry.key);
    const isMore = known?.kind === 'food' && entry.kind === 'food' && isComplete(known);
    entries.set(entry.key, isMore ? { ...known, amount: (known.amount ?? 0) + (entry.amount ?? 0) } : entry);
  }
  return [...entries.values()];
}

/** The next count up or down in whole steps, with a half below one. */
function stepCount(count: number, direction: 1 | -1, step: number) {
  if (count < 1 || (count === 1 && direction < 0)) return direction > 0 && count >= 0.5 ? 1 : 0.5;
  return direction > 0 ? (Math.floor(count / step) + 1) * step : (Math.ceil(count / step) - 1) * step;
}

export function stepPortions(dish: Dish, portions: number | undefined, direction: 1 | -1) {
  const entry = dishEntry(dish, stepCount(portions || 0, direction, 0.5));
  return Math.min(entry.amount ?? 1, amountRange(entry).max);
}

/** One household portion more or less. */
export function stepFood(entry: FoodEntry, portion: HouseholdPortion, direction: 1 | -1): FoodEntry {
  const count = stepCount(countOf(gramsOf(entry, entry.amount || 0), portion), direction, 1);
  const { min, max } = amountRange(entry);
  return { ...entry, amount: clamp(amountOf(entry, count * portion.grams), { min, max }) };
}

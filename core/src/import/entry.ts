import { WEIGHT_KG } from '../body/weight-entry.ts';
import { NUTRIENT_KEYS, type Nutrients } from '../nutrition/nutrients.ts';

export interface FoodEntry {
  /** A `dayTotal` stands for the whole day, and counts only on days with no `food`. */
  kind: 'food' | 'dayTotal';
  date: string;
  time?: string;
  /** The other app's name for the meal, which its users can choose freely. */
  meal?: string;
  /** Absent when the row is the total of a meal or a day. */
  name?: string;
  grams?: number;
  totals: Nutrients;
}

export interface DrinkEntry {
  kind: 'water';
  date: string;
  time?: string;
  ml: number;
}

export interface WeighIn {
  kind: 'weight';
  date: string;
  kg: number;
}

export interface SkippedEntry {
  kind: 'skipped';
  reason: 'deleted' | 'exercise' | 'date' | 'number' | 'columns' | 'incomplete';
  value?: string;
}

/** What one row or record of another app's export holds. */
export type Entry = FoodEntry | DrinkEntry | WeighIn | SkippedEntry;

/** An entry and its place in the file, counted from 1. */
export type Placed<T = Entry> = T & { row: number };

const MAX_KCAL = 30_000;
const MAX_DAILY_WATER_ML = 20_000;

export const skipped = (reason: SkippedEntry['reason'], value?: string): SkippedEntry => ({
  kind: 'skipped',
  reason,
  value: value?.slice(0, 40),
});

/** Negative energy is how several apps store exercise. */
export function foodEntry(fields: Omit<FoodEntry, 'kind'>, kind: FoodEntry['kind'] = 'food'): Entry {
  const { kcal = 0 } = fields.totals;
  if (kcal < 0) return skipped('exercise');
  if (!(kcal <= MAX_KCAL)) return skipped('number', String(kcal));
  const totals: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const value = fields.totals[key];
    if (value !== undefined && value >= 0 && Number.isFinite(value)) totals[key] = value;
  }
  return { ...fields, kind, totals };
}

/** Summaries list every day, also those on which nothing was logged. */
export const dayTotal = (date: string, totals: Nutrients) =>
  totals.kcal ? foodEntry({ date, totals }, 'dayTotal') : undefined;

export function weighIn(date: string, kg: number | undefined): Entry | undefined {
  if (!kg) return undefined;
  if (!(kg >= WEIGHT_KG.min && kg <= WEIGHT_KG.max)) return skipped('number', `${kg.toFixed(1)} kg`);
  return { kind: 'weight', date, kg: Math.round(kg * 100) / 100 };
}

export function dailyWater(date: string, ml: number | undefined): Entry | undefined {
  if (!ml) return undefined;
  return ml > 0 && ml <= MAX_DAILY_WATER_ML ? { kind: 'water', date, ml } : skipped('number', `${ml} ml`);
}

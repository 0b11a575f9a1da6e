import { mean, median } from 'simple-statistics';
import { clamp } from '../nutrition/clamp.ts';
import type { DatedTotals } from '../nutrition/daily-totals.ts';
import { daysBetween } from '../time/local-time.ts';
import type { WeightEntry } from './weight-entry.ts';

export const EXPENDITURE_DAYS = 28;
export const NEEDED = { loggedDays: 14, weighIns: 4, spanDays: 14 };

const KCAL_PER_KG = 7700;
/** A day under this, or under 60% of the usual one, was most likely logged only in part. */
const LEAST_WHOLE_DAY_KCAL = 800;
/** Faster change than a kilogram a week is mostly water. */
const MAX_KG_PER_DAY = 1 / 7;

export interface Expenditure {
  loggedDays: number;
  weighIns: number;
  /** Absent until there is enough to go on. */
  estimate?: { kcal: number; kgPerWeek: number };
}

/** The median slope between all pairs (Theil-Sen), which one mistyped weight cannot tilt. */
function kgPerDay(weights: readonly WeightEntry[]): number {
  const slopes = weights.flatMap((from) =>
    weights
      .filter((to) => to.localDate > from.localDate)
      .map((to) => (to.kg - from.kg) / daysBetween(from.localDate, to.localDate)),
  );
  return median(slopes);
}

/** Energy used per day: what was eaten, less what was stored. `days` are finished ones; `weights` cover them, oldest first. */
export function estimateExpenditure(
  days: readonly DatedTotals[],
  weights: readonly WeightEntry[],
): Expenditure {
  const logged = days
    .map(({ nutrients }) => nutrients.kcal ?? 0)
    .filter((kcal) => kcal >= LEAST_WHOLE_DAY_KCAL);
  const whole = logged.filter((kcal) => kcal >= 0.6 * median(logged));
  const progress = { loggedDays: whole.length, weighIns: weights.length };

  const [first, last] = [weights[0], weights.at(-1)];
  const span = first && last ? daysBetween(first.localDate, last.localDate) : 0;
  if (whole.length < NEEDED.loggedDays || weights.length < NEEDED.weighIns || span < NEEDED.spanDays)
    return progress;

  const slope = kgPerDay(weights);
  const stored = KCAL_PER_KG * clamp(slope, { min: -MAX_KG_PER_DAY, max: MAX_KG_PER_DAY });
  const kcal = Math.round((mean(whole) - stored) / 10) * 10;
  // Less than this is no living body's use: meals are missing from the diary.
  return kcal < LEAST_WHOLE_DAY_KCAL ? progress : { ...progress, estimate: { kcal, kgPerWeek: 7 * slope } };
}

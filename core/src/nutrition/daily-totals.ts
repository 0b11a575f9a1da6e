import type { Meal } from '../meals/meal.ts';
import type { WaterEntry } from '../water/water-entry.ts';
import { type DayTotals, dayTotals } from './totals.ts';

export type DatedTotals = DayTotals & { date: string };

/** One row for each date, also for those with nothing logged. */
export function dailyTotals(
  dates: readonly string[],
  meals: readonly Meal[],
  water: readonly WaterEntry[],
): DatedTotals[] {
  return dates.map((date) => {
    const isThatDay = ({ localDate }: { localDate: string }) => localDate === date;
    return { date, ...dayTotals(meals.filter(isThatDay), water.filter(isThatDay)) };
  });
}

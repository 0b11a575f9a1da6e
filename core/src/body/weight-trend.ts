import { daysBetween } from '../time/local-time.ts';
import type { WeightEntry } from './weight-entry.ts';

export type TrendPoint = WeightEntry & { trendKg: number };

/** How much of the gap to the scale the trend closes each day. */
const DAILY_PULL = 0.1;

/** An exponential average that evens out water swings, oldest first. After a gap the new weight counts for more. */
export function weightTrend(entries: readonly WeightEntry[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const entry of [...entries].sort((a, b) => (a.localDate < b.localDate ? -1 : 1))) {
    const last = points.at(-1);
    const kept = last ? (1 - DAILY_PULL) ** daysBetween(last.localDate, entry.localDate) : 0;
    points.push({ ...entry, trendKg: kept * (last?.trendKg ?? 0) + (1 - kept) * entry.kg });
  }
  return points;
}

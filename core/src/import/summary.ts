import type { SkippedEntry } from './entry.ts';
import type { DiaryExport } from './read-export.ts';

export const SKIP_REASONS: Record<SkippedEntry['reason'], (value: string) => string> = {
  deleted: () => 'Deleted in the other app',
  exercise: () => 'Exercise',
  date: (value) => (value ? `“${value}” is not a date` : 'No date'),
  number: (value) => `“${value}” is not a usable number`,
  columns: () => 'More or fewer cells than the header',
  incomplete: () => 'The food or its amount is missing',
};

/** Whether the row was left out because it could not be read, as opposed to on purpose. */
export const isUnreadable = ({ reason }: SkippedEntry) => reason !== 'deleted' && reason !== 'exercise';

export function summarize({ format, foods, water, weights, skipped }: DiaryExport) {
  // The days of the food diary; a file of only water or weights has no others to count.
  const dated = foods.length > 0 ? foods : [...water, ...weights];
  return {
    format,
    days: new Set(dated.map(({ date }) => date)).size,
    rows: foods.length,
    kcal: Math.round(foods.reduce((sum, { totals }) => sum + (totals.kcal ?? 0), 0)),
    skipped: skipped.length,
  };
}

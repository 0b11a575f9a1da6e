import { unlabelledWeight } from '../amounts.ts';
import { readTime } from '../dates.ts';
import { foodEntry } from '../entry.ts';
import { hasAll, hasAny, type Layout } from '../layout.ts';

/** One row for each meal, with no food names and no grams. */
const nutritionSummary: Layout = {
  format: 'myfitnesspal',
  fits: (table) => hasAll(table, 'meal', 'calories') && !hasAny(table, 'name', 'food name'),
  read: (row) =>
    foodEntry({
      date: row.date,
      time: readTime(row.text('time')),
      meal: row.text('meal'),
      totals: row.nutrients(),
    }),
};

const measurementSummary: Layout = {
  format: 'myfitnesspal',
  // A workout log has a weight column too.
  fits: (table) => hasAll(table, 'weight') && !hasAny(table, 'exercise', 'reps', 'sets', 'name'),
  read: (row, { ask }) => unlabelledWeight(row, ask),
};

export const MYFITNESSPAL = [nutritionSummary, measurementSummary];

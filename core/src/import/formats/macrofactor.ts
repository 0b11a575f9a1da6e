import { gramsOf, labelledWeight } from '../amounts.ts';
import { readTime } from '../dates.ts';
import { dayTotal, foodEntry } from '../entry.ts';
import { hasAll, hasAny, hasEnergy, isDailySummary, type Layout } from '../layout.ts';
import { ImportError } from '../problems.ts';
import type { Row } from '../row.ts';

/** `Serving Weight` may be for one serving or for all of them, so it is used only where both readings agree. */
function gramsIn(row: Row) {
  const quantity = row.optionalNumber('serving qty');
  return quantity === 1
    ? row.optionalNumber('serving weight g')
    : gramsOf(quantity, row.text('serving size'));
}

const foodLog: Layout = {
  format: 'macrofactor',
  fits(table) {
    if (hasAll(table, 'food name') && !hasEnergy(table)) throw new ImportError('noNutrients');
    return hasAll(table, 'food name');
  },
  read: (row) =>
    foodEntry({
      date: row.date,
      time: readTime(row.text('time')),
      name: row.text('food name'),
      grams: gramsIn(row),
      totals: row.nutrients(),
    }),
};

/** The sheets Quick Export, Calories & Macros and Scale Weight. In a CSV, plain daily totals are Waistline's. */
const days: Layout = {
  format: 'macrofactor',
  fits: (table) =>
    hasEnergy(table)
      ? isDailySummary(table) && (!table.separator || hasAny(table, 'expenditure'))
      : hasAny(table, 'weight kg', 'weight lb', 'weight lbs') && !hasAny(table, 'exercise', 'reps', 'sets'),
  read: (row) => [dayTotal(row.date, row.nutrients()), labelledWeight(row)],
};

export const MACROFACTOR = [foodLog, days];

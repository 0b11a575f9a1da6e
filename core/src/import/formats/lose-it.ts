import { normalizeName } from '../../text/normalize.ts';
import { toMl } from '../../water/volume.ts';
import { gramsOf, unlabelledWeight } from '../amounts.ts';
import { dailyWater, dayTotal, foodEntry, skipped } from '../entry.ts';
import { hasAll, hasAny, type Layout } from '../layout.ts';

const foodLogs: Layout = {
  format: 'loseit',
  // The weekly export calls the meal `Type`. So does the exercise log, which has no macros.
  fits: (table) =>
    hasAll(table, 'calories') &&
    hasAny(table, 'name', 'deleted') &&
    (hasAll(table, 'meal') || hasAll(table, 'type', 'fat g')),
  read(row) {
    const meal = row.text('meal', 'type');
    if (row.isDeleted()) return skipped('deleted');
    if (normalizeName(meal) === 'exercise') return skipped('exercise');
    const grams = gramsOf(row.optionalNumber('quantity'), row.text('units'));
    return foodEntry({ date: row.date, meal, name: row.text('name'), grams, totals: row.nutrients() });
  },
};

/** Nobody drinks this many fluid ounces in a day, so a larger total shows that the file is in millilitres. */
const SURELY_ML = 500;

const waterIntake: Layout = {
  format: 'loseit',
  // Steps, sleep and the other goals are exported under the very same header.
  fits: (table) => hasAll(table, 'value', 'secondary value') && /water[^/]*$/i.test(table.name),
  read(row, { largest, ask }) {
    const value = row.number('value');
    if (!value) return undefined;
    const unit = largest('value') >= SURELY_ML ? 'ml' : ask('waterUnit', row.text('value'));
    return dailyWater(row.date, toMl(value, unit));
  },
};

const weights: Layout = {
  format: 'loseit',
  fits: (table) => hasAll(table, 'weight') && hasAny(table, 'last updated', 'deleted'),
  read: (row, { ask }) => (row.isDeleted() ? skipped('deleted') : unlabelledWeight(row, ask)),
};

const dailyCalorieSummary: Layout = {
  format: 'loseit',
  fits: (table) => hasAll(table, 'food cals'),
  read: (row) => dayTotal(row.date, row.nutrients()),
};

export const LOSE_IT = [foodLogs, waterIntake, weights, dailyCalorieSummary];

import { normalizeName } from '../../text/normalize.ts';
import { gramsOf, kgOf } from '../amounts.ts';
import { readTime } from '../dates.ts';
import { dayTotal, foodEntry, weighIn } from '../entry.ts';
import { hasAll, hasAny, hasEnergy, isDailySummary, type Layout } from '../layout.ts';
import { ImportError } from '../problems.ts';
import type { Row } from '../row.ts';

/** `Amount` is free text, such as "150.00 g" or "2.00 x 0.5 cup". */
function gramsIn(row: Row) {
  const [, amount = '', unit = ''] = /^([\d.,]+)\s*(\D+)$/.exec(row.text('amount')) ?? [];
  return gramsOf(row.parseNumber(amount), unit);
}

const servings: Layout = {
  format: 'cronometer',
  fits(table) {
    const fits = hasAll(table, 'food name') && hasAny(table, 'group', 'amount');
    if (fits && !hasEnergy(table)) throw new ImportError('noNutrients');
    return fits;
  },
  read(row) {
    const totals = row.nutrients();
    // A food without energy weighs what its water does, which gives the volume of "2.00 cup" of water.
    const grams = gramsIn(row) ?? (totals.kcal === 0 ? row.optionalNumber('water g') : undefined);
    const time = readTime(row.text('time'));
    return foodEntry({
      date: row.date,
      time,
      meal: row.text('group'),
      name: row.text('food name'),
      grams,
      totals,
    });
  },
};

const dailySummary: Layout = {
  format: 'cronometer',
  fits: (table) => isDailySummary(table) && hasAny(table, 'completed', 'energy kcal'),
  // With diary groups switched on, each day has a row for every group and then one for their total.
  read: (row) => (/^(total)?$/i.test(row.text('group')) ? dayTotal(row.date, row.nutrients()) : undefined),
};

const biometrics: Layout = {
  format: 'cronometer',
  fits: (table) => hasAll(table, 'metric', 'unit', 'amount'),
  // A synced weight names its source: "Weight (Withings)".
  read: (row) =>
    normalizeName(row.text('metric').replace(/\(.*/, '')) === 'weight'
      ? weighIn(row.date, kgOf(row.number('amount'), normalizeName(row.text('unit'))))
      : undefined,
};

export const CRONOMETER = [servings, dailySummary, biometrics];

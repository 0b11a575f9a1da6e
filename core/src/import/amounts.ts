import { toKg } from '../body/body-units.ts';
import { normalizeName } from '../text/normalize.ts';
import { weighIn } from './entry.ts';
import type { Ask } from './questions.ts';
import type { Row } from './row.ts';

const GRAMS_PER_UNIT: [RegExp, number][] = [
  [/^(g|grams?|ml|millilit(er|re)s?)$/, 1],
  [/^(oz|ounces?)$/, 28.3495],
  [/^(kg|kilograms?|l|lit(er|re)s?)$/, 1000],
];

/** Only for a unit of mass or metric volume: a cup or a serving has no weight that the file reveals. */
export function gramsOf(amount: number | undefined, unit: string): number | undefined {
  const name = normalizeName(unit);
  const grams = GRAMS_PER_UNIT.find(([spellings]) => spellings.test(name))?.[1];
  return amount && grams && amount * grams;
}

const LB_PER_STONE = 14;

export function kgOf(weight: number | undefined, unit: string) {
  if (/^st/i.test(unit)) return weight && toKg(weight * LB_PER_STONE, 'lb');
  return weight && toKg(weight, /^lb/i.test(unit) ? 'lb' : 'kg');
}

/** From a column that names its unit. */
export const labelledWeight = (row: Row) =>
  weighIn(row.date, row.number('weight kg') ?? kgOf(row.number('weight lb', 'weight lbs'), 'lb'));

/** 150 could be kilograms or pounds, and a wrong guess would spoil the weight trend, so the user is asked. */
export function unlabelledWeight(row: Row, ask: Ask) {
  const weight = row.number('weight');
  return weight ? weighIn(row.date, toKg(weight, ask('weightUnit', row.text('weight')))) : undefined;
}

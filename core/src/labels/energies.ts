import type { Value } from './cells.ts';
import { KJ_PER_KCAL } from '../logging/quick-add.ts';
import type { Row } from './rows.ts';
import type { Amount } from './tokens.ts';

/** `value` is in kcal. */
export interface Energy extends Value {
  unit: 'kJ' | 'kcal';
  /** The label gives it in the other unit too, and the two agree. */
  confirmed: boolean;
}

/** The reference intakes that labels quote in their footnotes. */
const DAILY = new Set([2000, 2500, 8400, 8700]);

export const areNear = (a: Amount, b: Amount) =>
  Math.abs(a.y - b.y) < 2.5 * a.height && Math.abs(a.x - b.x) < 10 * a.height;

/** Every amount that could be the energy. A bare number in the energy row could be in either unit. */
export function energiesOf(rows: readonly Row[], amounts: readonly Amount[]): Energy[] {
  const nameOf = (amount: Amount) => rows.find((row) => row.amounts.includes(amount))?.name;
  const readings = amounts.flatMap((amount) => {
    const name = nameOf(amount);
    if (
      amount.after?.kind === 'part' ||
      (DAILY.has(amount.value) && !(amount.unit === 'kJ' && amount.value < 3000))
    )
      return [];
    if (amount.unit === 'kJ' || amount.unit === 'kcal') return energyOf(amount, amount.unit, false);
    if (amount.unit || name?.kind !== 'energy') return [];
    return name.unit
      ? energyOf(amount, name.unit, false)
      : [energyOf(amount, 'kcal', true), energyOf(amount, 'kJ', true)];
  });

  const agree = (a: Energy, b: Energy) =>
    a.unit !== b.unit &&
    a.amount !== b.amount &&
    areNear(a.amount, b.amount) &&
    Math.abs(a.value - b.value) <= 1 + 0.025 * a.value;
  return readings.flatMap((energy) => {
    if (!readings.some((other) => agree(energy, other))) return energy;
    return energy.unit === 'kcal' ? { ...energy, mended: false, confirmed: true } : [];
  });
}

const energyOf = (amount: Amount, unit: Energy['unit'], mended: boolean): Energy => ({
  amount,
  unit,
  mended,
  confirmed: false,
  value: unit === 'kJ' ? amount.value / KJ_PER_KCAL : amount.value,
});

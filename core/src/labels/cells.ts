import { least } from './least.ts';
import type { Row } from './rows.ts';
import type { Amount } from './tokens.ts';

/** One way to take an amount. */
export interface Value {
  value: number;
  amount: Amount;
  /** It assumes a slip of the OCR. */
  mended: boolean;
}

/** A row's amounts that can be weights. Where others show their unit, a bare number is usually a percentage. */
export function weightsOf({ amounts }: Row): Amount[] {
  const weights = amounts.filter(({ unit }) => unit === 'g' || unit === 'mg' || unit === undefined);
  return weights.some(({ unit }) => unit)
    ? weights.filter(({ unit, digits }) => unit ?? /.[98]$/.test(digits))
    : weights;
}

/** The row's amount in the column where `columns` has its `index`th. */
export function cellAt(row: Row, columns: readonly Amount[], index: number): Amount | undefined {
  const weights = weightsOf(row);
  if (weights.length === columns.length) return weights[index];
  const column = columns[index]!;
  const own = weights.filter((cell) => least(columns, ({ x }) => Math.abs(x - cell.x)) === column);
  return own.find((cell) => cell.after && index === 0) ?? least(own, ({ x }) => Math.abs(x - column.x));
}

/** The amount as read, then as it would be after OCR's usual slips: a "g" taken for a digit, or a lost decimal mark. */
export function valuesOf(amount: Amount, unitsArePrinted: boolean): Value[] {
  const { value, digits, unit, isLimit } = amount;
  const as = (number: number, mended: boolean) => ({ value: isLimit ? number / 2 : number, amount, mended });
  const lostUnit = unitsArePrinted && unit === undefined;
  const values = /^0\d/.test(digits) ? [] : [as(value, lostUnit)];
  if (lostUnit && /\d[0689]$/.test(digits)) {
    const shortened = as(Number(digits.slice(0, -1).replace(',', '.')), true);
    values.splice(/[98]$/.test(digits) ? 0 : 1, 0, shortened);
  }
  if (/^\d\d+$/.test(digits))
    values.push(as(value / 10 ** (digits.startsWith('0') ? digits.length - 1 : 1), true));
  return values.length > 0 ? values : [as(value, true)];
}

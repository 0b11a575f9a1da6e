import { type DecimalMark, isAmbiguousDecimal, parseDecimal } from '../text/decimal.ts';

const MACHINE_WRITTEN = /^-?(\d+(\.\d\d?)?|\d(\.\d+)?e[+-]?\d\d?)$/i;
const UNIT = /\s*(k?cal|m?g)$/i;
const UNKNOWN = /^(|-+|n\/?a|nan|null)$/i;

export const isUnknown = (text: string) => UNKNOWN.test(text);

/** `markFor` is called only for a number such as 1,050, which could be one or a thousand. */
export function readNumber(text: string, markFor: (example: string) => DecimalMark): number | undefined {
  if (MACHINE_WRITTEN.test(text)) return Number(text);
  if (isUnknown(text) || text.length > 40) return undefined;
  const bare = text.replace(UNIT, '');
  return parseDecimal(bare, isAmbiguousDecimal(bare) ? markFor(bare) : undefined);
}

const WITH_DECIMALS = /^-?[\d., \u00a0\u202f]{1,20}([.,])\d+$/;

/** The mark that the table's other numbers use, if they agree. */
export function decimalMarkIn(rows: readonly string[][]): DecimalMark | undefined {
  const marks = new Set<string>();
  for (const cells of rows) {
    for (const cell of cells) {
      const mark = WITH_DECIMALS.exec(cell)?.[1];
      const isOnlyOne = mark && cell.indexOf(mark) === cell.lastIndexOf(mark);
      if (isOnlyOne && !marks.has(mark) && !isAmbiguousDecimal(cell)) marks.add(mark);
    }
  }
  return marks.size === 1 ? ([...marks][0] as DecimalMark) : undefined;
}

export type DecimalMark = '.' | ',';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_GROUP = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

// NFKC turns full-width digits and no-break spaces into plain ones.
const tidy = (text: string) => text.normalize('NFKC').trim().replace('−', '-').replace('’', "'");

/** `1,050` and `1.050` can each mean one or a thousand. */
export const isAmbiguousDecimal = (text: string) => ONE_GROUP.test(tidy(text));

/**
 * Reads a number as people type it, with either decimal mark and any usual grouping.
 * `decimalMark` only settles the ambiguous case; without it that case is undefined, like any non-number.
 */
export function parseDecimal(text: string, decimalMark?: DecimalMark): number | undefined {
  const tidied = tidy(text);
  const loneMark = ONE_GROUP.exec(tidied)?.[1];
  if (loneMark) return decimalMark && Number(tidied.replace(loneMark, loneMark === decimalMark ? '.' : ''));
  if (PLAIN.test(tidied)) return Number(tidied.replace(',', '.'));
  const [, whole, , fraction] = GROUPED.exec(tidied) ?? [];
  return whole ? Number(`${whole.replace(/[.,' ]/g, '')}.${fraction ?? ''}`) : undefined;
}

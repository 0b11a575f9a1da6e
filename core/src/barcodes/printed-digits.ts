import type { Glyph, TextLine } from '../labels/text-line.ts';
import { toGtin } from './gtin.ts';

type Digit = Glyph & { text: string };

/** By the number of digits, after which of them each symbology leaves a gap. */
const GAPS_AFTER: Record<number, number[][]> = { 8: [[4], [1, 7]], 12: [[1, 6, 11]], 13: [[1, 7]] };
const WIDE_GAP = 1.2;
const SURE = 0.8;

const digitsOf = ({ text, glyphs }: TextLine): Digit[] =>
  glyphs.map((glyph, i) => ({ ...glyph, text: text.charAt(i) })).filter((digit) => /\d/.test(digit.text));

const isNumber = (line: TextLine) => line.text.replace(/[^a-z]/gi, '').length <= 2 && /\d/.test(line.text);

/** The digits under a barcode, left to right. The bars' guards split them, and the outer ones sit apart. */
function rowsOfDigits(lines: readonly TextLine[]): Digit[][] {
  const numbers = lines.filter(isNumber);
  return numbers.flatMap((line) => {
    const own = digitsOf(line);
    const [first, last] = [own[0], own.at(-1)];
    if (!first || !last || own.length < 4) return [];
    const pitch = (last.x - first.x) / (own.length - 1);
    const isInRow = ({ x, y }: Digit) =>
      Math.abs(y - first.y - ((last.y - first.y) * (x - first.x)) / (last.x - first.x)) < 0.7 * line.height;
    const row = numbers
      .flatMap(digitsOf)
      .filter(isInRow)
      .sort((a, b) => a.x - b.x);
    const runs: Digit[][] = [];
    row.forEach((digit, i) =>
      i > 0 && digit.x - row[i - 1]!.x < 4 * pitch ? runs.at(-1)!.push(digit) : runs.push([digit]),
    );
    return runs.filter((run) => run.some(({ x }) => x === first.x));
  });
}

/** A lost or added digit passes the check one time in ten, but it moves the gaps. */
function isGroupedLikeBarcode(row: Digit[]) {
  const gaps = row.slice(1).map(({ x }, i) => x - row[i]!.x);
  const usual = [...gaps].sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;
  return (GAPS_AFTER[row.length] ?? []).some((wide) =>
    gaps.every((gap, i) => (wide.includes(i + 1) ? gap >= WIDE_GAP * usual : gap < 1.7 * usual)),
  );
}

const textOf = (row: Digit[]) => row.map(({ text }) => text).join('');

/**
 * The product number, from the digits printed under bars that could not be read with certainty: one of `guesses`
 * whose digits show, or else a whole number that is spaced like a barcode's and passes its check.
 */
export function gtinFromPrint(lines: readonly TextLine[], guesses: readonly string[]): string | undefined {
  const rows = rowsOfDigits(lines);
  // The outer digits are small and often missed. The check digit guards the first, so both can be spared.
  const innerDigits = (gtin: string) =>
    gtin.length === 8 ? gtin.slice(1, -1) : gtin.slice(gtin.startsWith('0') ? 2 : 1, -1);
  const confirmed = guesses.find((gtin) => rows.some((row) => textOf(row).includes(innerDigits(gtin))));
  const whole = rows.filter(
    (row) => row.every(({ confidence }) => confidence >= SURE) && isGroupedLikeBarcode(row),
  );
  return confirmed ?? whole.map((row) => toGtin(textOf(row))).find(Boolean);
}

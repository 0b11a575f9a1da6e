import { amountsIn, type PrintedAmount, withDigitsMended } from './amounts.ts';
import type { RowKind } from './label-words.ts';
import { rowNameIn } from './row-names.ts';
import type { TextLine } from './text-line.ts';

export interface Spot {
  x: number;
  y: number;
  height: number;
}

export interface Amount extends Spot, Pick<PrintedAmount, 'value' | 'unit' | 'digits' | 'isLimit'> {
  /** OCR was unsure of a digit. */
  faint: boolean;
  /** The name that it follows in its own line. */
  after?: Name;
  /** Words come before it in its line, so it is no table cell. */
  inSentence: boolean;
}

/** Its spot is where it ends. */
export interface Name extends Spot {
  kind: RowKind;
  left: number;
  inProse: boolean;
  /** The unit in a name such as "Energy (kJ)". */
  unit?: 'kJ' | 'kcal';
}

const SURE_DIGIT = 0.9;
/** A zero shares its likelihood with the letter O. */
const SURE_ZERO = 0.5;
const MAX_LINE_LENGTH = 400;
const PLAIN_LETTERS: Record<string, string> = { ß: 's', ł: 'l', ø: 'o', đ: 'd', ı: 'i', '‚': ',', '·': '.' };

/** Lower case without accents, unit for unit, so offsets still point at glyphs. */
const fold = (text: string) =>
  text.replace(/[^a-z0-9 ]/g, (unit) => {
    const plain = unit.normalize('NFKD').toLowerCase().charAt(0);
    return PLAIN_LETTERS[plain] ?? plain;
  });

const letterCount = (text: string) => text.replace(/[^a-z]/g, '').length;

function nameIn(line: TextLine, phrase: string, offset: number): Name | undefined {
  const found = rowNameIn(phrase);
  if (!found) return undefined;
  const [first, last] = [line.glyphs[offset + found.start]!, line.glyphs[offset + found.end - 1]!];
  const [kJ, kcal] = [/\bkj\b/.test(phrase), /k?cal|kalor/.test(phrase)];
  const unit = kJ === kcal ? undefined : kJ ? 'kJ' : 'kcal';
  return {
    kind: found.kind,
    inProse: found.inProse,
    unit,
    left: first.x,
    x: last.x,
    y: last.y,
    height: line.height,
  };
}

/** "Per 1 cup (55 g)" gives a serving without using the word. */
function servingIn(line: TextLine, phrase: string, { start, value }: PrintedAmount): Name | undefined {
  if (value === 100 || phrase.length !== start || !/^\s*(per|pour|par|por|pro|je)\s*$/.test(phrase))
    return undefined;
  const { x, y } = line.glyphs[0]!;
  return { kind: 'serving', inProse: false, left: x, x, y, height: line.height };
}

function placed(line: TextLine, { value, unit, digits, isLimit, digitsStart, end }: PrintedAmount) {
  const [first, last] = [line.glyphs[digitsStart]!, line.glyphs[end - 1]!];
  const faint = [...digits].some(
    (digit, i) =>
      digit !== ' ' &&
      line.glyphs[digitsStart + i]!.confidence < (/[0.,]/.test(digit) ? SURE_ZERO : SURE_DIGIT),
  );
  return {
    value,
    unit,
    digits,
    isLimit,
    faint,
    x: (first.x + last.x) / 2,
    y: (first.y + last.y) / 2,
    height: line.height,
  };
}

/** The row names and the amounts on a page. */
export function tokensOf(lines: readonly TextLine[]) {
  const names: Name[] = [];
  const amounts: Amount[] = [];
  for (const line of lines) {
    const text = withDigitsMended(fold(line.text.slice(0, Math.min(MAX_LINE_LENGTH, line.glyphs.length))));
    let [offset, inSentence] = [0, false];
    let after: Name | undefined;
    for (const printed of [...amountsIn(text), undefined]) {
      const phrase = text.slice(offset, printed?.start);
      const name = nameIn(line, phrase, offset) ?? (printed && servingIn(line, phrase, printed));
      // A serving is described in words before its weight; a nutrient's amounts follow it directly.
      if (name || (letterCount(phrase) > 3 && after?.kind !== 'serving')) after = name;
      if (name) names.push(name);
      inSentence ||= letterCount(phrase) > 3;
      if (printed) amounts.push({ ...placed(line, printed), after, inSentence });
      offset = printed?.end ?? offset;
    }
  }
  return { names, amounts };
}

export type Tokens = ReturnType<typeof tokensOf>;

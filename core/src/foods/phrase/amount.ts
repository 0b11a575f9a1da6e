import type { NumberWord } from './number-words.ts';
import type { Token } from './tokens.ts';
import { SIZES, type Size, UNITS, type Unit } from './units.ts';

export interface Measure {
  count: number;
  unit?: Unit;
}

/** "2 large 500 ml bottles" has a size and three measures. */
export interface Amount {
  measures: Measure[];
  size?: Size;
}

/** Words that may sit inside an amount or between it and its food. */
const FILLERS = new Set('x of the de d heaped heaping level whole entire'.split(' '));
/** Without a number, "el" and "l" are articles. */
const MIN_BARE_UNIT_LENGTH = 3;

function addNumber(measures: Measure[], { value, scale }: NumberWord, inDigits: boolean) {
  const last = measures.at(-1);
  const isFraction = !scale && value < 1;
  if (last && isFraction) last.count += value;
  else if (!last || last.unit || inDigits) measures.push({ count: value });
  else last.count = scale ? last.count * value : last.count + value;
}

function addUnit(measures: Measure[], unit: Unit) {
  const last = measures.at(-1);
  if (last && !last.unit) last.unit = unit;
  else measures.push({ count: 1, unit });
}

/**
 * Reads the amount that starts at `from`, and says where it ends. It stops early where `startsName` holds,
 * since some names begin like an amount: "four cheese pizza", "glass noodles", "whole milk".
 */
export function readAmount(
  tokens: readonly Token[],
  from: number,
  numberWords: Map<string, NumberWord>,
  startsName: (index: number) => boolean,
) {
  const amount: Amount = { measures: [] };
  let end = from;
  for (let token; (token = tokens[end]) && !startsName(end); end++) {
    const { word, value } = token;
    const number = value === undefined ? numberWords.get(word) : { value, scale: false };
    const unit = UNITS.get(word);
    const hasCount = amount.measures.length > 0;
    if (number) addNumber(amount.measures, number, value !== undefined);
    else if (unit && (hasCount || word.length >= MIN_BARE_UNIT_LENGTH)) addUnit(amount.measures, unit);
    else if (SIZES.has(word)) amount.size = SIZES.get(word);
    else if (!FILLERS.has(word)) break;
  }
  return { amount, end };
}

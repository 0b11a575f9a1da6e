import type { Language } from '../../settings/language.ts';
import { parseDecimal } from '../../text/decimal.ts';
import { normalizeName } from '../../text/normalize.ts';
import { chineseNumber } from './number-words.ts';
import { UNITS } from './units.ts';

export interface Token {
  /** Normalised, and empty for a mark that ends an item. */
  word: string;
  /** Set when the token is a number in digits or Chinese numerals; NaN if it cannot be read. */
  value?: number;
  start: number;
  end: number;
}

const CHINESE_UNITS = [...UNITS.keys()]
  .filter((word) => word > '\u3400')
  .sort((a, b) => b.length - a.length)
  .join('|');
const CHINESE_JOINERS = '还有|以及|和(?!牛)|(?<!杯)加(?![州拿])|跟|配';
const ASIDES = '(?:for|at) (?:breakfast|lunch|dinner|a snack)|on the side|on top|today|gegessen|getrunken';

/** The first pattern that fits wins. A word is given where several spellings make one token. */
const PATTERNS: [kind: 'number' | 'range' | 'chinese' | 'text' | 'mark', pattern: string, word?: string][] = [
  ['text', String.raw`\d+(?:[.,]\d+)?\s?%`],
  // Energy is not an amount of food, so the item is handed back.
  ['number', String.raw`\d+\s?(?:k?cals?|[ck]alor\p{L}+|kj)(?!\p{L})`, 'NaN'],
  ['range', String.raw`\d+\s?(?:[-–]|to|or)\s?\d+(?![\d/.,])`],
  ['number', String.raw`\d+\s?[/⁄]\s?\d+|[¼-¾⅐-⅞]|[\d０-９]+(?:[.,]\d+)*|(?<![\p{L}\d])\.\d+`],
  ['number', String.raw`\b(?:and a half|y medi[oa]|et demie?)(?!\p{L})`, '1/2'],
  // Without a unit after it, a numeral is part of a name, as in 三明治.
  ['chinese', `[零一二两三四五六七八九十百千]+?(?=${CHINESE_UNITS})|半`],
  ['text', String.raw`\b(?:fl\.?|fluid)\s?(?:oz|ounces?)\b\.?`, 'floz'],
  ['text', String.raw`\b(?:c\.?|cuill[eè]res?)\s?[aà]\s?(?:soupe|s\b\.?)`, 'tbsp'],
  ['text', String.raw`\b(?:c\.?|cuill[eè]res?)\s?[aà]\s?(?:caf[eé]|c\b\.?)`, 'tsp'],
  ['text', String.raw`\b(?:tbsp|tsp|oz|gr|lbs?|stk)\.`],
  ['text', String.raw`(?<=[\d零一二两三四五六七八九十百千半]\s?)(?:${CHINESE_UNITS})`],
  ['text', `&|${CHINESE_JOINERS}`, 'and'],
  ['text', '[×*]', 'x'],
  ['text', String.raw`\beggs?(?=[ -]omelet)`, 'eggsworth'],
  ['mark', String.raw`\b(?:${ASIDES})\b`, ''],
  ['text', String.raw`[\u3400-\u9fff]|(?:(?![\u3400-\u9fff])[\p{L}\p{M}])+`],
  ['mark', String.raw`[,;.+!\n，、；。]`, ''],
];

const TOKEN = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'giu');

function numberOf(text: string, language: Language) {
  const [top = '', bottom] = text.normalize('NFKC').split(/[/⁄]/);
  if (bottom !== undefined) return Number(top) / Number(bottom);
  return parseDecimal(top, language === 'en' || language === 'zh' ? '.' : ',') ?? NaN;
}

const middleOf = (range: string) => range.split(/\D+/).reduce((sum, end) => sum + Number(end) / 2, 0);

export function tokenize(text: string, language: Language): Token[] {
  return [...text.matchAll(TOKEN)].map((match) => {
    const [kind, , word] =
      PATTERNS[match.findIndex((group, index) => index > 0 && group !== undefined) - 1] ?? [];
    const token = {
      word: word ?? normalizeName(match[0]),
      start: match.index,
      end: match.index + match[0].length,
    };
    if (kind === 'number') return { ...token, value: numberOf(word ?? match[0], language) };
    if (kind === 'range') return { ...token, value: middleOf(match[0]) };
    return kind === 'chinese' ? { ...token, value: chineseNumber(match[0]) } : token;
  });
}

import { parseDecimal } from '../text/decimal.ts';

export type Unit = 'g' | 'mg' | 'ml' | 'kcal' | 'kJ' | 'oz' | 'fl oz' | 'other';

export interface PrintedAmount {
  value: number;
  unit: Unit | undefined;
  /** The digits as read, with any decimal mark. */
  digits: string;
  /** Printed as "<1 g" or "less than 1 g". */
  isLimit: boolean;
  start: number;
  digitsStart: number;
  end: number;
}

const UNITS: [Unit, string][] = [
  ['kcal', 'k\\s?[ce(]a[l1i|]?|[c(]al(?![a-z])|kkal|千卡'],
  ['kJ', 'k[j)\\]}]|k[li1]?(?![a-z])|千焦'],
  ['mg', 'mg|毫克'],
  ['ml', 'm[l1i](?![a-z])|毫升'],
  ['g', '(?:grams?|gr|gm|g|q)(?![a-z])|克'],
  ['fl oz', 'fl\\.?\\s?oz'],
  ['oz', 'oz|ounces?'],
  ['other', '%|mcg|[uμ]g|°'],
];
const LIMIT = '<|≤|less\\s?than|moins de|menos de|unter|weniger als';
const NUMBER =
  '[1-4] \\d{3}(?=\\s?kj)|\\d{1,2}[.,] \\d(?=\\s?g\\b)|\\d{1,6}(?:[.,]\\d{1,3})?|(?<![a-z])\\.\\d';
const AMOUNT = new RegExp(
  `((?:${LIMIT})\\s*)?(${NUMBER})(?:\\s?(?:${UNITS.map(([, pattern]) => `(${pattern})`).join('|')}))?`,
  'g',
);
const NOTHING = /\b(?:nil|traces?|trazas|tracce|spuren|sporen)\b(?!\s*(?:de|of|von|van|di)\b)/g;

/** Letters that stand where only a digit can. Keeps every offset. */
export const withDigitsMended = (folded: string) =>
  folded
    .replace(/(?<=^|[^a-z]|fat|protein|sugars|fiber)[od](?=\s?m?g(?![a-z]))/g, '0')
    .replace(/(?<=\d)o{1,2}(?=\d|\s?(?:m?g|ml|kj|kcal)(?![a-z])|$)/g, (letters) => '0'.repeat(letters.length))
    .replace(/(?<![a-z])o(?=[.,]\d)/g, '0')
    .replace(/(?<![a-z])[li|](?=g(?![a-z])|[.,]\d|00\s?(?:g|ml))/g, '1')
    .replace(NOTHING, (word) => '0'.padStart(word.length));

/** Every number in folded text, with the unit that follows it. */
export function amountsIn(text: string): PrintedAmount[] {
  return [...text.matchAll(AMOUNT)].flatMap((match) => {
    const [whole, limit = '', digits = '', ...units] = match;
    const unit = UNITS[units.findIndex(Boolean)]?.[0];
    // In "1,970" the mark groups thousands, unless these are grams.
    const mark = digits.includes(',') === (unit === 'g') ? ',' : '.';
    const value = parseDecimal(digits.replace(/([.,]) /, '$1'), mark);
    if (value === undefined) return [];
    const start = match.index;
    return {
      value,
      unit,
      digits,
      isLimit: limit !== '',
      start,
      digitsStart: start + limit.length,
      end: start + whole.length,
    };
  });
}

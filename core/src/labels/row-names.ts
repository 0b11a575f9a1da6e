import { distance } from 'fastest-levenshtein';
import { normalizeName } from '../text/normalize.ts';
import { LABEL_WORDS, type RowKind } from './label-words.ts';

export interface RowName {
  kind: RowKind;
  /** Offsets in the phrase. */
  start: number;
  end: number;
  /** A nutrient mentioned in a sentence, such as the ingredients, seldom names a row. */
  inProse: boolean;
}

type Hit = Omit<RowName, 'inProse'>;

const TERMS = Object.entries(LABEL_WORDS).flatMap(([kind, words]) =>
  words.split(' ').map((term) => ({ kind: kind as RowKind, term })),
);
const WORD = /[a-z]+|[\u3400-\u9fff]/g;
const MODIFIER_REACH = 16;

const standsAlone = (term: string) => /^[a-z]{1,4}$|^trans$/.test(term);
const slipsAllowed = (term: string) => (term.length >= 11 ? 2 : term.length >= 6 ? 1 : 0);

/** OCR drops and invents spaces, so longer terms are sought in the letters run together. */
function hitsIn(phrase: string): Hit[] {
  const words = [...phrase.matchAll(WORD)];
  const letters = words.map(([word]) => word).join('');
  const offsets = words.flatMap(({ 0: word, index }) => [...word].map((_, i) => index + i));
  const hits: Hit[] = [];
  for (const { kind, term } of TERMS) {
    const at = standsAlone(term) ? -1 : letters.lastIndexOf(term);
    if (at >= 0) hits.push({ kind, start: offsets[at]!, end: offsets[at + term.length - 1]! + 1 });
  }
  words.forEach(({ 0: word, index: start }, i) => {
    const spans = [word, word + (words[i + 1]?.[0] ?? '')];
    if (hits.some((hit) => hit.start < start + word.length && hit.end > start)) return;
    const close =
      TERMS.find(({ term }) => term === word) ?? TERMS.find(({ term }) => spans.some(misreads(term)));
    if (close) hits.push({ kind: close.kind, start, end: start + word.length });
  });
  const isInside = (hit: Hit) =>
    hits.some(
      (outer) =>
        outer !== hit && outer.start <= hit.start && outer.end >= hit.end && length(outer) > length(hit),
    );
  return hits.filter((hit) => !isInside(hit)).sort((a, b) => a.end - b.end);
}

const length = ({ start, end }: Hit) => end - start;
const misreads = (term: string) => (text: string) =>
  slipsAllowed(term) > 0 &&
  Math.abs(text.length - term.length) <= slipsAllowed(term) &&
  distance(text, term) <= slipsAllowed(term);

/** The row that a folded phrase with no amounts in it names. Its last term counts, being next to the amount. */
export function rowNameIn(phrase: string): RowName | undefined {
  const all = hitsIn(phrase);
  // "Calories per serving" names the calories.
  const isPerServing =
    all.at(-1)?.kind === 'serving' && /(per|\/)\s*serv\w*\W*$/.test(phrase) && all.at(-2)?.kind === 'energy';
  const hits = isPerServing ? all.slice(0, -1) : all;
  const last = hits.at(-1);
  if (!last) return undefined;
  const near = hits.filter((hit) => last.start - hit.end <= MODIFIER_REACH);
  const has = (kind: RowKind) => near.some((hit) => hit.kind === kind);
  const isFat = last.kind === 'fatG' || last.kind === 'saturatedFatG';

  let { kind } = last;
  if (has('part') && (isFat || kind === 'sugarG' || kind === 'fiberG' || kind === 'carbsG')) kind = 'part';
  else if (isFat && has('saturatedFatG')) kind = 'saturatedFatG';
  const named = hits.reduce((sum, hit) => sum + length(hit), 0);
  const inProse = phrase.replace(/[^a-z]/g, '').length > 2 * named + 14;
  return { kind, start: near[0]!.start, end: last.end, inProse };
}

const HEADING = /nutrition|nutricion|nutrizion|nahrwert|voedingswaarde|naringsv|营养/;

/** Whether a line is the heading of a nutrition table. */
export const isNutritionHeading = (text: string) => HEADING.test(normalizeName(text));

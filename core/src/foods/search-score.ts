import { WHOLE_WORD } from './vocabulary.ts';

/** A name or a synonym, as word ids. Its item's keywords follow the first `length` of them. */
export interface Term {
  itemId: number;
  wordIds: number[];
  length: number;
  bias: number;
}

export interface TermScore {
  score: number;
  /** The query is the whole name or synonym, give or take plurals and word order. */
  exact: boolean;
  /** The share of the query's words that were found. */
  found: number;
  /** The share of the name's words that the query gave. */
  coverage: number;
  /** Averaged over the words found: 1 for whole words, less for beginnings and typos. */
  quality: number;
}

const WEIGHT = { quality: 2, coverage: 1, exact: 0.6, firstWord: 0.25, sameOrder: 0.05 };
const KEYWORD_QUALITY = 0.8;

/** What a term would score if every word matched perfectly, which rules most terms out unread. */
export const bestPossibleScore = ({ length, bias }: Term, queryWords: number) =>
  bias +
  WEIGHT.quality +
  WEIGHT.firstWord +
  WEIGHT.sameOrder +
  (length <= queryWords ? WEIGHT.coverage + WEIGHT.exact : (WEIGHT.coverage * queryWords) / length);

/** Where in the term a query word fits best, among the places not yet `used`; -1 for nowhere. */
function bestPlace({ wordIds }: Term, qualityOf: Float64Array, used: number) {
  let best = 0;
  let place = -1;
  for (let index = 0; index < wordIds.length; index++) {
    const quality = used & (1 << index) ? 0 : (qualityOf[wordIds[index] ?? 0] ?? 0);
    if (quality > best) {
      best = quality;
      place = index;
    }
  }
  return place;
}

/** `qualities` holds, for each word of the query, how well it matches each known word. */
export function scoreTerm(term: Term, qualities: readonly Float64Array[]): TermScore {
  const tally = { found: 0, named: 0, whole: 0, quality: 0, inOrder: true };
  let used = 0;
  for (const qualityOf of qualities) {
    const place = bestPlace(term, qualityOf, used);
    if (place < 0) continue;
    const inName = place < term.length;
    const quality = (qualityOf[term.wordIds[place] ?? 0] ?? 0) * (inName ? 1 : KEYWORD_QUALITY);
    tally.found++;
    tally.quality += quality;
    if (inName) tally.named++;
    if (quality >= WHOLE_WORD) tally.whole++;
    tally.inOrder &&= 1 << place > used;
    used |= 1 << place;
  }
  const coverage = tally.named / term.length;
  const exact = coverage === 1 && tally.whole === qualities.length;
  const score =
    term.bias +
    (WEIGHT.quality * tally.quality) / qualities.length +
    WEIGHT.coverage * coverage +
    (exact ? WEIGHT.exact : 0) +
    (used & 1 ? WEIGHT.firstWord : 0) +
    (tally.inOrder ? WEIGHT.sameOrder : 0);
  // Keywords alone find nothing, and neither does half a name beside them.
  const counts = tally.named === tally.found || coverage === 1;
  return {
    score,
    exact,
    coverage,
    found: counts ? tally.found / qualities.length : 0,
    quality: tally.quality / tally.found,
  };
}

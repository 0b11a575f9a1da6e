import { splitWords, withoutLinkingWords } from './search-words.ts';
import { WHOLE_WORD, createVocabulary } from './vocabulary.ts';

export interface Searchable {
  name: string;
  synonyms?: readonly string[];
  /** Added to the score, on whose scale a perfect match is about 4. */
  boost?: number;
}

export interface Match<T> {
  item: T;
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

export interface SearchIndex<T> {
  search(query: string, limit: number): T[];
  match(query: string, limit: number): Match<T>[];
}

/** A name or a synonym. */
interface Term {
  itemId: number;
  wordIds: number[];
  bias: number;
}

const WEIGHT = { quality: 2, coverage: 1, exact: 0.6, firstWord: 0.25, sameOrder: 0.05, synonym: -0.2 };
const MAX_QUERY_WORDS = 12;
const MAX_QUERY_LENGTH = 200;

function buildTerms<T>(items: readonly T[], describe: (item: T) => Searchable) {
  const terms: Term[] = [];
  const wordIdOf = new Map<string, number>();
  const termsWithWord: number[][] = [];

  function add(text: string, itemId: number, bias: number) {
    const wordIds = withoutLinkingWords(splitWords(text)).map((word) => {
      let wordId = wordIdOf.get(word);
      if (wordId === undefined) wordIdOf.set(word, (wordId = termsWithWord.push([]) - 1));
      termsWithWord[wordId]?.push(terms.length);
      return wordId;
    });
    terms.push({ itemId, wordIds, bias });
  }

  items.forEach((item, itemId) => {
    const { name, synonyms = [], boost = 0 } = describe(item);
    add(name, itemId, boost);
    for (const synonym of synonyms) add(synonym, itemId, boost + WEIGHT.synonym);
  });
  return { terms, wordIdOf, termsWithWord };
}

/** The query as typed, and with its words joined or split: "meat balls", "icecream". */
function readingsOf(query: string, isKnown: (word: string) => boolean): string[][] {
  const typed = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const words = withoutLinkingWords(typed).slice(0, MAX_QUERY_WORDS);
  const readings = [words];
  words.forEach((word, index) => {
    const replaced = (count: number, ...parts: string[]) =>
      readings.push([...words.slice(0, index), ...parts, ...words.slice(index + count)]);
    const joined = word + (words[index + 1] ?? '');
    if (joined !== word && isKnown(joined)) replaced(2, joined);
    for (let cut = 3; cut <= word.length - 3; cut++) {
      const [head, tail] = [word.slice(0, cut), word.slice(cut)];
      if (!isKnown(word) && isKnown(head) && isKnown(tail)) replaced(1, head, tail);
    }
  });
  return readings.filter((reading) => reading.length > 0);
}

/** `qualities` holds, for each word of the query, how well it matches each known word. */
function scoreTerm({ wordIds, bias }: Term, qualities: readonly Float64Array[]) {
  let [found, total, lowest, used, previous, inOrder] = [0, 0, 1, 0, -1, true];
  for (const qualityOf of qualities) {
    let [best, place] = [0, 0];
    for (let index = 0; index < wordIds.length; index++) {
      const quality = used & (1 << index) ? 0 : (qualityOf[wordIds[index] ?? 0] ?? 0);
      if (quality > best) {
        best = quality;
        place = index;
      }
    }
    lowest = Math.min(lowest, best);
    if (best === 0) continue;
    found++;
    total += best;
    used |= 1 << place;
    inOrder &&= place > previous;
    previous = place;
  }
  const coverage = found / wordIds.length;
  const exact = coverage === 1 && lowest >= WHOLE_WORD;
  const score =
    bias +
    (WEIGHT.quality * total) / qualities.length +
    WEIGHT.coverage * coverage +
    (exact ? WEIGHT.exact : 0) +
    (used & 1 ? WEIGHT.firstWord : 0) +
    (inOrder ? WEIGHT.sameOrder : 0);
  return { score, exact, coverage, found: found / qualities.length, quality: total / found };
}

/** Keeps the best `limit` items without sorting the thousands that a first letter matches. */
function keepBest<T>(best: Match<T>[], match: Match<T>, limit: number) {
  const known = best.findIndex(({ item }) => item === match.item);
  if (known >= 0) {
    if ((best[known]?.score ?? 0) >= match.score) return;
    best.splice(known, 1);
  }
  const place = best.findIndex(({ score }) => score < match.score);
  best.splice(place < 0 ? best.length : place, 0, match);
  if (best.length > limit) best.pop();
}

/** Search by name that forgives typos, accents, case, plurals and word order. Ties go to the earlier item. */
export function createSearchIndex<T>(items: readonly T[], describe: (item: T) => Searchable): SearchIndex<T> {
  const { terms, wordIdOf, termsWithWord } = buildTerms(items, describe);
  const matchWord = createVocabulary([...wordIdOf.keys()]);

  function lookUp(words: readonly string[]) {
    const wordsFound = new Uint8Array(terms.length);
    const qualities = words.map((word) => {
      const qualityOf = new Float64Array(termsWithWord.length);
      const seen = new Uint8Array(terms.length);
      for (const { wordId, quality } of matchWord(word)) {
        qualityOf[wordId] ||= quality;
        for (const termId of termsWithWord[wordId] ?? []) {
          if (!seen[termId]) wordsFound[termId] = (wordsFound[termId] ?? 0) + 1;
          seen[termId] = 1;
        }
      }
      return qualityOf;
    });
    return { wordsFound, qualities };
  }

  function rank(lookups: ReturnType<typeof lookUp>[], minFound: number, limit: number) {
    const best: Match<T>[] = [];
    for (const { wordsFound, qualities } of lookups) {
      const needed = minFound * qualities.length;
      terms.forEach((term, termId) => {
        if ((wordsFound[termId] ?? 0) < needed) return;
        const scored = scoreTerm(term, qualities);
        if (scored.found < minFound || scored.score <= (best[limit - 1]?.score ?? -Infinity)) return;
        keepBest(best, { item: items[term.itemId] as T, ...scored }, limit);
      });
    }
    return best;
  }

  function match(query: string, limit: number) {
    const lookups = readingsOf(query, (word) => wordIdOf.has(word)).map(lookUp);
    const withEveryWord = rank(lookups, 1, limit);
    return withEveryWord.length > 0 ? withEveryWord : rank(lookups, 0.5, limit);
  }

  return { match, search: (query, limit) => match(query, limit).map(({ item }) => item) };
}

import { type Term, type TermScore, bestPossibleScore, scoreTerm } from './search-score.ts';
import { splitWords, withoutLinkingWords } from './search-words.ts';
import { createVocabulary } from './vocabulary.ts';

export interface Searchable {
  name: string;
  synonyms?: readonly string[];
  /** Words that a query may add to the name, as "cheese" to "Cheddar". */
  keywords?: string;
  /** Added to the score, on whose scale a perfect match is about 4. */
  boost?: number;
}

export interface Match<T> extends TermScore {
  item: T;
}

export interface SearchIndex<T> {
  search(query: string, limit: number): T[];
  match(query: string, limit: number): Match<T>[];
}

const SYNONYM_BIAS = -0.2;
const MAX_QUERY_WORDS = 12;
const MAX_QUERY_LENGTH = 200;

function buildTerms<T>(items: readonly T[], describe: (item: T) => Searchable) {
  const terms: Term[] = [];
  const wordIdOf = new Map<string, number>();
  const termsWithWord: number[][] = [];

  function idOf(word: string) {
    let wordId = wordIdOf.get(word);
    if (wordId === undefined) wordIdOf.set(word, (wordId = termsWithWord.push([]) - 1));
    termsWithWord[wordId]?.push(terms.length);
    return wordId;
  }

  function add(text: string, keywords: readonly string[], itemId: number, bias: number) {
    const wordIds = withoutLinkingWords(splitWords(text)).map(idOf);
    const { length } = wordIds;
    for (const keyword of keywords) wordIds.push(idOf(keyword));
    terms.push({ itemId, wordIds, length, bias });
  }

  items.forEach((item, itemId) => {
    const { name, synonyms = [], keywords, boost = 0 } = describe(item);
    const words = keywords ? splitWords(keywords) : [];
    add(name, words, itemId, boost);
    for (const synonym of synonyms) add(synonym, words, itemId, boost + SYNONYM_BIAS);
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
  const matchWord = createVocabulary([...wordIdOf.keys()], (wordId) => termsWithWord[wordId]?.length ?? 0);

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
      for (let termId = 0; termId < terms.length; termId++) {
        if ((wordsFound[termId] ?? 0) < needed) continue;
        const term = terms[termId] as Term;
        const toBeat = best[limit - 1]?.score ?? -Infinity;
        if (bestPossibleScore(term, qualities.length) <= toBeat) continue;
        const scored = scoreTerm(term, qualities);
        if (scored.found >= minFound && scored.score > toBeat)
          keepBest(best, { item: items[term.itemId] as T, ...scored }, limit);
      }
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

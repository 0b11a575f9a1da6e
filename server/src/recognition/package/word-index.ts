import { splitWords, withoutLinkingWords } from '@tracker/core/foods/search-words';
import { createVocabulary, WHOLE_WORD } from '@tracker/core/foods/vocabulary';
import type { PrintedWords } from './printed-words.ts';

export interface IndexedWord {
  word: string;
  /** Inverse document frequency: higher for a word that few names have. */
  rarity: number;
  isCompound: boolean;
  /** From 0, not on the package, to 1. */
  shown: number;
}

export interface NameMatch {
  nameId: number;
  words: IndexedWord[];
}

const MISREAD = 0.6;
const END_OF_COMPOUND = 0.8;

export const wordsOfName = (name: string) => [
  ...new Set(withoutLinkingWords(splitWords(name)).filter((word) => !/\d/.test(word))),
];

/** Finds the names whose words are printed on a package. It keeps no string per name, so it stays small. */
export function createWordIndex(count: number, nameOf: (nameId: number) => string) {
  const postings = new Map<string, number[] | Uint32Array>();
  for (let nameId = 0; nameId < count; nameId++) {
    for (const word of wordsOfName(nameOf(nameId))) {
      if (!postings.has(word)) postings.set(word, []);
      (postings.get(word) as number[]).push(nameId);
    }
  }
  for (const [word, nameIds] of postings)
    if (nameIds.length > 32) postings.set(word, Uint32Array.from(nameIds));
  const known = [...postings.keys()];
  const rarityOf = (word: string) => Math.log(count / postings.get(word)!.length);
  const matchWord = createVocabulary(known, (wordId) => postings.get(known[wordId]!)!.length);

  /** The known word that a compound ends in. */
  function endingOf(word: string) {
    for (let from = 3; from <= word.length - 4; from++)
      if (postings.has(word.slice(from))) return word.slice(from);
    return undefined;
  }

  /** The known words that a printed one may be, with how well they fit. */
  function readingsOf(printed: string): [string, number][] {
    const similar = matchWord(printed).map(({ wordId, quality }) => ({ word: known[wordId]!, quality }));
    const whole = similar.filter(({ quality }) => quality >= WHOLE_WORD);
    if (whole.length > 0) return whole.map(({ word }) => [word, 1]);
    const misread = similar.filter(
      ({ word }) => printed.length >= 6 && Math.abs(word.length - printed.length) <= 1,
    );
    const ending = endingOf(printed);
    const readings = misread.slice(0, 2).map(({ word }): [string, number] => [word, MISREAD]);
    return ending ? [...readings, [ending, END_OF_COMPOUND]] : readings;
  }

  return {
    /** The `limit` names that share the most with the print, shorter names winning ties. */
    match(printed: PrintedWords, limit: number): NameMatch[] {
      const shown = new Map<string, number>();
      for (const [text, prominence] of printed)
        for (const [word, fit] of readingsOf(text))
          shown.set(word, Math.max(fit * prominence, shown.get(word) ?? 0));

      const shared = new Float32Array(count);
      for (const [word, strength] of shown) {
        const weight = strength * rarityOf(word);
        for (const nameId of postings.get(word)!) shared[nameId]! += weight;
      }
      const best = shared.reduce((most, weight) => Math.max(most, weight), 0);
      const nameIds: number[] = [];
      shared.forEach((weight, nameId) => weight > (count > limit ? 0.4 * best : 0) && nameIds.push(nameId));
      return nameIds
        .sort((a, b) => shared[b]! - shared[a]!)
        .slice(0, limit)
        .map((nameId) => ({
          nameId,
          words: wordsOfName(nameOf(nameId)).map((word) => ({
            word,
            rarity: rarityOf(word),
            isCompound: endingOf(word) !== undefined,
            shown: shown.get(word) ?? 0,
          })),
        }));
    },
  };
}

import { normalizeName } from '../text/normalize.ts';

const LINKING_WORDS = new Set(
  'a an and or of with in on n s con de del y al el la le les du des d l et au aux avec mit und'.split(' '),
);

const PLAIN_ASCII = /^[ -~]*$/;
/** Chinese puts no spaces between words, so each character is matched as one. */
const HAN_CHARACTER = /[\u3400-\u9fff]/g;

export const isHanCharacter = (word: string) => word >= '\u3400' && word <= '\u9fff' && word.length === 1;

/** Unicode normalisation would take most of the time to index the table, whose names need none. */
export const splitWords = (text: string): string[] =>
  (PLAIN_ASCII.test(text)
    ? text.toLowerCase().match(/[a-z0-9]+/g)
    : normalizeName(text).replace(HAN_CHARACTER, ' $& ').match(/\S+/g)) ?? [];

export function withoutLinkingWords(words: string[]) {
  const meaningful = words.filter((word) => !LINKING_WORDS.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** Makes a singular and its plural equal in our languages: berry and berries, Tomate and Tomaten. */
export const stemOf = (word: string) =>
  word.length < 3 ? word : word.replace(/(en|es|e|s|x)$/, '').replace(/y$/, 'i');

import { isHanCharacter, stemOf } from './search-words.ts';

/** How well a typed word matches a known one. From `WHOLE_WORD` up, it is that word. */
export const WHOLE_WORD = 0.95;
const PREFIX = { floor: 0.6, byLength: 0.25 };
const TYPO = 0.6;
const SECOND_TYPO_OR_PREFIX = 0.45;
const INSIDE_WORD = 0.35;
/** A longer word that so few names use may itself be a slip or a rare spelling: USDA has "bluberries". */
const RARE = { uses: 2, minLength: 7 };

export interface WordMatch {
  wordId: number;
  quality: number;
}

function letterMask(word: string) {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

function hasMoreBitsThan(mask: number, count: number) {
  for (let cleared = 0; cleared < count; cleared++) mask &= mask - 1;
  return mask !== 0;
}

/** Whether at most `edits` slips (a letter wrong, missing, added or swapped) turn `typed` into `word`. */
function isWithin(typed: string, word: string, edits: number, asPrefix: boolean, from = 0, at = 0): boolean {
  while (from < typed.length && typed[from] === word[at]) {
    from++;
    at++;
  }
  if (from >= typed.length) return asPrefix || word.length - at <= edits;
  if (edits === 0) return false;
  if (isWithin(typed, word, edits - 1, asPrefix, from + 1, at)) return true;
  if (at >= word.length) return false;
  const swapped = typed[from] === word[at + 1] && typed[from + 1] === word[at];
  return (
    isWithin(typed, word, edits - 1, asPrefix, from + 1, at + 1) ||
    isWithin(typed, word, edits - 1, asPrefix, from, at + 1) ||
    (swapped && isWithin(typed, word, edits - 1, asPrefix, from + 2, at + 2))
  );
}

const allowedEdits = (typed: string) => (typed.length < 4 || /\d/.test(typed) ? 0 : typed.length < 7 ? 1 : 2);

function typoQuality(typed: string, word: string, edits: number) {
  if (isWithin(typed, word, 1, false)) return TYPO;
  if (typed.length > 4 && isWithin(typed, word, 1, true)) return SECOND_TYPO_OR_PREFIX;
  const isNear = edits > 1 && Math.abs(typed.length - word.length) <= edits;
  return isNear && isWithin(typed, word, edits, false) ? SECOND_TYPO_OR_PREFIX : 0;
}

/** Finds the known words that a typed word may mean. A word's id is its place in `words`. */
export function createVocabulary(words: readonly string[], usesOf: (wordId: number) => number) {
  const masks = Int32Array.from(words, letterMask);

  function spelledRight(typed: string): WordMatch[] {
    const stem = stemOf(typed);
    // A stem can end in an i that the word spells y.
    const needed = letterMask(stem.length > 1 ? stem.slice(0, -1) : typed);
    const matches: WordMatch[] = [];
    words.forEach((word, wordId) => {
      if (needed & ~(masks[wordId] ?? 0)) return;
      let quality = 0;
      if (word === typed) quality = 1;
      else if (word[0] === typed[0] && word.length <= stem.length + 2 && stemOf(word) === stem)
        quality = WHOLE_WORD;
      else if (word.startsWith(typed))
        quality = PREFIX.floor + (PREFIX.byLength * typed.length) / word.length;
      else if ((typed.length >= 4 || typed > '\u0e00') && word.includes(typed)) quality = INSIDE_WORD;
      if (quality > 0) matches.push({ wordId, quality });
    });
    return matches;
  }

  function misspelled(typed: string): WordMatch[] {
    const edits = allowedEdits(typed);
    if (edits === 0 || isHanCharacter(typed)) return [];
    const needed = letterMask(typed);
    // In four letters a wrong one usually makes another word, as beer and beef.
    const foreignLetters = typed.length === 4 ? 0 : edits;
    const matches: WordMatch[] = [];
    words.forEach((word, wordId) => {
      if (hasMoreBitsThan(needed & ~(masks[wordId] ?? 0), foreignLetters)) return;
      const quality = typoQuality(typed, word, edits);
      if (quality > 0) matches.push({ wordId, quality });
    });
    return matches;
  }

  function isEstablished(typed: string, matches: readonly WordMatch[]) {
    const uses = matches
      .filter(({ wordId }) => [typed, `${typed}s`, typed.replace(/s$/, '')].includes(words[wordId] ?? ''))
      .reduce((sum, { wordId }) => sum + usesOf(wordId), 0);
    return uses > (typed.length < RARE.minLength ? 0 : RARE.uses);
  }

  /** Best first. Typos are considered only for a word that is not known as it stands. */
  return function matchWord(typed: string): WordMatch[] {
    const matches = spelledRight(typed);
    const whole = matches.filter(({ quality }) => quality >= WHOLE_WORD);
    if (!isEstablished(typed, whole)) matches.push(...misspelled(typed));
    return matches.sort((a, b) => b.quality - a.quality);
  };
}

import type { Language } from '../../settings/language.ts';
import { type Amount, readAmount } from './amount.ts';
import { numberWordsOf } from './number-words.ts';
import { type Token, tokenize } from './tokens.ts';
import { SIZES } from './units.ts';
import { isExact } from './weigh.ts';

export interface PhrasePart {
  /** As it was typed. */
  text: string;
  name: string;
  /** What follows "without". */
  omitted?: string;
  amount: Amount;
}

/** Whether these words, in this order, are the whole name of a food. */
export type IsName = (words: string[]) => boolean;

const wordSet = (words: string) => new Set(words.split(' '));
const JOINERS = wordSet('and with on plus then also y con mas und mit sowie dazu auf et avec sur puis');
const EXCLUDERS = wordSet('without sin ohne sans');
/** What people say before the first food when they dictate. */
const OPENERS = wordSet(
  'i ve just had have ate drank breakfast lunch dinner some about around my me he comi comido bebi tome ' +
    'unos unas el la los las ich habe hatte etwas ca j ai mange bu du des le les l 我 吃 喝 了 早 午 晚 餐 今 天',
);
const MAX_NAME_WORDS = 7;

const wordsOf = (tokens: readonly Token[]) => tokens.map(({ word }) => word);
const endsItem = (token: Token | undefined) => !token || token.word === '' || JOINERS.has(token.word);

/** Where the longest known name that starts at `from` and fills the rest of an item ends. */
function knownNameEnd(tokens: readonly Token[], from: number, isName: IsName) {
  for (let end = Math.min(tokens.length, from + MAX_NAME_WORDS); end > from; end--) {
    const words = wordsOf(tokens.slice(from, end));
    const isBoundary = endsItem(tokens[end]) || tokens[end]?.value !== undefined;
    if (isBoundary && !words.includes('') && isName(words)) return end;
  }
  return undefined;
}

function nameOf(tokens: readonly Token[]) {
  const words = wordsOf(tokens);
  const excluded = words.findIndex((word) => EXCLUDERS.has(word));
  if (excluded <= 0) return { name: words.join(' ') };
  return { name: words.slice(0, excluded).join(' '), omitted: words.slice(excluded + 1).join(' ') };
}

/** A weight after the name is the total; a count after it, as in "eggs x2", multiplies. */
function combined(before: Amount, after: Amount): Amount {
  const isTotal = after.measures.some(({ unit }) => isExact(unit));
  return {
    measures: isTotal ? after.measures : [...before.measures, ...after.measures],
    size: before.size ?? after.size,
  };
}

/** Cuts a sentence into foods with their amounts, keeping names such as "fish and chips" whole. */
export function splitPhrase(text: string, language: Language, isName: IsName): PhrasePart[] {
  const tokens = tokenize(text, language);
  const numberWords = numberWordsOf(language);
  const nameEndAt = (index: number) => knownNameEnd(tokens, index, isName);
  const amountAt = (index: number) =>
    readAmount(tokens, index, numberWords, (at) => nameEndAt(at) !== undefined);

  function startsAmount(index: number) {
    const { word = '', value } = tokens[index] ?? {};
    if (value !== undefined || (word === 'x' && tokens[index + 1]?.value !== undefined)) return true;
    // In Spanish and French "a" is a preposition, and a size may follow its food.
    if (numberWords.has(word)) return word !== 'a' || language === 'en';
    return SIZES.has(word) && endsItem(tokens[index + 1]);
  }

  function unknownNameEnd(from: number) {
    let end = from;
    while (!endsItem(tokens[end]) && (end === from || !startsAmount(end))) end++;
    return end;
  }

  function readItem(from: number) {
    let first = from;
    while (OPENERS.has(tokens[first]?.word ?? '') && nameEndAt(first) === undefined) first++;
    const before = amountAt(first);
    const nameStart = before.end;
    const nameEnd = nameEndAt(nameStart) ?? unknownNameEnd(nameStart);
    const after = amountAt(nameEnd);
    // An amount between two names goes with the one that has none yet.
    const trails = before.amount.measures.length === 0 || endsItem(tokens[after.end]);
    const end = trails ? after.end : nameEnd;
    const amount = trails ? combined(before.amount, after.amount) : before.amount;
    return { first, end, ...nameOf(tokens.slice(nameStart, nameEnd)), amount };
  }

  const parts: PhrasePart[] = [];
  for (let index = 0; index < tokens.length;) {
    const { first, end, name, omitted, amount } = readItem(index);
    const typed = end > first ? text.slice(tokens[first]?.start, tokens[end - 1]?.end) : '';
    const previous = parts.at(-1);
    // "rice, 200 g"
    if (!name && previous?.amount.measures.length === 0 && amount.measures.length > 0) {
      parts[parts.length - 1] = {
        ...previous,
        text: `${previous.text}, ${typed}`,
        amount: combined(previous.amount, amount),
      };
    } else if (typed) parts.push({ text: typed, name, omitted, amount });
    index = Math.max(end, index + 1);
  }
  return parts;
}

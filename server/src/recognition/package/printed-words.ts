import { splitWords, withoutLinkingWords } from '@tracker/core/foods/search-words';
import type { TextLine } from '@tracker/core/labels/text-line';

/** Each word on a package, and from 0 to 1 how much it stands out. */
export type PrintedWords = Map<string, number>;

/** OCR makes single large "characters" of logos, which must not set the scale. */
const isLegible = ({ text, glyphs }: TextLine) =>
  glyphs.reduce((sum, { confidence }) => sum + confidence, 0) > 0.7 * glyphs.length && /\p{L}{2}/u.test(text);

/** The user's `hint` counts like the largest print. */
export function printedWordsOf(allLines: readonly TextLine[], hint = ''): PrintedWords {
  const lines = allLines.filter(isLegible).sort((a, b) => a.glyphs[0]!.y - b.glyphs[0]!.y);
  const tallest = Math.max(...lines.map(({ height }) => height));
  const sequence = lines.flatMap(({ text, height }) =>
    // Without its accent, French for tea is the English article.
    withoutLinkingWords(splitWords(text.replace(/\bthe\b/gi, ''))).map((word) => ({
      word,
      prominence: Math.min(1, (1.5 * height) / tallest),
    })),
  );

  // A compound is often set as two words or on two lines.
  const compounds = sequence.slice(1).map(({ word, prominence }, i) => ({
    word: sequence[i]!.word + word,
    prominence: Math.min(prominence, sequence[i]!.prominence),
  }));

  const words: PrintedWords = new Map(splitWords(hint).map((word) => [word, 1]));
  for (const { word, prominence } of [...sequence, ...compounds])
    if (!/\d/.test(word)) words.set(word, Math.max(prominence, words.get(word) ?? 0));
  return words;
}

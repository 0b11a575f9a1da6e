import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { BRANDED_FOODS_URL, fromBrandedLine } from './branded-line.ts';
import type { PrintedWords } from './printed-words.ts';
import { createWordIndex } from './word-index.ts';

const NEWLINE = 10;
const TAB = 9;
const CONSIDERED = 3000;

export type BrandedFoods = ReturnType<typeof loadBrandedFoods>;

/** USDA's branded foods. They stay as the bytes of their file, and only a match becomes an object. */
export function loadBrandedFoods() {
  const bytes = brotliDecompressSync(readFileSync(BRANDED_FOODS_URL));
  const offsets: number[] = [];
  for (let at = 0; at < bytes.length; at = bytes.indexOf(NEWLINE, at) + 1) offsets.push(at);
  const starts = Uint32Array.from(offsets);
  const upTo = (end: number) => (id: number) =>
    bytes.toString('utf8', starts[id], bytes.indexOf(end, starts[id]));
  const index = createWordIndex(starts.length, upTo(TAB));

  return {
    count: starts.length,
    match: (printed: PrintedWords) => index.match(printed, CONSIDERED),
    food: (nameId: number) => fromBrandedLine(upTo(NEWLINE)(nameId)),
  };
}

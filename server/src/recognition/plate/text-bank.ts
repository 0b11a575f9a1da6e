import { readFileSync } from 'node:fs';
import type { Contrast } from './prompts.ts';
import { addVectors, meanVector, unpackDirection } from './vectors.ts';

export const TEXT_BANK_URL = new URL(import.meta.resolve('@tracker/server/data/text-embeddings.tsv'));

/** Sentences and their packed embeddings, as `npm run embed` wrote them. */
export function readTextBank() {
  const lines = readFileSync(TEXT_BANK_URL, 'utf8').split(/\r?\n/).filter(Boolean);
  return new Map(lines.map((line) => line.split('\t') as [string, string]));
}

let loaded: Map<string, string> | undefined;
const bank = () => (loaded ??= readTextBank());

export const isEmbedded = (sentence: string) => bank().has(sentence);

/** The unit embedding of a sentence listed in scripts/fit/prompts.ts. */
export function textEmbedding(sentence: string) {
  const packed = bank().get(sentence);
  if (!packed) throw new Error(`No embedding is shipped for "${sentence}". Run \`npm run embed\`.`);
  return unpackDirection(packed);
}

/** What the sentences have in common. It is not scaled to unit length. */
export const meanEmbedding = (sentences: readonly string[]) => meanVector(sentences.map(textEmbedding));

/** The direction from the second group of sentences to the first. */
export const contrastOf = (groups: Contrast) => addVectors(groups.map(meanEmbedding), [1, -1]);

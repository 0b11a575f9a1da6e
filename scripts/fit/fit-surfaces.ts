import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import { PATCHES, type VisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { WIDTH } from '../../server/src/models/siglip/weights.ts';
import { argMax, LOGIT_SCALE, logSumExp, softmax, sum } from '../../server/src/recognition/plate/odds.ts';
import { blur } from '../../server/src/recognition/plate/patch-grid.ts';
import { SURFACE_PROMPTS } from '../../server/src/recognition/plate/prompts.ts';
import { type SurfaceProbe, surfacesOf } from '../../server/src/recognition/plate/scene.ts';
import { textEmbedding } from '../../server/src/recognition/plate/text-bank.ts';
import {
  addVectors,
  dot,
  joinRows,
  meanVector,
  rowsOf,
  type Vector,
} from '../../server/src/recognition/plate/vectors.ts';
import { unlikeThePlate } from './food-pixels.ts';
import { solveRidge, transposed } from './solvers.ts';

const EACH_PATCH = Float32Array.from({ length: PATCHES * PATCHES }, (_, i) =>
  Number(i % (PATCHES + 1) === 0),
);
const ROUNDS = 2;
const [FOOD, DISHWARE] = [0, 1];

async function guessFromSentences(tower: VisionTower, tokens: Vector, kinds: Vector[][]) {
  const logitOf = (embedding: Vector, kind: Vector[]) =>
    logSumExp(Float32Array.from(kind, (sentence) => LOGIT_SCALE * dot(sentence, embedding)));
  return rowsOf(await tower.pool(tokens, EACH_PATCH), WIDTH).map((embedding) =>
    softmax(Float32Array.from(kinds, (kind) => logitOf(embedding, kind))),
  );
}

/** Each patch takes the kind that its neighbourhood votes for, with a handicap on the commonest kind. */
function votesFrom(chances: Vector[]) {
  const maps = rowsOf(transposed(chances), chances.length).map((map) => {
    const scale = 1 / Math.sqrt(sum(map));
    return joinRows(rowsOf(map, PATCHES).map(blur)).map((vote) => vote * scale);
  });
  return chances.map((_, patch) => argMax(maps.map((map) => map[patch]!)));
}

const labelOf = (kind: number) => Float32Array.from(SURFACE_PROMPTS, (_, each) => Number(each === kind));

/** The model counts the bare plate around food as food. The pixels say where the food really ends. */
function trimmed(kinds: number[], rgb: Uint8Array) {
  const dishware = kinds.flatMap((kind, patch) => (kind === DISHWARE ? [patch] : []));
  if (dishware.length < 4) return kinds.map(labelOf);
  const parts = unlikeThePlate(rgb, dishware);
  return kinds.map((kind, patch) =>
    kind === FOOD ? Float32Array.of(parts[patch]!, 1 - parts[patch]!, 0) : labelOf(kind),
  );
}

async function createProbeFitter(tokens: Vector[], multiply: Multiply) {
  const mean = meanVector(tokens);
  const columns = transposed(tokens.map((token) => addVectors([token, mean], [1, -1])));
  const gram = rowsOf(await multiply(columns, columns, tokens.length), WIDTH);
  return async (labels: Vector[], penalty: number): Promise<SurfaceProbe> => {
    const targets = rowsOf(await multiply(transposed(labels), columns, tokens.length), WIDTH);
    const shares = meanVector(labels);
    const solved = solveRidge(gram, () => penalty * tokens.length, targets);
    return solved.map((weights, kind) => ({ weights, bias: shares[kind]! - dot(weights, mean) }));
  };
}

/** Nobody outlined the food in these photos: sentences give a noisy guess, and a linear probe cleans it up. */
export async function fitSurfaces(
  photos: { tokens: Vector; rgb: Uint8Array }[],
  tower: VisionTower,
  multiply: Multiply,
) {
  const sentences = SURFACE_PROMPTS.map((prompts) => prompts.map(textEmbedding));
  let chances: Vector[] = [];
  for (const { tokens } of photos) chances.push(...(await guessFromSentences(tower, tokens, sentences)));

  const tokens = photos.flatMap((photo) => rowsOf(photo.tokens, WIDTH));
  const fitProbe = await createProbeFitter(tokens, multiply);
  for (let round = 0; round < ROUNDS; round++) {
    const probe = await fitProbe(votesFrom(chances).map(labelOf), 1);
    chances = photos.flatMap((photo) => surfacesOf(rowsOf(photo.tokens, WIDTH), probe));
  }
  const kinds = votesFrom(chances);
  return fitProbe(
    photos.flatMap(({ rgb }) => trimmed(kinds.splice(0, PATCHES), rgb)),
    0.3,
  );
}

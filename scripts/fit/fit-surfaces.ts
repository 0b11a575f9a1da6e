import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import { PATCHES, type VisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { WIDTH } from '../../server/src/models/siglip/weights.ts';
import { argMax, LOGIT_SCALE, logSumExp, softmax, sum } from '../../server/src/recognition/plate/odds.ts';
import { blur } from '../../server/src/recognition/plate/patch-grid.ts';
import { SURFACE_PROMPTS } from '../../server/src/recognition/plate/prompts.ts';
import type { SurfaceProbe } from '../../server/src/recognition/plate/scene.ts';
import { textEmbedding } from '../../server/src/recognition/plate/text-bank.ts';
import {
  addVectors,
  dot,
  joinRows,
  meanVector,
  rowsOf,
  type Vector,
} from '../../server/src/recognition/plate/vectors.ts';
import { solveRidge, transposed } from './solvers.ts';

const EACH_PATCH = Float32Array.from({ length: PATCHES * PATCHES }, (_, i) =>
  Number(i % (PATCHES + 1) === 0),
);
const ROUNDS = 2;

async function guessFromSentences(tower: VisionTower, tokens: Vector, kinds: Vector[][]) {
  const logitOf = (embedding: Vector, kind: Vector[]) =>
    logSumExp(Float32Array.from(kind, (sentence) => LOGIT_SCALE * dot(sentence, embedding)));
  return rowsOf(await tower.pool(tokens, EACH_PATCH), WIDTH).map((embedding) =>
    softmax(Float32Array.from(kinds, (kind) => logitOf(embedding, kind))),
  );
}

/** Each patch takes the kind that its neighbourhood votes for, with a handicap on the commonest kind. */
function labelsFrom(chances: Vector[]) {
  const maps = rowsOf(transposed(chances), chances.length).map((map) => {
    const scale = 1 / Math.sqrt(sum(map));
    return joinRows(rowsOf(map, PATCHES).map(blur)).map((vote) => vote * scale);
  });
  const winners = chances.map((_, patch) => argMax(maps.map((map) => map[patch]!)));
  return maps.map((_, kind) => Float32Array.from(winners, (winner) => Number(winner === kind)));
}

/** Nobody outlined the food in these photos: sentences give a noisy guess, and a linear probe cleans it up. */
export async function fitSurfaces(
  photos: Vector[],
  tower: VisionTower,
  multiply: Multiply,
): Promise<SurfaceProbe> {
  const kinds = SURFACE_PROMPTS.map((prompts) => prompts.map(textEmbedding));
  let chances: Vector[] = [];
  for (const photo of photos) chances.push(...(await guessFromSentences(tower, photo, kinds)));

  const tokens = photos.flatMap((photo) => rowsOf(photo, WIDTH));
  const mean = meanVector(tokens);
  const columns = transposed(tokens.map((token) => addVectors([token, mean], [1, -1])));
  const gram = rowsOf(await multiply(columns, columns, tokens.length), WIDTH);

  let probe: SurfaceProbe = [];
  for (let round = 0; round < ROUNDS; round++) {
    const labels = labelsFrom(chances);
    const targets = rowsOf(await multiply(joinRows(labels), columns, tokens.length), WIDTH);
    probe = solveRidge(gram, () => tokens.length, targets).map((weights, kind) => ({
      weights,
      bias: sum(labels[kind]!) / tokens.length - dot(weights, mean),
    }));
    chances = tokens.map((token) =>
      softmax(Float32Array.from(probe, ({ weights, bias }) => 8 * (dot(token, weights) + bias))),
    );
  }
  return probe;
}

import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import { WIDTH } from '../../server/src/models/siglip/weights.ts';
import {
  type IngredientModel,
  sharesFrom,
  startingPrototypes,
  windowInputs,
} from '../../server/src/recognition/plate/ingredient-shares.ts';
import type { Scene } from '../../server/src/recognition/plate/scene.ts';
import {
  addVectors,
  dot,
  joinRows,
  meanVector,
  rowsOf,
  type Vector,
} from '../../server/src/recognition/plate/vectors.ts';
import { createAdam, transposed } from './solvers.ts';

export interface Example {
  scene: Scene;
  /** Each ingredient's part of the plate's weight. */
  shares: Vector;
}

const EPOCHS = 12;
const BATCHES = 28;

/** The slopes of the cross-entropy between true and predicted shares. No window has a label of its own. */
function slopesOf({ scene, shares: truth }: Example, products: Vector[], model: IngredientModel) {
  const { chances, shares, weights } = sharesFrom(products, scene, model);
  const byShare = shares.map((share, i) => 1 - truth[i]! / (share + 1e-4));
  const byArea = byShare.map((slope, i) => slope * weights[i]!);
  return {
    logDensities: byShare.map((slope, i) => slope * shares[i]!),
    logits: chances.map((row, window) => {
      const average = dot(row, byArea);
      return row.map((chance, i) => scene.windows[window]!.share * chance * (byArea[i]! - average));
    }),
  };
}

/** Consecutive photos show the same plate, so a batch takes every 28th. */
function batchesOf(examples: Example[]) {
  const mean = meanVector(examples.flatMap(({ scene }) => windowInputs(scene)));
  const batches = Array.from({ length: Math.min(BATCHES, examples.length) }, (_, batch) => {
    const members = examples.filter((_, i) => i % BATCHES === batch);
    const inputs = members
      .flatMap(({ scene }) => windowInputs(scene))
      .map((input) => addVectors([input, mean], [1, -1]));
    return { members, rows: joinRows(inputs), columns: transposed(inputs) };
  });
  return { mean, batches };
}

export async function fitIngredients(
  foodRefs: string[],
  examples: Example[],
  multiply: Multiply,
): Promise<IngredientModel> {
  const { mean, batches } = batchesOf(examples);
  const prototypes = startingPrototypes(foodRefs);
  // Training is quicker on centred inputs; the biases hold the difference meanwhile.
  const atMean = () => Float32Array.from(rowsOf(prototypes, WIDTH), (prototype) => dot(prototype, mean));
  const model = { prototypes, biases: atMean(), logDensities: new Float32Array(foodRefs.length) };
  const movePrototypes = createAdam(prototypes, 1.5e-5);
  const moveBiases = createAdam(model.biases, 1e-3);
  const moveDensities = createAdam(model.logDensities, 1e-2);

  const steps = EPOCHS * batches.length;
  for (let step = 0; step < steps; step++) {
    const { members, rows, columns } = batches[step % batches.length]!;
    const products = rowsOf(await multiply(rows, prototypes, WIDTH), foodRefs.length);
    const slopes = members.map((member) =>
      slopesOf(member, products.splice(0, member.scene.windows.length), model),
    );
    const logits = slopes.flatMap((slope) => slope.logits);
    const average = (total: Vector) => total.map((value) => value / members.length);
    const rate = 0.2 * (1 - step / steps);
    movePrototypes(average(await multiply(transposed(logits), columns, logits.length)), rate);
    moveBiases(average(addVectors(logits)), 0.4 * rate);
    moveDensities(average(addVectors(slopes.map((slope) => slope.logDensities))), 0.15 * rate);
  }
  return { ...model, biases: addVectors([model.biases, atMean()], [1, -1]) };
}

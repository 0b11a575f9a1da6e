import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import { WIDTH } from '../../server/src/models/siglip/weights.ts';
import {
  amountsFrom,
  type IngredientModel,
  LOG_SCALE,
  type WindowedScene,
  windowInputs,
} from '../../server/src/recognition/plate/ingredient-amounts.ts';
import { LOGIT_SCALE, sum } from '../../server/src/recognition/plate/odds.ts';
import { foodPrompt } from '../../server/src/recognition/plate/prompts.ts';
import { textEmbedding } from '../../server/src/recognition/plate/text-bank.ts';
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
  scene: WindowedScene;
  grams: number;
  kcal: number;
  /** Each ingredient's part of the plate's weight. Absent if the plate is mostly other foods. */
  shares?: Vector;
}

const EPOCHS = 6;
const BATCH_SIZE = 25;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const FULL_PHOTO_GRAMS = 430;

/** The sentences, at the lower temperature that small windows need, and the food table. */
function untuned(foodRefs: string[]): IngredientModel {
  const foods = foodRefs.map((foodRef) => catalogueFood(foodRef)!);
  const rows = [...foods.map((food) => textEmbedding(foodPrompt(food))), new Float32Array(2 * WIDTH)];
  return {
    prototypes: joinRows(rows).map((value) => 0.75 * LOGIT_SCALE * value),
    biases: new Float32Array(foods.length + 2),
    logGrams: Float32Array.from(foods, () => Math.log(FULL_PHOTO_GRAMS)),
    kcalPerGram: Float32Array.from(foods, ({ per100g }) => (per100g.kcal ?? 0) / 100),
  };
}

/** The slope of a rounded absolute error between cube roots, so that the largest plates do not decide the fit. */
function slopeOfMiss(said: number, truth: number) {
  const miss = Math.cbrt(said) - Math.cbrt(truth);
  return miss / Math.hypot(miss, 0.2) / (3 * Math.cbrt(said) ** 2);
}

/** Slopes of the errors in weight and energy, and of the shares' cross-entropy. No window has a label of its own. */
function slopesOf(truth: Example, products: Vector[], model: IngredientModel) {
  const said = amountsFrom(products, truth.scene, model);
  const total = sum(said.grams);
  const [byTotal, byKcal] = [slopeOfMiss(total, truth.grams), slopeOfMiss(said.kcal, truth.kcal)];
  const byGrams = said.grams.map(
    (grams, i) => byTotal + (truth.shares ? (1 - truth.shares[i]! / (grams / total + 1e-4)) / total : 0),
  );
  return said.windows.map(({ chances, grams, richness, kcal }) => {
    const logGrams = grams.map((own, i) => own * (byGrams[i]! + byKcal * richness * model.kcalPerGram[i]!));
    const byLogVolume = sum(logGrams);
    const logits = logGrams.map((slope, i) => slope - chances[i]! * byLogVolume);
    return {
      logGrams,
      scores: Float32Array.of(...logits, LOG_SCALE * byLogVolume, LOG_SCALE * byKcal * kcal),
    };
  });
}

/** Neighbouring examples show the same plate. Steps of the golden ratio send them to batches far apart. */
function batchesOf(examples: Example[]) {
  const mean = meanVector(examples.map(({ scene }) => meanVector(windowInputs(scene))));
  const count = Math.ceil(examples.length / BATCH_SIZE);
  const batches = Array.from({ length: count }, (_, batch) => {
    const members = examples.filter((_, i) => Math.floor(((i * GOLDEN_RATIO) % 1) * count) === batch);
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
  const model = untuned(foodRefs);
  // Training is quicker on centred inputs; the biases hold the difference meanwhile.
  const atMean = () =>
    Float32Array.from(rowsOf(model.prototypes, WIDTH), (prototype) => dot(prototype, mean));
  model.biases.set(atMean());
  const movePrototypes = createAdam(model.prototypes, 1.5e-5);
  const moveBiases = createAdam(model.biases, 1e-3);
  const moveLogGrams = createAdam(model.logGrams, 1e-3);

  const steps = EPOCHS * batches.length;
  for (let step = 0; step < steps; step++) {
    const { members, rows, columns } = batches[step % batches.length]!;
    const products = rowsOf(await multiply(rows, model.prototypes, WIDTH), model.biases.length);
    const slopes = members.flatMap((member) =>
      slopesOf(member, products.splice(0, member.scene.windows.length), model),
    );
    const scores = slopes.map((slope) => slope.scores);
    const average = (total: Vector) => total.map((value) => value / members.length);
    const rate = 0.2 * (1 - step / steps);
    movePrototypes(average(await multiply(transposed(scores), columns, scores.length)), rate);
    moveBiases(average(addVectors(scores)), 0.4 * rate);
    moveLogGrams(average(addVectors(slopes.map((slope) => slope.logGrams))), 0.15 * rate);
  }
  return { ...model, biases: addVectors([model.biases, atMean()], [1, -1]) };
}

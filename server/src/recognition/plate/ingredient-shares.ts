import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { Multiply } from '../../models/siglip/multiplier.ts';
import { WIDTH } from '../../models/siglip/weights.ts';
import { LOGIT_SCALE, softmax } from './odds.ts';
import { foodPrompt } from './prompts.ts';
import type { Scene } from './scene.ts';
import { textEmbedding } from './text-bank.ts';
import { addVectors, dot, joinRows, rowsOf, type Vector } from './vectors.ts';

/** Sentence embeddings of plain ingredients, moved toward how they look on weighed plates. */
export interface IngredientModel {
  /** One row for each ingredient. */
  prototypes: Vector;
  biases: Vector;
  /** The log of each ingredient's weight for a given area. */
  logDensities: Vector;
}

/** The untuned start: the sentences, at the lower temperature that small windows need. */
export const startingPrototypes = (foodRefs: string[]) =>
  joinRows(foodRefs.map((foodRef) => textEmbedding(foodPrompt(catalogueFood(foodRef)!)))).map(
    (value) => 0.75 * LOGIT_SCALE * value,
  );

export const windowInputs = ({ windows, embedding }: Scene) =>
  windows.map((window) => addVectors([window.embedding, embedding], [0.8, 0.2]));

/** From each window's products with the prototypes to its chances, and to each ingredient's part of the weight. */
export function sharesFrom(
  products: Vector[],
  { windows }: Scene,
  { biases, logDensities }: IngredientModel,
) {
  const chances = products.map((row) => softmax(addVectors([row, biases])));
  const areas = addVectors(
    chances,
    windows.map(({ share }) => share),
  );
  const densities = logDensities.map(Math.exp);
  const total = dot(areas, densities);
  return {
    chances,
    shares: areas.map((area, i) => (area * densities[i]!) / total),
    weights: densities.map((density) => density / total),
  };
}

export async function ingredientShares(scene: Scene, model: IngredientModel, multiply: Multiply) {
  const products = await multiply(joinRows(windowInputs(scene)), model.prototypes, WIDTH);
  return sharesFrom(rowsOf(products, model.biases.length), scene, model).shares;
}

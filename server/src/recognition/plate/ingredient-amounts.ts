import type { Multiply } from '../../models/siglip/multiplier.ts';
import { WIDTH } from '../../models/siglip/weights.ts';
import { softmax, sum } from './odds.ts';
import type { Scene } from './scene.ts';
import { addVectors, dot, joinRows, rowsOf, type Vector } from './vectors.ts';

/** Says of each window which ingredient it shows, how high that is heaped and how rich it is. */
export interface IngredientModel {
  /** One row for each ingredient, then one for height and one for richness. */
  prototypes: Vector;
  biases: Vector;
  /** The log of what each ingredient weighs when it fills the photo. */
  logGrams: Vector;
  kcalPerGram: Vector;
}

export type WindowedScene = Pick<Scene, 'windows' | 'embedding' | 'area'>;

/** Height and richness are logs, which vary less than logits do. This lets one learning rate serve all rows. */
export const LOG_SCALE = 0.25;

export const windowInputs = ({ windows, embedding }: WindowedScene) =>
  windows.map((window) => addVectors([window.embedding, embedding], [0.8, 0.2]));

/** From each window's products with the prototypes. A plate is the sum of its windows, so twice the food is twice as much. */
export function amountsFrom(products: Vector[], scene: WindowedScene, model: IngredientModel) {
  const windows = products.map((row, window) => {
    const scores = addVectors([row, model.biases]);
    const [height, richness] = scores.slice(-2).map((score) => Math.exp(LOG_SCALE * score));
    const chances = softmax(scores.subarray(0, -2));
    const volume = scene.area * scene.windows[window]!.share * height!;
    const grams = chances.map((chance, i) => volume * chance * Math.exp(model.logGrams[i]!));
    return { chances, grams, richness: richness!, kcal: richness! * dot(grams, model.kcalPerGram) };
  });
  return {
    windows,
    grams: addVectors(windows.map(({ grams }) => grams)),
    kcal: sum(windows.map(({ kcal }) => kcal)),
  };
}

export async function ingredientAmounts(scene: WindowedScene, model: IngredientModel, multiply: Multiply) {
  const products = await multiply(joinRows(windowInputs(scene)), model.prototypes, WIDTH);
  return amountsFrom(rowsOf(products, model.biases.length), scene, model);
}

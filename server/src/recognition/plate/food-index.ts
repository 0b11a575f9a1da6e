import { catalogue } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { createFixedMultiplier } from '../../models/siglip/multiplier.ts';
import { WIDTH } from '../../models/siglip/weights.ts';
import { priorOf } from './food-priors.ts';
import { LOGIT_SCALE } from './odds.ts';
import { foodPrompt } from './prompts.ts';
import { isEmbedded, textEmbedding } from './text-bank.ts';
import { joinRows, rowsOf, type Vector } from './vectors.ts';

/** The foods that a photo can show. Every row of logits or chances follows the order of `foods`. */
export interface FoodIndex {
  foods: CatalogueFood[];
  priors: Vector;
  vectors: Vector[];
  /** A food that no photo can tell apart stands where its family's generic food does. */
  placeOf(food: CatalogueFood): number | undefined;
  logitsOf(embedding: Vector): Promise<Vector>;
  logitsOfEach(embeddings: Vector[]): Promise<Vector[]>;
}

export async function createFoodIndex(threads: number): Promise<FoodIndex> {
  const foods = catalogue().filter((food) => food.visible && isEmbedded(foodPrompt(food)));
  const places = new Map(foods.map(({ foodRef }, place) => [foodRef, place]));
  const matrix = joinRows(foods.map((food) => textEmbedding(foodPrompt(food))));
  const scaled = matrix.map((value) => LOGIT_SCALE * value);
  const logitsOf = await createFixedMultiplier(scaled, WIDTH, threads);
  return {
    foods,
    vectors: rowsOf(matrix, WIDTH),
    priors: Float32Array.from(foods, priorOf),
    placeOf: ({ foodRef, family }) => places.get(foodRef) ?? places.get(family),
    logitsOf,
    logitsOfEach: async (embeddings) => rowsOf(await logitsOf(joinRows(embeddings)), foods.length),
  };
}

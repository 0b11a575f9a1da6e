import { catalogue } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { Multiply } from '../../models/siglip/multiplier.ts';
import { WIDTH } from '../../models/siglip/weights.ts';
import { priorOf } from './food-priors.ts';
import { LOGIT_SCALE } from './odds.ts';
import { foodPrompt } from './prompts.ts';
import { isEmbedded, textEmbedding } from './text-bank.ts';
import { dot, joinRows, rowsOf, type Vector } from './vectors.ts';

/** The foods that a photo can show. Every row of logits or chances follows the order of `foods`. */
export interface FoodIndex {
  foods: CatalogueFood[];
  priors: Vector;
  vectors: Vector[];
  /** A food that no photo can tell apart stands where its family's generic food does. */
  placeOf(food: CatalogueFood): number | undefined;
  logitsOf(embedding: Vector): Vector;
  logitsOfEach(embeddings: Vector[]): Promise<Vector[]>;
}

export function createFoodIndex(multiply: Multiply): FoodIndex {
  const foods = catalogue().filter((food) => food.visible && isEmbedded(foodPrompt(food)));
  const places = new Map(foods.map(({ foodRef }, place) => [foodRef, place]));
  const matrix = joinRows(foods.map((food) => textEmbedding(foodPrompt(food))));
  const vectors = rowsOf(matrix, WIDTH);
  return {
    foods,
    vectors,
    priors: Float32Array.from(foods, priorOf),
    placeOf: ({ foodRef, family }) => places.get(foodRef) ?? places.get(family),
    logitsOf: (embedding) => Float32Array.from(vectors, (vector) => LOGIT_SCALE * dot(vector, embedding)),
    async logitsOfEach(embeddings) {
      const scaled = joinRows(embeddings).map((value) => LOGIT_SCALE * value);
      return rowsOf(await multiply(scaled, matrix, WIDTH), foods.length);
    },
  };
}

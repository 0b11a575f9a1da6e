import type { FoodIndex } from './food-index.ts';
import { LOGIT_SCALE, logSumExp } from './odds.ts';
import { NON_FOOD_PROMPTS } from './prompts.ts';
import { textEmbedding } from './text-bank.ts';
import { addVectors, dot, type Vector } from './vectors.ts';

/** Stands for everything that has no sentence: the true name of a food nearly always scores above 12. */
const SOMETHING_ELSE = 10;
/** Each sentence covers a whole kind of thing, so it weighs about as much as a common food. */
const NON_FOOD_PRIOR = 2;

export function createNoFoodCheck(index: FoodIndex) {
  const nonFood = NON_FOOD_PROMPTS.map(textEmbedding);
  return async (embedding: Vector) => {
    const others = Float32Array.of(
      SOMETHING_ELSE,
      ...nonFood.map((vector) => LOGIT_SCALE * dot(vector, embedding)),
    );
    return (
      logSumExp(others) + NON_FOOD_PRIOR >
      logSumExp(addVectors([await index.logitsOf(embedding), index.priors]))
    );
  };
}

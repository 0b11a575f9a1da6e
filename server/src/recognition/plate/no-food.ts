import type { FoodIndex } from './food-index.ts';
import { LOGIT_SCALE, logSumExp } from './odds.ts';
import { EMPTY_PLATE_PROMPT, NON_FOOD_PROMPTS } from './prompts.ts';
import type { Scene } from './scene.ts';
import { textEmbedding } from './text-bank.ts';
import { addVectors, dot } from './vectors.ts';

/** Stands for everything that has no sentence: the true name of a food nearly always scores above 12. */
const SOMETHING_ELSE = 10;
/** Each sentence covers a whole kind of thing, so it weighs about as much as a common food. */
const NON_FOOD_PRIOR = 2;

export function createNoFoodCheck(index: FoodIndex) {
  const nonFood = NON_FOOD_PROMPTS.map(textEmbedding);
  const emptyPlate = textEmbedding(EMPTY_PLATE_PROMPT);
  return async ({ embedding, foodEmbedding }: Scene) => {
    const others = Float32Array.of(
      SOMETHING_ELSE,
      // One slice on a large plate looks empty as a whole, but not where the food is.
      LOGIT_SCALE * dot(emptyPlate, foodEmbedding),
      ...nonFood.map((vector) => LOGIT_SCALE * dot(vector, embedding)),
    );
    return (
      logSumExp(others) + NON_FOOD_PRIOR >
      logSumExp(addVectors([await index.logitsOf(embedding), index.priors]))
    );
  };
}

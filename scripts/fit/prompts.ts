import { catalogue } from '@tracker/core/foods/catalogue';
import { PACKAGE_PROMPTS } from '../../server/src/recognition/package/prompts.ts';
import { foodPrompts, NON_FOOD_PROMPTS } from '../../server/src/recognition/plate/prompts.ts';

/** Every sentence whose embedding ships with the server. */
export function shippedPrompts() {
  const foods = catalogue().filter((food) => food.visible);
  return [...new Set([...NON_FOOD_PROMPTS, ...PACKAGE_PROMPTS, ...foods.flatMap(foodPrompts)])].sort();
}

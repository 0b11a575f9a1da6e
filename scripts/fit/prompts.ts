import { catalogue } from '@tracker/core/foods/catalogue';
import { PACKAGE_PROMPTS } from '../../server/src/recognition/package/prompts.ts';
import * as plate from '../../server/src/recognition/plate/prompts.ts';

/** Every sentence whose embedding ships with the server. */
export function shippedPrompts() {
  const foods = catalogue().filter((food) => food.visible);
  const prompts = [
    PACKAGE_PROMPTS,
    plate.NON_FOOD_PROMPTS,
    plate.EMPTY_PLATE_PROMPT,
    ...plate.RICE_CONTRAST,
    ...plate.SIZE_CONTRASTS.flat(),
    ...plate.COUNT_PROMPTS,
    ...plate.PIZZA_COUNT_PROMPTS,
    ...plate.SURFACE_PROMPTS,
    foods.map(plate.foodPrompt),
    foods.flatMap(plate.fullerNames).map(plate.namePrompt),
  ];
  return [...new Set(prompts.flat())].sort();
}

import { catalogueFood } from '@tracker/core/foods/catalogue';
import { expect, test } from 'vitest';
import { readFitted } from '../../server/src/recognition/plate/fitted.ts';
import { COMMON_FOODS, EVERYDAY_FOODS } from '../../server/src/recognition/plate/food-priors.ts';
import { readTextBank } from '../../server/src/recognition/plate/text-bank.ts';
import { INGREDIENT_NAMES } from './ingredient-names.ts';
import { shippedPrompts } from './prompts.ts';

test('the text embeddings match the catalogue; if not, run `npm run embed`', () => {
  expect([...readTextBank().keys()]).toEqual(shippedPrompts());
});

test('the fitted ingredients match their list; if not, run `npm run fit`', () => {
  expect(readFitted().weighed.foodRefs).toEqual(Object.keys(INGREDIENT_NAMES));
});

test('every food that recognition names is in the catalogue', () => {
  const foodRefs = [...EVERYDAY_FOODS, ...COMMON_FOODS, ...Object.keys(INGREDIENT_NAMES), 'olive-oil'];
  expect(foodRefs.filter((foodRef) => !catalogueFood(foodRef))).toEqual([]);
});

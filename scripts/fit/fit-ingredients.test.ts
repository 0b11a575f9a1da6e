import { catalogueFood } from '@tracker/core/foods/catalogue';
import { expect, test } from 'vitest';
import { createMultiplier } from '../../server/src/models/siglip/multiplier.ts';
import { ingredientAmounts } from '../../server/src/recognition/plate/ingredient-amounts.ts';
import { foodPrompt } from '../../server/src/recognition/plate/prompts.ts';
import { textEmbedding } from '../../server/src/recognition/plate/text-bank.ts';
import { meanVector } from '../../server/src/recognition/plate/vectors.ts';
import { fitIngredients } from './fit-ingredients.ts';

const FOOD_REFS = ['rice', 'spinach'];
const looks = FOOD_REFS.map((foodRef) => textEmbedding(foodPrompt(catalogueFood(foodRef))));

/** Heaped rice, and a thin layer of spinach with far more energy than the table gives it. */
function plateOf(area, riceShare) {
  const [rice, spinach] = [800 * area * riceShare, 200 * area * (1 - riceShare)];
  const windows = [riceShare, 1 - riceShare].map((share, i) => ({ share, embedding: looks[i] }));
  return {
    scene: { area, windows, embedding: meanVector(looks) },
    grams: rice + spinach,
    kcal: 1.3 * rice + spinach,
    shares: Float32Array.of(rice, spinach).map((grams) => grams / (rice + spinach)),
  };
}

test('totals of whole plates teach what each food weighs and brings, also for a larger plate', async () => {
  const multiply = await createMultiplier(1);
  const plates = Array.from({ length: 1000 }, (_, i) => plateOf(0.1 + (i % 7) / 30, (i % 11) / 10));
  const model = await fitIngredients(FOOD_REFS, plates, multiply);

  const larger = plateOf(0.6, 0.25);
  const { grams, kcal } = await ingredientAmounts(larger.scene, model, multiply);
  expect(grams[0] / 120).toBeCloseTo(1, 1);
  expect(grams[1] / 90).toBeCloseTo(1, 1);
  expect(kcal / larger.kcal).toBeCloseTo(1, 1);
});

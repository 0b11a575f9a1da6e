import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodSchema } from '../foods/food.ts';
import { itemFromFood } from '../meals/item-from.ts';
import { itemFluidMl, mealTotals } from '../nutrition/totals.ts';
import {
  customFood,
  type CustomFoodFields,
  customFoodFields,
  customFoodSchema,
  doubtEnergy,
} from './custom-food.ts';

const typed = (fields: Partial<CustomFoodFields>): CustomFoodFields => ({
  name: 'Bar',
  drink: false,
  basis: 'per100',
  ...fields,
});
const problems = (fields: Partial<CustomFoodFields>) =>
  customFoodSchema.safeParse(typed(fields)).error?.issues.map(({ message }) => message);
const oneServing = (fields: Partial<CustomFoodFields>) =>
  itemFromFood(customFood(typed(fields), 'own:1'), '1');

test('1550 kcal per 100 g is refused, and offered as kilojoules', () => {
  expect(problems({ kcal: 1550 })).toEqual(['too-much-energy']);
  expect(doubtEnergy(typed({ kcal: 1550 }))).toEqual({ cause: 'kilojoules', kcal: 370 });
  expect(problems({ basis: 'serving', serving: 30, kcal: 465 })).toEqual(['too-much-energy']);
});

test('kilojoules under the ceiling are caught by the 4/9/4 check', () => {
  const yogurt = { proteinG: 4, fatG: 3, carbsG: 5 };
  expect(doubtEnergy(typed({ ...yogurt, kcal: 264 }))).toEqual({ cause: 'kilojoules', kcal: 63 });
  expect(doubtEnergy(typed({ ...yogurt, kcal: 630 }))).toEqual({ cause: 'macros', kcal: 63 });
  expect(doubtEnergy(typed({ ...yogurt, kcal: 66 }))).toBeUndefined();
  expect(doubtEnergy(typed({ proteinG: 4, kcal: 264 }))).toBeUndefined();
});

test('a food with macros never has zero energy, and an unknown nutrient is not zero', () => {
  expect(customFood(typed({ kcal: 0, proteinG: 10, fatG: 10 }), 'own:1').per100g).toEqual({
    kcal: 130,
    proteinG: 10,
    fatG: 10,
  });
  expect(problems({})).toEqual(['no-energy']);
  expect(problems({ kcal: 0 })).toBeUndefined();
});

test('figures for one serving give that serving back', () => {
  expect(mealTotals([oneServing({ basis: 'serving', serving: 45, kcal: 190, proteinG: 20 })])).toEqual({
    kcal: 190,
    proteinG: 20,
  });
  expect(problems({ basis: 'serving', kcal: 190 })).toEqual(['no-serving']);
  expect(problems({ proteinG: 60, carbsG: 60 })).toEqual(['heavier-than-food']);
});

test('a drink counts its volume, and an edit keeps its density', () => {
  const can = oneServing({ drink: true, serving: 330, kcal: 42 });
  expect([mealTotals([can]).kcal, itemFluidMl(can)]).toEqual([139, 330]);
  const syrup = {
    foodRef: 'p',
    name: 'Syrup',
    per100g: { kcal: 200 },
    gramsPerMl: 1.25,
    portions: [{ label: 'shot', grams: 25 }],
  };
  expect(customFood(customFoodFields(syrup), 'p', syrup)).toEqual(syrup);
});

test('whatever the form accepts can be stored', () => {
  const figure = (max: number) => fc.option(fc.integer({ min: 0, max }), { nil: undefined });
  const fields = fc.record({
    basis: fc.constantFrom('per100', 'serving'),
    drink: fc.boolean(),
    serving: figure(120),
    kcal: figure(1000),
    fatG: figure(110),
    carbsG: figure(20),
  });
  fc.assert(
    fc.property(fields, (values) => {
      fc.pre(!problems(values));
      expect(foodSchema.safeParse(customFood(typed(values), 'own:1')).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});

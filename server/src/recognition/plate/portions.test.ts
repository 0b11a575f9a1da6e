import { catalogue, catalogueFood } from '@tracker/core/foods/catalogue';
import { candidateSchema } from '@tracker/core/recognition/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toItem } from './finding.ts';
import { gramsOf, hedgedGrams } from './portions.ts';

const unsure = new Float32Array(6);
const extentOf = (changes) => ({ share: 1, fill: 0.6, pieces: unsure, pizzaSlices: unsure, ...changes });
const part = fc.double({ min: 0.001, max: 1, noNaN: true });
const foods = fc.constantFrom(...catalogue());

test('a usual plate holds about the usual serving', () => {
  const food = catalogueFood('pad-thai');
  expect(gramsOf(food, extentOf({ share: 0.75 })) / food.servingGrams).toBeCloseTo(1, 1);
});

test('a clear count gives whole pieces', () => {
  const pieces = Float32Array.of(0, 0, 20, 0, 0, 0);
  expect(gramsOf(catalogueFood('egg'), extentOf({ pieces }))).toBeCloseTo(150);
});

test('doubt between two foods lands between their energies', () => {
  const [rice, fries] = ['rice', 'french-fries'].map(catalogueFood);
  const kcal = (food, grams = gramsOf(food, extentOf())) => grams * food.per100g.kcal;
  const grams = hedgedGrams(
    rice,
    [
      { food: rice, chance: 0.3 },
      { food: fries, chance: 0.3 },
    ],
    extentOf(),
  );
  expect(kcal(rice, grams) / Math.sqrt(kcal(rice) * kcal(fries))).toBeCloseTo(1);
});

test('more of a food never weighs less', () => {
  fc.assert(
    fc.property(foods, part, part, part, (food, share, fill, less) => {
      const grams = gramsOf(food, extentOf({ share, fill }));
      expect(gramsOf(food, extentOf({ share, fill: fill * less }))).toBeLessThanOrEqual(grams * 1.001);
      expect(gramsOf(food, extentOf({ share: share * less, fill }))).toBeLessThanOrEqual(grams * 1.001);
    }),
    { seed: 5 },
  );
});

test('any food in any amount is a valid item', () => {
  fc.assert(
    fc.property(foods, foods, part, part, (food, other, share, fill) => {
      const grams = hedgedGrams(food, [{ food: other, chance: 1 }], extentOf({ share, fill }));
      candidateSchema.parse(toItem({ food, grams, confidence: 0.5, alternatives: [] }));
    }),
    { seed: 5 },
  );
});

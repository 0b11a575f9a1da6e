import { expect, test } from 'vitest';
import { makeItem, makeMeal } from '../dishes/testing/make.ts';
import { forgetFoodUses, recordFoodUses } from './food-use.ts';
import { ownFoodRef } from './saved-food.ts';

const now = '2026-03-10T08:00:00+01:00';
const meal = makeMeal('Rice', [makeItem('Rice', 150)]);
const foods = recordFoodUses({ meal, foods: [], now });

test('a food used in a meal is kept with its nutrients and its last amount', () => {
  expect(foods).toMatchObject([{ foodRef: 'rice', per100g: { kcal: 100 }, timesUsed: 1, lastGrams: 150 }]);
  expect(forgetFoodUses(meal, foods)).toMatchObject([{ timesUsed: 0 }]);
});

test('editing a meal updates the amount but is no second use', () => {
  const edited = { ...meal, items: [makeItem('Rice', 200)] };
  expect(recordFoodUses({ meal, previous: meal, foods, now })).toEqual([]);
  expect(recordFoodUses({ meal: edited, previous: meal, foods, now })).toMatchObject([
    { timesUsed: 1, lastGrams: 200 },
  ]);
});

test('a double helping of a dish does not double the usual amount of its foods', () => {
  const double = makeMeal('Rice', [makeItem('Rice', 300)], { portions: 2 });
  expect(recordFoodUses({ meal: double, foods, now })).toMatchObject([{ timesUsed: 2, lastGrams: 150 }]);
});

test('a deleted custom food is not revived by a dish that holds it', () => {
  const stale = makeMeal('Bar', [makeItem('Bar', 40, { foodRef: ownFoodRef('1') })]);
  expect(recordFoodUses({ meal: stale, foods: [], now })).toEqual([]);
});

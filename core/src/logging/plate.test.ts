import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeDish, makeItem, newId } from '../dishes/testing/make.ts';
import type { Food } from '../foods/food.ts';
import { mealItemSchema } from '../meals/meal-item.ts';
import { itemFluidMl, mealTotals } from '../nutrition/totals.ts';
import {
  amountRange,
  dishEntry,
  foodEntry,
  isComplete,
  itemsOf,
  stepFood,
  stepPortions,
  withEntries,
} from './plate.ts';
import { plateFields, suggestedName } from './plate-meal.ts';

const slice = { label: 'slice', grams: 30 };
const bread: Food = {
  foodRef: 'bread',
  name: 'Bread',
  per100g: { kcal: 351 },
  portions: [{ label: '100 g', grams: 100 }, slice],
};
const milk: Food = {
  foodRef: 'milk',
  name: 'Milk',
  per100g: { kcal: 60 },
  gramsPerMl: 1.03,
  portions: [{ label: 'glass', grams: 257.5 }],
};
const oatmeal = makeDish('Oatmeal', [makeItem('Bread', 300), makeItem('Milk', 100)]);

test('75 g of a 351 kcal/100 g food is 263 kcal, whichever portion is being counted', () => {
  for (const portion of bread.portions) {
    expect(mealTotals(itemsOf({ ...foodEntry(bread, 'ml'), portion, amount: 75 })).kcal).toBe(263);
  }
});

test('a food starts at its last amount, counted in the portion that fits it', () => {
  expect(foodEntry({ ...bread, lastGrams: 60 }, 'ml')).toMatchObject({
    amount: 60,
    unit: 'g',
    portion: slice,
  });
});

test('a drink is typed by volume, and counts once for energy and once for fluid', () => {
  const items = itemsOf({ ...foodEntry(milk, 'ml'), amount: 300 });
  expect([mealTotals(items).kcal, items.map(itemFluidMl)]).toEqual([185, [300]]);
  expect(itemsOf({ ...foodEntry(milk, 'floz'), amount: 8 }).map(itemFluidMl)).toEqual([237]);
});

test('the stepper moves to whole portions, and stops at a half', () => {
  const step = (amount: number | undefined, direction: 1 | -1) =>
    stepFood({ ...foodEntry(bread, 'ml'), amount }, slice, direction).amount;
  expect([
    step(30, 1),
    step(70, 1),
    step(70, -1),
    step(30, -1),
    step(15, -1),
    step(15, 1),
    step(NaN, 1),
  ]).toEqual([60, 90, 60, 15, 15, 30, 15]);
  expect([stepPortions(oatmeal, 1, 1), stepPortions(oatmeal, 1, -1), stepPortions(oatmeal, 16.5, 1)]).toEqual(
    [1.5, 0.5, 16.6],
  );
});

test('a glass in fluid ounces keeps stepping despite rounding', () => {
  const glass = milk.portions[0]!;
  const two = stepFood(foodEntry(milk, 'floz'), glass, 1);
  expect([two.amount, stepFood(two, glass, 1).amount]).toEqual([16.9, 25.4]);
});

test('an empty, mistyped or oversized amount gives no item', () => {
  for (const amount of [undefined, NaN, 0, -5, 5001]) {
    const entry = { ...foodEntry(bread, 'ml'), amount };
    expect([isComplete(entry), itemsOf(entry)]).toEqual([false, []]);
  }
});

test('any amount within the stated range gives valid items whose energy is in proportion', () => {
  const entries = fc.constantFrom(foodEntry(bread, 'ml'), foodEntry(milk, 'ml'), dishEntry(oatmeal));
  fc.assert(
    fc.property(entries, fc.integer({ min: 0, max: 100 }), (entry, percent) => {
      const { min, max } = amountRange(entry);
      const amount = Math.max(min, Math.floor((max * percent) / 100));
      const items = mealItemSchema
        .array()
        .min(1)
        .parse(itemsOf({ ...entry, amount }));
      const perUnit =
        entry.kind === 'dish' ? 400 : (entry.food.per100g.kcal! * (entry.food.gramsPerMl ?? 1)) / 100;
      expect(Math.abs(mealTotals(items).kcal! - perUnit * amount)).toBeLessThanOrEqual(0.51);
    }),
    { seed: 1 },
  );
});

test('a food named twice is one line with both amounts', () => {
  expect(
    withEntries([foodEntry(bread, 'ml', 30)], [foodEntry(milk, 'ml'), foodEntry(bread, 'ml', 60)]),
  ).toMatchObject([{ amount: 90 }, { amount: 250 }]);
});

test('only a dish by itself is a use of that dish', () => {
  expect(plateFields([dishEntry(oatmeal, 2)], 'Oatmeal', newId)).toMatchObject({
    source: 'reused',
    dishId: oatmeal.id,
    portions: 2,
  });
  const mixed = plateFields([dishEntry(oatmeal, 2), foodEntry(milk, 'ml')], 'Big', newId);
  expect([mixed.source, mixed.dishId, mixed.portions, mixed.items.length]).toEqual([
    'manual',
    undefined,
    undefined,
    3,
  ]);
});

test('the same foods put together again take the name of their saved dish', () => {
  const plate = [foodEntry(milk, 'ml'), foodEntry(bread, 'ml')];
  expect(suggestedName(plate, [oatmeal])).toBe('Oatmeal');
  expect(suggestedName(plate, [])).toBe('Bread & Milk');
  expect(suggestedName([dishEntry(oatmeal), foodEntry({ ...milk, name: 'Tea' }, 'ml')], [oatmeal])).toBe(
    'Oatmeal & Tea',
  );
});

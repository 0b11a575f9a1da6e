import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mealTotals } from '../nutrition/totals.ts';
import { alternativesOf, itemsFromParts, replaceItem, withExtra, withNutrients } from './correct-items.ts';
import { itemFromTotals } from './item-from.ts';
import {
  PORTION_MULTIPLES,
  SIZES,
  startEdit,
  withItems,
  withName,
  withoutPersonalization,
  withPortions,
  withSize,
} from './meal-edit.ts';
import { canSaveItems } from './meal-item.ts';
import { withGrams } from './scale-items.ts';
import { recognizedMeal, stamp } from './testing/recognized-meal.ts';

const OIL = {
  foodRef: 'olive-oil',
  name: 'Olive oil',
  per100g: { kcal: 884 },
  portions: [{ label: 'tbsp', grams: 14 }],
};

const meal = recognizedMeal();
const [oatmeal, banana] = meal.items;
const others = (item) => alternativesOf(item, meal.recognition.items);
const gramsOf = (edit) => edit.meal.items.map(({ grams }) => grams);

test('any run of sizes or multiples stays saveable, and returns to the same grams', () => {
  const grams = fc.integer({ min: 100, max: 500_000 }).map((hundredths) => hundredths / 100);
  const steps = fc.array(fc.constantFrom(...SIZES, ...PORTION_MULTIPLES));
  const property = fc.property(
    grams,
    steps,
    fc.constantFrom(withSize, withPortions),
    (typed, sizes, resize) => {
      const start = withItems(startEdit(meal), [withGrams(oatmeal, typed), banana]);
      const end = sizes.reduce((edit, size) => resize(edit, size), start);
      expect(canSaveItems(end.meal.items)).toBe(true);
      expect(gramsOf(resize(end, 1))).toEqual([typed, 100]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a multiple is applied once, also to a meal that was saved at one', () => {
  const doubled = withPortions(startEdit(meal), 2).meal;
  expect(mealTotals(doubled.items).kcal).toBe(462);
  expect(gramsOf(withPortions(startEdit(doubled), 2))).toEqual([400, 200]);
  expect(gramsOf(withPortions(startEdit(doubled), 3))).toEqual([600, 300]);
});

test('a multiple scales an item that has totals and no grams', () => {
  const quick = { ...meal, items: [itemFromTotals('Canteen lunch', { kcal: 650, fatG: 20 }, 'q')] };
  expect(mealTotals(withPortions(startEdit(quick), 0.5).meal.items)).toEqual({ kcal: 325, fatG: 10 });
});

test('larger is a correction to learn from, and a multiple is not', () => {
  expect(withSize(startEdit(meal), 1.25).meal.items.map((item) => item.userEdited)).toEqual([true, true]);
  expect(withPortions(startEdit(meal), 2).meal.items.map((item) => item.userEdited)).toEqual([false, false]);
});

test('an alternative keeps the estimate and a corrected weight, and can be taken back', () => {
  const [mango] = others(withGrams(banana, 150));
  expect(mango).toMatchObject({
    id: banana.id,
    name: 'Mango',
    grams: 150,
    estimate: banana.estimate,
    userEdited: true,
  });
  expect(mango.confidence).toBeUndefined();
  expect(others(mango).map(({ name }) => name)).toEqual(['Banana']);
});

test("the name follows a corrected food, unless it is the user's own", () => {
  const corrected = [oatmeal, ...others(banana)];
  expect(withItems(startEdit(meal), corrected).meal.name).toBe('Oatmeal & Mango');
  expect(withItems(startEdit(meal), [oatmeal]).meal.name).toBe('Oatmeal');
  expect(withItems(withName(startEdit(meal), 'Banana bowl'), corrected).meal.name).toBe('Banana bowl');
});

test('adding oil, or opening a food into ingredients, keeps the name', () => {
  const opened = replaceItem(
    meal.items,
    oatmeal.id,
    itemsFromParts([{ food: OIL, grams: 9.6 }], stamp.newId),
  );
  for (const items of [opened, withExtra(meal.items, OIL, 'oil')]) {
    expect(withItems(startEdit(meal), items).meal.name).toBe('Oatmeal with banana');
  }
});

test('a second spoon of oil adds to the first', () => {
  const items = withExtra(withExtra(meal.items, OIL, 'one'), OIL, 'two');
  expect(items.map(({ grams }) => grams)).toEqual([200, 100, 28]);
});

test("own nutrients part an item from the table's food", () => {
  expect(withNutrients(banana, { kcal: 120 })).toMatchObject({ per100g: { kcal: 120 }, foodRef: undefined });
});

test("undoing a personalisation keeps the user's later corrections", () => {
  const personalized = {
    ...meal,
    name: 'My porridge',
    items: [
      { ...oatmeal, grams: 260 },
      { ...banana, grams: 130 },
    ],
  };
  const edit = withItems(startEdit(personalized), [
    personalized.items[0],
    withGrams(personalized.items[1], 90),
  ]);
  const undone = withoutPersonalization(edit, meal, 'My porridge');
  expect(gramsOf(undone)).toEqual([200, 90]);
  expect(undone.meal.name).toBe('Oatmeal with banana');
});

test.each([0, 0.5, 5001, NaN])('%s g cannot be saved', (grams) => {
  expect(canSaveItems([withGrams(banana, grams)])).toBe(false);
});

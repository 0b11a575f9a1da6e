import { startEdit, withDish, withPortions } from '@tracker/core/meals/meal-edit';
import { recognizedMeal } from '@tracker/core/meals/testing/recognized-meal';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { setTimeout as pause } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { openTestDiary } from '../testing/open-test-diary';
import { aMeal, anItem } from '../testing/records';
import { deleteMeal } from './delete-meal';
import { saveMeal } from './save-meal';

let diary;
beforeEach(async () => {
  diary = await openTestDiary();
});

const uses = async (collection) => (await collection.all()).map(({ timesUsed }) => timesUsed);
const accepting = (dish) => withDish(startEdit(recognizedMeal()), dish, diary.newId);

test('saving stores the meal, its dish and its foods', async () => {
  const meal = await saveMeal(diary, recognizedMeal());
  expect(await diary.meals.all()).toMatchObject([{ status: 'confirmed', estimate: { kcal: 231 } }]);
  expect(await diary.dishes.all()).toMatchObject([
    { id: meal.dishId, name: 'Oatmeal with banana', timesUsed: 1 },
  ]);
  expect((await diary.foods.all()).map(({ foodRef }) => foodRef).sort()).toEqual(['banana', 'oatmeal']);
});

test('two taps during a slow write make one meal and one use', async () => {
  const { dishId } = await saveMeal(diary, recognizedMeal());
  const { meal } = accepting(await diary.dishes.byId(dishId));
  await Promise.all([diary.transact(() => pause(50)), saveMeal(diary, meal), saveMeal(diary, meal)]);
  expect(await diary.meals.count()).toBe(2);
  expect(await uses(diary.dishes)).toEqual([2]);
  expect(await uses(diary.foods)).toEqual([2, 2]);
});

test('two taps on a new meal make one dish', async () => {
  const meal = recognizedMeal();
  await Promise.all([saveMeal(diary, meal), saveMeal(diary, meal)]);
  expect(await uses(diary.dishes)).toEqual([1]);
});

test('a 400 kcal dish at 2x is 800, also after reopening, and the dish stays 400', async () => {
  const { dishId } = await saveMeal(diary, aMeal({ items: [anItem({ per100g: { kcal: 200 } })] }));
  const { id } = await saveMeal(diary, withPortions(accepting(await diary.dishes.byId(dishId)), 2).meal);

  diary = await openTestDiary(diary.vault.device);
  const again = await saveMeal(diary, startEdit(await diary.meals.byId(id)).meal);
  expect(mealTotals(again.items).kcal).toBe(800);
  expect(mealTotals((await diary.dishes.byId(dishId)).items).kcal).toBe(400);
});

test.each([[[]], [[anItem({ grams: 9000, foodRef: 'oats' })]]])(
  'a refused meal stores nothing',
  async (items) => {
    await expect(saveMeal(diary, aMeal({ items }))).rejects.toThrow(/item|grams/i);
    expect(await Promise.all([diary.meals.count(), diary.dishes.count(), diary.foods.count()])).toEqual([
      0, 0, 0,
    ]);
  },
);

test('deleting a meal takes back its use', async () => {
  const first = await saveMeal(diary, aMeal({ id: 'first' }));
  await saveMeal(diary, aMeal({ id: 'second', eatenAt: '2026-03-12T12:00:00+01:00' }));
  await deleteMeal(diary, 'second');
  expect(await diary.dishes.all()).toMatchObject([{ timesUsed: 1, lastUsedAt: first.eatenAt }]);
  await deleteMeal(diary, 'first');
  expect(await diary.dishes.all()).toEqual([]);
});

test('a dish that the user has renamed outlives its only meal', async () => {
  const meal = await saveMeal(diary, aMeal());
  await diary.dishes.put({ ...(await diary.dishes.byId(meal.dishId)), name: 'Sunday porridge' });
  await deleteMeal(diary, meal.id);
  expect(await diary.dishes.all()).toMatchObject([{ name: 'Sunday porridge', timesUsed: 0 }]);
});

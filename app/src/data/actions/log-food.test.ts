import { makeItem, makeMeal } from '@tracker/core/dishes/testing/make';
import { caloriesEntry } from '@tracker/core/logging/quick-add';
import { dayTotals } from '@tracker/core/nutrition/totals';
import { toLocalDate } from '@tracker/core/time/local-time';
import { afterAll, expect, test } from 'vitest';
import type { Diary } from '../diary';
import { closeTestDiary, openTestDiary } from '../testing/open-test-diary';
import { copyDay } from './copy-day';
import { deleteDish, editDish, mergeDishInto } from './edit-dishes';
import { logDish, logFood, logPlate } from './log-food';
import { saveMeal } from './save-meal';

afterAll(closeTestDiary);

const everything = async (diary: Diary) => [
  await diary.meals.all(),
  await diary.dishes.all(),
  await diary.foods.all(),
];
const kcalOn = async (diary: Diary, date = toLocalDate(new Date())) =>
  dayTotals(await diary.meals.on(date), []).nutrients.kcal;

async function diaryWithOatmeal() {
  const diary = await openTestDiary();
  const meal = await saveMeal(diary, makeMeal('Oatmeal', [makeItem('Oats', 300), makeItem('Banana', 100)]));
  const dish = async () => (await diary.dishes.byId(meal.dishId!))!;
  const food = async (foodRef: string) => (await diary.foods.byId(foodRef))!;
  return { diary, meal, dish, food };
}

test('undo puts back the meals, dishes and foods exactly as they were', async () => {
  const { diary, dish } = await diaryWithOatmeal();
  const before = await everything(diary);
  const { undo } = await logDish(diary, await dish(), { portions: 2 });
  expect([await kcalOn(diary), (await dish()).timesUsed]).toEqual([800, 2]);
  await undo();
  expect(await everything(diary)).toEqual(before);
});

test('foods tapped one after another join one meal and leave one dish, and undo takes off only the last', async () => {
  const { diary, food } = await diaryWithOatmeal();
  const [banana, oats] = [await food('banana'), await food('oats')];
  const [, second] = await Promise.all([
    logFood(diary, banana, { mealId: 'm' }),
    logFood(diary, oats, { mealId: 'm' }),
  ]);
  const dishNames = async () => (await diary.dishes.all()).map(({ name }) => name).sort();
  expect(await diary.meals.byId('m')).toMatchObject({
    name: 'Oats & Banana',
    items: [{ grams: 100 }, { grams: 300 }],
  });
  expect(await dishNames()).toEqual(['Oatmeal', 'Oats & Banana']);
  expect((await food('banana')).timesUsed).toBe(2);

  await second.undo();
  expect(await diary.meals.byId('m')).toMatchObject({ name: 'Banana', items: [{ grams: 100 }] });
  expect(await dishNames()).toEqual(['Banana', 'Oatmeal']);
});

test('a food tapped twice is eaten twice, but its usual amount stays', async () => {
  const { diary, food } = await diaryWithOatmeal();
  await logFood(diary, await food('banana'), { mealId: 'm' });
  await logFood(diary, await food('banana'), { mealId: 'm' });
  expect([await kcalOn(diary), (await food('banana')).lastGrams]).toEqual([200, 100]);
});

test('a quick add becomes a dish only when it is named, and saving it twice is one meal', async () => {
  const diary = await openTestDiary();
  const quick = (name: string) => [caloriesEntry({ name, kcal: 350 }, 'Quick add', 'key')];
  await logPlate(diary, quick(''), { mealId: 'a', name: 'Quick add' });
  await logPlate(diary, quick(''), { mealId: 'a', name: 'Quick add' });
  await logPlate(diary, quick('Cake'), { mealId: 'b', name: 'Cake' });
  expect(await kcalOn(diary)).toBe(700);
  expect(await diary.dishes.all()).toMatchObject([{ name: 'Cake' }]);
});

test('a copied day keeps its times, counts as a use, and does not revert an edited dish', async () => {
  const { diary, meal, dish } = await diaryWithOatmeal();
  await logPlate(diary, [caloriesEntry({ name: '', kcal: 50 }, 'Quick add', 'key')], {
    mealId: 'q',
    name: 'Quick add',
    date: meal.localDate,
  });
  await editDish(diary, meal.dishId!, { items: [makeItem('Oats', 200)] });
  const { undo } = await copyDay(diary, await diary.meals.on(meal.localDate), '2026-03-12');

  expect([await kcalOn(diary, meal.localDate), await kcalOn(diary, '2026-03-12')]).toEqual([450, 450]);
  expect((await diary.meals.ofDish(meal.dishId!))[1]?.eatenAt).toMatch(/^2026-03-12T08:00/);
  expect(await diary.dishes.all()).toMatchObject([{ timesUsed: 2, items: [{ grams: 200 }] }]);
  await undo();
  expect([await kcalOn(diary, '2026-03-12'), (await dish()).timesUsed]).toEqual([undefined, 1]);
});

test('deleting a dish unlinks its meals and keeps their items, and undo links them again', async () => {
  const { diary, meal } = await diaryWithOatmeal();
  const before = await everything(diary);
  const { undo } = await deleteDish(diary, meal.dishId!);
  expect(await diary.dishes.all()).toEqual([]);
  expect(await diary.meals.all()).toEqual([{ ...meal, dishId: undefined }]);
  await undo();
  expect(await everything(diary)).toEqual(before);
});

test('merging points the past meals and the looks at the dish that is kept', async () => {
  const { diary, meal } = await diaryWithOatmeal();
  const fingerprint = { model: 'm', vector: 'AAAA' };
  const other = await saveMeal(diary, makeMeal('Porridge', [makeItem('Millet')], { fingerprint }));
  await mergeDishInto(diary, other.dishId!, meal.dishId!);
  expect(await diary.dishes.all()).toMatchObject([
    { name: 'Oatmeal', timesUsed: 2, fingerprints: [fingerprint] },
  ]);
  expect(await diary.meals.byId(other.id)).toEqual({ ...other, dishId: meal.dishId });
});

import { read } from '@tracker/core/import/testing/read';
import * as samples from '@tracker/core/import/testing/samples';
import { movedTo } from '@tracker/core/meals/new-meal';
import { dayTotals } from '@tracker/core/nutrition/totals';
import { shiftDate } from '@tracker/core/time/local-time';
import { beforeEach, expect, it } from 'vitest';
import { openTestDiary } from '../testing/open-test-diary';
import { aMeal } from '../testing/records';
import { importDiary, previewImport, sizeOf, undoImport } from './import-diary';

const names = { dayTotal: 'Day total', food: 'Food' };
let diary;
beforeEach(async () => void (diary = await openTestDiary()));

const bring = async (content, options = {}) =>
  importDiary(diary, await read(content), { fileName: 'export', names, ...options });
const preview = async (content) => previewImport(diary, await read(content));
const totalsOn = async (date) => dayTotals(await diary.meals.on(date), await diary.water.on(date));
const counts = () =>
  Promise.all([diary.meals, diary.water, diary.weights, diary.imports].map((it) => it.count()));

it('keeps meals of any size under the names that the user gave them', async () => {
  await bring(samples.myFitnessPal);
  expect(await diary.meals.on('2024-03-04')).toMatchObject([
    { name: 'Breakfast', mealType: 'breakfast', source: 'import', status: 'confirmed' },
    { name: 'PreWorkout', mealType: 'snack' },
    { name: 'Evening', mealType: 'dinner', items: [{ totals: { kcal: 4550 } }] },
  ]);
});

it('makes meals of the foods eaten together, and drinks of plain water alone', async () => {
  await bring(samples.cronometer);
  const meals = await diary.meals.on('2024-03-04');
  expect(meals.map(({ items }) => items.map(({ name }) => name))).toEqual([
    ['Oats, Rolled, Dry', 'Banana', 'Banana'],
    ['Watermelon, Raw'],
  ]);
  expect(meals[0].items[0]).toMatchObject({ grams: 50, per100g: { kcal: 379 } });
  expect(await totalsOn('2024-03-04')).toMatchObject({ nutrients: { kcal: 460 }, fluidMl: 474 });
});

it('splits a day of water that is over the limit for one entry, and keeps a weight logged here', async () => {
  await diary.weights.put({ id: 'own', localDate: '2024-03-04', kg: 80, updatedAt: '2024-03-04T07:00:00Z' });
  await bring(samples.zipOf(samples.loseItFiles));
  expect((await diary.water.on('2024-03-04')).map(({ volumeMl }) => volumeMl)).toEqual([1750, 1750]);
  expect(await diary.weights.all()).toMatchObject([{ kg: 80 }]);
});

it.each([
  ['MyFitnessPal', samples.myFitnessPal],
  ['Cronometer', samples.cronometer],
  ['Lose It', samples.zipOf(samples.loseItFiles)],
  ['MacroFactor', samples.workbookOf(samples.macroFactorSheets)],
  ['Waistline', samples.waistline],
  ['OpenNutriTracker', samples.openNutriTracker],
])('adds nothing the second time a %s file is imported', async (_, content) => {
  await bring(content);
  const before = await counts();
  await bring(content);
  expect(before[0]).toBeGreaterThan(0);
  expect(await counts()).toEqual(before);
});

it('adds only the new rows of a later export, also after an imported meal was moved', async () => {
  await bring(samples.loseIt);
  const [pizza] = await diary.meals.on('2024-03-15');
  await diary.meals.put(movedTo(pizza, '2025-01-01T19:00:00Z'));
  const later = `${samples.loseIt}03/04/2024,Almonds,Nuts,Morning Snacks,1,Servings,164,0,14,6,6,1,1,3,0,0\n`;
  expect((await preview(later)).plan).toMatchObject({ meals: [[{ name: 'Almonds' }]], duplicates: 3 });
});

it('never counts a day both as a total and food by food', async () => {
  const servings = await bring(samples.cronometer);
  await bring(samples.cronometerDays);
  expect((await totalsOn('2024-03-04')).nutrients.kcal).toBe(460);
  await undoImport(diary, servings.id);
  await bring(samples.cronometerDays);
  await bring(samples.cronometer);
  expect((await totalsOn('2024-03-04')).nutrients.kcal).toBe(460);
});

it('undoes one import and nothing else, and can then import it again', async () => {
  await diary.meals.put(aMeal({ eatenAt: '2024-03-04T12:00:00Z' }));
  await bring(samples.macroFactor);
  const before = await counts();
  const zip = samples.zipOf(samples.loseItFiles);
  expect((await preview(zip)).sharedDays).toBe(2);

  const batch = await bring(zip);
  expect(batch).toMatchObject({ meals: 3, water: 3, weights: 1 });
  await undoImport(diary, batch.id);
  expect(await counts()).toEqual(before);
  expect(await bring(zip)).toMatchObject({ meals: 3, water: 3, weights: 1 });
});

it('finishes an import that was cut short when the file is imported again', async () => {
  const rows = Array.from({ length: 1100 }, (_, day) => `${shiftDate('2020-01-01', day)},Lunch,500`);
  const file = ['Date,Meal,Calories', ...rows].join('\n');
  const onProgress = () => {
    throw new Error('killed');
  };
  await expect(bring(file, { onProgress })).rejects.toThrow('killed');
  const [partial] = await diary.imports.all();
  expect(await diary.meals.count()).toBe(partial.meals);
  expect(sizeOf((await preview(file)).plan)).toBe(1100 - partial.meals);

  await bring(file);
  expect(await diary.meals.count()).toBe(1100);
});

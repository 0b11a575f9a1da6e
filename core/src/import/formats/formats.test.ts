import { describe, expect, it } from 'vitest';
import { summarize } from '../summary.ts';
import { read } from '../testing/read.ts';
import * as samples from '../testing/samples.ts';

const { workbookOf, zipOf } = samples;
const summary = async (content) => summarize(await read(content));

describe('MyFitnessPal', () => {
  const expected = { format: 'myfitnesspal', days: 2, rows: 4, kcal: 5783, skipped: 0 };
  const zip = zipOf({
    'File-Export/Exercise-Summary.csv': samples.myFitnessPalExercise,
    'File-Export/Measurement-Summary.csv': samples.myFitnessPalWeights,
    'File-Export/Nutrition-Summary.csv': samples.myFitnessPal,
    '__MACOSX/File-Export/._Nutrition-Summary.csv': Uint8Array.from({ length: 40 }, () => 0xff),
  });

  it('imports meal totals with no food column, as zip and as CSV', async () => {
    expect(await summary(samples.myFitnessPal)).toEqual(expected);
    expect(await summary(zip)).toEqual(expected);
  });

  it('keeps the nutrients of a row', async () => {
    expect((await read(samples.myFitnessPal)).foods[0].totals).toEqual({
      ...{ kcal: 412.5, proteinG: 18, fatG: 12, carbsG: 58 },
      ...{ fiberG: 7, sugarG: 14, sodiumMg: 310, saturatedFatG: 3.1 },
    });
  });

  it('keeps both rows when a time column lets a meal repeat', async () => {
    const { foods } = await read(
      'Date,Meal,Time,Calories\n3/15/2024,Snacks,7:45 PM,90\n3/15/2024,Snacks,,90\n',
    );
    expect(foods).toMatchObject([{ date: '2024-03-15', time: '19:45' }, { time: undefined }]);
  });

  it('asks for the unit of its weights', async () => {
    const { questions, weights } = await read(zip, { weightUnit: 'lb' });
    expect(questions).toEqual([{ topic: 'weightUnit', example: '180.4' }]);
    expect(weights.map(({ kg }) => kg)).toEqual([81.83, 81.19]);
  });
});

describe('Cronometer', () => {
  it('counts every serving, also a repeated one and one with blank energy', async () => {
    expect(await summary(samples.cronometer)).toEqual({
      format: 'cronometer',
      days: 2,
      rows: 7,
      kcal: 1700,
      skipped: 0,
    });
  });

  it('takes carbs and not net carbs, grams only where given, and blanks as unknown', async () => {
    const { foods } = await read(samples.cronometer);
    expect(foods[0]).toMatchObject({ grams: 50, time: '07:45', totals: { carbsG: 33.85 } });
    expect(foods[1].grams).toBeUndefined();
    expect(foods[4].time).toBe('15:10');
    expect(foods[5].totals).toStrictEqual({});
  });

  it('refuses servings without nutrient columns', async () => {
    await expect(read('Day,Group,Food Name,Amount\n2024-03-04,Lunch,Rice,1 cup\n')).rejects.toThrow(
      'no energy column',
    );
  });

  it('uses a daily total only for days without servings', async () => {
    expect(await summary(samples.cronometerDays)).toMatchObject({
      format: 'cronometer',
      rows: 2,
      kcal: 2560,
    });
    const both = zipOf({ 'a.csv': samples.cronometerDays, 'b.csv': samples.cronometer });
    expect(await summary(both)).toMatchObject({ days: 3, rows: 8, kcal: 3800 });
  });

  it('reads weights in their own unit and no other biometric', async () => {
    expect((await read(samples.cronometerBiometrics)).weights.map(({ kg }) => kg)).toEqual([80.01, 79.6]);
  });
});

describe('Lose It', () => {
  it('leaves out deleted rows and reads a thousands comma', async () => {
    expect(await summary(samples.loseIt)).toEqual({
      format: 'loseit',
      days: 2,
      rows: 3,
      kcal: 1314,
      skipped: 1,
    });
    expect((await read(samples.loseIt)).foods[2].totals).toStrictEqual({ kcal: 1050 });
  });

  it('leaves out the exercise in a weekly export', async () => {
    expect(await summary(samples.loseItWeekly)).toMatchObject({ rows: 1, kcal: 95, skipped: 1 });
  });

  it('takes water and weights from the zip, and not steps, workouts or daily sums', async () => {
    const found = await read(zipOf(samples.loseItFiles));
    expect(summarize(found)).toMatchObject({ format: 'loseit', rows: 3, kcal: 1314 });
    expect(found.water.map(({ ml }) => ml)).toEqual([3500, 250]);
    expect(found.weights).toMatchObject([{ date: '2024-03-04', kg: 82.5 }]);
  });

  it('asks for the unit of water that could be fluid ounces', async () => {
    const zip = zipOf({ 'water-intake.csv': 'Date,Value,Secondary Value\n03/15/2024,64,0\n' });
    const { questions, water } = await read(zip, { waterUnit: 'floz' });
    expect([questions[0].topic, water[0].ml]).toEqual(['waterUnit', 1893]);
  });
});

describe('MacroFactor', () => {
  it('reads a CSV with a byte-order mark and commas in its header', async () => {
    expect(await summary(samples.macroFactor)).toEqual({
      format: 'macrofactor',
      days: 2,
      rows: 4,
      kcal: 1640,
      skipped: 0,
    });
  });

  it('keeps grams only where both readings of the serving weight agree', async () => {
    expect((await read(samples.macroFactor)).foods.map(({ grams }) => grams)).toEqual([
      undefined,
      32,
      180,
      undefined,
    ]);
  });

  it('counts each day of a workbook once, and takes scale weights but not the trend', async () => {
    const found = await read(workbookOf(samples.macroFactorSheets));
    expect(summarize(found)).toEqual({ format: 'macrofactor', days: 3, rows: 5, kcal: 3540, skipped: 0 });
    expect(found.foods[0]).toMatchObject({ date: '2024-03-04', time: '07:45', name: 'Egg' });
    expect(found.weights.map(({ kg }) => kg)).toEqual([77.79, 77.1]);
  });
});

describe('Waistline', () => {
  it('joins items to foods and recipes, and scales them', async () => {
    const found = await read(samples.waistline);
    expect(summarize(found)).toEqual({ format: 'waistline', days: 2, rows: 4, kcal: 1210, skipped: 2 });
    expect(found.foods).toMatchObject([
      {
        date: '2024-03-04',
        name: 'Müsli',
        meal: 'Breakfast',
        grams: 100,
        totals: { kcal: 360, sodiumMg: 200 },
      },
      { name: 'Chili', meal: 'Dinner', grams: undefined, totals: { kcal: 500, proteinG: 30 } },
      { name: 'Juice', meal: 'Gym', totals: { kcal: expect.closeTo(100) } },
      { name: 'Cake at work', totals: { kcal: 250 } },
    ]);
    expect(found.skipped.map(({ reason }) => reason)).toEqual(['exercise', 'incomplete']);
    expect(found.weights).toMatchObject([{ kg: 71.2 }]);
  });

  it('reads daily totals with translated headers and local numbers', async () => {
    const { format, foods, weights } = await read(samples.waistlineDays);
    expect(format).toBe('waistline');
    expect(foods[0]).toMatchObject({ date: '2024-03-04', totals: { kcal: 1960, fatG: 70.5, proteinG: 95 } });
    expect(weights).toMatchObject([{ kg: 71.2 }]);
  });
});

describe('OpenNutriTracker', () => {
  const expected = { format: 'opennutritracker', days: 2, rows: 3, kcal: 384, skipped: 0 };

  it('takes the amount as grams whatever the unit says, from JSON or CSV', async () => {
    expect(await summary(samples.openNutriTracker)).toEqual(expected);
    expect(await summary(samples.openNutriTrackerCsv)).toEqual(expected);
  });

  it('reads each intake of a zip once', async () => {
    const zip = zipOf({
      'user_activity.json': [{ id: 'a', duration: 30, burnedKcal: 200, date: '2024-03-04T10:00:00.000' }],
      'user_intake.csv': samples.openNutriTrackerCsv,
      'user_intake.json': samples.openNutriTracker,
      'user_tracked_day.json': [{ day: '2024-03-04T00:00:00.000', calorieGoal: 2000, caloriesTracked: 999 }],
      'meal_images/a.webp': Uint8Array.of(0xff, 0xfe),
    });
    expect(await summary(zip)).toEqual(expected);
  });

  it('keeps the day as written, and midnight as no time', async () => {
    const { foods } = await read(samples.openNutriTracker);
    expect(foods.slice(1)).toMatchObject([
      { date: '2024-03-04', time: '23:40' },
      { date: '2024-03-15', time: undefined },
    ]);
  });
});

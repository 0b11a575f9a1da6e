import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { targetsSchema } from '../goals/goal.ts';
import { kcalFromMacros } from '../nutrition/nutrients.ts';
import { datesEnding } from '../time/local-time.ts';
import { calculateTargets, restingKcal } from './calculate-targets.ts';
import { estimateExpenditure } from './expenditure.ts';
import { weightTrend } from './weight-trend.ts';

const woman = { sex: 'female', age: 30, heightCm: 165, activity: 'light', aim: 'maintain' };
const month = datesEnding('2027-01-28', 28);
const eating = (kcalOn) => month.map((date, day) => ({ date, nutrients: { kcal: kcalOn(day) }, fluidMl: 0 }));
const weighing = (kgOn) => month.map((localDate, day) => ({ localDate, kg: kgOn(day) }));

test('targets follow Mifflin-St Jeor, activity and aim', () => {
  expect(restingKcal(woman, 70)).toBeCloseTo(1420.25);
  expect(calculateTargets(woman, 70)).toEqual({
    kcal: 1950,
    proteinG: 110,
    fatG: 66,
    carbsG: 230,
    waterMl: 2100,
  });
  expect(calculateTargets({ ...woman, aim: 'lose' }, 70).kcal).toBe(1560);
});

test('someone already slim is given no deficit', () => {
  expect(calculateTargets({ ...woman, aim: 'lose' }, 52)).toEqual(calculateTargets(woman, 52));
});

test('whatever the body and the measured use, targets are valid, add up, and stay above the floors', () => {
  const profiles = fc.record({
    sex: fc.constantFrom('female', 'male', 'unstated'),
    age: fc.integer({ min: 18, max: 110 }),
    heightCm: fc.integer({ min: 120, max: 230 }),
    activity: fc.constantFrom('sitting', 'light', 'active', 'athlete'),
    aim: fc.constantFrom('lose', 'maintain', 'gain'),
  });
  const measured = fc.option(fc.integer({ min: 800, max: 9000 }), { nil: undefined });
  fc.assert(
    fc.property(profiles, fc.integer({ min: 25, max: 400 }), measured, (profile, kg, expenditure) => {
      const targets = targetsSchema.parse(calculateTargets(profile, kg, expenditure));
      expect(targets.kcal).toBeGreaterThanOrEqual(Math.max(1200, restingKcal(profile, kg)));
      expect(Math.abs(kcalFromMacros(targets) - targets.kcal)).toBeLessThan(5);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the trend evens out a one-day swing and catches up after a gap', () => {
  const points = weightTrend([
    { localDate: '2027-01-02', kg: 72 },
    { localDate: '2027-01-01', kg: 70 },
    { localDate: '2027-04-01', kg: 65 },
  ]);
  expect(points.map(({ trendKg }) => Number(trendKg.toFixed(1)))).toEqual([70, 70.2, 65]);
});

test('losing half a kilogram a week on 1800 kcal means using 2350', () => {
  const { estimate } = estimateExpenditure(
    eating(() => 1800),
    weighing((day) => 80 - day / 14),
  );
  expect(estimate.kcal).toBe(2350);
  expect(estimate.kgPerWeek).toBeCloseTo(-0.5);
});

test('half-logged days and a mistyped weight do not move the estimate', () => {
  const { estimate } = estimateExpenditure(
    eating((day) => [2400, 2400, 2400, 900, 0][day % 5]),
    weighing((day) => (day === 27 ? 180 : 80)),
  );
  expect(estimate.kcal).toBe(2400);
});

test('too few days or weigh-ins give no estimate', () => {
  expect(
    estimateExpenditure(
      eating((day) => (day < 13 ? 2000 : 0)),
      weighing(() => 80),
    ),
  ).toEqual({ loggedDays: 13, weighIns: 28 });
  expect(
    estimateExpenditure(
      eating(() => 2000),
      weighing(() => 80).slice(-7),
    ).estimate,
  ).toBeUndefined();
});

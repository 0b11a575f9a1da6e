import { expect, test } from 'vitest';
import { mealTotals } from '../nutrition/totals.ts';
import { clockTimeOf } from '../time/local-time.ts';
import { copyMeal, movedTo } from './new-meal.ts';
import { recognizedMeal, stamp } from './testing/recognized-meal.ts';

test('a copy has the same food and time of day, and nothing of the recognition', () => {
  const meal = recognizedMeal();
  const copy = copyMeal(meal, '2026-04-01', stamp);
  expect([copy.localDate, clockTimeOf(copy.eatenAt), copy.source]).toEqual(['2026-04-01', '12:00', 'reused']);
  expect(mealTotals(copy.items)).toEqual(mealTotals(meal.items));
  expect(JSON.stringify(copy)).not.toMatch(/estimate|fingerprint|confidence|recognition/);
});

test('a meal moved across midnight changes its day', () => {
  expect(movedTo(recognizedMeal(), '2026-03-11T00:30:00+08:00').localDate).toBe('2026-03-11');
});

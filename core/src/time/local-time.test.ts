import { expect, test } from 'vitest';
import { mealTypeAt } from '../meals/meal-time.ts';
import { datesEnding, localDateOf, timestampOn, toTimestamp } from './local-time.ts';

test.each([
  ['Asia/Singapore', '2027-01-05T16:30:00Z', '2027-01-06'],
  ['America/Los_Angeles', '2027-01-06T07:30:00Z', '2027-01-05'],
])('in %s, %s lands on the local date', (zone, instant, date) => {
  process.env.TZ = zone;
  expect(localDateOf(toTimestamp(new Date(instant)))).toBe(date);
});

test('a week across the clock change has all seven dates', () => {
  process.env.TZ = 'Europe/Berlin';
  expect(datesEnding('2026-03-30', 7).map((date) => date.slice(8))).toEqual([
    '24',
    '25',
    '26',
    '27',
    '28',
    '29',
    '30',
  ]);
});

test('logging on a past day keeps the time of day, with the offset of that day', () => {
  process.env.TZ = 'Europe/Berlin';
  expect(timestampOn('2026-03-28', new Date('2026-03-30T12:15:00'))).toBe('2026-03-28T12:15:00+01:00');
});

test.each([
  ['10:29', 'breakfast'],
  ['10:30', 'lunch'],
  ['15:59', 'lunch'],
  ['16:00', 'dinner'],
  ['20:59', 'dinner'],
  ['21:00', 'snack'],
])('%s on the wall clock is %s', (clock, mealType) => {
  expect(mealTypeAt(`2027-01-06T${clock}:00+09:00`)).toBe(mealType);
});

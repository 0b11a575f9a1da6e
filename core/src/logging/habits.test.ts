import { expect, test } from 'vitest';
import { makeDish, makeItem, makeMeal } from '../dishes/testing/make.ts';
import { isJustAFood, rankHabits } from './habits.ts';
import { repeatedAt } from './repeated-at.ts';

const eaten = (dishId: string, day: string, clock: string, foods = [dishId]) =>
  makeMeal(
    dishId,
    foods.map((food) => makeItem(food)),
    { dishId, eatenAt: `2026-${day}T${clock}:00+01:00` },
  );
const at = (clock: string) => `2026-03-20T${clock}:00+01:00`;

const week = ['03-16', '03-17', '03-18', '03-19'].flatMap((day) => [
  eaten('porridge', day, '07:30'),
  eaten('soup', day, '12:30'),
  eaten('tea', day, '23:50'),
]);

test('what is usually eaten at this hour comes first, also across midnight', () => {
  expect(rankHabits(week, { at: at('08:00') }).dishIds[0]).toBe('porridge');
  expect(rankHabits(week, { at: at('13:15') }).foodRefs[0]).toBe('soup');
  expect(rankHabits(week, { at: at('00:10') }).dishIds).toContain('tea');
});

test('filling in breakfast in the evening suggests breakfasts', () => {
  expect(rankHabits(week, { at: at('22:00'), mealType: 'breakfast' }).dishIds[0]).toBe('porridge');
});

test('a habit beats a one-off, and a new habit beats one given up', () => {
  const oneOff = eaten('pancakes', '03-19', '08:00');
  const givenUp = ['01-02', '01-03', '01-04', '01-05', '01-06', '01-07'].map((day) =>
    eaten('toast', day, '08:00'),
  );
  const breakfasts = week.filter(({ dishId }) => dishId === 'porridge');
  expect(rankHabits([...givenUp, oneOff, ...breakfasts], { at: at('08:00') }).dishIds).toEqual([
    'porridge',
    'pancakes',
    'toast',
  ]);
});

test('a food eaten alone is suggested before the ingredients of a dish', () => {
  const meals = [
    eaten('stir-fry', '03-19', '12:00', ['oil', 'tofu', 'rice']),
    eaten('apple', '03-18', '12:00'),
  ];
  expect(rankHabits(meals, { at: at('12:00') }).foodRefs[0]).toBe('apple');
});

test('one food under its own name is not offered as a dish too', () => {
  expect(isJustAFood(makeDish('Apple', [makeItem('Apple')]))).toBe(true);
  expect(isJustAFood(makeDish('Pizza', [makeItem('Pizza')], { photoPath: 'a.jpg' }))).toBe(false);
  expect(isJustAFood(makeDish('Desk snack', [makeItem('Apple')]))).toBe(false);
});

test('a repeat happens now today, and at its usual time on another day', () => {
  const now = new Date(2026, 2, 20, 22, 15);
  expect(repeatedAt('2026-03-20', at('07:30'), now)).toMatch(/^2026-03-20T22:15/);
  expect(repeatedAt('2026-03-18', at('07:30'), now)).toMatch(/^2026-03-18T07:30/);
});

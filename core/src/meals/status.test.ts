import { expect, test } from 'vitest';
import { dayTotals } from '../nutrition/totals.ts';
import { NO_FOOD_REPLY, OATMEAL_REPLY } from '../recognition/testing/replies.ts';
import { confidenceLevel } from './confidence.ts';
import { mealSchema } from './meal.ts';
import {
  asConfirmed,
  asPending,
  showsPackage,
  waitsToBeSent,
  withRecognition,
  withSetback,
} from './status.ts';
import { pendingMeal, recognizedMeal, stamp } from './testing/recognized-meal.ts';

test('a recognised meal counts toward its day and remembers what the server said', () => {
  const meal = mealSchema.parse(recognizedMeal());
  expect(dayTotals([meal], []).nutrients.kcal).toBe(231);
  expect(meal.estimate).toEqual({ name: 'Oatmeal with banana', kcal: 231, grams: 300 });
  expect(meal.items[1].estimate).toEqual({ name: 'Banana', grams: 100, foodRef: 'banana' });
});

test('confirming keeps the estimate and fingerprint and drops the reply', () => {
  const meal = asConfirmed(recognizedMeal(), stamp.now);
  expect(meal).toMatchObject({
    estimate: { kcal: 231 },
    fingerprint: OATMEAL_REPLY.fingerprint,
    recognition: undefined,
  });
});

test("the server's meal type beats the clock's, and the user's beats both", () => {
  expect(pendingMeal().mealType).toBe('lunch');
  expect(recognizedMeal().mealType).toBe('breakfast');
  const chosen = pendingMeal({ request: { mealType: 'snack' } });
  expect(withRecognition(chosen, OATMEAL_REPLY, stamp).mealType).toBe('snack');
});

test.each([NO_FOOD_REPLY, { ...OATMEAL_REPLY, items: [] }])(
  'a reply without food fails the meal',
  (reply) => {
    expect(recognizedMeal(reply)).toMatchObject({ status: 'failed', setback: 'no-food', items: [] });
  },
);

test('values read from a label do not count until the user has checked them', () => {
  const meal = recognizedMeal({ ...OATMEAL_REPLY, kind: 'label' });
  expect(showsPackage(meal)).toBe(true);
  expect(dayTotals([meal], []).nutrients.kcal).toBeUndefined();
});

test('a nameless reply is named after its items', () => {
  expect(recognizedMeal({ ...OATMEAL_REPLY, name: ' ' }).name).toBe('Oatmeal & Banana');
});

test('a second look that comes to nothing leaves the first result', () => {
  const first = recognizedMeal();
  const again = asPending(first);
  for (const meal of [withSetback(again, 'timeout'), withRecognition(again, NO_FOOD_REPLY, stamp)]) {
    expect(meal).toMatchObject({ status: 'recognized', items: first.items, recognition: OATMEAL_REPLY });
  }
});

test('a photo is sent again by itself only if it got no answer and was not cancelled', () => {
  const waits = (setback) => waitsToBeSent(withSetback(pendingMeal(), setback));
  expect(['unreachable', 'timeout', 'no-server'].map(waits)).toEqual([true, true, true]);
  expect(['cancelled', 'busy', 'invalid-reply'].map(waits)).toEqual([false, false, false]);
});

test('confidence is High from 0.8 and Medium from 0.5', () => {
  expect([0.8, 0.799, 0.5, 0.499].map(confidenceLevel)).toEqual(['high', 'medium', 'medium', 'low']);
});

import { expect, test } from 'vitest';
import { createAdam, fitLinear, fitLogistic, solveRidge } from './solvers.ts';

test('ridge adds its penalty to the diagonal', () => {
  const [solved] = solveRidge(
    [
      [2, 1],
      [1, 3],
    ],
    () => 1,
    [[5, 9]],
  );
  expect([...solved]).toEqual([1, 2]);
});

test('a linear fit finds the line', () => {
  const weights = fitLinear([0, 1, 2, 5].map((x) => ({ signs: [x], target: 3 - 2 * x })));
  expect(weights).toEqual([expect.closeTo(3), expect.closeTo(-2)]);
});

test('a logistic fit finds the odds', () => {
  const cases = (sign, outcomes) => outcomes.map((isRight) => ({ signs: [sign], isRight }));
  const weights = fitLogistic([...cases(0, [true, false]), ...cases(1, [true, true, true, false])]);
  expect(weights).toEqual([expect.closeTo(0), expect.closeTo(Math.log(3))]);
});

test('weight decay pulls toward the starting values, not toward zero', () => {
  const values = Float32Array.of(10);
  const move = createAdam(values, 1);
  for (let step = 0; step < 2000; step++)
    move(
      values.map((value) => value - 20),
      0.1 * (1 - step / 2000),
    );
  expect(values[0]).toBeCloseTo(15, 1);
});

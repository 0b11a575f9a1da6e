import { CholeskyDecomposition, Matrix, solve } from 'ml-matrix';
import { chanceFrom } from '../../server/src/recognition/plate/odds.ts';
import type { Vector } from '../../server/src/recognition/plate/vectors.ts';

export const meanOf = (values: readonly number[]) => values.reduce((a, b) => a + b, 0) / values.length;
export const quantile = (values: readonly number[], part: number) =>
  values.toSorted((a, b) => a - b)[Math.floor(part * (values.length - 1))]!;

export function transposed(rows: readonly Vector[]) {
  const matrix = new Float32Array(rows.length * rows[0]!.length);
  rows.forEach((row, r) => row.forEach((value, column) => (matrix[column * rows.length + r] = value)));
  return matrix;
}

/** Solves (gram + diagonal of penalties) x = target, for each target. */
export function solveRidge(
  gram: readonly ArrayLike<number>[],
  penaltyAt: (row: number) => number,
  targets: ArrayLike<number>[],
) {
  const system = new Matrix(gram.length, gram.length);
  for (let row = 0; row < gram.length; row++) {
    for (let column = 0; column < row; column++)
      system.set(row, column, gram[row]![column]!).set(column, row, gram[row]![column]!);
    system.set(row, row, gram[row]![row]! + penaltyAt(row));
  }
  const solved = new CholeskyDecomposition(system).solve(new Matrix(targets).transpose());
  return targets.map((_, column) => Float32Array.from(solved.getColumn(column)));
}

export function fitLinear(cases: { signs: number[]; target: number }[]) {
  const inputs = new Matrix(cases.map(({ signs }) => [1, ...signs]));
  return solve(inputs, Matrix.columnVector(cases.map(({ target }) => target))).to1DArray();
}

/** Logistic regression by Newton's method. */
export function fitLogistic(cases: { signs: number[]; isRight: boolean }[]) {
  const inputs = new Matrix(cases.map(({ signs }) => [1, ...signs]));
  let weights = new Array<number>(inputs.columns).fill(0);
  for (let step = 0; step < 12; step++) {
    const chances = cases.map(({ signs }) => chanceFrom(signs, weights));
    const errors = cases.map(({ isRight }, i) => Number(isRight) - chances[i]!);
    const curvature = inputs
      .transpose()
      .mmul(inputs.clone().mulColumnVector(chances.map((p) => p * (1 - p))));
    const gradient = inputs.transpose().mmul(Matrix.columnVector(errors)).to1DArray();
    const [change] = solveRidge(curvature.to2DArray(), () => 1e-3, [gradient]);
    weights = weights.map((weight, i) => weight + change![i]!);
  }
  return weights;
}

/** Adam with weight decay. The returned function takes one step on `values`, in place. */
export function createAdam(values: Vector, decay: number) {
  const [momentum, variance] = [new Float32Array(values.length), new Float32Array(values.length)];
  const start = values.slice();
  let steps = 0;
  return (gradients: Vector, rate: number) => {
    steps++;
    const size = (rate * Math.sqrt(1 - 0.99 ** steps)) / (1 - 0.9 ** steps);
    for (let i = 0; i < values.length; i++) {
      const gradient = gradients[i]! + decay * (values[i]! - start[i]!);
      momentum[i] = 0.9 * momentum[i]! + 0.1 * gradient;
      variance[i] = 0.99 * variance[i]! + 0.01 * gradient * gradient;
      values[i]! -= (size * momentum[i]!) / (Math.sqrt(variance[i]!) + 1e-8);
    }
  };
}

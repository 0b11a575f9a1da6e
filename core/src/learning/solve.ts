/**
 * Solves `matrix · x = values` by Cholesky's method, for a symmetric positive definite matrix given as its
 * lower triangle, which is overwritten.
 */
export function solveSymmetric(matrix: number[][], values: readonly number[]): Float64Array {
  const x = Float64Array.from(values);
  matrix.forEach((row, i) => {
    for (let j = 0; j <= i; j++) {
      const above = matrix[j]!;
      let rest = row[j]!;
      for (let k = 0; k < j; k++) rest -= row[k]! * above[k]!;
      row[j] = j === i ? Math.sqrt(rest) : rest / above[j]!;
    }
    for (let k = 0; k < i; k++) x[i]! -= row[k]! * x[k]!;
    x[i]! /= row[i]!;
  });
  for (let i = x.length - 1; i >= 0; i--) {
    const row = matrix[i]!;
    x[i]! /= row[i]!;
    for (let k = 0; k < i; k++) x[k]! -= row[k]! * x[i]!;
  }
  return x;
}

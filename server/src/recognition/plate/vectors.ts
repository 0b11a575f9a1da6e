export type Vector = Float32Array;

export function dot(a: Vector, b: Vector) {
  // Separate sums let the processor overlap the additions.
  let first = 0,
    second = 0,
    third = 0,
    fourth = 0;
  let i = 0;
  for (; i + 3 < a.length; i += 4) {
    first += a[i]! * b[i]!;
    second += a[i + 1]! * b[i + 1]!;
    third += a[i + 2]! * b[i + 2]!;
    fourth += a[i + 3]! * b[i + 3]!;
  }
  for (; i < a.length; i++) first += a[i]! * b[i]!;
  return first + second + third + fourth;
}

export function unit(vector: Vector) {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

export function addVectors(vectors: readonly Vector[], weights?: ArrayLike<number>) {
  const total = new Float32Array(vectors[0]!.length);
  vectors.forEach((vector, index) => {
    const weight = weights?.[index] ?? 1;
    for (let i = 0; i < total.length; i++) total[i]! += weight * vector[i]!;
  });
  return total;
}

export const meanVector = (vectors: readonly Vector[]) =>
  addVectors(vectors).map((total) => total / vectors.length);

/** Views of a row-major matrix. */
export const rowsOf = (matrix: Vector, width: number) =>
  Array.from({ length: matrix.length / width }, (_, row) => matrix.subarray(row * width, (row + 1) * width));

export function joinRows(rows: readonly Vector[]) {
  const matrix = new Float32Array(rows.reduce((length, row) => length + row.length, 0));
  rows.reduce((offset, row) => (matrix.set(row, offset), offset + row.length), 0);
  return matrix;
}

const peakOf = (vector: Vector) =>
  vector.reduce((peak, value) => Math.max(peak, Math.abs(value)), Number.EPSILON);

/** A direction as base64 int8. */
export function toInt8(vector: Vector) {
  const scale = 127 / peakOf(vector);
  return Buffer.from(Int8Array.from(vector, (value) => Math.round(value * scale)).buffer).toString('base64');
}

/** Embeddings have a few large values among many small ones; storing square roots keeps both. */
export const packDirection = (vector: Vector) =>
  toInt8(vector.map((value) => Math.sign(value) * Math.sqrt(Math.abs(value))));

export const unpackDirection = (packed: string) =>
  unit(Float32Array.from(new Int8Array(Buffer.from(packed, 'base64')), (root) => root * Math.abs(root)));

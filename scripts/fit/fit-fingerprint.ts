import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import { WIDTH } from '../../server/src/models/siglip/weights.ts';
import type { FingerprintAxes } from '../../server/src/recognition/plate/fingerprint.ts';
import {
  addVectors,
  dot,
  meanVector,
  packDirection,
  rowsOf,
  unpackDirection,
  type Vector,
} from '../../server/src/recognition/plate/vectors.ts';
import { transposed } from './solvers.ts';

const AXES = 128;

/** The principal directions of the foods' sentences, centred on the mean photo. */
export async function fitFingerprint(
  sentences: Vector[],
  photos: Vector[],
  multiply: Multiply,
): Promise<FingerprintAxes> {
  const [meanSentence, meanPhoto] = [meanVector(sentences), meanVector(photos)];
  const columns = transposed(sentences.map((sentence) => addVectors([sentence, meanSentence], [1, -1])));
  const scatter = new Matrix(rowsOf(await multiply(columns, columns, sentences.length), WIDTH));
  const ascending = new EigenvalueDecomposition(scatter, { assumeSymmetric: true }).eigenvectorMatrix;
  return Array.from({ length: AXES }, (_, rank) => {
    const direction = packDirection(Float32Array.from(ascending.getColumn(WIDTH - 1 - rank)));
    return { direction, origin: dot(unpackDirection(direction), meanPhoto) };
  });
}

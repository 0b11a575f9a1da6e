import type { Fingerprint } from '../recognition/contract.ts';

export const FINGERPRINTS_PER_DISH = 5;

/** A logistic fit on pairs of weighed cafeteria plates: the odds that two photos this alike show the same foods. */
export const sameMealOdds = (likeness: number) => Math.exp((likeness - 0.745) / 0.072);

/** Odds of four to one: enough to carry a correction over without asking. */
export const SAME_MEAL_LIKENESS = 0.85;

const directions = new WeakMap<Fingerprint, Float32Array>();

/** The fingerprint as a unit vector, decoded once. All zeros stay zeros, which resemble nothing. */
export function directionOf(fingerprint: Fingerprint): Float32Array {
  const known = directions.get(fingerprint);
  if (known) return known;

  const bytes = atob(fingerprint.vector);
  const vector = new Float32Array(bytes.length);
  for (let i = 0; i < bytes.length; i++) vector[i] = (bytes.charCodeAt(i) << 24) >> 24;
  directions.set(fingerprint, toUnit(vector));
  return vector;
}

/** Scales in place. */
export function toUnit(vector: Float32Array) {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  for (let i = 0; i < vector.length; i++) vector[i]! /= length;
  return vector;
}

export function dot(a: Float32Array, b: Float32Array) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

export const comparable = (a: Fingerprint, b: Fingerprint) =>
  a.model === b.model && a.vector.length === b.vector.length;

/** The cosine of two fingerprints; 0 when either is missing or they come from different models. */
export const likeness = (a: Fingerprint | undefined, b: Fingerprint | undefined) =>
  a && b && comparable(a, b) ? dot(directionOf(a), directionOf(b)) : 0;

function newestDistinct(fingerprints: readonly (Fingerprint | undefined)[]) {
  const kept: Fingerprint[] = [];
  for (const fingerprint of fingerprints) {
    if (fingerprint?.vector && !kept.some((other) => isSame(other, fingerprint))) kept.push(fingerprint);
  }
  return kept.slice(0, FINGERPRINTS_PER_DISH);
}

const isSame = (a: Fingerprint, b: Fingerprint | undefined) => a.model === b?.model && a.vector === b.vector;

export const rememberFingerprint = (known: readonly Fingerprint[], latest: Fingerprint | undefined) =>
  newestDistinct([latest, ...known]);

export const forgetFingerprint = (known: readonly Fingerprint[], gone: Fingerprint | undefined) =>
  known.filter((fingerprint) => !isSame(fingerprint, gone));

/** Takes from each dish in turn, so the merged dish is recognised by the look of either. */
export const mergeFingerprints = (a: readonly Fingerprint[], b: readonly Fingerprint[]) =>
  newestDistinct(Array.from({ length: FINGERPRINTS_PER_DISH }, (_, age) => [a[age], b[age]]).flat());

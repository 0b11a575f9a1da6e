import type { Vector } from './vectors.ts';

/** The model's own factor from a cosine to a logit. */
export const LOGIT_SCALE = 112.7;

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));
export const sigmoid = (logit: number) => 1 / (1 + Math.exp(-logit));
export const logOdds = (chance: number) => Math.log((chance + 1e-3) / (1 - chance + 1e-3));

export function argMax(values: ArrayLike<number>) {
  let best = 0;
  for (let i = 1; i < values.length; i++) if (values[i]! > values[best]!) best = i;
  return best;
}

export const maxOf = (values: ArrayLike<number>) => values[argMax(values)]!;

export function logSumExp(logits: Vector) {
  const peak = maxOf(logits);
  return peak + Math.log(logits.reduce((total, logit) => total + Math.exp(logit - peak), 0));
}

export function softmax(logits: Vector) {
  const total = logSumExp(logits);
  return logits.map((logit) => Math.exp(logit - total));
}

/** A fitted regression; the first weight is the intercept. */
export const linear = (signs: readonly number[], weights: readonly number[]) =>
  signs.reduce((total, sign, i) => total + sign * weights[i + 1]!, weights[0]!);

export const chanceFrom = (signs: readonly number[], weights: readonly number[]) =>
  sigmoid(linear(signs, weights));

export function sum(values: Iterable<number>) {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

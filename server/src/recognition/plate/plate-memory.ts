import { maxOf } from './odds.ts';
import type { Scene } from './scene.ts';
import { dot, unit, type Vector } from './vectors.ts';

/** A plate as the kernel regression compares it: three unit vectors and two sizes. */
export interface PlateKey {
  photo: Vector;
  food: Vector;
  backdrop: Vector;
  rootArea: number;
  fill: number;
}

/** One fitted quantity: its mean, and a weight for each remembered plate. */
export interface Regression {
  mean: number;
  weights: Vector;
}

export const keyOf = (scene: Scene): PlateKey => ({
  photo: scene.embedding,
  food: unit(scene.foodToken),
  backdrop: unit(scene.backdropToken),
  rootArea: Math.sqrt(scene.area),
  fill: scene.fill,
});

/** Each factor is about 0.1 over the variance of its part among the weighed plates. */
export const likeness = (a: PlateKey, b: PlateKey) =>
  Math.exp(
    -0.8 * (1 - dot(a.photo, b.photo)) -
      0.8 * (1 - dot(a.food, b.food)) -
      0.5 * (1 - dot(a.backdrop, b.backdrop)) -
      3 * (a.rootArea - b.rootArea) ** 2 -
      0.5 * (a.fill - b.fill) ** 2,
  );

export const likenesses = (key: PlateKey, plates: PlateKey[]) =>
  Float32Array.from(plates, (plate) => likeness(key, plate));
export const predict = ({ mean, weights }: Regression, likenessRow: Vector) =>
  mean + dot(weights, likenessRow);

/** A photo has no scale of its own. Weighed plates lend theirs only to photos taken in a like setting. */
export const settingLikeness = (key: PlateKey, plates: PlateKey[]) =>
  maxOf(plates.map(({ backdrop }) => dot(backdrop, key.backdrop)));

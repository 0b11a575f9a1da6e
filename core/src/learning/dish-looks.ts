import type { Dish } from '../dishes/dish.ts';
import type { Fingerprint } from '../recognition/contract.ts';
import { comparable, directionOf, dot, likeness, toUnit } from './fingerprint.ts';

/** The mean of a dish's fingerprints says more than any one of them, since angle and light cancel out. */
function meanOf(fingerprints: readonly Fingerprint[]) {
  const [first, ...others] = fingerprints.map(directionOf);
  if (!first || others.length === 0) return first;
  const sum = first.slice();
  for (const other of others) for (let i = 0; i < sum.length; i++) sum[i]! += other[i]!;
  return toUnit(sum);
}

/** Records never change in place, so a dish's look holds for as long as the record and the model do. */
const looks = new WeakMap<Dish, { like: Fingerprint; mean: Float32Array | undefined }>();

function lookOf(dish: Dish, like: Fingerprint) {
  const known = looks.get(dish);
  if (known && comparable(known.like, like)) return known.mean;
  const mean = meanOf(dish.fingerprints.filter((fingerprint) => comparable(fingerprint, like)));
  looks.set(dish, { like, mean });
  return mean;
}

/**
 * How like a dish a photo is: like its mean look or, as after a merge of two looks, like one of its photos.
 * Undefined for a dish with no fingerprint by the same model.
 */
export function likenessToDish(photo: Fingerprint | undefined, dish: Dish) {
  const mean = photo && lookOf(dish, photo);
  return (
    mean && Math.max(dot(mean, directionOf(photo)), ...dish.fingerprints.map((it) => likeness(it, photo)))
  );
}

const tables = new WeakMap<readonly Dish[], { like: Fingerprint; rows: Float32Array }>();

/** Every dish's look in one block of memory, which is scanned several times quicker than 2,000 small ones. */
function looksOf(dishes: readonly Dish[], like: Fingerprint) {
  const known = tables.get(dishes);
  if (known && comparable(known.like, like)) return known.rows;
  const width = directionOf(like).length;
  const rows = new Float32Array(dishes.length * width);
  dishes.forEach((dish, row) => rows.set(lookOf(dish, like) ?? [], row * width));
  tables.set(dishes, { like, rows });
  return rows;
}

/** The dishes whose mean look is closest, of those that reach `least`, which must be above 0. */
export function lookalikes(photo: Fingerprint, dishes: readonly Dish[], count: number, least: number) {
  const direction = directionOf(photo);
  const rows = looksOf(dishes, photo);
  const width = direction.length;
  const close: { dish: Dish; cosine: number }[] = [];
  for (let row = 0; row < dishes.length; row++) {
    let cosine = 0;
    for (let i = 0, at = row * width; i < width; i++, at++) cosine += rows[at]! * direction[i]!;
    if (cosine >= least) close.push({ dish: dishes[row]!, cosine });
  }
  return close
    .sort((a, b) => b.cosine - a.cosine)
    .slice(0, count)
    .map(({ dish }) => dish);
}

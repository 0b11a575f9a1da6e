import type { Dish } from '../dishes/dish.ts';
import type { Fingerprint } from '../recognition/contract.ts';
import { comparable, directionOf, dot, toUnit } from './fingerprint.ts';

/** The mean of a dish's fingerprints, which says more than any one: angle and light cancel out. */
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

export function lookalikes(photo: Fingerprint | undefined, dishes: readonly Dish[]) {
  /** Undefined for a dish with no fingerprint by the same model. */
  function of(dish: Dish) {
    const look = photo && lookOf(dish, photo);
    return look && dot(look, directionOf(photo));
  }
  const closest = (count: number, least: number) =>
    dishes
      .map((dish) => ({ dish, likeness: of(dish) ?? -1 }))
      .filter(({ likeness }) => likeness >= least)
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, count)
      .map(({ dish }) => dish);
  return { of, closest };
}

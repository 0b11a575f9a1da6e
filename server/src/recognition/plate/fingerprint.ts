import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Fingerprint } from '@tracker/core/recognition/contract';
import type { Scene } from './scene.ts';
import { dot, meanVector, toInt8, unpackDirection } from './vectors.ts';

/** The directions in which foods' sentences differ most, each with where an average photo of food lies on it. */
export type FingerprintAxes = { direction: string; origin: number }[];

export const FINGERPRINT_AXES_URL = new URL(
  import.meta.resolve('@tracker/server/data/fingerprint-axes.json'),
);

/** The food counts twice and its surroundings once. */
export const lookOf = ({ embedding, foodEmbedding }: Scene) => meanVector([embedding, foodEmbedding]);

/** These axes keep what the food is and drop most of the table and the light. The id follows their values. */
export function createFingerprinter() {
  const saved: FingerprintAxes = JSON.parse(readFileSync(FINGERPRINT_AXES_URL, 'utf8'));
  const model = `siglip2-base-224/${createHash('sha256').update(JSON.stringify(saved)).digest('hex').slice(0, 8)}`;
  const axes = saved.map(({ direction, origin }) => ({ direction: unpackDirection(direction), origin }));
  return (scene: Scene): Fingerprint => {
    const look = lookOf(scene);
    return {
      model,
      vector: toInt8(Float32Array.from(axes, ({ direction, origin }) => dot(direction, look) - origin)),
    };
  };
}

import { readFileSync } from 'node:fs';
import type { WeighedPlates } from './read-weighed-plate.ts';
import type { SurfaceProbe } from './scene.ts';
import { packDirection, unpackDirection } from './vectors.ts';

/** Everything that `npm run fit` learns. */
export interface Fitted {
  surfaces: SurfaceProbe;
  weighed: WeighedPlates;
  /** Between these two values of `settingLikeness`, the weighed plates take over. */
  familiar: [number, number];
  /** The general reader's correction of portions. */
  size: number[];
  calibration: { any: number[]; weighed: number[] };
}

export const FITTED_URL = new URL(import.meta.resolve('@tracker/server/data/fitted.json'));

/** The unit vectors of the remembered plates are most of the file, and int8 is enough for them. */
const DIRECTIONS = new Set(['photo', 'food', 'backdrop']);

export const serializeFitted = (fitted: Fitted) =>
  JSON.stringify(fitted, (key, value) => {
    if (!(value instanceof Float32Array)) return value;
    return DIRECTIONS.has(key)
      ? packDirection(value)
      : { float32: Buffer.from(value.slice().buffer).toString('base64') };
  });

export const readFitted = (): Fitted =>
  JSON.parse(readFileSync(FITTED_URL, 'utf8'), (key, value) => {
    if (DIRECTIONS.has(key)) return unpackDirection(value);
    return value.float32
      ? new Float32Array(Uint8Array.from(Buffer.from(value.float32, 'base64')).buffer)
      : value;
  });

import { GRID, PATCHES } from '../../models/siglip/vision-tower.ts';
import { dot, type Vector } from './vectors.ts';

/** Whatever the photo, the model uses these patches as scratch space for the whole image. */
const SCRATCH_PATCHES = new Set([1, 13, 28, 55, 153, 167, 183]);
/** In squared patches. */
const SPREAD = 1.5;

const overPatches = (valueAt: (squaredDistance: number) => number, row: number, column: number) =>
  Float32Array.from({ length: PATCHES }, (_, patch) =>
    valueAt((Math.floor(patch / GRID) - row) ** 2 + ((patch % GRID) - column) ** 2),
  );
const bell = (squaredDistance: number) => Math.exp(-squaredDistance / SPREAD);

export const WHOLE_PHOTO = new Float32Array(PATCHES).fill(1);

const NEIGHBOURHOODS = Array.from(WHOLE_PHOTO, (_, patch) => {
  const weights = overPatches(bell, Math.floor(patch / GRID), patch % GRID);
  const total = dot(weights, WHOLE_PHOTO);
  return weights.map((weight) => weight / total);
});

export const blur = (map: Vector) => Float32Array.from(NEIGHBOURHOODS, (weights) => dot(weights, map));

export const withoutScratch = (map: Vector) =>
  map.map((value, patch) => (SCRATCH_PATCHES.has(patch) ? 0 : value));

/** Blocks of two by two patches. `cell` marks a block, and `view` adds a soft margin around it. */
export const WINDOWS = Array.from({ length: PATCHES / 4 }, (_, index) => {
  const [row, column] = [2 * Math.floor(index / (GRID / 2)) + 0.5, 2 * (index % (GRID / 2)) + 0.5];
  return {
    cell: overPatches((squared) => Number(squared < 1), row, column),
    view: overPatches(bell, row, column),
  };
});

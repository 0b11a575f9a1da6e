import { GRID, IMAGE_SIZE, PATCHES } from '../../server/src/models/siglip/vision-tower.ts';
import { clamp, sum } from '../../server/src/recognition/plate/odds.ts';
import { meanOf, quantile } from './solvers.ts';

const SIDE = IMAGE_SIZE / GRID;
const CHANNELS = [0, 1, 2];
/** Keeps the hue of a nearly black pixel steady. */
const BLACK_LEVEL = 10;
const OTHER_HUE = 0.09;

function patchOf(rgb: Uint8Array, patch: number) {
  const corner = SIDE * (Math.floor(patch / GRID) * IMAGE_SIZE + (patch % GRID));
  const pixels = Array.from({ length: SIDE * SIDE }, (_, i) => {
    const start = 3 * (corner + Math.floor(i / SIDE) * IMAGE_SIZE + (i % SIDE));
    const colour = CHANNELS.map((channel) => rgb[start + channel]! + BLACK_LEVEL);
    const light = sum(colour);
    return { light, hue: colour.map((value) => value / light) };
  });
  const light = meanOf(pixels.map((pixel) => pixel.light));
  return {
    pixels,
    light,
    texture: Math.sqrt(meanOf(pixels.map((pixel) => (pixel.light - light) ** 2))) / light,
  };
}

/** How much of each patch differs from the bare plate, whose colour comes from the smoothest of `dishware`. */
export function unlikeThePlate(rgb: Uint8Array, dishware: number[]) {
  const patches = Array.from({ length: PATCHES }, (_, patch) => patchOf(rgb, patch));
  const bare = dishware
    .map((patch) => patches[patch]!)
    .sort((a, b) => a.texture - b.texture)
    .slice(0, Math.ceil(dishware.length / 3))
    .flatMap(({ pixels }) => pixels);
  const plateLight = quantile(
    bare.map(({ light }) => light),
    0.5,
  );
  const plateHue = CHANNELS.map((channel) =>
    quantile(
      bare.map(({ hue }) => hue[channel]!),
      0.5,
    ),
  );

  return patches.map(({ pixels, texture }) => {
    const differing = pixels.filter(
      ({ light, hue }) =>
        light < plateLight / 2 || sum(hue.map((value, i) => Math.abs(value - plateHue[i]!))) > OTHER_HUE,
    );
    // White food shows only by its texture, and a shadow has none.
    const byTexture = 0.7 * clamp((texture - 0.06) / 0.1, 0, 1);
    return Math.max(differing.length / pixels.length, byTexture) * clamp(texture / 0.04, 0, 1);
  });
}

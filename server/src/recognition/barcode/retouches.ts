import sharp, { type Sharp } from 'sharp';
import { imageOf, type Photo } from '../photo.ts';

export type Retouch = (image: Sharp) => Sharp;

/** What every retouch starts from: one channel, stretched from black to white. */
export async function greyOf(photo: Photo) {
  const pixels = await imageOf(photo).greyscale().normalise().raw().toBuffer();
  return () => sharp(pixels, { raw: { width: photo.width, height: photo.height, channels: 1 } });
}

const acrossBars =
  (row: number[]): Retouch =>
  (image) =>
    image.convolve({ width: row.length, height: 3, kernel: [...row, ...row, ...row] });

/** Overexposure eats into the bars. */
export const thickenBars: Retouch = (image) => image.linear(2.5, -380);

/** Ways to mend hard-to-read bars, by the fault that they mend. Those of one fault tend to misread alike. */
export const RETOUCHES: Record<string, Retouch[]> = {
  blur: [acrossBars([0, -1, -1, 1, 5, 1, -1, -1, 0]), acrossBars([-2, -2, 0, 3, 5, 3, 0, -2, -2])],
  // As on a can, whose bars are bare metal.
  lowContrast: [(image) => image.clahe({ width: 64, height: 16, maxSlope: 10 })],
  thinBars: [thickenBars],
  thickBars: [(image) => image.linear(2, 0)],
};

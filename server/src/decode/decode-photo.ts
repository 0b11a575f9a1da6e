// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- so that bench/ sees the types too
/// <reference path="./heic-decode.d.ts" />
import sharp, { type Sharp } from 'sharp';
import type { Photo } from '../recognition/photo.ts';
import { Refusal } from '../refusal.ts';
import { isWholeHeic } from './heic-boxes.ts';
import { formatOf } from './image-format.ts';

export const DEFAULT_MAX_MEGAPIXELS = 64;
/** Small print and barcodes are read well below this, and a larger photo only costs time and memory. */
export const MAX_EDGE = 2048;

// The cache would keep users' photos in memory after their reply, and no photo is decoded twice.
sharp.cache(false);

/** Throws a `Refusal` for anything but a whole JPEG, PNG, WebP or HEIC within the pixel limit. */
export async function decodePhoto(bytes: Uint8Array, maxMegapixels = DEFAULT_MAX_MEGAPIXELS): Promise<Photo> {
  const open = formatOf(bytes) === 'heic' ? openHeic : openWithSharp;
  try {
    const image = await open(bytes, maxMegapixels);
    const { data, info } = await image
      .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged-image', 'The photo is cut off or damaged, so it cannot be read.');
  }
}

async function openWithSharp(bytes: Uint8Array, maxMegapixels: number): Promise<Sharp> {
  // Cameras write many harmless irregularities, which the default `failOn: 'warning'` would refuse.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  checkSize(await image.metadata(), maxMegapixels);
  return image;
}

/** sharp ships without HEVC. libheif applies the file's rotation and mirroring itself. */
async function openHeic(buffer: Uint8Array, maxMegapixels: number): Promise<Sharp> {
  if (!isWholeHeic(buffer)) throw new Error('The file is cut off.');
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new Error('The file holds no image.');
    checkSize(image, maxMegapixels);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });
  } finally {
    images.dispose();
  }
}

function checkSize({ width, height }: { width: number; height: number }, maxMegapixels: number) {
  if (width * height > maxMegapixels * 1e6)
    throw new Refusal(
      'too-large',
      `The photo has more than ${maxMegapixels} megapixels. Send a smaller one.`,
    );
}

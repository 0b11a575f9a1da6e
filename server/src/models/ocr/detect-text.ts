import { imageOf, type Photo } from '../../recognition/photo.ts';
import { type Blob, findBlobs } from './blobs.ts';
import type { ImageModel } from './session.ts';

// In the model's channel order, which is blue, green, red.
const MEANS = [0.485, 0.456, 0.406];
const DEVIATIONS = [0.229, 0.224, 0.225];
const STRIDE = 32;
const MAX_STRIDES = 48;
/** The model needs some 300 bytes a pixel, so a photo passes through it in bands of this many. */
const BAND_AREA = 230_000;

/** Finds the lines of text in the photo scaled to about `area` pixels, which sets the time it takes. */
export async function detectText(model: ImageModel, photo: Photo, area: number): Promise<Blob[]> {
  const scale = Math.sqrt(area / (photo.width * photo.height));
  const fit = (edge: number) =>
    STRIDE * Math.min(MAX_STRIDES, Math.max(1, Math.round((edge * scale) / STRIDE)));
  const [width, height] = [fit(photo.width), fit(photo.height)];
  const pixels = await imageOf(photo).resize(width, height, { fit: 'fill' }).raw().toBuffer();

  const likelihoods = new Float32Array(width * height);
  const rows = STRIDE * Math.ceil(height / STRIDE / Math.ceil((width * height) / BAND_AREA));
  for (let top = 0; top < height; top += rows) {
    // Each band sees a little of its neighbours, so that a line across the cut stays whole.
    const [from, to] = [Math.max(0, top - STRIDE), Math.min(height, top + rows + STRIDE)];
    const { data } = await model(
      planesOf(pixels.subarray(3 * from * width, 3 * to * width)),
      width,
      to - from,
    );
    likelihoods.set(
      (data as Float32Array).subarray((top - from) * width, (top - from + rows) * width),
      top * width,
    );
  }
  return findBlobs({
    likelihoods,
    width,
    height,
    scaleX: photo.width / width,
    scaleY: photo.height / height,
  });
}

function planesOf(pixels: Uint8Array) {
  const size = pixels.length / 3;
  const planes = new Float32Array(3 * size);
  for (let plane = 0; plane < 3; plane++) {
    const [mean, deviation] = [MEANS[plane]!, DEVIATIONS[plane]!];
    for (let i = 0; i < size; i++)
      planes[plane * size + i] = (pixels[3 * i + 2 - plane]! / 255 - mean) / deviation;
  }
  return planes;
}

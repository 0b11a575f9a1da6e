import { imageOf, type Photo } from '../../recognition/photo.ts';
import { type Blob, findBlobs } from './blobs.ts';
import type { ImageModel } from './session.ts';

// In the model's channel order, which is blue, green, red.
const MEANS = [0.485, 0.456, 0.406];
const DEVIATIONS = [0.229, 0.224, 0.225];
const STRIDE = 32;

/** Finds the lines of text in the photo scaled to about `area` pixels, which sets the time and memory it takes. */
export async function detectText(model: ImageModel, photo: Photo, area: number): Promise<Blob[]> {
  const scale = Math.sqrt(area / (photo.width * photo.height));
  const fit = (edge: number) => STRIDE * Math.min(64, Math.max(1, Math.round((edge * scale) / STRIDE)));
  const [width, height] = [fit(photo.width), fit(photo.height)];
  const pixels = await imageOf(photo).resize(width, height, { fit: 'fill' }).raw().toBuffer();

  const size = width * height;
  const planes = new Float32Array(3 * size);
  for (let plane = 0; plane < 3; plane++) {
    const [mean, deviation] = [MEANS[plane]!, DEVIATIONS[plane]!];
    for (let i = 0; i < size; i++)
      planes[plane * size + i] = (pixels[3 * i + 2 - plane]! / 255 - mean) / deviation;
  }
  const { data } = await model(planes, width, height);
  const scales = { scaleX: photo.width / width, scaleY: photo.height / height };
  return findBlobs({ likelihoods: data as Float32Array, width, height, ...scales });
}

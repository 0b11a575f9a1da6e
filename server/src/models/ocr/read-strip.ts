import type { Photo } from '../../recognition/photo.ts';
import type { ImageModel } from './session.ts';
import type { Strip } from './strips.ts';

export interface Character {
  text: string;
  /** Distance from the strip's start. */
  along: number;
  confidence: number;
}

const HEIGHT = 48;
const MAX_WIDTH = 1600;
const STEP = 8;

/** `alphabet` is indexed by the model's classes, the first being "no character". */
export async function readStrip(model: ImageModel, alphabet: string[], photo: Photo, strip: Strip) {
  const width = Math.min(
    MAX_WIDTH,
    STEP * Math.max(3, Math.round((HEIGHT * strip.length) / strip.height / STEP)),
  );
  const { data, dims } = await model(straighten(photo, strip, width), width, HEIGHT);
  const [, steps = 0, classes = 0] = dims;
  if (classes !== alphabet.length) throw new Error('The OCR alphabet does not belong to the OCR model.');

  const characters: Character[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const likelihoods = (data as Float32Array).subarray(step * classes, (step + 1) * classes);
    const best = likeliest(likelihoods);
    const confidence = likelihoods[best]!;
    const last = characters.at(-1);
    if (best !== 0 && best !== previous)
      characters.push({ text: alphabet[best]!, along: ((step + 0.5) / steps) * strip.length, confidence });
    else if (best !== 0 && last) last.confidence = Math.max(last.confidence, confidence);
    previous = best;
  }
  return characters;
}

/** Stops at a majority, which nearly always comes among the blank, digits and Latin letters at the start. */
function likeliest(likelihoods: Float32Array) {
  let best = 0;
  for (let i = 1; i < likelihoods.length && likelihoods[best]! <= 0.5; i++)
    if (likelihoods[i]! > likelihoods[best]!) best = i;
  return best;
}

/** The strip as a level image in the model's form: blue, green and red planes from -1 to 1. */
function straighten({ pixels, width: photoWidth, height: photoHeight }: Photo, strip: Strip, width: number) {
  const planes = new Float32Array(3 * HEIGHT * width);
  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width) * strip.length;
    const [top, bottom] = [strip.at(along, -strip.height / 2), strip.at(along, strip.height / 2)];
    for (let row = 0; row < HEIGHT; row++) {
      const down = (row + 0.5) / HEIGHT;
      const x = Math.max(0, Math.min(photoWidth - 1.001, top.x + (bottom.x - top.x) * down - 0.5));
      const y = Math.max(0, Math.min(photoHeight - 1.001, top.y + (bottom.y - top.y) * down - 0.5));
      const [right, below] = [x % 1, y % 1];
      for (let plane = 0; plane < 3; plane++) {
        const i = 3 * (Math.floor(y) * photoWidth + Math.floor(x)) + 2 - plane;
        const j = i + 3 * photoWidth;
        const upper = pixels[i]! * (1 - right) + pixels[i + 3]! * right;
        const lower = pixels[j]! * (1 - right) + pixels[j + 3]! * right;
        planes[(plane * HEIGHT + row) * width + column] = (upper * (1 - below) + lower * below) / 127.5 - 1;
      }
    }
  }
  return planes;
}

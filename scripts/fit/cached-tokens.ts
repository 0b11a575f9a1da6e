import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { decodePhoto } from '../../server/src/decode/decode-photo.ts';
import { IMAGE_SIZE, type VisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { imageOf } from '../../server/src/recognition/photo.ts';
import { shrinkForModel } from '../../server/src/recognition/plate/scene.ts';

/** The axes in which a photo can be mirrored. A mirrored plate weighs the same, so it is one more example. */
export const MIRRORS = ['x', 'y', 'xy'];

export async function pixelsOf(path: string, mirror = '') {
  const pixels = await shrinkForModel(await decodePhoto(readFileSync(path)));
  const image = imageOf({ pixels, width: IMAGE_SIZE, height: IMAGE_SIZE });
  return image.flop(mirror.includes('x')).flip(mirror.includes('y')).raw().toBuffer();
}

/** The model's pass over a photo is most of a fit's time, so it can be kept in a folder between runs. */
export async function tokensOf(tower: VisionTower, path: string, cache?: string, mirror = '') {
  const saved = cache && join(cache, `${basename(path)}${mirror}.f32`);
  if (saved && existsSync(saved)) return new Float32Array(new Uint8Array(readFileSync(saved)).buffer);
  const tokens = await tower.encode(await pixelsOf(path, mirror));
  if (saved) {
    mkdirSync(cache, { recursive: true });
    writeFileSync(saved, tokens);
  }
  return tokens;
}

import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { decodePhoto } from '../../server/src/decode/decode-photo.ts';
import type { VisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { shrinkForModel } from '../../server/src/recognition/plate/scene.ts';

export const pixelsOf = async (path: string) => shrinkForModel(await decodePhoto(readFileSync(path)));

/** The model's pass over a photo is most of a fit's time, so it can be kept in a folder between runs. */
export async function tokensOf(tower: VisionTower, path: string, cache?: string) {
  const saved = cache && join(cache, `${basename(path)}.f32`);
  if (saved && existsSync(saved)) return new Float32Array(new Uint8Array(readFileSync(saved)).buffer);
  const tokens = await tower.encode(await pixelsOf(path));
  if (saved) {
    mkdirSync(cache, { recursive: true });
    writeFileSync(saved, tokens);
  }
  return tokens;
}

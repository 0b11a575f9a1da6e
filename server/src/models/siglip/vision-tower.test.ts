import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { decodePhoto } from '../../decode/decode-photo.ts';
import { shrinkForModel, sightOf } from '../../recognition/plate/scene.ts';
import { dot } from '../../recognition/plate/vectors.ts';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../download.ts';
import { SIGLIP_FILES, VISION_WEIGHTS } from './files.ts';
import { loadVisionTower } from './vision-tower.ts';

test('int8 sees what fp32 sees', async () => {
  await ensureModelFiles(SIGLIP_FILES, { folder: DEFAULT_MODEL_FOLDER });
  const bytes = readFileSync(new URL('../../../../e2e/photos/croissant.jpg', import.meta.url));
  const rgb = await shrinkForModel(await decodePhoto(bytes));
  const embedIn = async (precision) => {
    const tower = await loadVisionTower(DEFAULT_MODEL_FOLDER, 2, precision);
    return (await sightOf(tower, await tower.encode(rgb))).embedding;
  };
  expect(dot(await embedIn('int8'), await embedIn('fp32'))).toBeGreaterThan(0.99);
});

test('a cut-off weights file is named in the error', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, VISION_WEIGHTS.saveAs), new Uint8Array(4096));
  await expect(loadVisionTower(folder, 1)).rejects.toThrow(/vision\.bin is cut off/);
});

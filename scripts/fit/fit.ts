// Fits server/data/fitted.json on a folder of weighed plates, and prints its cross-validated scores.
import { existsSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../../server/src/models/download.ts';
import { SIGLIP_FILES } from '../../server/src/models/siglip/files.ts';
import { createMultiplier } from '../../server/src/models/siglip/multiplier.ts';
import { loadVisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { toItem } from '../../server/src/recognition/plate/finding.ts';
import { FINGERPRINT_AXES_URL, lookOf } from '../../server/src/recognition/plate/fingerprint.ts';
import { FITTED_URL, serializeFitted } from '../../server/src/recognition/plate/fitted.ts';
import { createFoodIndex } from '../../server/src/recognition/plate/food-index.ts';
import { describeScene, sightOf } from '../../server/src/recognition/plate/scene.ts';
import { MIRRORS, pixelsOf, tokensOf } from './cached-tokens.ts';
import { crossValidate } from './cross-validate.ts';
import { fitFingerprint } from './fit-fingerprint.ts';
import { fitSurfaces } from './fit-surfaces.ts';
import { fitWeighedPlates, platesOf } from './fit-weighed-plates.ts';
import { readPlateLabels } from './plate-labels.ts';
import { scorePlates } from './plate-scores.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { cache: { type: 'string' }, replies: { type: 'string' } },
});
const [folder] = positionals;
if (!folder) {
  console.error('Usage: npm run fit -- PLATES_FOLDER [--cache FOLDER] [--replies FILE]');
  process.exit(2);
}
const labels = readPlateLabels(folder);

const modelFolder = process.env.MODEL_FOLDER ?? DEFAULT_MODEL_FOLDER;
await ensureModelFiles(SIGLIP_FILES, { folder: modelFolder });
const tower = await loadVisionTower(modelFolder, Math.ceil(availableParallelism() / 2));
const multiply = await createMultiplier(1);

console.error(`Running the model on ${labels.length} photos…`);
const photos = [];
for (const { file } of labels) photos.push(await tokensOf(tower, join(folder, file), values.cache));

console.error('Fitting the surface probe…');
const sample = [];
for (let i = 0; i < labels.length; i += 4)
  sample.push({ tokens: photos[i]!, rgb: await pixelsOf(join(folder, labels[i]!.file)) });
const surfaces = await fitSurfaces(sample, tower, multiply);

console.error('Running the model on their mirror images…');
const sceneOf = async (tokens: Float32Array) => describeScene(tower, surfaces, await sightOf(tower, tokens));
const seen = [];
for (const [i, label] of labels.entries()) {
  const mirrored = [];
  for (const mirror of MIRRORS) {
    const tokens = await tokensOf(tower, join(folder, label.file), values.cache, mirror);
    // Without their tokens, which would take gigabytes.
    const { windows, embedding, area } = await sceneOf(tokens);
    mirrored.push({ windows, embedding, area });
  }
  seen.push({ label, scene: await sceneOf(photos[i]!), mirrored });
}
const plates = platesOf(seen);

const index = await createFoodIndex(1);
// New axes would make the fingerprints in users' diaries useless, so existing ones are kept.
if (!existsSync(FINGERPRINT_AXES_URL)) {
  const axes = await fitFingerprint(
    index.vectors,
    plates.map(({ scene }) => lookOf(scene)),
    multiply,
  );
  writeFileSync(FINGERPRINT_AXES_URL, JSON.stringify(axes));
}

console.error('Cross-validating…');
const { settings, answers, generalAnswers } = await crossValidate(plates, surfaces, {
  tower,
  multiply,
  index,
});
writeFileSync(
  FITTED_URL,
  serializeFitted({ surfaces, weighed: await fitWeighedPlates(plates, multiply), ...settings }),
);

if (values.replies) {
  const lines = answers.map(({ label, findings }) =>
    JSON.stringify({ file: label.file, items: findings.map(toItem) }),
  );
  writeFileSync(values.replies, lines.join('\n'));
}
console.table({
  'cross-validated': scorePlates(answers),
  'general reader alone': scorePlates(generalAnswers),
});

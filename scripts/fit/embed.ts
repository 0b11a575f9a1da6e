// Brings server/data/text-embeddings.tsv up to date, embedding only the sentences that it lacks.
import { renameSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../../server/src/models/download.ts';
import { SIGLIP_TEXT_FILES } from '../../server/src/models/siglip/files.ts';
import { loadTextTower } from '../../server/src/models/siglip/text-tower.ts';
import { OR } from '../../server/src/recognition/plate/prompts.ts';
import { readTextBank, TEXT_BANK_URL } from '../../server/src/recognition/plate/text-bank.ts';
import { addVectors, packDirection } from '../../server/src/recognition/plate/vectors.ts';
import { shippedPrompts } from './prompts.ts';

const SAVE_EVERY = 200;
const prompts = shippedPrompts();
const bank = readTextBank();
const missing = prompts.filter((prompt) => !bank.has(prompt));

function save() {
  const path = fileURLToPath(TEXT_BANK_URL);
  const lines = prompts
    .filter((prompt) => bank.has(prompt))
    .map((prompt) => `${prompt}\t${bank.get(prompt)}\n`);
  writeFileSync(`${path}.part`, lines.join(''));
  renameSync(`${path}.part`, path);
}

if (missing.length) {
  const folder = process.env.MODEL_FOLDER ?? DEFAULT_MODEL_FOLDER;
  console.error(`Embedding ${missing.length} sentences. The first run fetches 1.2 GB into ${folder}.`);
  await ensureModelFiles(SIGLIP_TEXT_FILES, { folder });
  const embed = await loadTextTower(folder, Math.ceil(availableParallelism() / 2));
  for (const [index, prompt] of missing.entries()) {
    const wordings = await Promise.all(prompt.split(OR).map(embed));
    bank.set(prompt, packDirection(addVectors(wordings)));
    if ((index + 1) % SAVE_EVERY) continue;
    save();
    console.error(`${index + 1} of ${missing.length}`);
  }
}
save();
console.log(`${prompts.length} sentences, ${missing.length} of them new.`);

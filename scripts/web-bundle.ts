import { createHash } from 'node:crypto';
import { globSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildWeb } from './build-web.ts';
import { ROOT_FOLDER } from './run.ts';

export const WEB_FOLDER = join(ROOT_FOLDER, 'dist', 'web');
const STAMP = join(WEB_FOLDER, '.built-from');

const SOURCES = [
  'package-lock.json',
  'app/*.{js,json,ts}',
  'app/{src,public,assets,web}/**/*.*',
  'core/{src,data}/**/*.*',
  'scripts/*web*.ts',
];

/** Builds the web app unless the last build was made from these very sources, and resolves with its folder. */
export async function ensureWebBundle() {
  const sources = await hashSources();
  if ((await readFile(STAMP, 'utf8').catch(() => undefined)) === sources) return WEB_FOLDER;

  console.error('Building the web app…');
  await rm(WEB_FOLDER, { recursive: true, force: true });
  await buildWeb(WEB_FOLDER);
  await compress(WEB_FOLDER);
  await writeFile(STAMP, sources);
  return WEB_FOLDER;
}

async function hashSources() {
  const paths = globSync(SOURCES, { cwd: ROOT_FOLDER, exclude: ['**/*.test.*'] });
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(path).update(await readFile(join(ROOT_FOLDER, path)));
  return hash.digest('hex');
}

/** Once here, so that the server spends no processor time on it. */
async function compress(folder: string) {
  const paths = globSync('**/*.{js,css,html,json,wasm,ttf,svg,webmanifest}', { cwd: folder });
  await Promise.all(
    paths.map(async (path) => {
      const file = join(folder, path);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }),
  );
}

if (import.meta.main) await ensureWebBundle();

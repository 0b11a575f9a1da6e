import { copyFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { APP_FOLDER, run } from './run.ts';

/** Builds the web app into `outDir`, replacing what was there. */
export async function buildWeb(outDir: string) {
  await run('expo', ['export', '--platform', 'web', '--output-dir', outDir], APP_FOLDER);
  await copyFile(
    fileURLToPath(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
    join(outDir, 'canvaskit.wasm'),
  );
}

if (import.meta.main) await buildWeb(resolve(process.argv[2] ?? join(APP_FOLDER, 'dist')));

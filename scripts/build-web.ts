import { copyFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, run } from './run.ts';

/** Builds the web app into `outDir`, replacing what was there. */
export async function buildWeb(outDir: string) {
  await run('expo', ['export', '--platform', 'web', '--output-dir', outDir], APP_FOLDER);
  const canvasKit = fileURLToPath(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await copyFile(canvasKit, join(outDir, 'canvaskit.wasm'));
  await writeServiceWorker(outDir);
}

/** A new version takes over once the app has been closed, so a running one keeps its own files. */
async function writeServiceWorker(outDir: string) {
  const { warnings } = await generateSW({
    swDest: join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '_expo/.routes.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1|health|metrics|openapi)/],
    importScripts: ['notification-click.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

if (import.meta.main) await buildWeb(resolve(process.argv[2] ?? join(APP_FOLDER, 'dist')));

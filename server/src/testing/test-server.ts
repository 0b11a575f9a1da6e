import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { createServer } from '../http/server.ts';
import { readSettings } from '../settings.ts';
import { startEngine } from '../workers/engine.ts';

export const SCRIPTED_WORKER = new URL('scripted-worker.ts', import.meta.url);

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

export const requestFor = (image, fields = {}) =>
  JSON.stringify({
    imageBase64: image.toString('base64'),
    eatenAt: '2027-01-06T12:30:00+01:00',
    locale: 'en-US',
    ...fields,
  });

export const post = (url, body, { headers, ...init } = {}) =>
  fetch(`${url}/v1/recognize`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
    ...init,
  });

/** The real HTTP server, pool and decoder on a loopback port, around the scripted recogniser. */
export async function startTestServer(environment = {}, options = {}) {
  const settings = readSettings({ WORKERS: '1', ...environment });
  const engine = await startEngine(settings, SCRIPTED_WORKER);
  const app = await createServer({ settings, currentEngine: () => engine, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
    await engine.pool.close();
  });

  const photo = await plainImage().jpeg().toBuffer();
  const send = (fields, init) => post(url, requestFor(photo, fields), init);
  return { app, url, pool: engine.pool, photo, send };
}

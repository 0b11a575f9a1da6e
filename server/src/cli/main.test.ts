import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { recognitionResultSchema } from '@tracker/core/recognition/contract';
import { execa } from 'execa';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEFAULT_MODEL_FOLDER, ensureModelFiles } from '../models/download.ts';
import { SIGLIP_FILES } from '../models/siglip/files.ts';
import { MAIN, startServerProcess } from '../testing/server-process.ts';
import { post, requestFor, temporaryFolder } from '../testing/test-server.ts';

const photo = (name) => join(import.meta.dirname, '../../../e2e/photos', name);
const croissant = requestFor(readFileSync(photo('croissant.jpg')));

/** A hub on loopback that has no model, so these tests ask no real one for the optional files. */
async function hubThat(answer) {
  const hub = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  onTestFinished(() => hub.close().closeAllConnections());
  return {
    HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}`,
    MODEL_FOLDER: DEFAULT_MODEL_FOLDER,
    OCR_MODEL_FOLDER: '',
    THREADS: '1',
  };
}
const refusingHub = () => hubThat((response) => response.writeHead(404).end());
const run = (args, env) => execa(process.execPath, [MAIN, ...args], { env, reject: false });

beforeAll(() => ensureModelFiles(SIGLIP_FILES, { folder: DEFAULT_MODEL_FOLDER }));

describe('serve', () => {
  it('starts while the optional model hangs, keeps nothing of a photo, and finishes it when stopped', async () => {
    const scratch = temporaryFolder();
    const environment = { ...(await hubThat(() => {})), WORKERS: '1', TMPDIR: scratch, HOME: scratch };
    // Under either of these onnxruntime keeps quiet by itself, and the test would prove less.
    const unset = { CI: undefined, ORT_DISABLE_TELEMETRY: undefined };
    const server = await startServerProcess(
      { ...environment, ...unset, MODEL_FOLDER: DEFAULT_MODEL_FOLDER },
      [],
      scratch,
    );
    onTestFinished(() => server.stop('SIGKILL'));

    const replies = Array.from({ length: 6 }, () => post(server.url, croissant));
    await Promise.race(replies);
    // Once all six are counted, each is either answered or inside the server.
    await vi.waitFor(async () => {
      const metrics = await (await fetch(`${server.url}/metrics`)).text();
      const counts = metrics.matchAll(/^tracker_(?:photos_\w+|recognize_seconds_count\S+) (\d+)/gm);
      expect([...counts].reduce((sum, [, count]) => sum + Number(count), 0)).toBe(6);
    }, 60_000);
    void server.stop('SIGINT');

    for (const reply of replies) expect((await (await reply).json()).name).toMatch(/croissant/i);
    expect(await server.stop('SIGINT')).toBe(0);
    expect(server.output()).toMatch(/^Ready at http:\/\/127\.0\.0\.1:\d+ [^\n]*\n$/);
    expect(readdirSync(scratch)).toEqual([]);
  });

  it('stops with the cause when the required model cannot be fetched', async () => {
    const { exitCode, stderr } = await run(['serve'], {
      ...(await refusingHub()),
      PORT: '0',
      MODEL_FOLDER: temporaryFolder(),
    });
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Could not download \S+siglip.* answered 404/m);
  });

  it('says so when its port is taken', async () => {
    const hub = await refusingHub();
    const { exitCode, stderr } = await run(['serve'], { ...hub, PORT: new URL(hub.HF_ENDPOINT).port });
    expect(exitCode).toBe(1);
    expect(stderr).toContain('is in use');
  });
});

describe('recognize', () => {
  it('prints one reply a line, and reports a bad file without stopping', async () => {
    const files = [photo('croissant.jpg'), 'missing.jpg', MAIN, photo('cat.jpg')];
    const { exitCode, stdout, stderr } = await run(['recognize', ...files, '--json'], await refusingHub());

    const kinds = stdout.split('\n').map((line) => recognitionResultSchema.parse(JSON.parse(line)).kind);
    expect(kinds).toEqual(['food', 'no-food']);
    expect(stderr).toContain('missing.jpg: There is no such file.');
    expect(stderr).toContain('main.ts: The photo must be a JPEG');
    expect(exitCode).toBe(1);
  });
});

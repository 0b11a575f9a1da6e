import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { temporaryFolder } from '../testing/test-server.ts';
import { ensureModelFiles } from './download.ts';

const WHOLE = randomBytes(50_000);
const WANTED = WHOLE.subarray(10_000, 40_000);
const FILE = {
  repo: 'maker/model',
  revision: 'abc123',
  path: 'model.bin',
  offset: 10_000,
  bytes: WANTED.length,
  sha256: hash('sha256', WANTED),
  saveAs: 'part-of-model.bin',
};

const sendAll = (response, bytes) => response.writeHead(206).end(bytes);

/** A hub on loopback; `answer` is handed the bytes that were asked for, and the number of the request. */
async function setUp(answer = sendAll) {
  const ranges = [];
  const hub = createServer(({ url, headers }, response) => {
    if (url !== '/maker/model/resolve/abc123/model.bin') return response.writeHead(404).end();
    const [first, last] = headers.range.match(/\d+/g).map(Number);
    ranges.push(`${first}-${last}`);
    answer(response, WHOLE.subarray(first, last + 1), ranges.length);
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  onTestFinished(() => hub.close().closeAllConnections());

  const folder = temporaryFolder();
  const target = join(folder, FILE.saveAs);
  const ensure = (options, file = FILE) =>
    ensureModelFiles([file], { folder, hubUrl: `http://127.0.0.1:${hub.address().port}/`, ...options });
  const expectDone = () => {
    expect(readFileSync(target).equals(WANTED)).toBe(true);
    expect(readdirSync(folder)).toEqual([FILE.saveAs]);
  };
  return { ranges, folder, target, ensure, expectDone };
}

describe('ensureModelFiles', () => {
  it('fetches only the pinned range, reports progress, and asks nothing the next time', async () => {
    const { ensure, ranges, expectDone } = await setUp();
    const progress = [];
    await ensure({ onProgress: (_, bytes) => progress.push(bytes) });
    await ensure();
    expectDone();
    expect(ranges).toEqual(['10000-39999']);
    expect(progress.at(-1)).toBe(30_000);
  });

  it('continues from where it was when the connection keeps breaking', async () => {
    const { ensure, ranges, expectDone } = await setUp((response, bytes) =>
      response.writeHead(206).end(bytes.subarray(0, 3000)),
    );
    await ensure();
    expectDone();
    expect(ranges.slice(0, 2)).toEqual(['10000-39999', '13000-39999']);
  });

  it('resumes in a later run, and shows no half-written file meanwhile', async () => {
    const { ensure, ranges, folder, expectDone } = await setUp((response, bytes, count) => {
      if (count === 2) response.writeHead(403).end();
      else sendAll(response, count === 1 ? bytes.subarray(0, 5000) : bytes);
    });
    await expect(ensure()).rejects.toThrow('403');
    expect(readdirSync(folder)).not.toContain(FILE.saveAs);

    await ensure();
    expectDone();
    expect(ranges.at(-1)).toBe('15000-39999');
  });

  it('opens a silent connection again, and retries a hub that is briefly down', async () => {
    const { ensure, expectDone } = await setUp((response, bytes, count) => {
      if (count === 1) response.writeHead(206).write(bytes.subarray(0, 100));
      else if (count === 2) response.writeHead(503).end();
      else sendAll(response, bytes);
    });
    await ensure({ stallMs: 1000 });
    expectDone();
  });

  it.each([
    ['changed', Buffer.alloc(WANTED.length)],
    ['cut off', WANTED.subarray(0, 99)],
  ])('repairs a cached file that was %s', async (_, damaged) => {
    const { ensure, target, expectDone } = await setUp();
    writeFileSync(target, damaged);
    await ensure();
    expectDone();
  });

  it('never keeps bytes with the wrong checksum', async () => {
    const { ensure, folder, ranges } = await setUp((response, bytes) =>
      sendAll(response, Buffer.alloc(bytes.length)),
    );
    await expect(ensure()).rejects.toThrow('checksum');
    expect(readdirSync(folder)).toEqual([]);
    expect(ranges).toHaveLength(2);
  });

  it('names the address and the cause of a refusal', async () => {
    const { ensure } = await setUp((response) => response.writeHead(200).end(WHOLE));
    await expect(ensure({}, { ...FILE, path: 'missing.bin' })).rejects.toThrow(/missing\.bin .*answered 404/);
    await expect(ensure()).rejects.toThrow('does not serve byte ranges');
  });

  it('downloads once when several servers start together', async () => {
    const { ensure, ranges, expectDone } = await setUp();
    await Promise.all([ensure(), ensure(), ensure()]);
    expectDone();
    expect(ranges).toHaveLength(1);
  });
});

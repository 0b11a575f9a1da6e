import { buildSync } from 'esbuild';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { expect, test } from 'vitest';
import { picked } from '../testing/memory-files';

/** The zip module as Metro bundles it, among only the globals that a phone has: no workers, no compression streams. */
function loadAsOnAPhone() {
  const { outputFiles } = buildSync({
    entryPoints: [join(import.meta.dirname, 'zip.ts')],
    conditions: ['react-native'],
    globalName: 'zip',
    bundle: true,
    write: false,
  });
  const timers = { setTimeout, clearTimeout, queueMicrotask };
  const phone = createContext({
    ...timers,
    console,
    Uint8Array,
    TextEncoder,
    TextDecoder,
    URL,
    AbortController,
    atob,
    btoa,
  });
  runInContext(
    readFileSync(createRequire(import.meta.url).resolve('expo/virtual/streams.js'), 'utf8'),
    phone,
  );
  runInContext(outputFiles[0].text, phone);
  return phone.zip;
}

const json = new TextEncoder().encode('{"meals": []}'.repeat(50));
const bytes = new Uint8Array(200_000).map((_, at) => at % 251);

test("on a phone's globals, it writes a zip that another library reads", async () => {
  const chunks = [];
  async function* photos() {
    yield { path: 'a.jpg', bytes };
  }
  await loadAsOnAPhone().writeZip(async (chunk) => void chunks.push(chunk), [json].values(), photos());
  expect(unzipSync(new Uint8Array(Buffer.concat(chunks)))).toEqual({
    'diary.json': json,
    'photos/a.jpg': bytes,
  });
});

test.each([0, 6])(
  "on a phone's globals, it reads a zip that another library wrote at level %i",
  async (level) => {
    const opened = await loadAsOnAPhone().openZip(
      picked(zipSync({ 'diary.json': json, 'photos/a.jpg': bytes }, { level })),
    );
    expect([opened.json, await opened.readPhoto('a.jpg')]).toEqual([json, bytes]);
  },
);

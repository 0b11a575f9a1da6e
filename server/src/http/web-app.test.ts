import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { startTestServer, temporaryFolder } from '../testing/test-server.ts';

const SCRIPT = 'main-0123456789abcdef0123456789abcdef.js';
const AS_PAGE = { headers: { accept: 'text/html' } };

function serveBuild(environment = {}) {
  const parent = temporaryFolder();
  const webFolder = join(parent, 'web');
  mkdirSync(webFolder);
  const files = {
    'index.html': '<title>Diary</title>',
    'sw.js': 'precache([{url:"index.html",revision:"abc"}])',
    [SCRIPT]: 'start()',
    [`${SCRIPT}.br`]: brotliCompressSync('start()'),
    '../outside.txt': 'private',
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webFolder, name), content);
  return startTestServer(environment, { webFolder });
}

describe('the web app', () => {
  it('keeps hashed files for ever, compressed, and has the rest checked each time', async () => {
    const { url } = await serveBuild();
    const script = await fetch(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } });
    expect(await script.text()).toBe('start()');
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
    for (const path of ['/', '/sw.js'])
      expect((await fetch(url + path)).headers.get('cache-control')).toBe('no-cache');
  });

  it('opens at any screen’s address without the token, but invents no missing file', async () => {
    const { app, url } = await serveBuild({ TOKEN: 'a-token-of-enough-length' });
    for (const path of ['/', '/history', '/pair?url=http://10.0.0.1'])
      expect(await (await fetch(url + path, AS_PAGE)).text()).toContain('Diary');
    for (const path of ['/gone.js', '/v1/other']) expect((await fetch(url + path, AS_PAGE)).status).toBe(404);
    expect((await app.inject('/..%2foutside.txt')).body).not.toContain('private');
  });

  it('has an installed app fetch its page again when the policy changes', async () => {
    const workerWith = async (environment) =>
      (await fetch(`${(await serveBuild(environment)).url}/sw.js`)).text();
    const before = await workerWith({});
    expect(await workerWith({})).toBe(before);
    expect(await workerWith({ OTHER_SERVERS: 'https://food.example.org' })).not.toBe(before);
  });

  it('may connect only to itself, the listed servers and Open Food Facts', async () => {
    const { url } = await serveBuild({ OTHER_SERVERS: 'https://food.example.org' });
    const policy = (await fetch(url)).headers.get('content-security-policy').split(';');
    expect(policy).toContain(
      "connect-src 'self' blob: data: https://world.openfoodfacts.org https://food.example.org",
    );
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
  });
});

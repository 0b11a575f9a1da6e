import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { errorReplySchema, recognitionResultSchema } from '@tracker/core/recognition/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { completion, startMockChatServer } from '../recognition/vlm/testing/mock-chat-server.ts';
import { plainImage, post, requestFor, startTestServer, temporaryFolder } from '../testing/test-server.ts';

const until = (check) => vi.waitFor(check, { timeout: 60_000, interval: 5 });

async function refusalOf(pending) {
  const response = await pending;
  const { code } = errorReplySchema.strict().parse(await response.json());
  return `${response.status} ${code}`;
}

/** Holds the one worker on a photo until `release` is called. */
async function occupy({ send, pool }) {
  const gate = join(temporaryFolder(), 'open');
  const reply = send({ hint: `wait-for ${gate}` });
  await until(() => expect(pool.load.running).toBe(1));
  return { reply, release: () => writeFileSync(gate, '') };
}

function captureLog() {
  const spy = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.join('\n');
}

describe('POST /v1/recognize', () => {
  it('answers by the contract, for plain, wrapped, URL-safe and data-URI base64 alike', async () => {
    const { send, photo } = await startTestServer();
    const base64 = photo.toString('base64');
    for (const imageBase64 of [
      base64,
      base64.replace(/.{76}/g, '$&\r\n'),
      photo.toString('base64url'),
      `data:image/jpeg;base64,${base64}`,
    ]) {
      const response = await send({ imageBase64 });
      expect(recognitionResultSchema.parse(await response.json()).name).toBe('64x48');
      expect(response.headers.get('cache-control')).toBe('no-store');
    }
  });

  it('refuses bad requests with a code and a sentence', async () => {
    const { send, url, photo } = await startTestServer({ MAX_MEGAPIXELS: '1' });
    const sendFile = (bytes) => refusalOf(post(url, requestFor(bytes)));

    expect(await refusalOf(post(url, '{"imageBase64":'))).toBe('400 invalid-request');
    expect(await refusalOf(post(url, ''))).toBe('400 invalid-request');
    expect(await refusalOf(post(url, '['.repeat(100_000) + ']'.repeat(100_000)))).toBe('400 invalid-request');
    expect(await refusalOf(send({ imageBase64: '<not base64>' }))).toBe('400 invalid-request');
    expect(await refusalOf(send({ hint: 'x'.repeat(201) }))).toBe('400 invalid-request');
    expect(await refusalOf(send({}, { headers: { 'content-type': 'text/plain' } }))).toBe(
      '415 unsupported-type',
    );
    expect(await sendFile(Buffer.from('%PDF-1.7'))).toBe('415 unsupported-image');
    expect(await sendFile(photo.subarray(0, 200))).toBe('400 damaged-image');
    expect(await sendFile(await plainImage(1001, 1000).png().toBuffer())).toBe('413 too-large');
    expect(await refusalOf(fetch(`${url}/v1/nothing`))).toBe('404 not-found');
    expect(await refusalOf(fetch(`${url}/%zz`))).toBe('400 invalid-request');
    expect((await (await send({ eatenAt: 'noon' })).json()).message).toContain('eatenAt');
  });

  it.each([
    ['a stated length', (length) => ({ 'content-length': length })],
    ['chunks', () => ({})],
    ['a connection that closes afterwards', (length) => ({ 'content-length': length, connection: 'close' })],
  ])('lets the sender of an oversized upload read the refusal, with %s', async (_, headersFor) => {
    const { url, send } = await startTestServer({ MAX_PHOTO_MB: '1' });
    const body = requestFor(Buffer.alloc(15e6));
    const response = await new Promise((resolve, reject) => {
      const headers = { 'content-type': 'application/json', ...headersFor(body.length) };
      const upload = request(`${url}/v1/recognize`, { method: 'POST', headers }, resolve).on('error', reject);
      upload.write(body);
      upload.end();
    });
    expect(response.statusCode).toBe(413);
    expect(await json(response)).toEqual({ code: 'too-large', message: expect.stringContaining('1 MB') });
    expect((await send()).status).toBe(200);
  });

  it('keeps the two good items of three, and never sends an invalid reply', async () => {
    captureLog();
    const { send } = await startTestServer();
    const { items } = await (await send({ hint: 'odd' })).json();
    expect(items.map((item) => [item.name, ...item.alternatives.map(({ name }) => name)])).toEqual([
      ['Rice'],
      ['Egg', 'Tofu'],
    ]);
    expect(await refusalOf(send({ hint: 'junk' }))).toBe('503 unavailable');
  });

  it('is 503 with Retry-After until the models have loaded', async () => {
    const { send, url } = await startTestServer({}, { currentEngine: () => undefined });
    expect(await refusalOf(fetch(`${url}/health`))).toBe('503 starting');
    expect((await send()).headers.get('retry-after')).toBe('5');
  });
});

describe('with VLM_URL', () => {
  it('puts the second engine around the workers', async () => {
    const model = await startMockChatServer(() => completion('{"items":[{"name":"banana","grams":120}]}'));
    const { send } = await startTestServer({ VLM_URL: model.url, VLM_TIMEOUT_MS: '100000' });
    const { items } = await (await send()).json();
    expect(items.map(({ name }) => name)).toEqual(['Banana']);
  });
});

describe('under load', () => {
  it('refuses past the queue at once, and answers everything it let in', async () => {
    const server = await startTestServer({ QUEUE: '2' });
    const { reply, release } = await occupy(server);
    const waiting = [server.send(), server.send()];
    await until(() => expect(server.pool.load.waiting).toBe(2));

    const refused = await server.send();
    expect(refused.headers.get('retry-after')).toBe('2');
    expect(await refusalOf(refused)).toBe('429 busy');
    expect((await fetch(`${server.url}/health`)).status).toBe(200);

    release();
    expect((await Promise.all([reply, ...waiting])).map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it('bounds the bytes of all waiting uploads together, and frees them afterwards', async () => {
    const server = await startTestServer({ MAX_PHOTO_MB: '1' });
    const { release } = await occupy(server);
    const sendLarge = () => post(server.url, requestFor(Buffer.concat([server.photo], 0.99e6)));
    const waiting = Array.from({ length: 4 }, sendLarge);
    await until(() => expect(server.pool.load.waiting).toBe(4));

    expect(await refusalOf(sendLarge())).toBe('429 busy');
    release();
    await Promise.all(waiting);
    expect((await sendLarge()).status).toBe(200);
  });

  it('drops a cancelled request from the queue unread, and logs nothing', async () => {
    const log = captureLog();
    const server = await startTestServer();
    const { release } = await occupy(server);
    const cancel = new AbortController();
    const cancelled = server.send({}, { signal: cancel.signal });
    await until(() => expect(server.pool.load.waiting).toBe(1));

    cancel.abort();
    await expect(cancelled).rejects.toThrow();
    await until(() => expect(server.pool.load.waiting).toBe(0));
    release();
    // The blank photo at the start was number 0, and the one that held the worker number 1.
    expect((await (await server.send()).json()).tags).toEqual(['photo 2']);
    expect(log()).toBe('');
  });

  it('keeps a worker whose photo is cancelled while it is being read', async () => {
    const { send, pool } = await startTestServer();
    const gate = join(temporaryFolder(), 'open');
    const cancel = new AbortController();
    const cancelled = send({ hint: `wait-for ${gate}` }, { signal: cancel.signal });
    await until(() => expect(pool.load.running).toBe(1));

    cancel.abort();
    await expect(cancelled).rejects.toThrow();
    writeFileSync(gate, '');
    expect((await (await send()).json()).tags).toEqual(['photo 2']);
  });

  it('replaces a crashed worker, and answers the photo that waited behind it', async () => {
    captureLog();
    const server = await startTestServer();
    const { release } = await occupy(server);
    const crashing = server.send({ hint: 'crash' });
    await until(() => expect(server.pool.load.waiting).toBe(1));
    const behind = server.send();
    await until(() => expect(server.pool.load.waiting).toBe(2));

    release();
    expect(await refusalOf(crashing)).toBe('503 unavailable');
    expect((await behind).status).toBe(200);
    expect(await (await fetch(`${server.url}/metrics`)).text()).toContain('tracker_workers_replaced_total 1');
  });

  it('answers the photos it has before it stops', async () => {
    const server = await startTestServer();
    const { reply, release } = await occupy(server);
    const waiting = server.send();
    await until(() => expect(server.pool.load.waiting).toBe(1));

    const closed = server.app.close();
    await until(() => expect(server.app.server.listening).toBe(false));
    release();
    expect([(await reply).status, (await waiting).status]).toEqual([200, 200]);
    await closed;
  });

  it('limits the rate of each forwarded client, but not of programs on this machine', async () => {
    const { send } = await startTestServer({ RATE_LIMIT: '2', TRUSTED_PROXIES: '127.0.0.1' });
    const from = (address) => send({}, { headers: { 'x-forwarded-for': address } });
    for (let count = 0; count < 2; count++) expect((await from('192.0.2.1')).status).toBe(200);

    const refused = await from('192.0.2.1');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await refusalOf(refused)).toBe('429 rate-limited');
    expect((await from('192.0.2.2')).status).toBe(200);
    for (let count = 0; count < 5; count++) expect((await send()).status).toBe(200);
  });

  it('does not let a client name its own address', async () => {
    const { send } = await startTestServer({ RATE_LIMIT: '1' });
    const from = (address) => send({}, { headers: { 'x-forwarded-for': address } });
    expect([(await from('192.0.2.1')).status, (await from('192.0.2.2')).status]).toEqual([200, 429]);
  });
});

describe('access', () => {
  const TOKEN = 'a-token-of-enough-length';

  it('needs the token for everything but the health check and the description', async () => {
    const { send, url } = await startTestServer({ TOKEN });
    const headers = { authorization: `Bearer ${TOKEN}` };
    expect(await refusalOf(send())).toBe('401 unauthorized');
    expect(await refusalOf(send({}, { headers: { authorization: `Bearer ${TOKEN}x` } }))).toBe(
      '401 unauthorized',
    );
    expect((await send({}, { headers })).status).toBe(200);
    for (const path of ['/v1/status', '/metrics']) {
      expect(await refusalOf(fetch(url + path))).toBe('401 unauthorized');
      expect((await fetch(url + path, { headers })).status).toBe(200);
    }
    for (const path of ['/health', '/openapi.json']) expect((await fetch(url + path)).status).toBe(200);
  });

  it('refuses other origins and foreign Host headers, and lets a listed origin in', async () => {
    const { app, send, url } = await startTestServer({ ALLOWED_ORIGINS: 'https://diary.example/' });
    const from = (origin) => send({}, { headers: { origin } });
    expect(await refusalOf(from('https://other.example'))).toBe('403 forbidden');
    expect((await from(url)).status).toBe(200);
    expect((await from('https://diary.example')).headers.get('access-control-allow-origin')).toBe(
      'https://diary.example',
    );
    expect((await app.inject({ url: '/health', headers: { host: 'other.example' } })).statusCode).toBe(403);

    const preflight = await app.inject({
      method: 'OPTIONS',
      url: '/v1/recognize',
      headers: { origin: 'https://diary.example', 'access-control-request-method': 'POST' },
    });
    expect(preflight.statusCode).toBe(204);
  });
});

describe('what the server tells about itself', () => {
  it('puts nothing of a request or a result in its log or metrics', async () => {
    const log = captureLog();
    const { send, url } = await startTestServer();
    await send({ hint: 'private-words', locale: 'xx-SECRET' });
    await send({ hint: 'throw private-words' });

    const metrics = await (await fetch(`${url}/metrics`)).text();
    expect(metrics).toContain('tracker_recognize_seconds_count{status="200"} 1');
    expect(metrics).toContain('tracker_recognize_seconds_count{status="503"} 1');
    expect(log()).toContain('A request failed');
    expect(metrics + log()).not.toMatch(/private-words|SECRET|Rice|127\.0\.0\.1/);
  });

  it('describes the contract in OpenAPI', async () => {
    const { url } = await startTestServer();
    const { paths } = await (await fetch(`${url}/openapi.json`)).json();
    const { requestBody, responses } = paths['/v1/recognize'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual([
      'imageBase64',
      'eatenAt',
      'locale',
    ]);
    expect(Object.keys(responses)).toEqual(['200', '400', '401', '403', '413', '415', '429', '503']);
  });
});

import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pRetry, { AbortError } from 'p-retry';
import { lock } from 'proper-lockfile';

export const DEFAULT_MODEL_FOLDER = join(homedir(), '.cache', 'ai-food-water-tracker', 'models');
export const DEFAULT_HUB_URL = 'https://huggingface.co';

/** One file on a model hub, or a run of bytes inside one, pinned by revision and checksum. */
export interface ModelFile {
  repo: string;
  revision: string;
  path: string;
  /** The first byte wanted, when only part of the hub's file is. */
  offset?: number;
  bytes: number;
  sha256: string;
  /** Where it is kept, relative to the model folder. */
  saveAs: string;
}

export interface DownloadOptions {
  folder: string;
  hubUrl?: string;
  onProgress?: (file: ModelFile, receivedBytes: number) => void;
  signal?: AbortSignal;
  /** How long a connection may stay silent before it is opened again. */
  stallMs?: number;
}

class ChecksumError extends Error {}

/** Afterwards every file is in the folder and matches its checksum. A file never appears there half written. */
export async function ensureModelFiles(files: readonly ModelFile[], options: DownloadOptions) {
  for (const file of files) await ensureModelFile(file, options);
}

async function ensureModelFile(file: ModelFile, options: DownloadOptions) {
  const target = join(options.folder, file.saveAs);
  if (await isIntact(target, file)) return;

  try {
    await mkdir(dirname(target), { recursive: true });
    const release = await waitForLock(target, options.signal);
    try {
      if (!(await isIntact(target, file))) await replace(file, target, options);
    } finally {
      await release().catch(() => undefined);
    }
  } catch (cause) {
    throw new Error(`Could not download ${urlOf(file, options)} to ${target}: ${reasonOf(cause)}`, { cause });
  }
}

/** Replicas share a folder: one downloads while the others wait, and the lock of a killed one goes stale. */
const waitForLock = (target: string, signal?: AbortSignal) =>
  // A laptop that slept loses its lock, which is no reason to stop: the checksum still guards the result.
  pRetry(() => lock(target, { realpath: false, onCompromised: () => undefined }), {
    shouldRetry: ({ error }) => 'code' in error && error.code === 'ELOCKED',
    retries: Infinity,
    minTimeout: 250,
    factor: 1,
    signal,
  });

async function replace(file: ModelFile, target: string, options: DownloadOptions) {
  await rm(target, { force: true });
  let mismatches = 0;
  await pRetry(() => download(file, target, options), {
    // A damaged part file earns one fresh download; a hub with other bytes would only send them again.
    shouldRetry: ({ error }) => !(error instanceof ChecksumError) || ++mismatches < 2,
    retries: 4,
    minTimeout: 250,
    signal: options.signal,
  });
}

async function download(file: ModelFile, target: string, options: DownloadOptions) {
  const partial = `${target}.${file.sha256.slice(0, 8)}.part`;
  // A connection that broke after bringing something is simply continued; only fruitless ones use up retries.
  for (let have = await sizeOf(partial); have < file.bytes;) {
    const failure = await appendRest(file, partial, have, options).catch((error: unknown) => error);
    const before = have;
    have = await sizeOf(partial);
    if (have === before) throw failure ?? new Error('the hub sent nothing');
  }
  if (!(await isIntact(partial, file))) {
    await rm(partial);
    throw new ChecksumError('its checksum is not the pinned one');
  }
  await rename(partial, target);
}

async function appendRest(file: ModelFile, partial: string, have: number, options: DownloadOptions) {
  const stalled = new AbortController();
  const watchdog = setTimeout(
    () => stalled.abort(new Error('the hub went silent')),
    options.stallMs ?? 60_000,
  );
  const signal = AbortSignal.any([stalled.signal, ...(options.signal ? [options.signal] : [])]);
  try {
    const body = await openRange(file, have, { ...options, signal });
    await pipeline(
      async function* () {
        for await (const chunk of body) {
          watchdog.refresh();
          yield chunk;
          have += chunk.length;
          options.onProgress?.(file, Math.min(have, file.bytes));
          if (have > file.bytes) return;
        }
      },
      createWriteStream(partial, { flags: 'a' }),
    );
  } finally {
    clearTimeout(watchdog);
  }
}

async function openRange(file: ModelFile, have: number, options: DownloadOptions) {
  const { offset = 0, bytes } = file;
  const response = await fetch(urlOf(file, options), {
    headers: { range: `bytes=${offset + have}-${offset + bytes - 1}` },
    signal: options.signal,
  });
  const { status, body } = response;
  if (body && (status === 206 || (status === 200 && offset + have === 0))) return body;

  await body?.cancel();
  if (status === 429 || status >= 500) throw new Error(`the hub answered ${status}`);
  throw new AbortError(response.ok ? 'the hub does not serve byte ranges' : `the hub answered ${status}`);
}

async function isIntact(path: string, file: ModelFile) {
  if ((await sizeOf(path)) !== file.bytes) return false;
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk as Buffer);
  return hash.digest('hex') === file.sha256;
}

const sizeOf = (path: string) =>
  stat(path).then(
    ({ size }) => size,
    () => 0,
  );

const urlOf = ({ repo, revision, path }: ModelFile, { hubUrl = DEFAULT_HUB_URL }: DownloadOptions) =>
  `${hubUrl.replace(/\/$/, '')}/${repo}/resolve/${revision}/${path}`;

/** `fetch` only says "fetch failed"; the reason is in its cause. */
const reasonOf = (error: unknown): string =>
  error instanceof Error ? (error.cause ? reasonOf(error.cause) : error.message) : String(error);

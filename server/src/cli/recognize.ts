import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { MAX_HINT_LENGTH } from '@tracker/core/recognition/contract';
import { toTimestamp } from '@tracker/core/time/local-time';
import { tooLarge } from '../http/upload-limits.ts';
import { log, messageOf } from '../log.ts';
import { fetchOptionalModels, fetchRequiredModels } from '../models/fetch-models.ts';
import { readSettings } from '../settings.ts';
import { startEngine } from '../workers/engine.ts';
import { describeResult } from './describe-result.ts';

const OPTIONAL_MODEL_WAIT_MS = 120_000;

/** A photo that cannot be read is reported on stderr, the others go on, and the exit code is 1. */
export async function recognize(args: string[]) {
  const { values: flags, positionals: paths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      hint: { type: 'string' },
      locale: { type: 'string', default: 'en' },
    },
  });
  if (paths.length === 0) throw new Error('Name at least one photo: recognize PHOTO... [--json]');
  if ((flags.hint?.length ?? 0) > MAX_HINT_LENGTH)
    throw new Error(`--hint may have at most ${MAX_HINT_LENGTH} characters.`);

  const settings = readSettings({ ...process.env, WORKERS: '1' });
  await Promise.all([
    fetchRequiredModels(settings),
    fetchOptionalModels(settings, AbortSignal.timeout(OPTIONAL_MODEL_WAIT_MS)),
  ]);
  const engine = await startEngine(settings);
  const context = { eatenAt: toTimestamp(new Date()), locale: flags.locale, hint: flags.hint };

  for (const path of paths) {
    try {
      const result = await engine.recognize(await readPhoto(path, settings.MAX_PHOTO_MB), context);
      console.log(flags.json ? JSON.stringify(result) : `${path}: ${describeResult(result)}`);
    } catch (error) {
      log(`${path}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
  await engine.pool.close();
}

async function readPhoto(path: string, maxPhotoMb: number) {
  const file = await stat(path).catch(() => undefined);
  if (!file) throw new Error('There is no such file.');
  if (file.isDirectory()) throw new Error('This is a folder. Name the photos in it.');
  if (file.size > maxPhotoMb * 1e6) throw tooLarge(maxPhotoMb);
  return readFile(path);
}

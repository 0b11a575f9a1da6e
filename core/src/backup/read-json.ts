import { z } from 'zod';
import { timestampSchema } from '../time/local-time.ts';
import { BackupError } from './backup-error.ts';
import { checkContents } from './check-contents.ts';
import { countRecords } from './contents.ts';
import { FORMAT_VERSION, migrate } from './migrations.ts';
import { APP_MARK } from './write-json.ts';

/** Ten years of diary take about a sixth of this. */
export const MAX_JSON_BYTES = 200 * 1024 * 1024;

const headerSchema = z.looseObject({
  app: z.literal(APP_MARK),
  version: z.int().positive(),
  exportedAt: timestampSchema.optional().catch(undefined),
});

function decode(bytes: Uint8Array) {
  try {
    // As a stream, so that a file cut in the middle of a character counts as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new BackupError('not-utf8', { cause });
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError('empty');
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError(text.includes(APP_MARK) ? 'cut-off' : 'not-a-backup', { cause });
  }
}

/** Checks the whole export and brings it to today's format, or throws a `BackupError`. */
export function readJson(bytes: Uint8Array) {
  const raw = headerSchema.safeParse(parseJson(decode(bytes))).data;
  if (!raw) throw new BackupError('not-a-backup');
  if (raw.version > FORMAT_VERSION) throw new BackupError('newer');
  const contents = checkContents(migrate(raw, raw.version));
  if (countRecords(contents) === 0) throw new BackupError('no-records');
  return { contents, exportedAt: raw.exportedAt };
}

import { z } from 'zod';
import { settingsSchema } from '../settings/settings.ts';
import { BackupError } from './backup-error.ts';
import { type DiaryContents, listsOf, RECORD_SCHEMAS, type RecordKind, type Records } from './contents.ts';
import type { RawContents } from './migrations.ts';

/** A bare file name, so that a path from a file can never lead out of the photo store. */
const PHOTO_NAME = /^\w[\w-]{0,99}\.\w{1,5}$/;
const photoOwnerSchema = z.object({ photoPath: z.string().regex(PHOTO_NAME).optional() });

function parseRecord<K extends RecordKind>(kind: K, value: unknown) {
  const record = RECORD_SCHEMAS[kind].safeParse(value) as z.ZodSafeParseResult<Records[K]>;
  const photo = photoOwnerSchema.safeParse(value);
  return photo.success ? record : (photo as z.ZodSafeParseError<never>);
}

function accepted<T>(result: z.ZodSafeParseResult<T>, ...path: PropertyKey[]): T {
  if (result.success) return result.data;
  const place = z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]);
  throw new BackupError('invalid', { place, cause: result.error });
}

const listSchema = z.array(z.unknown());

/** All of it, or an error at the first fault. */
export const checkContents = (raw: RawContents): DiaryContents => ({
  ...listsOf((kind) =>
    accepted(listSchema.safeParse(raw[kind]), kind).map((value, at) =>
      accepted(parseRecord(kind, value), kind, at),
    ),
  ),
  settings: accepted(settingsSchema.optional().safeParse(raw.settings), 'settings'),
});

/** Whatever is sound, for what was rescued from a damaged database. */
export const soundContents = (raw: RawContents): DiaryContents => ({
  ...listsOf((kind) =>
    (listSchema.safeParse(raw[kind]).data ?? []).flatMap((value) => parseRecord(kind, value).data ?? []),
  ),
  settings: settingsSchema.safeParse(raw.settings).data,
});

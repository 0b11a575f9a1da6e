import { BackupError } from '@tracker/core/backup/backup-error';
import { type DiaryContents, photoPathsOf } from '@tracker/core/backup/contents';
import { MAX_JSON_BYTES, readJson } from '@tracker/core/backup/read-json';
import { localDateOf } from '@tracker/core/time/local-time';
import type { PickedFile } from '../../platform/file-types';
import type { Progress } from './export';

/** A backup that has been checked from end to end. */
export interface Backup {
  contents: DiaryContents;
  madeOn?: string;
  /** The paths of the photos that it holds intact. */
  photos: string[];
  readPhoto(path: string): Promise<Uint8Array | undefined>;
}

export const withoutPhotos = (contents: DiaryContents, madeOn?: string): Backup => ({
  contents,
  madeOn,
  photos: [],
  readPhoto: async () => undefined,
});

function fromJson(bytes: Uint8Array) {
  const { contents, exportedAt } = readJson(bytes);
  return withoutPhotos(contents, exportedAt && localDateOf(exportedAt));
}

/** A damaged photo costs that photo, not the diary. */
async function fromZip(file: PickedFile, onProgress: Progress): Promise<Backup> {
  const { json, readPhoto } = await (await import('./zip')).openZip(file);
  const backup = fromJson(json);
  const named = photoPathsOf(backup.contents);
  const photos = [];
  for (const [at, path] of named.entries()) {
    onProgress(at / named.length);
    if (await readPhoto(path)) photos.push(path);
  }
  return { ...backup, photos, readPhoto };
}

/** Goes by what is in the file, not by its name. Rejects with a `BackupError`, and never touches the diary. */
export async function readBackup(file: PickedFile, onProgress: Progress = () => {}): Promise<Backup> {
  if (file.size === 0) throw new BackupError('empty');
  if (String.fromCharCode(...(await file.read(0, Math.min(2, file.size)))) === 'PK')
    return fromZip(file, onProgress);
  if (file.size > MAX_JSON_BYTES) throw new BackupError('too-large');
  return fromJson(await file.read(0, file.size));
}

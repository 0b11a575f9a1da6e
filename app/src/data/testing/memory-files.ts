import type { OutgoingFile, PickedFile } from '../../platform/file-types';
import type { Diary } from '../diary';
import { readBackup } from '../backup/read-backup';
import { restoreBackup } from '../backup/restore';
import { readContents } from '../upkeep/contents';

export async function bytesOf(file: OutgoingFile) {
  const chunks: Uint8Array[] = [];
  await file.produce(async (chunk) => void chunks.push(chunk));
  return new Uint8Array(Buffer.concat(chunks));
}

export const textOf = async (file: OutgoingFile) => Buffer.from(await bytesOf(file)).toString();

export function picked(content: Uint8Array | string): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'backup',
    size: bytes.length,
    read: async (start, length) => bytes.slice(start, start + length),
  };
}

export const restoreFrom = async (diary: Diary, content: Uint8Array | string) =>
  restoreBackup(diary, await readBackup(picked(content)));

/** Straight from SQLite, past every cache. */
export const storedIn = (diary: Diary) => readContents(diary.vault.ledger);

import { photoPathsOf } from '@tracker/core/backup/contents';
import { writeCsv } from '@tracker/core/backup/write-csv';
import { writeJson } from '@tracker/core/backup/write-json';
import { toLocalDate, toTimestamp } from '@tracker/core/time/local-time';
import type { OutgoingFile, WriteChunk } from '../../platform/file-types';
import type { Diary } from '../diary';
import { readContents } from '../upkeep/contents';

/** From 0 to 1. */
export type Progress = (share: number) => void;

const contentsOf = ({ vault: { ledger } }: Diary) => ledger.transact(() => readContents(ledger));
const fileName = (diary: Diary, extension: string) => `food-diary-${toLocalDate(diary.now())}.${extension}`;

function* encoded(pieces: Iterable<string>) {
  const encoder = new TextEncoder();
  for (const piece of pieces) yield encoder.encode(piece);
}

async function writeText(write: WriteChunk, pieces: Iterable<string>) {
  for (const chunk of encoded(pieces)) await write(chunk);
}

export const jsonExport = (diary: Diary): OutgoingFile => ({
  name: fileName(diary, 'json'),
  mimeType: 'application/json',
  produce: async (write) => writeText(write, writeJson(await contentsOf(diary), toTimestamp(diary.now()))),
});

export const csvExport = (diary: Diary, decimalMark: '.' | ','): OutgoingFile => ({
  name: fileName(diary, 'csv'),
  mimeType: 'text/csv',
  produce: async (write) => writeText(write, writeCsv(await contentsOf(diary), decimalMark)),
});

async function* photosOf(diary: Diary, paths: string[], onProgress: Progress) {
  for (const [at, path] of paths.entries()) {
    onProgress(at / paths.length);
    const bytes = await diary.photos.read(path);
    if (bytes) yield { path, bytes };
  }
}

/** Holds one photo at a time. */
export const zipBackup = (diary: Diary, onProgress: Progress = () => {}): OutgoingFile => ({
  name: fileName(diary, 'zip'),
  mimeType: 'application/zip',
  produce: (write) =>
    diary.vault.chore(async () => {
      const [{ writeZip }, contents] = await Promise.all([import('./zip'), contentsOf(diary)]);
      const json = encoded(writeJson(contents, toTimestamp(diary.now())));
      await writeZip(write, json, photosOf(diary, photoPathsOf(contents), onProgress));
    }),
});

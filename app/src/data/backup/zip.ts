import { BackupError } from '@tracker/core/backup/backup-error';
import { MAX_JSON_BYTES } from '@tracker/core/backup/read-json';
import {
  type FileEntry,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import type { PickedFile, WriteChunk } from '../../platform/file-types';

// zip.js rather than fflate: ten years of photos can pass 4 GB, which needs Zip64, and it verifies checksums.

const DIARY_FILE = 'diary.json';
const PHOTO_FOLDER = 'photos/';
/** The app's own photos take under one. */
const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

export async function writeZip(
  write: WriteChunk,
  json: Iterator<Uint8Array>,
  photos: AsyncIterable<{ path: string; bytes: Uint8Array }>,
) {
  // Stored as they are: JPEGs do not shrink, and a phone would do the deflating in JavaScript.
  const zip = new ZipWriter(new WritableStream({ write }), { level: 0, useWebWorkers: false });
  const text = new ReadableStream<Uint8Array>({
    pull(controller) {
      const piece = json.next();
      if (piece.done) controller.close();
      else controller.enqueue(piece.value);
    },
  });
  await zip.add(DIARY_FILE, text, { zip64: false });
  for await (const { path, bytes } of photos) await zip.add(PHOTO_FOLDER + path, new Uint8ArrayReader(bytes));
  await zip.close();
}

class PickedFileReader extends Reader<PickedFile> {
  private readonly file: PickedFile;

  constructor(file: PickedFile) {
    super(file);
    this.file = file;
    this.size = file.size;
  }

  override readUint8Array(start: number, length: number) {
    return this.file.read(start, Math.min(length, this.size - start));
  }
}

function refuseAsDamaged(cause: unknown): never {
  throw new BackupError('damaged-zip', { cause });
}

const bytesOf = (entry: FileEntry) =>
  entry.getData(new Uint8ArrayWriter(), { checkSignature: true, useWebWorkers: false });

/** Also reads a backup that was unpacked and zipped again, which puts it in a folder. */
export async function openZip(file: PickedFile) {
  const entries = await new ZipReader(new PickedFileReader(file)).getEntries().catch(refuseAsDamaged);
  const files = new Map(
    entries.flatMap((entry) => (entry.directory ? [] : [[entry.filename, entry] as const])),
  );
  const diary = [...files.values()].find(({ filename }) => `/${filename}`.endsWith(`/${DIARY_FILE}`));
  if (!diary) throw new BackupError('not-a-backup');
  if (diary.uncompressedSize > MAX_JSON_BYTES) throw new BackupError('too-large');
  const photoFolder = diary.filename.slice(0, -DIARY_FILE.length) + PHOTO_FOLDER;

  return {
    json: await bytesOf(diary).catch(refuseAsDamaged),
    /** `undefined` for a photo that is absent or fails its checksum. */
    async readPhoto(path: string) {
      const entry = files.get(photoFolder + path);
      return entry && entry.uncompressedSize <= MAX_PHOTO_BYTES
        ? bytesOf(entry).catch(() => undefined)
        : undefined;
    },
  };
}

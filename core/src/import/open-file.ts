import { type Unzipped, unzipSync } from 'fflate';
import { csvTable } from './csv-table.ts';
import { ImportError } from './problems.ts';
import type { Table } from './table.ts';

const MB = 1024 * 1024;
/** Ten years of Cronometer's widest export are about 25 MB; a zip may also carry photos, which are not read. */
export const MAX_FILE_MB = 200;
export const MAX_FILE_BYTES = MAX_FILE_MB * MB;
const MAX_CSV_OR_JSON_MB = 100;
const MAX_ZIP_ENTRIES = 20_000;

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface JsonFile {
  name: string;
  json: unknown;
}

export type Source = Table | JsonFile;

/** The tables and JSON in a file, told apart by content. It need not be opened again when an answer changes. */
export async function openFile({ name, bytes }: PickedFile): Promise<Source[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('tooLarge', MAX_FILE_MB);
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0) < 9;
  if (!isZip) return openText({ name, bytes });

  const entries = unzip(bytes, /\.(csv|json|xml|rels)$/i);
  // Few imports are workbooks, so their reader stays out of the app's first download.
  if ('xl/workbook.xml' in entries) return (await import('./workbook-tables.ts')).workbookTables(entries);
  return Object.entries(entries)
    .filter(([path, content]) => /\.(csv|json)$/i.test(path) && content.length > 8)
    .flatMap(([path, content]) => openText({ name: path, bytes: content }));
}

/** fflate never inflates past an entry's stated size, so adding those up bounds the memory. */
function unzip(bytes: Uint8Array, wanted: RegExp): Unzipped {
  let count = 0;
  let size = 0;
  try {
    return unzipSync(bytes, {
      filter: (entry) => {
        if (++count > MAX_ZIP_ENTRIES) throw new ImportError('tooManyFiles', MAX_ZIP_ENTRIES);
        // macOS adds a hidden "._" twin of each file.
        if (!wanted.test(entry.name) || /(^|\/)\._/.test(entry.name)) return false;
        size += Math.max(entry.originalSize, entry.size);
        if (size > MAX_FILE_BYTES) throw new ImportError('tooLarge', MAX_FILE_MB);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damagedZip');
  }
}

function openText({ name, bytes }: PickedFile): Source[] {
  if (bytes.length > MAX_CSV_OR_JSON_MB * MB) throw new ImportError('tooLarge', MAX_CSV_OR_JSON_MB);
  const text = orProblem('notUtf8', name, () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const first = /\S/.exec(text)?.[0];
  if (!first) throw new ImportError('empty');
  if (first === '{' || first === '[')
    return [{ name, json: orProblem<unknown>('damagedJson', name, () => JSON.parse(text)) }];
  const table = csvTable(name, text);
  return table ? [table] : [];
}

function orProblem<T>(problem: 'notUtf8' | 'damagedJson', name: string, read: () => T): T {
  try {
    return read();
  } catch {
    throw new ImportError(problem, name);
  }
}

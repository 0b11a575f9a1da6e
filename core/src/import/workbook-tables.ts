import { strFromU8, type Unzipped, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { ImportError } from './problems.ts';
import { type Table, tableOf } from './table.ts';

/** The reader fills in every cell up to the furthest one, so a stray cell far out would exhaust memory. */
const FAR_CELL = /\sr=["'](?:[A-Z]{3}|[A-Z]*(?:[2-9]\d{5}|\d{7}))/;

const SHEET = /worksheets\/[^/]+$/;

function checkSheet(xml: string) {
  if (FAR_CELL.test(xml)) throw new ImportError('farCell');
  // The reader can fail on this in a promise that nobody awaits.
  if (!/<(\w+:)?sheetData[\s/>]/.test(xml)) throw new ImportError('damagedZip');
}

function textOf(cell: unknown) {
  // Times are fractions of a day, which can fall a millisecond short of the minute.
  if (cell instanceof Date) return new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON() ?? '';
  return String(cell ?? '');
}

export async function workbookTables(parts: Unzipped): Promise<Table[]> {
  for (const [path, xml] of Object.entries(parts)) if (SHEET.test(path)) checkSheet(strFromU8(xml));
  // Handed compressed parts, the reader would inflate them without limit and in a Worker, which Hermes lacks.
  const stored = zipSync(parts, { level: 0 }).buffer;
  try {
    const sheets = await readWorkbook(stored);
    return sheets.flatMap(
      ({ sheet, data }) =>
        tableOf(
          sheet,
          data.map((cells) => cells.map(textOf)),
        ) ?? [],
    );
  } catch {
    throw new ImportError('damagedZip');
  }
}

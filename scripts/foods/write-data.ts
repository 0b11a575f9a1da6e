import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const DATA_FOLDER = join(import.meta.dirname, '..', '..', 'core', 'data');

/** One entry a line, so that a change shows as a small diff. */
export function writeData(name: string, data: object) {
  const [open, close, lines] = Array.isArray(data)
    ? ['[', ']', data.map((row) => JSON.stringify(row))]
    : ['{', '}', Object.entries(data).map((entry) => entry.map((part) => JSON.stringify(part)).join(':'))];
  return writeFile(join(DATA_FOLDER, name), `${open}\n${lines.join(',\n')}\n${close}\n`);
}

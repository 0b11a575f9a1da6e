import type { DecimalMark } from '../text/decimal.ts';
import { readDate } from './dates.ts';
import { type Entry, type Placed, skipped } from './entry.ts';
import type { Layout, TableContext } from './layout.ts';
import { decimalMarkIn, readNumber } from './numbers.ts';
import type { Ask } from './questions.ts';
import { Row, UnreadableNumber } from './row.ts';
import type { Table } from './table.ts';

function remembered<T>(compute: (key: string) => T) {
  const known = new Map<string, T>();
  return (key: string) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as T;
  };
}

export const cellsOf = (table: Table, column: string) =>
  table.rows.map((cells) => cells[table.columns.get(column) ?? -1]?.trim() ?? '');

function numberParser(table: Table, ask: Ask) {
  // Where the numbers themselves do not tell, a workbook or a comma-separated file uses the point.
  const implied = (table.separator ?? ',') === ',' ? '.' : undefined;
  let mark: DecimalMark | undefined;
  const markFor = (example: string) =>
    (mark ??= decimalMarkIn(table.rows) ?? implied ?? (ask('decimalMark', example) === 'comma' ? ',' : '.'));
  return (text: string) => readNumber(text, markFor);
}

const isFilled = (cell: string) => cell.trim() !== '';

/** An unquoted separator shifts every later cell, and a file that was cut off ends in a short row. */
function isMisshapen({ rows, width }: Table, at: number) {
  const cells = rows[at]!;
  const isCutOff = at === rows.length - 1 && cells.length < width && (rows[at - 1]?.length ?? 0) >= width;
  return isCutOff || cells.slice(width).some(isFilled);
}

function readRow(layout: Layout, row: Row, context: TableContext): Entry[] {
  try {
    return [layout.read(row, context)].flat().filter((entry) => entry !== undefined);
  } catch (error) {
    if (error instanceof UnreadableNumber) return [skipped('number', error.message)];
    throw error;
  }
}

export function readTable(table: Table, layout: Layout, dayFirst: boolean, ask: Ask): Placed[] {
  const dates = cellsOf(table, 'date');
  const dateOf = remembered((text) => readDate(text, dayFirst));
  const shared = { columns: table.columns, parseNumber: numberParser(table, ask) };
  const largest = remembered((column) =>
    cellsOf(table, column).reduce((most, cell) => Math.max(most, shared.parseNumber(cell) ?? 0), 0),
  );

  function entriesAt(cells: string[], at: number): Entry[] {
    if (!cells.some(isFilled)) return [];
    if (isMisshapen(table, at)) return [skipped('columns')];
    const date = dateOf(dates[at]!);
    return date
      ? readRow(layout, new Row(date, cells, shared), { largest, ask })
      : [skipped('date', dates[at])];
  }
  return table.rows.flatMap((cells, at) =>
    entriesAt(cells, at).map((entry) => Object.assign(entry, { row: table.firstRow + at })),
  );
}

import Papa from 'papaparse';
import { ImportError } from './problems.ts';
import { HEADER_SEARCH_ROWS, headerRowIn, type Table, tableOf } from './table.ts';

const SEPARATORS = [',', ';', '\t'];
const MAX_ROWS = 500_000;
const HEADER_SEARCH_CHARACTERS = 50_000;

export function csvTable(name: string, written: string): Table | undefined {
  // Papa Parse expects one kind of line end, and an opening quote right after the separator.
  const text = written.replace(/\r\n?/g, '\n').replace(/([,;\t]) "(?![,;\t\n])/g, '$1"');
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  // Title rows and decimal commas mislead a guess from counts; the right separator is the one that gives a header.
  const delimiter = SEPARATORS.find(
    (delimiter) =>
      headerRowIn(Papa.parse<string[]>(top, { delimiter, preview: HEADER_SEARCH_ROWS }).data) >= 0,
  );
  if (!delimiter) return undefined;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_ROWS + 1 });
  if (data.length > MAX_ROWS) throw new ImportError('tooManyRows', MAX_ROWS);
  const quote = errors.find(({ type }) => type === 'Quotes');
  if (quote) throw new ImportError('openQuote', (quote.row ?? 0) + 1);
  return tableOf(name, data, delimiter);
}

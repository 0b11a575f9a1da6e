import { normalizeName } from '../text/normalize.ts';

/** A CSV file or one sheet of a workbook, from its header down. */
export interface Table {
  name: string;
  /** Positions by column name, in the form of `normalizeName`: "Fat (g)" is `fat g`. */
  columns: ReadonlyMap<string, number>;
  width: number;
  rows: string[][];
  /** The number that a spreadsheet shows beside the first of `rows`. */
  firstRow: number;
  /** Absent in a workbook. */
  separator?: string;
}

/** Waistline translates its headers. */
const TRANSLATED: [string, RegExp][] = [
  ['date', /^(day|date time|datum|fecha|data|dato|дата|日期|日付)$/],
  ['calories kcal', /^(calori\S+|kalori\S+|калории|卡路里|热量) (kcal|ккал|千卡)$/],
  ['kilojoules kj', /^kilo\S+ kj$/],
  ['protein g', /^(prote\S+|eiweiss|eiwitten|белки|蛋白质) (g|г|克)$/],
  ['fat g', /^(fett|vet|grasas?|grassi|gorduras?|lipides|matieres grasses|жиры|脂肪) (g|г|克)$/],
  [
    'carbohydrates g',
    /^(kohlenhydrate|koolhydraten|glucides|carbo\S+|hidratos de carbono|углеводы|碳水化合物) (g|г|克)$/,
  ],
  ['weight kg', /^(gewicht|poids|peso|вес|体重) (kg|кг|千克)$/],
];

function columnName(header: string) {
  const name = normalizeName(header.slice(0, 100));
  return TRANSLATED.find(([, spellings]) => spellings.test(name))?.[0] ?? name;
}

/** How far down a header is looked for, below a title or export details. */
export const HEADER_SEARCH_ROWS = 20;
const MAX_COLUMNS = 700;

/** Every export has a date column, so the header is the first row that names one beside something else. */
export const headerRowIn = (rows: readonly string[][]) =>
  rows.slice(0, HEADER_SEARCH_ROWS).findIndex((cells) => {
    const names = cells.slice(0, MAX_COLUMNS).map(columnName);
    return names.includes('date') && names.some((name) => name !== 'date' && /^\D/.test(name));
  });

export function tableOf(name: string, rows: string[][], separator?: string): Table | undefined {
  const at = headerRowIn(rows);
  const header = rows[at]?.slice(0, MAX_COLUMNS);
  if (!header) return undefined;
  // Reversed, so that the first of two equal names wins.
  const columns = new Map(header.map((cell, position) => [columnName(cell), position] as const).reverse());
  return { name, columns, width: header.length, rows: rows.slice(at + 1), firstRow: at + 2, separator };
}

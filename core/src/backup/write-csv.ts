import Papa from 'papaparse';
import type { Meal } from '../meals/meal.ts';
import { NUTRIENT_KEYS } from '../nutrition/nutrients.ts';
import { countsTowardDay, itemFluidMl, itemNutrients } from '../nutrition/totals.ts';
import { clockTimeOf } from '../time/local-time.ts';
import type { WaterEntry } from '../water/water-entry.ts';
import type { RecordLists } from './contents.ts';
import { groupByDate } from './group-by-date.ts';

type Cell = string | number | undefined;
type Row = { time: string } & Record<string, Cell>;

const COLUMNS = ['date', 'time', 'mealType', 'meal', 'item', 'grams', ...NUTRIENT_KEYS, 'fluidMl'];
/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

const itemRows = ({ eatenAt, mealType, name, items }: Meal): Row[] =>
  items.map((item) => ({
    time: clockTimeOf(eatenAt),
    mealType,
    meal: name,
    item: item.name,
    grams: item.grams,
    ...itemNutrients(item),
    fluidMl: itemFluidMl(item) || undefined,
  }));

const waterRow = ({ drankAt, volumeMl }: WaterEntry): Row => ({
  time: clockTimeOf(drankAt),
  mealType: 'water',
  fluidMl: volumeMl,
});

/**
 * One row per item that counts toward its day and per drink, a day at a time. An unknown value is an empty cell.
 * Where numbers have a decimal comma, spreadsheets expect semicolons between cells.
 */
export function* writeCsv(
  logs: Pick<RecordLists, 'meals' | 'water'>,
  decimalMark: '.' | ',',
): Generator<string> {
  const options = { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_START };
  const lines = (rows: Cell[][]) => `${Papa.unparse(rows, options)}\r\n`;
  const written = (cell: Cell) =>
    typeof cell === 'number' ? String(Math.round(cell * 100) / 100).replace('.', decimalMark) : cell;

  yield BYTE_ORDER_MARK + lines([COLUMNS]);
  for (const { localDate, meals, water } of groupByDate(logs)) {
    const rows = [...meals.filter(countsTowardDay).flatMap(itemRows), ...water.map(waterRow)]
      .sort((a, b) => Number(a.time > b.time) - Number(a.time < b.time))
      .map((row) => COLUMNS.map((column) => (column === 'date' ? localDate : written(row[column]))));
    if (rows.length > 0) yield lines(rows);
  }
}

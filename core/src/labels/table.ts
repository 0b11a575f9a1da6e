import { kcalFromMacros, type NutrientKey, type Nutrients } from '../nutrition/nutrients.ts';
import { cellAt, type Value, valuesOf, weightsOf } from './cells.ts';
import { energiesOf, type Energy } from './energies.ts';
import { energyMismatch } from './energy-check.ts';
import type { RowKind } from './label-words.ts';
import { least, sumOf } from './least.ts';
import type { Row } from './rows.ts';
import type { Amount } from './tokens.ts';

export const MACROS = ['fatG', 'carbsG', 'proteinG'] as const;
const MAX_ROWS_OF_A_KIND = 4;
const MAX_COLUMNS = 4;
const SODIUM_MG_PER_SALT_G = 400;
/** What makes one reading of a table less likely than another. */
const COST = { missing: 3, unbalanced: 3.5, mended: 1, prose: 1, perLine: 0.06 };

export interface Column {
  x: number;
  cells: Partial<Record<NutrientKey, Value>> & { kcal?: Energy };
  /** All four values are there and pass the 4/9/4 check. */
  balanced: boolean;
  cost: number;
}

export interface Table {
  /** The rows of the macros. */
  rows: Row[];
  columns: Column[];
  cost: number;
}

export const nutrientsOf = (cells: Column['cells']): Nutrients =>
  Object.fromEntries(Object.entries(cells).flatMap(([key, cell]) => (cell ? [[key, cell.value]] : [])));

const combinations = <T>(choices: T[][]): T[][] =>
  choices.reduce<T[][]>(
    (sofar, options) => sofar.flatMap((picked) => options.map((one) => [...picked, one])),
    [[]],
  );

const linesBetween = ({ name: a }: Row, { name: b }: Row) =>
  Math.hypot(a.y - b.y, (a.left - b.left) / 3) / a.height;

/** Footnotes, slogans and ingredients name nutrients too, so each choice of rows is tried. */
export function findTable(rows: readonly Row[], amounts: readonly Amount[]): Table | undefined {
  const energies = energiesOf(rows, amounts);
  const choices = MACROS.map((kind) => [...rowsOfKind(rows, kind).slice(0, MAX_ROWS_OF_A_KIND), undefined]);
  const tables = combinations(choices).flatMap((picked) => {
    const macros = picked.filter((row) => row !== undefined);
    const widest = least(macros, (row) => -weightsOf(row).length);
    if (!widest) return [];
    const guide = weightsOf(widest).slice(0, MAX_COLUMNS);
    const columns = guide.map((_, index) => readColumn({ rows, macros, guide, index, energies }));
    const scatter = sumOf(
      macros,
      (row) => COST.perLine * linesBetween(row, widest) + (row.name.inProse ? COST.prose : 0),
    );
    return { rows: macros, columns, cost: scatter + Math.min(...columns.map(({ cost }) => cost)) };
  });
  return least(tables, ({ cost }) => cost);
}

const rowsOfKind = (rows: readonly Row[], kind: RowKind) =>
  rows
    .filter((row) => row.name.kind === kind && weightsOf(row).length > 0)
    .sort((a, b) => a.name.y - b.name.y);

interface ColumnPlace {
  rows: readonly Row[];
  macros: Row[];
  /** One amount of each column. */
  guide: Amount[];
  index: number;
  energies: Energy[];
}

function readColumn(place: ColumnPlace): Column {
  const { macros, guide, index, energies } = place;
  const unitsArePrinted = macros.some((row) => row.amounts.some(({ unit }) => unit === 'g'));
  const valuesIn = (row: Row | undefined) => {
    const cell = row && cellAt(row, guide, index);
    return cell ? valuesOf(cell, unitsArePrinted) : [undefined];
  };
  const nearest = (kind: RowKind) =>
    valuesIn(
      least(
        rowsOfKind(place.rows, kind).filter((row) => isBeside(row, macros)),
        (row) => sumOf(macros, (macro) => linesBetween(row, macro)),
      ),
    );
  const [fiberG] = nearest('fiberG');
  const [polyols] = nearest('polyols');

  const options = MACROS.map((kind) => valuesIn(macros.find((row) => row.name.kind === kind)));
  const readings = combinations(options).flatMap((picked) =>
    [...energies, undefined].map((kcal) => {
      const [fatG, carbsG, proteinG] = picked;
      const cells = { kcal, fatG, carbsG, proteinG, fiberG };
      const found = [kcal, ...picked].filter((cell) => cell !== undefined);
      const values = nutrientsOf(cells);
      const mismatch = energyMismatch(values, polyols?.value);
      const balanced = found.length === 4 && mismatch === 0;
      // Alcohol and unread fibre leave a small mismatch, which is no reason to mend a figure.
      const imbalance = kcal ? Math.min(1, (6 * mismatch) / (kcalFromMacros(values) + 20)) : 0;
      const cost =
        COST.missing * (4 - found.length) +
        (kcal ? COST.unbalanced * imbalance + energyDistance(kcal, place) : 1.5) +
        COST.mended * sumOf(found, (cell) => Number(cell.mended)) +
        0.3 *
          sumOf(picked, (cell) =>
            options.flatMap((own) => Math.max(0, own.indexOf(cell as never))).reduce((a, b) => a + b),
          );
      return { x: guide[index]!.x, cells, balanced, cost };
    }),
  );
  const column = least(readings, ({ cost }) => cost)!;
  const partOf = (whole: Value | undefined, kind: RowKind) =>
    nearest(kind).find((part) => part && whole && part.value <= whole.value + 0.5);
  const parts = {
    sugarG: partOf(column.cells.carbsG, 'sugarG'),
    saturatedFatG: partOf(column.cells.fatG, 'saturatedFatG'),
    sodiumMg: sodiumOf(nearest('sodiumMg')[0], nearest('salt')[0]),
  };
  return { ...column, cells: { ...column.cells, ...parts } };
}

const isBeside = (row: Row, macros: Row[]) =>
  !row.name.inProse && macros.some((macro) => linesBetween(row, macro) < 5);

function energyDistance({ amount, confirmed }: Energy, { macros, guide, index }: ColumnPlace) {
  const top = least(macros, ({ name }) => name.y)!.name;
  const lines = (top.y - amount.y) / top.height;
  const elsewhere = least(guide, ({ x }) => Math.abs(x - amount.x)) !== guide[index];
  const across = Math.abs(amount.x - guide[index]!.x) / top.height;
  return (
    COST.perLine * (lines < -1 ? -2 * lines : lines) +
    0.01 * across +
    (elsewhere ? 0.7 : 0) -
    (confirmed ? 0.3 : 0)
  );
}

function sodiumOf(sodium: Value | undefined, salt: Value | undefined) {
  if (sodium) return sodium.amount.unit === 'g' ? { ...sodium, value: sodium.value * 1000 } : sodium;
  return salt && salt.amount.unit !== 'mg'
    ? { ...salt, value: salt.value * SODIUM_MG_PER_SALT_G }
    : undefined;
}

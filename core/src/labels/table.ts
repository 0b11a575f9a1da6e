import { kcalFromMacros, type NutrientKey, type Nutrients } from '../nutrition/nutrients.ts';
import { cellAt, type Value, valuesOf, weightsOf } from './cells.ts';
import { energiesOf, type Energy } from './energies.ts';
import { energyMismatch } from './energy-check.ts';
import type { RowKind } from './label-words.ts';
import { MACROS, MAIN_NUTRIENTS } from './main-nutrients.ts';
import { least, sumOf } from './least.ts';
import type { Row } from './rows.ts';
import type { Amount } from './tokens.ts';

const MAX_ROWS_OF_A_KIND = 4;
const MAX_COLUMNS = 4;
const SODIUM_MG_PER_SALT_G = 400;
/** What makes one reading of a table less likely than another. */
const COST = {
  missing: 3,
  unbalanced: 3.5,
  unchecked: 1.5,
  secondGuess: 0.3,
  mended: 1,
  prose: 1,
  perLine: 0.06,
};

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
    const span = Math.max(...macros.flatMap((row) => macros.map((other) => linesBetween(row, other))));
    const scatter = COST.perLine * span + COST.prose * sumOf(macros, (row) => Number(row.name.inProse));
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

function valuesIn(row: Row | undefined, { macros, guide, index }: ColumnPlace): (Value | undefined)[] {
  const cell = row && cellAt(row, guide, index);
  const unitsArePrinted = macros.some(({ amounts }) => amounts.some(({ unit }) => unit === 'g'));
  return cell ? valuesOf(cell, unitsArePrinted) : [undefined];
}

/** The readings of a lesser nutrient, from its row among the macros'. */
function lesserValues(kind: RowKind, place: ColumnPlace) {
  const beside = rowsOfKind(place.rows, kind).filter((row) => isBeside(row, place.macros));
  return valuesIn(
    least(beside, (row) => sumOf(place.macros, (macro) => linesBetween(row, macro))),
    place,
  );
}

/** Tries each reading of the macros against each energy, and keeps what adds up with the least mending. */
function readColumn(place: ColumnPlace): Column {
  const [[fiberG], [polyols]] = [lesserValues('fiberG', place), lesserValues('polyols', place)];
  const options = MACROS.map((kind) =>
    valuesIn(
      place.macros.find((row) => row.name.kind === kind),
      place,
    ),
  );
  const readings = combinations(options).flatMap((picked) =>
    [...place.energies, undefined].map((kcal) => {
      const [fatG, carbsG, proteinG] = picked;
      const cells = { kcal, fatG, carbsG, proteinG, fiberG };
      const found = [kcal, ...picked].filter((cell) => cell !== undefined);
      const values = nutrientsOf(cells);
      const mismatch = energyMismatch(values, polyols?.value);
      const cost =
        COST.missing * (MAIN_NUTRIENTS.length - found.length) +
        COST.mended * sumOf(found, (cell) => Number(cell.mended)) +
        COST.secondGuess * options.filter(([likeliest], i) => picked[i] !== likeliest).length +
        (kcal ? imbalanceCost(mismatch, values) + energyDistance(kcal, place) : COST.unchecked);
      return { cells, cost, balanced: found.length === MAIN_NUTRIENTS.length && mismatch === 0 };
    }),
  );
  const { cells, ...fit } = least(readings, ({ cost }) => cost)!;
  const partOf = (whole: Value | undefined, kind: RowKind) =>
    lesserValues(kind, place).find((part) => part && whole && part.value <= whole.value + 0.5);
  const lesser = {
    sugarG: partOf(cells.carbsG, 'sugarG'),
    saturatedFatG: partOf(cells.fatG, 'saturatedFatG'),
    sodiumMg: sodiumOf(lesserValues('sodiumMg', place)[0], lesserValues('salt', place)[0]),
  };
  return { ...fit, x: place.guide[place.index]!.x, cells: { ...cells, ...lesser } };
}

/** Alcohol and unread fibre leave a small mismatch, which is no reason to mend a figure. */
const imbalanceCost = (mismatch: number, values: Nutrients) =>
  mismatch === 0 ? 0 : COST.unbalanced * Math.min(1, 0.15 + (5 * mismatch) / (kcalFromMacros(values) + 20));

const isBeside = (row: Row, macros: Row[]) =>
  !row.name.inProse && !row.isAskew && macros.some((macro) => linesBetween(row, macro) < 5);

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

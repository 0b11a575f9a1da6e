import { kcalFromMacros, NUTRIENT_KEYS, type NutrientKey, type Nutrients } from '../nutrition/nutrients.ts';
import { type Basis, basisOf } from './basis.ts';
import type { Value } from './cells.ts';
import { least } from './least.ts';
import { MACROS, MAIN_NUTRIENTS } from './main-nutrients.ts';
import { layoutsOf, levelled } from './rows.ts';
import { type Column, findTable, nutrientsOf, type Table } from './table.ts';
import type { TextLine } from './text-line.ts';
import { tokensOf } from './tokens.ts';

export type LabelField = NutrientKey | 'grams';

export interface LabelReading {
  /** As printed, for 100 of `unit` or for one serving. "<1 g" counts as half of its limit. */
  values: Nutrients;
  printedPer: '100' | 'serving';
  unit: 'g' | 'ml';
  servingSize?: number;
  /** Energy and macros are all there and pass the 4/9/4 check. */
  balanced: boolean;
  doubtful: LabelField[];
  /** Around the macros' rows, for a closer look. */
  bounds: { left: number; top: number; right: number; bottom: number; lineHeight: number };
}

const MAX_LINES = 400;
const MAX_LINES_TO_ENERGY = 8;
const COST_OF_UNLIKELY_LAYOUT = 1;

/** The nutrition table among the lines of a package, or undefined if fewer than two of its main values show. */
export function parseLabel(allLines: readonly TextLine[]): LabelReading | undefined {
  const lines = levelled(allLines.filter(({ height }) => height > 0).slice(0, MAX_LINES));
  const tokens = tokensOf(lines);
  const found = layoutsOf(lines, tokens).flatMap((rows, rank) => {
    const table = findTable(rows, tokens.amounts);
    return table ? { rows, table, rank } : [];
  });
  const best = least(found, ({ table, rank }) => table.cost + rank * COST_OF_UNLIKELY_LAYOUT);
  if (!best) return undefined;

  const basis = basisOf(best.table, best.rows, tokens);
  const { column, printedPer, unit, serving } = basis;
  if (MAIN_NUTRIENTS.filter((key) => column.cells[key]).length < 2) return undefined;

  const bounds = boundsOf(best.table);
  const isSettled = best.rank === 0 && basis.isClear && hasOwnEnergy(column, best.table, bounds);
  const isAskew = (key: NutrientKey) => best.table.rows.some((row) => row.name.kind === key && row.isAskew);
  const doubtful: LabelField[] = NUTRIENT_KEYS.filter(
    (key) => isAskew(key) || isDoubtful(key, basis, isSettled),
  );
  if (printedPer === 'serving' && (!serving || serving.faint)) doubtful.push('grams');
  return {
    values: completed(basis),
    printedPer,
    unit,
    servingSize: serving?.size,
    balanced: column.balanced,
    doubtful,
    bounds,
  };
}

/** An energy far from the macros, or one that fits two columns, checks nothing. */
function hasOwnEnergy(column: Column, { columns }: Table, { top, lineHeight }: LabelReading['bounds']) {
  const amount = column.cells.kcal?.amount;
  const isShared = columns.some(
    (other) => other !== column && other.balanced && other.cells.kcal?.amount === amount,
  );
  return !isShared && Math.abs((amount?.y ?? top) - top) <= MAX_LINES_TO_ENERGY * lineHeight;
}

/** How far the label's own rounding can move a value. */
function roundingOf(key: NutrientKey, { value, amount }: Value) {
  if (key === 'kcal') return 3;
  if (key === 'sodiumMg') return amount.unit === 'mg' ? 3 : 40;
  return Number.isInteger(value) ? 0.55 : 0.11;
}

function isDoubtful(key: NutrientKey, { column, twin }: Basis, isSettled: boolean) {
  const cell = column.cells[key];
  const isMain = MAIN_NUTRIENTS.some((main) => main === key);
  if (!cell) return isMain;
  if (isMain && !isSettled) return true;
  const isConfirmedEnergy = key === 'kcal' && column.cells.kcal?.confirmed;
  if (isMain && !column.balanced && !isConfirmedEnergy) return true;

  const second = twin?.column.cells[key];
  if (twin && second && !second.amount.isLimit && !cell.amount.isLimit) {
    const rounding = roundingOf(key, second);
    return (
      Math.abs(cell.value * twin.ratio - second.value) >
      rounding * Math.max(1, twin.ratio) + 0.04 * second.value
    );
  }
  return !isConfirmedEnergy && (cell.mended || cell.amount.faint);
}

/** What was not read comes from the serving's column or, for energy, from the macros. */
function completed({ column, twin }: Basis): Nutrients {
  const values = nutrientsOf(column.cells);
  for (const key of MAIN_NUTRIENTS) {
    const second = twin?.column.cells[key];
    if (twin && second) values[key] ??= second.value / twin.ratio;
  }
  if (MACROS.every((key) => values[key] !== undefined)) values.kcal ??= kcalFromMacros(values);
  return values;
}

function boundsOf({ rows }: Table) {
  const spots = rows.flatMap(({ name, amounts }) => [{ ...name, x: name.left }, ...amounts]);
  const [xs, ys] = [spots.map(({ x }) => x), spots.map(({ y }) => y)];
  const lineHeight = Math.min(...rows.map(({ name }) => name.height));
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
    lineHeight,
  };
}

import { least } from './least.ts';
import { MACROS, MAIN_NUTRIENTS } from './main-nutrients.ts';
import type { Column, Table } from './table.ts';
import type { Amount, Name, Spot, Tokens } from './tokens.ts';
import type { Row } from './rows.ts';

/** Which column to report, and what its values are for. */
export interface Basis {
  column: Column;
  printedPer: '100' | 'serving';
  isClear: boolean;
  unit: 'g' | 'ml';
  serving?: { size: number; faint: boolean };
  /** The same values for a serving, where the label gives both. */
  twin?: { column: Column; ratio: number };
}

const BASE_UNITS = { g: 1, ml: 1, oz: 28.35, 'fl oz': 30 };
const HEADER_LINES = 12;
const MAX_SERVING = 2000;

const sizeOf = ({ value, unit }: Amount) => value * (BASE_UNITS[unit as keyof typeof BASE_UNITS] ?? 0);
const unitOf = (amount: Amount | undefined) =>
  amount?.unit === 'ml' || amount?.unit === 'fl oz' ? 'ml' : 'g';
const isMetric = ({ unit }: Amount) => unit === 'g' || unit === 'ml';
const isAbout = (a: number, b: number) => Math.abs(a - b) <= 0.06 * b;

/** How many times `base` the column is, by the median of its values. */
function ratioOf(column: Column, base: Column) {
  const pairs = MAIN_NUTRIENTS.flatMap((key) => {
    const [own, other] = [column.cells[key]?.value, base.cells[key]?.value];
    return own && other && other >= 2 ? { ratio: own / other, weight: Math.min(own, other) } : [];
  });
  const support = ({ ratio }: { ratio: number }) => pairs.filter((pair) => isAbout(pair.ratio, ratio));
  const best = least(pairs, (pair) => -support(pair).length - pair.weight / 1e4);
  return best && support(best).length >= Math.min(2, pairs.length) ? best.ratio : undefined;
}

/** The weight that stands after or just under a word for "serving". */
function servingAmountOf(names: Name[], sizes: Amount[]) {
  const costOf = (name: Name, amount: Amount) => {
    if (amount.after === name) return 0;
    const [down, across] = [(amount.y - name.y) / name.height, (amount.x - name.left) / name.height];
    const isInReach =
      down > -0.8 && down < 1.7 && across < 25 && (across > -1 || (down > 0.5 && !amount.inSentence));
    return isInReach && !amount.after && amount.value !== 100
      ? 0.5 + Math.abs(down) + Math.abs(across) / 20
      : Infinity;
  };
  const pairs = names.flatMap((name) =>
    sizes.map((amount) => ({ amount, cost: costOf(name, amount) + (isMetric(amount) ? 0 : 3) })),
  );
  return least(
    pairs.filter(({ cost }) => cost < Infinity),
    ({ cost }) => cost,
  )?.amount;
}

interface Header {
  /** Weights and volumes above the table. */
  sizes: Amount[];
  /** Those of them that are 100. */
  hundreds: Amount[];
  servingNames: Name[];
  servingAmount: Amount | undefined;
}

function headerOf(table: Table, rows: readonly Row[], { names, amounts }: Tokens): Header {
  const top = least(table.rows, ({ name }) => name.y)!.name;
  const isAbove = ({ y }: Spot) => y < top.y + top.height / 2 && y > top.y - HEADER_LINES * top.height;
  const cells = rows
    .filter(({ name }) => name.y >= top.y && name.kind !== 'serving')
    .flatMap((row) => (row.isAskew ? [] : row.amounts));
  const isFree = (amount: Amount) =>
    !cells.includes(amount) && ['serving', 'energy', undefined].includes(amount.after?.kind);
  const sizes = amounts.filter(
    (amount) => sizeOf(amount) >= 1 && sizeOf(amount) <= MAX_SERVING && isFree(amount),
  );
  const servingNames = names.filter(({ kind }) => kind === 'serving');
  return {
    sizes: sizes.filter(isAbove),
    hundreds: sizes.filter((amount) => amount.value === 100 && isAbove(amount)),
    servingNames: servingNames.filter(isAbove),
    servingAmount:
      servingAmountOf(servingNames.filter(isAbove), sizes) ?? servingAmountOf(servingNames, sizes),
  };
}

export function basisOf(table: Table, rows: readonly Row[], tokens: Tokens): Basis {
  const header = headerOf(table, rows, tokens);
  const filled = table.columns.filter(({ cells }) => MACROS.filter((key) => cells[key]).length >= 2);
  const columns = filled.length > 0 ? filled : table.columns;
  return twinColumns(columns, header) ?? hundredColumn(columns, header) ?? firstColumn(table.columns, header);
}

const gapTo = (column: Column, spots: Spot[]) => Math.min(...spots.map(({ x }) => Math.abs(x - column.x)));
const servingOf = (amount: Amount | undefined) => amount && { size: sizeOf(amount), faint: amount.faint };
/** Where kilojoules are the rule, so is a column for 100 g. */
const usesKilojoules = ({ cells: { kcal } }: Column) => kcal?.unit === 'kJ' || kcal?.confirmed === true;

/** Two columns whose ratio is a printed serving size over 100 prove which is which, wherever the headings sit. */
function twinColumns(columns: Column[], { servingAmount, hundreds, sizes }: Header): Basis | undefined {
  if (hundreds.length === 0 && !columns.some(usesKilojoules)) return undefined;
  const pairs = columns.flatMap((column) =>
    columns.flatMap((other) => {
      const ratio = other === column ? undefined : ratioOf(other, column);
      if (!ratio) return [];
      const proof = [servingAmount, ...sizes].find(
        (size) => size && size.value !== 100 && isAbout(100 * ratio, sizeOf(size)),
      );
      const support =
        (proof ? 2 : 0) + (gapTo(column, hundreds) < 0.4 * Math.abs(column.x - other.x) ? 1 : 0);
      return support > 0 ? { column, twin: { column: other, ratio }, proof, support } : [];
    }),
  );
  const best = least(pairs, ({ support }) => -support);
  if (!best) return undefined;
  const { column, twin, proof, support } = best;
  const hasRival = pairs.some((pair) => pair.column !== column && pair.support === support);
  return {
    column,
    twin,
    printedPer: '100',
    isClear: !hasRival && (!!proof || !servingAmount || servingAmount.value === 100),
    unit: unitOf(hundreds[0] ?? proof),
    serving: { size: proof ? sizeOf(proof) : Math.round(100 * twin.ratio), faint: false },
  };
}

function hundredColumn(
  columns: Column[],
  { servingAmount, hundreds, servingNames }: Header,
): Basis | undefined {
  const [hundred] = hundreds;
  if (!hundred) return undefined;
  const column = least(columns, (one) => gapTo(one, hundreds))!;
  // "Per serving" beside "per 100 g" means that a column was missed, and it could be either.
  const rivals = servingNames.filter(
    (name) => Math.abs(name.y - hundred.y) < 1.5 * name.height && hundred.after !== name,
  );
  const [gap, rivalGap] = [gapTo(column, hundreds), gapTo(column, rivals)];
  if (gap > rivalGap && servingAmount) return undefined;
  const isRunningText = MACROS.some((key) => column.cells[key]?.amount.after);
  const isAlone =
    rivals.length === 0 &&
    columns.length === 1 &&
    (isRunningText || hundred.x < column.x + 2.5 * hundred.height);
  const isClear = isAlone || gap < Math.min(rivalGap, 1.5 * hundred.height);
  return { column, printedPer: '100', isClear, unit: unitOf(hundred), serving: servingOf(servingAmount) };
}

/** American labels give one serving first, and then perhaps the whole pack or the cereal with milk. */
function firstColumn(columns: Column[], { servingAmount, hundreds, servingNames }: Header): Basis {
  const column = columns[0]!;
  return {
    column,
    printedPer: servingNames.length > 0 || !usesKilojoules(column) ? 'serving' : '100',
    isClear: !usesKilojoules(column) && hundreds.length === 0,
    unit: unitOf(servingAmount),
    serving: servingOf(servingAmount),
  };
}

import { least, sumOf } from './least.ts';
import { type Column, MACROS, type Table } from './table.ts';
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

const sizeOf = ({ value, unit }: Amount) => value * (BASE_UNITS[unit as keyof typeof BASE_UNITS] ?? 0);
const unitOf = (amount: Amount | undefined) =>
  amount?.unit === 'ml' || amount?.unit === 'fl oz' ? 'ml' : 'g';
const isAbout = (a: number, b: number) => Math.abs(a - b) <= 0.06 * b;

/** How many times `base` the column is, by the median of its values. */
function ratioOf(column: Column, base: Column) {
  const pairs = (['kcal', ...MACROS] as const).flatMap((key) => {
    const [own, other] = [column.cells[key]?.value, base.cells[key]?.value];
    return own && other && other >= 2 ? { ratio: own / other, weight: Math.min(own, other) } : [];
  });
  const support = ({ ratio }: { ratio: number }) => pairs.filter((pair) => isAbout(pair.ratio, ratio));
  const best = least(pairs, (pair) => -support(pair).length - pair.weight / 1e4);
  return best && support(best).length >= Math.min(2, pairs.length) ? best.ratio : undefined;
}

/** The weight that stands after or just under a word for "serving". */
function servingAmountOf(names: Name[], sizes: Amount[]) {
  const pairs = names.flatMap((name) =>
    sizes.flatMap((amount) => {
      const [down, across] = [(amount.y - name.y) / name.height, (amount.x - name.left) / name.height];
      const isOwn = amount.after === name;
      if (
        !isOwn &&
        (amount.after || amount.value === 100 || down < -0.8 || down > 1.7 || across < -1 || across > 25)
      )
        return [];
      const isMetric = amount.unit === 'g' || amount.unit === 'ml';
      return { amount, cost: (isOwn ? 0 : 0.5 + Math.abs(down) + across / 20) + (isMetric ? 0 : 3) };
    }),
  );
  return least(pairs, ({ cost }) => cost)?.amount;
}

export function basisOf(table: Table, rows: readonly Row[], { names, amounts }: Tokens): Basis {
  const top = least(table.rows, ({ name }) => name.y)!.name;
  const isAbove = ({ y }: Spot) => y < top.y + top.height / 2 && y > top.y - HEADER_LINES * top.height;
  const isCell = (amount: Amount) =>
    rows.some(
      ({ name, amounts: own }) =>
        own.includes(amount) &&
        name.kind !== 'serving' &&
        (amount.after ?? table.rows.some((row) => row.name === name)) &&
        name.kind !== 'energy',
    );
  const sizes = amounts.filter((amount) => sizeOf(amount) >= 1 && sizeOf(amount) <= 2000 && !isCell(amount));
  const servingNames = names.filter(({ kind }) => kind === 'serving');
  const servingAmount =
    servingAmountOf(servingNames.filter(isAbove), sizes) ?? servingAmountOf(servingNames, sizes);
  const hundreds = sizes.filter((amount) => amount.value === 100 && isAbove(amount));
  const header = {
    servingAmount,
    hundreds,
    sizes: sizes.filter(isAbove),
    servingNames: servingNames.filter(isAbove),
  };
  const columns = table.columns.filter(
    (column) => MACROS.filter((key) => column.cells[key]).length >= Math.min(2, table.rows.length),
  );
  return twinColumns(columns, header) ?? loneColumn(columns.length > 0 ? columns : table.columns, header);
}

interface Header {
  servingAmount: Amount | undefined;
  /** Each "100 g" or "100 ml" above the table. */
  hundreds: Amount[];
  sizes: Amount[];
  servingNames: Name[];
}

const gapTo = (column: Column, spots: Spot[]) => Math.min(...spots.map(({ x }) => Math.abs(x - column.x)));

/** Two columns whose ratio is a printed serving size over 100 prove which is which, wherever the headings sit. */
function twinColumns(columns: Column[], { servingAmount, hundreds, sizes }: Header): Basis | undefined {
  const printed = [servingAmount, ...sizes].filter((amount) => amount !== undefined);
  const pairs = columns.flatMap((column) =>
    columns.flatMap((other) => {
      const ratio = other === column ? undefined : ratioOf(other, column);
      if (!ratio) return [];
      const proof = printed.find(
        (amount) =>
          amount.value !== 100 &&
          isAbout(100 * ratio, sizeOf(amount)) &&
          (amount === servingAmount || hundreds.length > 0),
      );
      const isHeaded = gapTo(column, hundreds) < 0.4 * Math.abs(column.x - other.x);
      return proof || isHeaded ? { column, twin: { column: other, ratio }, proof, isHeaded } : [];
    }),
  );
  const best = least(pairs, ({ proof, isHeaded }) => -2 * Number(!!proof) - Number(isHeaded));
  if (!best) return undefined;
  const { column, twin, proof } = best;
  const size = proof ? sizeOf(proof) : Math.round(100 * twin.ratio);
  const rivals = sumOf(pairs, (pair) =>
    Number(pair.column !== column && !!pair.proof === !!proof && pair.isHeaded === best.isHeaded),
  );
  return {
    column,
    twin,
    printedPer: '100',
    isClear: rivals === 0 && (!!proof || !servingAmount || servingAmount.value === 100),
    unit: unitOf(hundreds[0] ?? proof),
    serving: { size, faint: false },
  };
}

function loneColumn(columns: Column[], { servingAmount, hundreds, servingNames }: Header): Basis {
  const serving = servingAmount && { size: sizeOf(servingAmount), faint: servingAmount.faint };
  const headed = least(columns, (column) => gapTo(column, hundreds))!;
  const others = columns.filter((column) => column !== headed);
  if (hundreds.length > 0) {
    const [hundred] = hundreds as [Amount];
    // "Per serving" beside "per 100 g" means that a column was missed, and it could be either.
    const rivals = servingNames.filter(
      (name) => Math.abs(name.y - hundred.y) < 1.5 * name.height && hundred.after !== name,
    );
    const gap = gapTo(headed, hundreds);
    const isClear =
      rivals.length + others.length === 0 || (gap < 1.5 * hundred.height && gap < gapTo(headed, rivals));
    if (gap <= gapTo(headed, rivals) || !serving)
      return { column: headed, printedPer: '100', isClear, unit: unitOf(hundred), serving };
  }
  const [column] = columns as [Column];
  // Labels that use kilojoules are bound to have a column for 100 g, so one without was not seen whole.
  const usesKilojoules = column.cells.kcal?.unit === 'kJ' || !!column.cells.kcal?.confirmed;
  const printedPer = servingNames.length > 0 || !usesKilojoules ? 'serving' : '100';
  return {
    column,
    printedPer,
    isClear: !usesKilojoules && hundreds.length === 0,
    unit: unitOf(servingAmount),
    serving,
  };
}

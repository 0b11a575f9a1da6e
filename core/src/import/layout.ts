import type { Entry } from './entry.ts';
import type { ImportFormat } from './import-batch.ts';
import type { Ask } from './questions.ts';
import { KJ_COLUMNS, NUTRIENT_COLUMNS, type Row } from './row.ts';
import type { Table } from './table.ts';

/** For a unit that no single row reveals. */
export interface TableContext {
  largest(column: string): number;
  ask: Ask;
}

/** One kind of table that an app exports. */
export interface Layout {
  format: ImportFormat;
  fits(table: Table): boolean;
  /** What a row holds, if anything. */
  read(row: Row, context: TableContext): Entry | undefined | (Entry | undefined)[];
}

export const hasAll = ({ columns }: Table, ...names: string[]) => names.every((name) => columns.has(name));
export const hasAny = ({ columns }: Table, ...names: string[]) => names.some((name) => columns.has(name));
export const hasEnergy = (table: Table) => hasAny(table, ...NUTRIENT_COLUMNS.kcal, ...KJ_COLUMNS);

/** Totals for each day, as opposed to a table of meals, foods or workouts. */
export const isDailySummary = (table: Table) =>
  hasEnergy(table) &&
  !hasAny(table, 'name', 'food', 'food name', 'item', 'amount', 'meal', 'exercise', 'activity');

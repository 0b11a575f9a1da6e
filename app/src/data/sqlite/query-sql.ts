import type { FilledMangoQuery } from 'rxdb/plugins/core';
import type { SqlValue } from '../../platform/storage-types';

/** Its fields must hold text or be absent. It leaves out documents that lack the first, or the `having` field. */
export interface Index {
  fields: readonly [string, ...string[]];
  having?: string;
}

export interface Layout {
  primaryKey: string;
  indexes: readonly Index[];
}

interface Condition {
  sql: string;
  params: SqlValue[];
}

const COMPARISONS: Record<string, string> = { $eq: '=', $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };

export const quoteName = (name: string) => `"${name.replaceAll('"', '""')}"`;
export const placeholders = (values: readonly unknown[]) => values.map(() => '?').join(',');

const pathOf = (field: string) => `'$.${field.replaceAll("'", "''")}'`;
export const valueOf = (field: string) => `json_extract(data, ${pathOf(field)})`;
export const presenceOf = (field: string) => `json_type(data, ${pathOf(field)}) IS NOT NULL`;

export const columnOf = ({ primaryKey }: Layout, field: string) =>
  field === primaryKey ? 'id' : valueOf(field);

/** Only on these do SQLite and Mango agree: elsewhere a value may be a list, or of mixed types. */
const holdsText = ({ primaryKey, indexes }: Layout, field: string) =>
  field === primaryKey || indexes.some(({ fields }) => fields.includes(field));

const isText = (value: unknown) => typeof value === 'string';

function conditionOf(
  layout: Layout,
  field: string,
  operator: string,
  operand: unknown,
): Condition | undefined {
  // A literal, because SQLite picks a partial index only by the text of the query.
  if (field === '_deleted' && operator === '$eq' && typeof operand === 'boolean')
    return { sql: `deleted = ${Number(operand)}`, params: [] };
  if (operator === '$exists' && operand === true && layout.indexes.some(({ having }) => having === field))
    return { sql: presenceOf(field), params: [] };
  if (!holdsText(layout, field)) return undefined;

  const column = columnOf(layout, field);
  if (operator === '$in' && Array.isArray(operand) && operand.every(isText))
    return { sql: `${column} IN (${placeholders(operand)})`, params: operand };
  const comparison = COMPARISONS[operator];
  return comparison && isText(operand) ? { sql: `${column} ${comparison} ?`, params: [operand] } : undefined;
}

/** As much of a query as SQL can answer exactly. What is left, RxDB's own matcher and comparator decide. */
export function translateQuery<T>(layout: Layout, { selector, sort, skip, limit }: FilledMangoQuery<T>) {
  const all = Object.entries(selector as Record<string, object>).flatMap(([field, tests]) =>
    field.startsWith('$')
      ? [undefined]
      : Object.entries(tests).map(([operator, operand]) => conditionOf(layout, field, operator, operand)),
  );
  const conditions = all.filter((condition) => condition !== undefined);
  const order = sort.flatMap((part) => Object.entries<string>(part));
  const filtersExactly = conditions.length === all.length;
  const isComplete = filtersExactly && order.every(([field]) => holdsText(layout, field));
  const orderBy = order.map(
    ([field, way]) => `${columnOf(layout, field)} ${way === 'desc' ? 'DESC' : 'ASC'}`,
  );

  return {
    where: `WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'true'}`,
    params: conditions.flatMap(({ params }) => params),
    filtersExactly,
    /** Present when the rows need no further filtering or sorting. */
    page: isComplete
      ? `ORDER BY ${orderBy.join(', ')} LIMIT ${Number(limit ?? -1)} OFFSET ${Number(skip)}`
      : undefined,
  };
}

import type { RxDocumentData } from 'rxdb/plugins/core';
import type { SqlDriver, SqlValue } from '../../platform/storage-types';
import { damageError } from '../storage-errors';
import { columnOf, type Index, type Layout, placeholders, presenceOf, quoteName, valueOf } from './query-sql';

/** Far below SQLite's limit of 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 500;

export const tableName = (collection: string, schemaVersion: number) => `${collection}-${schemaVersion}`;

const inGroups = <T>(items: readonly T[]) =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, group) =>
    items.slice(group * ROWS_PER_STATEMENT, (group + 1) * ROWS_PER_STATEMENT),
  );

function parseDocument<T>({ data }: { data: string }) {
  try {
    return JSON.parse(data) as RxDocumentData<T>;
  } catch (error) {
    throw damageError('a row is not JSON', error);
  }
}

/** The SQL of one collection. Each document is a row of JSON; indexes are on expressions over it. */
export function createTable<T>(name: string, layout: Layout) {
  const table = quoteName(name);

  const createIndex = ({ fields, having }: Index) =>
    `CREATE INDEX IF NOT EXISTS ${quoteName([name, ...fields, having ?? ''].join(':'))}
     ON ${table} (${[...fields.map((field) => columnOf(layout, field)), 'id'].join(', ')})
     WHERE deleted = 0 AND ${columnOf(layout, fields[0])} IS NOT NULL${having ? ` AND ${presenceOf(having)}` : ''};`;

  const select = async (driver: SqlDriver, clauses: string, params: SqlValue[]) =>
    (await driver.all<{ data: string }>(`SELECT data FROM ${table} ${clauses}`, params)).map(
      parseDocument<T>,
    );

  return {
    select,

    create: (driver: SqlDriver) =>
      driver.exec(
        `BEGIN;
         CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY NOT NULL, deleted INTEGER NOT NULL, data TEXT NOT NULL);
         ${layout.indexes.map(createIndex).join('\n')}
         COMMIT`,
      ),

    drop: (driver: SqlDriver) => driver.exec(`DROP TABLE IF EXISTS ${table}`),

    async byIds(driver: SqlDriver, ids: readonly string[]) {
      const found = [];
      for (const group of inGroups(ids))
        found.push(await select(driver, `WHERE id IN (${placeholders(group)})`, group));
      return found.flat();
    },

    async count(driver: SqlDriver, where: string, params: SqlValue[]) {
      const [row] = await driver.all<{ count: number }>(
        `SELECT count(*) AS count FROM ${table} ${where}`,
        params,
      );
      return row?.count ?? 0;
    },

    async highestValues(driver: SqlDriver, field: string, below: string, limit: number) {
      const value = valueOf(field);
      const sql = `SELECT DISTINCT ${value} AS value FROM ${table} WHERE deleted = 0 AND ${value} < ? ORDER BY 1 DESC LIMIT ?`;
      return (await driver.all<{ value: string }>(sql, [below, limit])).map((row) => row.value);
    },

    async put(driver: SqlDriver, documents: readonly RxDocumentData<T>[]) {
      for (const group of inGroups(documents)) {
        const values = group.flatMap((document) => [
          document[layout.primaryKey as keyof T] as string,
          Number(document._deleted),
          JSON.stringify(document),
        ]);
        await driver.run(
          `INSERT OR REPLACE INTO ${table} VALUES ${group.map(() => '(?,?,?)').join(',')}`,
          values,
        );
      }
    },

    purgeDeleted: (driver: SqlDriver, writtenBefore: number) =>
      driver.run(`DELETE FROM ${table} WHERE deleted = 1 AND ${valueOf('_meta.lwt')} < ?`, [writtenBefore]),
  };
}
export type Table<T> = ReturnType<typeof createTable<T>>;

import {
  type BulkWriteRow,
  categorizeBulkWriteRows,
  type EventBulk,
  type FilledMangoQuery,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageWriteError,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { Connection } from './connection';
import { type Index, translateQuery } from './query-sql';
import { createTable, type Table, tableName } from './table';
import type { WriteGroups } from './write-groups';

export interface Internals {
  highestValues(field: string, below: string, limit: number): Promise<string[]>;
}
type Instance<T> = RxStorageInstance<T, Internals, unknown, RxStorageDefaultCheckpoint>;

export async function createStorageInstance<T>(
  { connection, groups }: { connection: Connection; groups: WriteGroups },
  indexes: readonly Index[],
  { databaseName, collectionName, schema }: RxStorageInstanceCreationParams<T, unknown>,
): Promise<Instance<T>> {
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as StringKeys<T>;
  const layout = { primaryKey, indexes };
  const table: Table<T> = createTable(tableName(collectionName, schema.version), layout);
  const changes = new Subject<EventBulk<RxStorageChangeEvent<T>, RxStorageDefaultCheckpoint>>();
  const idOf = (document: T) => document[primaryKey] as string;

  async function find(query: FilledMangoQuery<T>) {
    const { where, params, page } = translateQuery(layout, query);
    const documents = await connection.use((driver) =>
      table.select(driver, `${where} ${page ?? ''}`, params),
    );
    if (page) return documents;
    return documents
      .filter(getQueryMatcher<T>(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  async function bulkWrite(rows: BulkWriteRow<T>[], context: string) {
    let error: RxStorageWriteError<T>[] = [];
    await groups.write(async (driver) => {
      const stored = await table.byIds(
        driver,
        rows.map(({ document }) => idOf(document)),
      );
      const byId = new Map(stored.map((document) => [idOf(document), document]));
      const sorted = categorizeBulkWriteRows(instance, primaryKey, byId, rows, context);
      const documents = [...sorted.bulkInsertDocs, ...sorted.bulkUpdateDocs].map((row) => row.document);
      const newest = sorted.newestRow?.document;
      error = sorted.errors;
      return {
        hasConflicts: error.length > 0,
        hasChanges: documents.length > 0,
        store: () => table.put(driver, documents),
        announce() {
          if (!newest || sorted.eventBulk.events.length === 0) return;
          changes.next({ ...sorted.eventBulk, checkpoint: { id: idOf(newest), lwt: newest._meta.lwt } });
        },
      };
    });
    return { error };
  }

  const instance: Instance<T> = {
    databaseName,
    collectionName,
    schema,
    options: {},
    internals: {
      highestValues: (field, below, limit) =>
        connection.use((driver) => table.highestValues(driver, field, below, limit)),
    },
    bulkWrite,
    async findDocumentsById(ids, withDeleted) {
      const documents = await connection.use((driver) => table.byIds(driver, ids));
      return withDeleted ? documents : documents.filter((document) => !document._deleted);
    },
    query: async ({ query }) => ({ documents: await find(query) }),
    async count({ query }) {
      const { where, params, filtersExactly } = translateQuery(layout, query);
      if (!filtersExactly) return { count: (await find(query)).length, mode: 'slow' };
      return { count: await connection.use((driver) => table.count(driver, where, params)), mode: 'fast' };
    },
    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments')),
    changeStream: () => changes.asObservable(),
    async cleanup(minimumDeletedTime) {
      await connection.use((driver) => table.purgeDeleted(driver, now() - minimumDeletedTime));
      return true;
    },
    close: async () => changes.complete(),
    async remove() {
      await connection.use(table.drop);
      changes.complete();
    },
  };

  await connection.use(table.create);
  return instance;
}

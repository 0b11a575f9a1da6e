import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION, type RxStorage } from 'rxdb/plugins/core';
import type { Connection } from './connection';
import type { Index } from './query-sql';
import { createStorageInstance, type Internals } from './storage-instance';
import { createWriteGroups, type WriteGroups } from './write-groups';

export type SqliteStorage = RxStorage<Internals, unknown> & Pick<WriteGroups, 'together'>;

/**
 * An RxDB storage for one database, in one SQLite file, opened by one process.
 * Indexes are given here, by collection, rather than in RxDB's schemas, so adding one needs no migration.
 */
export function createSqliteStorage(
  connection: Connection,
  indexes: Partial<Record<string, Index[]>>,
): SqliteStorage {
  const groups = createWriteGroups(connection);
  return {
    name: 'own-sqlite',
    rxdbVersion: RXDB_VERSION,
    together: groups.together,
    createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      return createStorageInstance({ connection, groups }, indexes[params.collectionName] ?? [], params);
    },
  };
}

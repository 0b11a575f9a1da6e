import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { SqlDriver, Sqlite } from './storage-types';

// Only the async calls are used: on the web the others need cross-origin isolation.
const driverOf = (database: SQLiteDatabase): SqlDriver => ({
  exec: (sql) => database.execAsync(sql),
  run: async (sql, params) => void (await database.runAsync(sql, params)),
  all: (sql, params) => database.getAllAsync(sql, params),
  serialize: () => database.serializeAsync(),
  close: () => database.closeAsync(),
});

export const sqlite: Sqlite = {
  open: async (name) => driverOf(await openDatabaseAsync(name)),
  openCopy: async (bytes) => driverOf(await deserializeDatabaseAsync(bytes)),
  async remove(name) {
    // Deleting a database that does not exist is an error, and opening one makes it exist.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};

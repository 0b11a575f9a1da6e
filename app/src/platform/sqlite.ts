import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { defer, firstValueFrom, retry, throwError, timer } from 'rxjs';
import type { SqlDriver, Sqlite } from './storage-types';

// Only the async calls are used: on the web the others need cross-origin isolation.
const driverOf = (database: SQLiteDatabase): SqlDriver => ({
  exec: (sql) => database.execAsync(sql),
  run: async (sql, params) => void (await database.runAsync(sql, params)),
  all: (sql, params) => database.getAllAsync(sql, params),
  serialize: () => database.serializeAsync(),
  close: () => database.closeAsync(),
});

/** In a browser, the worker of a tab that has just closed can hold the files a moment longer. */
const whileHeld = (error: unknown) =>
  /Access ?Handle/i.test(String(error)) ? timer(250) : throwError(() => error);

const open = (name: string) =>
  firstValueFrom(defer(() => openDatabaseAsync(name)).pipe(retry({ count: 12, delay: whileHeld })));

export const sqlite: Sqlite = {
  open: async (name) => driverOf(await open(name)),
  openCopy: async (bytes) => driverOf(await deserializeDatabaseAsync(bytes)),
  async remove(name) {
    // Deleting a database that does not exist is an error, and opening one makes it exist.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};

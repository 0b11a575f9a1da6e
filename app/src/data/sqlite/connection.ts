import { Mutex } from 'async-mutex';
import { Subject } from 'rxjs';
import type { SqlDriver } from '../../platform/storage-types';
import { isDamage } from '../storage-errors';

/** One SQLite connection, used by one job at a time, so that no read sees half a transaction. */
export function createConnection(driver: SqlDriver) {
  const mutex = new Mutex();
  const damage = new Subject<unknown>();

  async function use<T>(job: (driver: SqlDriver) => Promise<T>): Promise<T> {
    try {
      return await mutex.runExclusive(() => job(driver));
    } catch (error) {
      if (isDamage(error)) damage.next(error);
      throw error;
    }
  }

  return { use, damage$: damage.asObservable(), reportDamage: (error: unknown) => damage.next(error) };
}
export type Connection = ReturnType<typeof createConnection>;

export async function inTransaction(driver: SqlDriver, work: () => Promise<void>) {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    await work();
    await driver.exec('COMMIT');
  } catch (error) {
    // After a full disk SQLite has often rolled back already, and then refuses to do it again.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

import { Mutex } from 'async-mutex';
import type { Device } from '../platform/storage-types';
import { createLedger } from './store/ledger';
import { openStore } from './store/store';

export const foldersOf = (device: Device) => ({
  photos: device.folder('photos'),
  snapshots: device.folder('snapshots'),
});

export async function openVault(device: Device, databaseName: string) {
  const driver = await device.sqlite.open(databaseName);
  const store = await openStore(driver).catch(async (error: unknown) => {
    await driver.close();
    throw error;
  });
  const ledger = createLedger(store, device.now);
  const chores = new Mutex();
  let closing: Promise<void> | undefined;

  async function close() {
    await chores.waitForUnlock();
    await ledger.transact(() => undefined);
    await store.close();
    await store.connection.use(() => driver.close());
  }

  return {
    device,
    store,
    ledger,
    ...foldersOf(device),
    /** Jobs that span the database and the files run one at a time. */
    chore: <T>(job: () => Promise<T>) => chores.runExclusive(job),
    close: () => (closing ??= close()),
  };
}

/** The parts behind a diary. Only the code that backs it up, repairs or erases it reaches for them. */
export type Vault = Awaited<ReturnType<typeof openVault>>;

import { toLocalDate } from '@tracker/core/time/local-time';
import type { Device, SqlDriver } from '../../platform/storage-types';
import { quoteName } from '../sqlite/query-sql';
import { damageError, isDamage } from '../storage-errors';
import { foldersOf, type Vault } from '../vault';
import { closingAfter, readDatabase } from './read-database';

const KEPT = { daily: 5, update: 2 };
const FILE_NAME = /^(\d{4}-\d\d-\d\d)-(daily|update)\.db$/;

export interface Snapshot {
  file: string;
  localDate: string;
  /** `update`: taken before a migration. */
  reason: keyof typeof KEPT;
}

/** Newest first. */
export async function listSnapshots(device: Device): Promise<Snapshot[]> {
  const files = await foldersOf(device).snapshots.list();
  return files
    .sort()
    .reverse()
    .flatMap((file) => {
      const [, localDate, reason] = FILE_NAME.exec(file) ?? [];
      return localDate ? { file, localDate, reason: reason as Snapshot['reason'] } : [];
    });
}

/** A table at a time, because in a browser the diary's own queries wait for each. */
async function checkIntegrity(copy: SqlDriver) {
  for (const { name } of await copy.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  )) {
    const [row] = await copy.all<{ integrity_check: string }>(
      `PRAGMA integrity_check(${quoteName(name)})`,
      [],
    );
    if (row?.integrity_check !== 'ok') throw damageError(row?.integrity_check ?? name);
  }
}

/** A copy of the database file, checked first so that a damaged one never pushes out a sound one. */
export async function takeSnapshot({ device, store, snapshots }: Vault, reason: Snapshot['reason']) {
  const bytes = await store.connection.use((driver) => driver.serialize());
  try {
    await closingAfter(await device.sqlite.openCopy(bytes), checkIntegrity);
  } catch (error) {
    if (isDamage(error)) store.connection.reportDamage(error);
    throw error;
  }
  const file = `${toLocalDate(device.now())}-${reason}.db`;
  await snapshots.write(file, bytes);
  // The new one is spared by name: after a wrong clock it may not have the latest date.
  const others = (await listSnapshots(device)).filter(
    (other) => other.reason === reason && other.file !== file,
  );
  for (const old of others.slice(KEPT[reason] - 1)) await snapshots.remove(old.file);
}

export async function readSnapshot(device: Device, { file }: Snapshot) {
  const bytes = await foldersOf(device).snapshots.read(file);
  if (!bytes) throw new Error(`The snapshot ${file} is gone`);
  return (await closingAfter(await device.sqlite.openCopy(bytes), readDatabase)).contents;
}

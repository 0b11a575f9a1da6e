import {
  countRecords,
  type DiaryContents,
  keyOf,
  listsOf,
  type RecordKind,
  type RecordLists,
  type Records,
} from '@tracker/core/backup/contents';
import { FORMAT_VERSION } from '@tracker/core/backup/migrations';
import type { Device } from '../../platform/storage-types';
import { ONLY } from '../store/collections';
import { openVault } from '../vault';
import { putContents } from './contents';
import { currentGeneration, databaseName, retire } from './generations';
import { closingAfter, type DatabaseReading, readDatabase } from './read-database';
import { listSnapshots, readSnapshot } from './snapshots';

export interface Rescue {
  contents: DiaryContents;
  /** Of the snapshot that filled the gaps, if there was one. */
  snapshotDate?: string;
}

function overlaid(snapshot: DiaryContents, { contents, deleted }: DatabaseReading): DiaryContents {
  const lists = listsOf(<K extends RecordKind>(kind: K) => {
    const readable: Records[K][] = (contents as RecordLists)[kind];
    const earlier: Records[K][] = (snapshot as RecordLists)[kind];
    const known = new Set(readable.map(keyOf));
    const isGap = (key: string) => !known.has(key) && !deleted.has(`${kind}/${key}`);
    return [...readable, ...earlier.filter((record) => isGap(keyOf(record)))];
  });
  return { ...lists, settings: contents.settings ?? snapshot.settings };
}

/** What can still be read from the damaged database, with the gaps filled from the newest readable snapshot. */
export async function findRescue(device: Device): Promise<Rescue> {
  const damaged = await device.sqlite.open(databaseName(await currentGeneration(device)));
  const reading = await closingAfter(damaged, readDatabase);
  for (const snapshot of await listSnapshots(device)) {
    const contents = await readSnapshot(device, snapshot).catch(() => undefined);
    if (contents && countRecords(contents) > 0)
      return { contents: overlaid(contents, reading), snapshotDate: snapshot.localDate };
  }
  return { contents: reading.contents };
}

/** Fills a new database and only then retires the damaged one, which is kept. The diary must be closed. */
export async function recoverDiary(device: Device, { contents }: Rescue) {
  const damaged = await currentGeneration(device);
  // An earlier attempt may have been cut short.
  await device.sqlite.remove(databaseName(damaged + 1));
  const vault = await openVault(device, databaseName(damaged + 1));
  try {
    await vault.ledger.transact((draft) => {
      putContents(draft, contents);
      draft.set('format', ONLY, { version: FORMAT_VERSION });
    });
  } finally {
    await vault.close();
  }
  await retire(device, damaged);
}

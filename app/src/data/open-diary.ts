import { checkContents } from '@tracker/core/backup/check-contents';
import { migrate, type Migration, MIGRATIONS, versionAfter } from '@tracker/core/backup/migrations';
import type { Device } from '../platform/storage-types';
import { createDiary } from './create-diary';
import type { Diary } from './diary';
import { isDamage, OpenError } from './storage-errors';
import { ONLY } from './store/collections';
import { putContents, readContents, removeContents } from './upkeep/contents';
import { eraseTraces } from './upkeep/erase';
import { currentGeneration, databaseName } from './upkeep/generations';
import { takeSnapshot } from './upkeep/snapshots';
import { openVault, type Vault } from './vault';

/** Photos or snapshots beside a blank database mean that there was a diary here. */
async function startNew({ ledger, photos, snapshots }: Vault, version: number) {
  const traces = [...(await snapshots.list()), ...(await photos.list())];
  if (traces.length > 0) throw new OpenError('missing');
  await ledger.transact((draft) => draft.set('format', ONLY, { version }));
}

async function upgrade(vault: Vault, fromVersion: number, migrations: readonly Migration[]) {
  await takeSnapshot(vault, 'update');
  await vault.ledger.transact(async (draft) => {
    const contents = checkContents(migrate(await readContents(vault.ledger), fromVersion, migrations));
    await removeContents(draft, vault.ledger);
    putContents(draft, contents);
    draft.set('format', ONLY, { version: versionAfter(migrations) });
  });
}

async function prepare(vault: Vault, migrations: readonly Migration[]) {
  const version = versionAfter(migrations);
  const [format] = await vault.store.source.byIds('format', [ONLY]);
  if (!format) return startNew(vault, version);
  if (format.version > version) throw new OpenError('newer');
  if (format.version < version) await upgrade(vault, format.version, migrations);
  if (format.erasing) await eraseTraces(vault);
}

/** Rejects with an `OpenError` rather than open as an empty diary where there was a filled one. */
export async function openDiary(device: Device, migrations = MIGRATIONS): Promise<Diary> {
  let vault: Vault | undefined;
  try {
    vault = await openVault(device, databaseName(await currentGeneration(device)));
    await prepare(vault, migrations);
    return createDiary(vault);
  } catch (error) {
    await vault?.close();
    throw isDamage(error) ? new OpenError('damaged', error) : error;
  }
}

import { photoPathsOf } from '@tracker/core/backup/contents';
import { FORMAT_VERSION } from '@tracker/core/backup/migrations';
import type { Diary } from '../diary';
import { ONLY } from '../store/collections';
import type { Vault } from '../vault';
import { readContents, removeContents } from './contents';
import { removeRetired } from './generations';

/** If an earlier try failed, the user may have logged new meals since. */
async function removeUnusedPhotos({ ledger, photos }: Vault) {
  const used = new Set(photoPathsOf(await readContents(ledger)));
  if (used.size === 0) return photos.clear();
  for (const path of await photos.list()) if (!used.has(path)) await photos.remove(path);
}

/** Also run at launch, if Delete all was cut short. */
export async function eraseTraces(vault: Vault) {
  const { device, store, ledger } = vault;
  await removeUnusedPhotos(vault);
  await removeRetired(device);
  await ledger.transact(async (draft) => {
    for (const { id } of await ledger.scan('released')) draft.set('released', id, undefined);
  });
  for (const collection of Object.values(store.collections)) await collection.storageInstance.cleanup(0);
  // Rewrites the file, whose free pages would otherwise still hold the old text.
  await store.connection.use((driver) => driver.exec('VACUUM'));
  await ledger.transact((draft) => draft.set('format', ONLY, { version: FORMAT_VERSION }));
}

/** Removes every record, photo, snapshot and damaged database. Open screens follow, as after any write. */
export const eraseDiary = ({ vault }: Diary) =>
  vault.chore(async () => {
    // First, since on a full disk this makes the room that the transaction needs.
    await vault.snapshots.clear();
    await vault.ledger.transact(async (draft) => {
      await removeContents(draft, vault.ledger);
      draft.set('format', ONLY, { version: FORMAT_VERSION, erasing: true });
    });
    await eraseTraces(vault);
  });

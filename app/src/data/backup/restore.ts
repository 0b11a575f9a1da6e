import { countRecords, keyOf, photoPathsOf, RECORD_KINDS } from '@tracker/core/backup/contents';
import { planRestore } from '@tracker/core/backup/plan-restore';
import type { Diary } from '../diary';
import { putContents, readContents } from '../upkeep/contents';
import type { Vault } from '../vault';
import type { Progress } from './export';
import type { Backup } from './read-backup';

async function absentPhotos({ photos }: Vault, paths: string[]) {
  const present = new Set(await photos.list());
  return paths.filter((path) => !present.has(path));
}

/** What restoring would bring. */
export async function previewRestore({ vault }: Diary, backup: Backup) {
  const { put } = planRestore(await vault.ledger.transact(() => readContents(vault.ledger)), backup.contents);
  const photos = (await absentPhotos(vault, backup.photos)).length;
  return {
    meals: put.meals.length,
    drinks: put.water.length,
    dishes: put.dishes.length,
    others: countRecords({ ...put, meals: [], water: [], dishes: [] }),
    photos,
    /** Named by its records, but neither intact in the backup nor on this device. */
    lostPhotos: (await absentPhotos(vault, photoPathsOf(backup.contents))).length - photos,
  };
}
export type RestorePreview = Awaited<ReturnType<typeof previewRestore>>;

const restoreRecords = ({ ledger }: Vault, backup: Backup) =>
  ledger.transact(async (draft) => {
    const { put, remove, settings } = planRestore(await readContents(ledger), backup.contents);
    for (const kind of RECORD_KINDS)
      for (const record of remove[kind]) draft.set(kind, keyOf(record), undefined);
    putContents(draft, { ...put, settings });
  });

/** Photos first, then all the records in one transaction, so no record ever waits for its photo. */
export const restoreBackup = ({ vault }: Diary, backup: Backup, onProgress: Progress = () => {}) =>
  vault.chore(async () => {
    const wanted = await absentPhotos(vault, backup.photos);
    try {
      for (const [at, path] of wanted.entries()) {
        onProgress(at / wanted.length);
        const bytes = await backup.readPhoto(path);
        if (!bytes) throw new Error(`The backup's photo ${path} can no longer be read`);
        await vault.photos.write(path, bytes);
      }
      await restoreRecords(vault, backup);
    } catch (error) {
      for (const path of wanted) await vault.photos.remove(path);
      throw error;
    }
  });

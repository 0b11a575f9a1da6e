import { shiftDate, toLocalDate } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';
import type { Vault } from '../vault';
import { listSnapshots, takeSnapshot } from './snapshots';

/** Long enough for an undo, and for a recent snapshot to find its photos. */
const DAYS_PHOTOS_WAIT = 7;

/** Only photos that a record let go of are candidates, so a lost database can never cost the photos too. */
const sweepPhotos = ({ ledger, photos }: Vault, today: string) =>
  ledger.transact(async ({ source, set }) => {
    const due = await source.find('released', {
      where: { on: { $lte: shiftDate(today, -DAYS_PHOTOS_WAIT) } },
    });
    for (const { path } of due) {
      const naming = { where: { photoPath: { $eq: path } }, limit: 1 };
      const owners = [...(await source.find('meals', naming)), ...(await source.find('dishes', naming))];
      if (owners.length === 0) await photos.remove(path);
      set('released', path, undefined);
    }
  });

/** Safe to call often: it takes one snapshot a day, and none of a diary with no entries. */
export const dailyUpkeep = (diary: Diary) =>
  diary.vault.chore(async () => {
    const { vault } = diary;
    const today = toLocalDate(diary.now());
    await sweepPhotos(vault, today);
    const isDone = (await listSnapshots(vault.device)).some(({ localDate }) => localDate === today);
    if (!isDone && (await diary.days(1)).length > 0) await takeSnapshot(vault, 'daily');
  });

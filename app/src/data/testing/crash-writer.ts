// A process that saves meals and restores backups until it is killed, and prints each one that it was told is stored.
import { listsOf } from '@tracker/core/backup/contents';
import { writeSync } from 'node:fs';
import { saveMeal } from '../actions/save-meal';
import { restoreBackup } from '../backup/restore';
import type { Diary } from '../diary';
import { openDiary } from '../open-diary';
import { watchWrites } from './faulty-device';
import { diskDevice } from './node-device';
import { aDish, aMeal } from './records';

const [root = '', round, dieAtWrite] = process.argv.slice(2);
const JPEG = new Uint8Array(2000).fill(7);
const say = (line: string) => writeSync(1, `${line}\n`);

async function save(diary: Diary, id: string) {
  await saveMeal(
    diary,
    aMeal({ id, name: `Porridge ${id.length}`, photoPath: await diary.photos.save(JPEG) }),
  );
}

function restore(diary: Diary, id: string) {
  const photoPath = `${id}.jpg`;
  const meals = [id, `${id}-b`, `${id}-c`, `${id}-d`].map((mealId) =>
    aMeal({ id: mealId, dishId: id, photoPath }),
  );
  const contents = {
    ...listsOf(() => []),
    meals,
    dishes: [aDish({ id, normalizedName: id, timesUsed: meals.length })],
  };
  return restoreBackup(diary, { contents, photos: [photoPath], readPhoto: async () => JPEG });
}

let writesLeft = Infinity;
const diary = await openDiary(
  watchWrites(diskDevice(root), () => writesLeft-- === 0 && process.kill(process.pid, 'SIGKILL')),
);
// With a tiny cache, unfinished transactions reach the database file, as those of a large restore do.
await diary.vault.store.connection.use((driver) => driver.exec('PRAGMA cache_size = 1'));
writesLeft = Number(dieAtWrite);
say('ready');

for (let step = Number(round); ; step++) {
  const id = `r${round}-${step}`;
  await (step % 2 ? restore : save)(diary, id);
  say(id);
}

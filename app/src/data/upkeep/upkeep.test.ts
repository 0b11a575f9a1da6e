import { MIGRATIONS } from '@tracker/core/backup/migrations';
import { listsOf } from '@tracker/core/backup/contents';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { openDiary } from '../open-diary';
import { fill, filledContents } from '../testing/filled-diary';
import { storedIn } from '../testing/memory-files';
import { diskDevice } from '../testing/node-device';
import { closeTestDiary, openTestDiary } from '../testing/open-test-diary';
import { aDish, aDrink, aMeal } from '../testing/records';
import { dailyUpkeep } from './daily-upkeep';
import { eraseDiary } from './erase';
import { findRescue, recoverDiary } from './recover';
import { listSnapshots, readSnapshot } from './snapshots';

const PAGE = 4096;
const JPEG = new Uint8Array([1, 2, 3]);
let base, root, device, day;
const databaseFile = () => join(root, 'diary-1.db');
const snapshotDates = async () =>
  (await listSnapshots(device)).map(({ localDate }) => Number(localDate.slice(-2)));

beforeEach(() => {
  base = mkdtempSync(join(tmpdir(), 'upkeep-'));
  root = join(base, 'documents');
  day = 10;
  device = { ...diskDevice(root), now: () => new Date(2026, 2, day, 12) };
});
afterEach(async () => {
  await closeTestDiary();
  rmSync(base, { recursive: true });
});

/** A snapshot, then one more meal and one fewer drink. */
async function usedDiary() {
  const diary = await openTestDiary(device);
  await fill(diary, filledContents({ days: 20, meals: 100, drinks: 100, dishes: 10 }));
  await dailyUpkeep(diary);
  const atSnapshot = await storedIn(diary);
  await diary.meals.put(aMeal({ name: 'Secret soup', photoPath: await diary.photos.save(JPEG) }));
  await diary.water.remove(atSnapshot.water[0].id);
  const latest = await storedIn(diary);
  await closeTestDiary();
  return { atSnapshot, latest };
}

async function recovered() {
  await closeTestDiary();
  await recoverDiary(device, await findRescue(device));
  return openTestDiary(device);
}

function overwritePageWith(text) {
  const bytes = readFileSync(databaseFile());
  const start = Math.floor(bytes.indexOf(text) / PAGE) * PAGE;
  writeFileSync(databaseFile(), bytes.fill(0xff, start, start + PAGE));
}

describe('snapshots', () => {
  test('one is taken a day, none of an empty diary, and the last five are kept', async () => {
    const diary = await openTestDiary(device);
    await dailyUpkeep(diary);
    expect(await snapshotDates()).toEqual([]);

    for (day = 11; day <= 17; day++) {
      for (const id of ['morning', 'evening']) {
        await diary.water.put(aDrink({ id: `${id} ${day}` }));
        await dailyUpkeep(diary);
      }
    }
    expect(await snapshotDates()).toEqual([17, 16, 15, 14, 13]);
    expect((await readSnapshot(device, (await listSnapshots(device))[0])).water).toHaveLength(13);
  });

  test('a damaged database is reported and never becomes a snapshot', async () => {
    const { atSnapshot } = await usedDiary();
    overwritePageWith(`"record":{"id":"${atSnapshot.meals[50].id}`);
    day++;
    const diary = await openTestDiary(device);
    const onDamage = vi.fn();
    diary.vault.store.connection.damage$.subscribe(onDamage);

    await expect(dailyUpkeep(diary)).rejects.toThrow('malformed');
    expect(onDamage).toHaveBeenCalled();
    expect(await snapshotDates()).toEqual([10]);
  });
});

describe('migration', () => {
  const shout = (raw) => ({ ...raw, meals: raw.meals.map((meal) => ({ ...meal, name: `${meal.name}!` })) });

  test('runs once, after a snapshot, and an older app then refuses the diary', async () => {
    const { latest } = await usedDiary();
    await (await openDiary(device, [...MIGRATIONS, shout])).close();
    const diary = await openDiary(device, [...MIGRATIONS, shout]);
    expect(await storedIn(diary)).toEqual(shout(latest));
    await diary.close();

    const snapshot = (await listSnapshots(device)).find(({ reason }) => reason === 'update');
    expect(new Set((await readSnapshot(device, snapshot)).meals)).toEqual(new Set(latest.meals));
    await expect(openDiary(device)).rejects.toMatchObject({ problem: 'newer' });
  });

  test('that yields a bad record changes nothing', async () => {
    const { latest } = await usedDiary();
    await expect(
      openDiary(device, [...MIGRATIONS, (raw) => ({ ...shout(raw), water: [{}] })]),
    ).rejects.toThrow('water[0]');
    expect(await storedIn(await openTestDiary(device))).toEqual(latest);
  });
});

describe('a damaged database', () => {
  test.each([
    ['overwritten', 'damaged', () => writeFileSync(databaseFile(), 'not a database '.repeat(999))],
    ['cut short', 'damaged', () => truncateSync(databaseFile(), 2 * PAGE + 100)],
    ['emptied', 'missing', () => truncateSync(databaseFile(), 0)],
    ['gone', 'missing', () => rmSync(databaseFile())],
  ])(
    'that is %s never opens as an empty diary, and comes back from the snapshot',
    async (_, problem, damage) => {
      const { atSnapshot } = await usedDiary();
      damage();
      await expect(openDiary(device)).rejects.toMatchObject({ problem });
      await expect(openDiary(device)).rejects.toMatchObject({ problem });
      expect(await storedIn(await recovered())).toEqual(atSnapshot);
    },
  );

  test('with one bad page loses nothing, not even changes made after the snapshot, and is kept', async () => {
    const { atSnapshot, latest } = await usedDiary();
    overwritePageWith(`"record":{"id":"${atSnapshot.meals[50].id}`);
    const damaged = readFileSync(databaseFile());
    await expect(Promise.resolve((await openTestDiary(device)).meals.all())).rejects.toThrow('malformed');

    expect(await storedIn(await recovered())).toEqual(latest);
    expect(readFileSync(databaseFile()).equals(damaged)).toBe(true);
  });

  test('falls back on an older snapshot when the newest is damaged too', async () => {
    const { atSnapshot } = await usedDiary();
    await device.folder('snapshots').write('2026-03-11-daily.db', new Uint8Array(PAGE).fill(7));
    rmSync(databaseFile());
    expect((await findRescue(device)).snapshotDate).toBe('2026-03-10');
    expect(await storedIn(await recovered())).toEqual(atSnapshot);
  });

  test('does not cost the photos that it named', async () => {
    await usedDiary();
    rmSync(databaseFile());
    const diary = await recovered();
    day += 15;
    await dailyUpkeep(diary);
    expect(await diary.vault.photos.list()).toHaveLength(1);
  });
});

describe('photos', () => {
  test('still load after the base folder has moved', async () => {
    await usedDiary();
    renameSync(root, join(base, 'after-update'));
    const diary = await openTestDiary(diskDevice(join(base, 'after-update')));
    const { photoPath } = await diary.meals.byId('meal');
    expect(await diary.photos.uri(photoPath)).toContain('after-update');
    expect(await diary.photos.readBase64(photoPath)).toBe('AQID');
  });

  test('go a week after their last record, unless it was undone or a dish shows them', async () => {
    const diary = await openTestDiary(device);
    const [gone, undone, shared] = await Promise.all([1, 2, 3].map(() => diary.photos.save(JPEG)));
    await diary.meals.put([gone, undone, shared].map((photoPath) => aMeal({ id: photoPath, photoPath })));
    await diary.dishes.put(aDish({ photoPath: shared }));
    await diary.meals.remove([gone, undone, shared]);
    await diary.meals.put(aMeal({ photoPath: undone }));
    async function keptAfter(days) {
      day += days;
      await dailyUpkeep(diary);
      return new Set(await diary.vault.photos.list());
    }

    expect(await keptAfter(6)).toEqual(new Set([gone, undone, shared]));
    expect(await keptAfter(1)).toEqual(new Set([undone, shared]));
    await diary.dishes.remove('dish');
    expect(await keptAfter(7)).toEqual(new Set([undone]));
  });
});

describe('delete all', () => {
  const files = () =>
    readdirSync(root, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const textOnDisk = () =>
    files()
      .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'))
      .join();

  test('leaves no record, photo, snapshot or damaged copy on the disk', async () => {
    const { latest } = await usedDiary();
    const diary = await recovered();
    expect(textOnDisk()).toContain('Secret soup');
    await eraseDiary(diary);

    expect(
      files()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['1', 'diary-2.db']);
    for (const trace of ['Secret soup', 'Bottle', '.jpg', latest.foods[0].foodRef])
      expect(textOnDisk()).not.toContain(trace);
    expect(await storedIn(await openTestDiary(device))).toEqual(listsOf(() => []));
  });

  test('that was cut short is finished at the next launch, sparing what was logged since', async () => {
    await usedDiary();
    const diary = await openTestDiary(device);
    vi.spyOn(diary.vault.photos, 'clear').mockRejectedValue(new Error('Cut short'));
    await expect(eraseDiary(diary)).rejects.toThrow('Cut short');
    const photoPath = await diary.photos.save(JPEG);
    await diary.meals.put(aMeal({ photoPath }));

    expect(await (await openTestDiary(device)).vault.photos.list()).toEqual([photoPath]);
    expect(textOnDisk()).not.toContain('Secret soup');
  });
});

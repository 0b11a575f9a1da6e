import { photoPathsOf } from '@tracker/core/backup/contents';
import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { deleteMeal } from '../actions/delete-meal';
import { saveMeal } from '../actions/save-meal';
import { restoreBackup } from '../backup/restore';
import { isDiskFull } from '../storage-errors';
import { watchWrites } from '../testing/faulty-device';
import { fill, filledContents } from '../testing/filled-diary';
import { storedIn } from '../testing/memory-files';
import { diskDevice, memoryDevice } from '../testing/node-device';
import { closeTestDiary, openTestDiary } from '../testing/open-test-diary';
import { aMeal, anItem } from '../testing/records';
import { dailyUpkeep } from './daily-upkeep';
import { findRescue, recoverDiary } from './recover';

const scratch = mkdtempSync(join(tmpdir(), 'faults-'));
afterAll(async () => {
  await closeTestDiary();
  rmSync(scratch, { recursive: true });
});

function expectMealsAndDishesToAgree({ meals, dishes }) {
  const uses = {};
  for (const { dishId } of meals) uses[dishId] = (uses[dishId] ?? 0) + 1;
  expect(Object.fromEntries(dishes.map(({ id, timesUsed }) => [id, timesUsed]))).toEqual(uses);
}

describe('a kill', () => {
  const writer = join(scratch, 'writer.mjs');

  /** Half the kills come just before a chosen write; the others come from outside, so also inside SQLite. */
  async function writeUntilKilled(root, round) {
    const fromOutside = round % 4 >= 2;
    const child = spawn(
      process.execPath,
      ['--no-warnings', writer, root, round, fromOutside ? 60 : Math.floor(round / 4) % 13],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: { ...process.env, NODE_COMPILE_CACHE: join(scratch, 'cache') },
      },
    );
    let output = '';
    child.stdout.on('data', (data) => (output += data));
    if (fromOutside)
      child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), 5 + (round % 40)));
    expect((await once(child, 'close'))[1]).toBe('SIGKILL');
    return output.split('\n').slice(1, -1);
  }

  test('200 times during saves and restores loses nothing acknowledged, and no meal and dish disagree', async () => {
    buildSync({
      entryPoints: [join(import.meta.dirname, '../testing/crash-writer.ts')],
      outfile: writer,
      bundle: true,
      minify: true,
      format: 'esm',
      platform: 'node',
      mainFields: ['module', 'main'],
    });
    const diaries = ['a', 'b', 'c', 'd'].map((name) => ({ root: join(scratch, name), acknowledged: [] }));
    let rollbacks = 0;

    for (let round = 0; round < 50; round++) {
      await Promise.all(
        diaries.map(async (it, n) =>
          it.acknowledged.push(...(await writeUntilKilled(it.root, round * 4 + ((round + n) % 4)))),
        ),
      );
      for (const { root, acknowledged } of diaries) {
        rollbacks += Number(existsSync(join(root, 'diary-1.db-journal')));
        const diary = await openTestDiary(diskDevice(root));
        const stored = await storedIn(diary);
        const [ids, photos] = [
          new Set(stored.meals.map(({ id }) => id)),
          new Set(await diary.vault.photos.list()),
        ];

        expect(acknowledged.filter((id) => !ids.has(id))).toEqual([]);
        expect(photoPathsOf(stored).filter((path) => !photos.has(path))).toEqual([]);
        expectMealsAndDishesToAgree(stored);
        expect(
          await diary.vault.store.connection.use((driver) => driver.all('PRAGMA integrity_check', [])),
        ).toEqual([{ integrity_check: 'ok' }]);
      }
      await closeTestDiary();
    }
    expect(rollbacks).toBeGreaterThan(30);
    expect(diaries.flatMap(({ acknowledged }) => acknowledged).length).toBeGreaterThan(30);
  }, 600_000);
});

describe('a full disk', () => {
  const here = filledContents({ days: 2, meals: 6, drinks: 3, dishes: 2 });
  const other = JSON.parse(
    JSON.stringify(filledContents({ days: 3, meals: 8, drinks: 5, dishes: 3 })).replace(
      /"(id|dishId)":"(?!\d{4}-\d\d-)/g,
      '$&x',
    ),
  );
  const backup = { contents: other, photos: photoPathsOf(other), readPhoto: async () => new Uint8Array(9) };
  const items = Array.from({ length: 40 }, (_, n) =>
    anItem({ id: `${n}`, name: `Food ${n}`, foodRef: `food-${n}` }),
  );

  const JOBS = {
    'saving a meal': (diary) => saveMeal(diary, aMeal({ items })),
    'deleting a meal': (diary) => deleteMeal(diary, here.meals[0].id),
    restoring: (diary) => restoreBackup(diary, backup),
    'taking a snapshot': dailyUpkeep,
  };

  async function stateOf(diary) {
    const { photos, snapshots } = diary.vault;
    const cached = [await diary.meals.all(), await diary.dishes.all()];
    return { ...(await storedIn(diary)), cached, files: [await photos.list(), await snapshots.list()] };
  }

  /** Resolves with whether the job met the full disk. */
  async function tryOnFullDisk(device, job, fillDisk, freeDisk) {
    const diary = await openTestDiary(device);
    await fill(diary, here);
    const before = await stateOf(diary);
    await fillDisk(diary);
    const error = await job(diary).then(
      () => undefined,
      (thrown) => thrown,
    );
    await freeDisk(diary);
    if (error) {
      expect(isDiskFull(error), String(error)).toBe(true);
      expect(await stateOf(diary)).toEqual(before);
      await job(diary);
    }
    const after = await stateOf(diary);
    expect(after).not.toEqual(before);
    expectMealsAndDishesToAgree(after);
    expect(await stateOf(await openTestDiary(device))).toEqual(after);
    return !!error;
  }

  function fillingDevice() {
    const disk = { writesLeft: Infinity };
    const device = watchWrites(memoryDevice(), () => {
      if (disk.writesLeft-- <= 0) throw new Error('database or disk is full');
    });
    return { disk, device };
  }

  test.each(Object.entries(JOBS))(
    'at each write of %s is reported, changes nothing, and a retry works',
    async (_, job) => {
      let writes = 0;
      for (let failed = true; failed; writes++) {
        const { disk, device } = fillingDevice();
        failed = await tryOnFullDisk(
          device,
          job,
          () => (disk.writesLeft = writes),
          () => (disk.writesLeft = Infinity),
        );
      }
      expect(writes).toBeGreaterThan(1);
    },
  );

  test.each(['saving a meal', 'restoring'])(
    'that SQLite itself meets at each new page of %s does the same',
    async (name) => {
      const limitTo = (extra) => (diary) =>
        diary.vault.store.connection.use(async (driver) => {
          const [{ page_count }] = await driver.all('PRAGMA page_count', []);
          await driver.exec(`PRAGMA max_page_count = ${page_count + extra}`);
        });
      let pages = 0;
      while (
        await tryOnFullDisk(
          diskDevice(mkdtempSync(join(scratch, 'full-'))),
          JOBS[name],
          limitTo(pages),
          limitTo(1e6),
        )
      )
        pages++;
      expect(pages).toBeGreaterThan(2);
    },
  );

  test('at each write of a recovery leaves the old database in charge', async () => {
    const { disk, device } = fillingDevice();
    await fill(await openTestDiary(device), here);
    await closeTestDiary();
    const rescue = await findRescue(device);

    let writes = 0;
    for (let failed = true; failed; writes++) {
      disk.writesLeft = writes;
      failed = await recoverDiary(device, rescue).then(() => false, isDiskFull);
      disk.writesLeft = Infinity;
      expect(await findRescue(device)).toEqual(rescue);
    }
    expect(writes).toBeGreaterThan(10);
    expect((await storedIn(await openTestDiary(device))).meals).toHaveLength(6);
  });
});

import { BackupError } from '@tracker/core/backup/backup-error';
import { listsOf, photoPathsOf } from '@tracker/core/backup/contents';
import { dayTotals, mealTotals } from '@tracker/core/nutrition/totals';
import { DEFAULT_SETTINGS } from '@tracker/core/settings/settings';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { deleteMeal } from '../actions/delete-meal';
import { saveMeal } from '../actions/save-meal';
import { arbitraryContents, arbitraryMeal, DATES } from '../testing/arbitrary-contents';
import { fill, filledContents } from '../testing/filled-diary';
import { bytesOf, picked, restoreFrom, storedIn, textOf } from '../testing/memory-files';
import { openTestDiary } from '../testing/open-test-diary';
import { aDrink, aMeal } from '../testing/records';
import { eraseDiary } from '../upkeep/erase';
import { jsonExport, zipBackup } from './export';
import { readBackup } from './read-backup';
import { previewRestore } from './restore';

const SMALL = { days: 2, meals: 5, drinks: 4, dishes: 2 };
// Holds what a zip reader that scans for signatures would take for the end of an entry.
const photoFor = (path) => new TextEncoder().encode(`photo PK\x07\x08 of ${path}`);

async function filledDiary(size = SMALL) {
  const diary = await openTestDiary();
  const contents = filledContents(size);
  await fill(diary, contents);
  for (const path of photoPathsOf(contents)) await diary.vault.photos.write(path, photoFor(path));
  return diary;
}

const problemOf = (content) =>
  readBackup(picked(content)).then(
    () => 'accepted',
    (error) =>
      error instanceof BackupError ? `${error.problem} ${error.place}`.trim() : Promise.reject(error),
  );

describe('export, then restore', () => {
  test('gives the same diary, and restoring twice adds nothing', async () => {
    await fc.assert(
      fc.asyncProperty(
        arbitraryContents,
        fc.constantFrom(jsonExport, zipBackup),
        async (contents, exportOf) => {
          const source = await openTestDiary();
          await fill(source, contents);
          const [before, file] = [await storedIn(source), await bytesOf(exportOf(source))];

          const target = await openTestDiary();
          await restoreFrom(target, file);
          expect(await storedIn(target)).toEqual(before);
          expect(Object.values(await previewRestore(target, await readBackup(picked(file))))).toEqual([
            0, 0, 0, 0, 0, 0,
          ]);
          await restoreFrom(target, file);
          expect(await storedIn(target)).toEqual(before);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('after export, delete all and restore, the photos and settings are back', async () => {
    const diary = await filledDiary();
    const [before, zip] = [await storedIn(diary), await bytesOf(zipBackup(diary))];
    await eraseDiary(diary);
    await restoreFrom(diary, zip);

    expect(await storedIn(diary)).toEqual(before);
    expect(photoPathsOf(before)).toHaveLength(3);
    for (const path of photoPathsOf(before)) expect(await diary.photos.read(path)).toEqual(photoFor(path));
  });

  test('a day with only water survives', async () => {
    const source = await openTestDiary();
    await source.water.put(aDrink());
    const json = await textOf(jsonExport(source));
    const target = await openTestDiary();
    await restoreFrom(target, json);

    expect(JSON.parse(json).days).toEqual([{ localDate: '2026-03-10', fluidMl: 250 }]);
    expect(await target.water.on('2026-03-10')).toEqual([aDrink()]);
  });

  test('with 800 days stored, the first is exported', async () => {
    const diary = await openTestDiary();
    await fill(diary, filledContents({ days: 800, meals: 800, drinks: 0, dishes: 5 }));
    const { days, meals } = JSON.parse(await textOf(jsonExport(diary)));
    expect([days.length, meals.length, days[0].localDate]).toEqual([800, 800, '2024-01-01']);
  });

  test('a backup that was unpacked and zipped again in a folder still restores', async () => {
    const files = unzipSync(await bytesOf(zipBackup(await filledDiary())));
    const backup = await readBackup(
      picked(zipSync({ __MACOSX: { '._diary.json': new Uint8Array(9) }, 'My backup': files })),
    );
    expect([backup.contents.meals.length, backup.photos.length]).toEqual([5, 3]);
  });
});

test('after adds, edits, moves across midnight and deletes, live totals and the export equal the sum of items', async () => {
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    meal: fc.option(arbitraryMeal, { freq: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 5, maxLength: 12 }), async (changes) => {
      const diary = await openTestDiary();
      const live = {};
      for (const date of DATES)
        diary.meals
          .on(date)
          .observe()
          .subscribe((meals) => (live[date] = meals));
      const expected = new Map();
      for (const { id, meal } of changes) {
        await (meal ? saveMeal(diary, { ...meal, id }) : deleteMeal(diary, id));
        expected.set(id, meal);
      }

      const exported = JSON.parse(await textOf(jsonExport(diary)));
      for (const { totals, items } of exported.meals) expect(totals).toEqual(mealTotals(items));
      for (const date of DATES) {
        const kcal = [...expected.values()]
          .filter((meal) => meal?.localDate === date)
          .map(({ items }) =>
            items.reduce(
              (sum, it) =>
                sum + (it.totals ? (it.totals.kcal ?? 0) : (it.per100g.kcal ?? 0) * (it.grams / 100)),
              0,
            ),
          )
          .reduce((sum, mealKcal) => sum + Math.round(mealKcal), 0);
        expect(exported.days.find((day) => day.localDate === date)?.kcal ?? 0).toBe(kcal);
        await expect
          .poll(() => dayTotals(live[date], []).nutrients.kcal ?? 0, { timeout: 30_000 })
          .toBe(kcal);
      }
    }),
    { seed: 2, numRuns: 30 },
  );
});

describe('restoring into a diary in use', () => {
  const [EARLY, LATE] = ['2026-03-10T13:00:00+05:00', '2026-03-10T09:00:00Z'];
  const file = (contents) =>
    JSON.stringify({ app: 'ai-food-water-tracker', version: 1, ...listsOf(() => []), ...contents });

  test('keeps what the backup lacks, and the newer of two versions', async () => {
    const diary = await openTestDiary();
    const version = (id, name, updatedAt) => aMeal({ id, name, updatedAt });
    await diary.meals.put([
      version('a', 'only here', EARLY),
      version('b', 'newer here', LATE),
      version('c', 'stale', EARLY),
    ]);
    await restoreFrom(
      diary,
      file({ meals: [version('b', 'stale', EARLY), version('c', 'newer there', LATE)] }),
    );
    expect((await diary.meals.all()).map(({ name }) => name)).toEqual([
      'only here',
      'newer here',
      'newer there',
    ]);
  });

  test('leaves one weight a day', async () => {
    const diary = await openTestDiary();
    const weight = (id, localDate, updatedAt) => ({ id, localDate, kg: 70, updatedAt });
    await diary.weights.put([weight('stale', DATES[0], EARLY), weight('kept', DATES[1], LATE)]);
    await restoreFrom(
      diary,
      file({ weights: [weight('taken', DATES[0], LATE), weight('older', DATES[1], EARLY)] }),
    );
    expect((await diary.weights.all()).map(({ id }) => id)).toEqual(['taken', 'kept']);
  });

  test('brings settings to a new home only, never over a choice, and never agrees to online look-ups', async () => {
    const diary = await openTestDiary();
    await diary.settings.update({ language: 'fr' });
    const backup = file({
      water: [aDrink()],
      settings: { ...DEFAULT_SETTINGS, language: 'de', volumeUnit: 'floz', openFoodFacts: true },
    });

    await restoreFrom(diary, backup);
    expect(await diary.settings.current()).toEqual({
      ...DEFAULT_SETTINGS,
      language: 'fr',
      volumeUnit: 'floz',
    });
    await diary.settings.update({ volumeUnit: 'ml' });
    await restoreFrom(diary, backup);
    expect((await diary.settings.current()).volumeUnit).toBe('ml');
  });
});

describe('a file that is not a sound backup', () => {
  test('is refused with its cause', async () => {
    const empty = await textOf(jsonExport(await openTestDiary()));
    const diary = await filledDiary();
    const [json, zip] = [await textOf(jsonExport(diary)), await bytesOf(zipBackup(diary))];
    const edited = (edit) => JSON.stringify({ ...JSON.parse(json), ...edit });

    for (const [content, problem] of [
      ['', 'empty'],
      [' \n', 'empty'],
      [empty, 'no-records'],
      [json.slice(0, -40), 'cut-off'],
      [zip.slice(0, -40), 'damaged-zip'],
      ['date,kcal\n2026-01-01,200', 'not-a-backup'],
      ['{"meals":[]}', 'not-a-backup'],
      ['['.repeat(100_000), 'not-a-backup'],
      [zipSync({ 'other.csv': new Uint8Array(1) }), 'not-a-backup'],
      [Buffer.from(json.replace('Bottle', 'Café'), 'latin1'), 'not-utf8'],
      [edited({ version: 2 }), 'newer'],
      [edited({ water: undefined }), 'invalid water'],
      [edited({ water: [aDrink(), aDrink({ volumeMl: -1 })] }), 'invalid water[1].volumeMl'],
      [edited({ meals: [aMeal({ photoPath: '../SQLite/diary-1.db' })] }), 'invalid meals[0].photoPath'],
      [`\uFEFF${json.replaceAll('\n', '\r\n')}`, 'accepted'],
    ])
      expect(await problemOf(content)).toBe(problem);
  });

  test('is refused unread when it is far too large', async () => {
    const file = {
      name: 'huge',
      size: 2 ** 31,
      read: async (_, length) => (expect(length).toBe(2), new Uint8Array(2)),
    };
    await expect(readBackup(file)).rejects.toMatchObject({ problem: 'too-large' });
  });

  test('a damaged photo is reported and left out, and the rest restores', async () => {
    const zip = await bytesOf(zipBackup(await filledDiary()));
    zip[Buffer.from(zip).indexOf('photo PK')] ^= 1;
    const preview = await previewRestore(await openTestDiary(), await readBackup(picked(zip)));
    expect(preview).toMatchObject({ meals: 5, photos: 2, lostPhotos: 1 });
  });

  test('fuzzed JSON is accepted or refused by name, never a crash', async () => {
    const json = await textOf(jsonExport(await filledDiary()));
    const values = [...json.matchAll(/(?<=":\s?)("[^"]*"|[\d.]+|true|false)/g)];
    const spliced = fc
      .tuple(fc.nat(json.length), fc.nat(30), fc.string())
      .map(([at, cut, text]) => json.slice(0, at) + text + json.slice(at + cut));
    const swapped = fc
      .tuple(fc.constantFrom(...values), fc.json())
      .map(([{ index, 0: old }, value]) => json.slice(0, index) + value + json.slice(index + old.length));
    const outcomes = new Set();
    for (const text of await fc.sample(fc.oneof(spliced, swapped, fc.json()), { seed: 3, numRuns: 1500 }))
      outcomes.add((await problemOf(text)).split(' ')[0]);
    expect([...outcomes]).toEqual(expect.arrayContaining(['accepted', 'cut-off', 'invalid', 'not-a-backup']));
  });

  test('a fuzzed zip never yields other records or photos than were saved', async () => {
    const zip = await bytesOf(zipBackup(await filledDiary()));
    const { contents } = await readBackup(picked(zip));
    const place = fc.oneof(
      fc.nat(zip.length - 1),
      fc.nat(100),
      fc.nat(1500).map((back) => zip.length - 1 - back),
    );
    for (const [at, flip] of await fc.sample(fc.tuple(place, fc.integer({ min: 1, max: 255 })), {
      seed: 4,
      numRuns: 300,
    })) {
      const backup = await readBackup(picked(zip.with(at, zip[at] ^ flip))).catch(
        (error) => expect(error).toBeInstanceOf(BackupError) && undefined,
      );
      if (!backup) continue;
      expect(backup.contents).toEqual(contents);
      for (const path of backup.photos) expect(await backup.readPhoto(path)).toEqual(photoFor(path));
    }
  });
});

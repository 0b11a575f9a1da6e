// Files as the first release wrote them. They are never regenerated: every later release must open them.
import { photoPathsOf } from '@tracker/core/backup/contents';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { jsonExport } from './export';
import { withoutPhotos } from './read-backup';
import { restoreBackup } from './restore';
import { restoreFrom, storedIn, textOf } from '../testing/memory-files';
import { diskDevice } from '../testing/node-device';
import { closeTestDiary, openTestDiary } from '../testing/open-test-diary';
import { readSnapshot } from '../upkeep/snapshots';

const fixture = (name) => readFileSync(join(import.meta.dirname, '../testing/fixtures', name));
const database = gunzipSync(fixture('database-v1.db.gz'));

async function expectTheFixtureDiary(diary) {
  const original = {
    ...JSON.parse(fixture('export-v1.json').toString()),
    exportedAt: expect.any(String),
    version: expect.any(Number),
  };
  expect(JSON.parse(await textOf(jsonExport(diary)))).toMatchObject(original);
  expect(await diary.days(9)).toEqual(['2026-03-10', '2026-03-09']);
}

test('the version 1 database opens', async () => {
  const root = mkdtempSync(join(tmpdir(), 'fixture-'));
  onTestFinished(() => closeTestDiary().then(() => rmSync(root, { recursive: true })));
  writeFileSync(join(root, 'diary-1.db'), database);
  await expectTheFixtureDiary(await openTestDiary(diskDevice(root)));
});

test('the version 1 database restores as a snapshot', async () => {
  const diary = await openTestDiary();
  await diary.vault.snapshots.write('old.db', database);
  await restoreBackup(diary, withoutPhotos(await readSnapshot(diary.vault.device, { file: 'old.db' })));
  await expectTheFixtureDiary(diary);
});

test('the version 1 export restores', async () => {
  const diary = await openTestDiary();
  await restoreFrom(diary, fixture('export-v1.json'));
  await expectTheFixtureDiary(diary);
});

test('the version 1 backup restores with its photos', async () => {
  const diary = await openTestDiary();
  await restoreFrom(diary, fixture('backup-v1.zip'));
  await expectTheFixtureDiary(diary);
  expect(await diary.vault.photos.list()).toHaveLength(6);
  expect(new Set(await diary.vault.photos.list())).toEqual(new Set(photoPathsOf(await storedIn(diary))));
});

import type { Page } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, expect, expectAccessible, openApp, openTab, photo, screen, test } from './support/test';

const FIXTURE = join(import.meta.dirname, '../app/src/data/testing/fixtures/backup-v1.zip');

/** The committed backup, moved to today and given real photos. */
function todaysBackup() {
  const files = unzipSync(readFileSync(FIXTURE));
  for (const name of Object.keys(files))
    if (name.endsWith('.jpg')) files[name] = readFileSync(photo('croissant.jpg'));
  const json = Buffer.from(files['diary.json']).toString();
  files['diary.json'] = Buffer.from(json.replaceAll('2026-03-10', new Date().toLocaleDateString('sv')));
  return Buffer.from(zipSync(files));
}

async function openYourData(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Your data/).click();
}

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Restore from a backup/).click();
  await (await chooser).setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer });
}

async function download(page: Page, name: RegExp) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await started).path());
}

async function openFilledApp(page: Page) {
  await openApp(page);
  await openYourData(page);
  await choose(page, todaysBackup());
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

const storedFiles = (page: Page, folder: string) =>
  page.evaluate(async (name) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open(name));
    return result(database.transaction('files').objectStore('files').count());
  }, folder);

const thumbnails = (page: Page) => screen(page).locator('img[src^="blob:"]');

test('acceptance 12: Delete all returns to the empty state, and a full backup brings everything back', async ({
  page,
}) => {
  await openFilledApp(page);
  await expectAccessible(page);
  const zip = await download(page, /^Full backup/);
  const json = JSON.parse((await download(page, /^Export data/)).toString());
  expect((await download(page, /^Export for a spreadsheet/)).toString()).toContain(
    json.meals[0].items[0].name,
  );

  await button(page, 'Delete all data').click();
  await expectAccessible(page);
  await button(page, 'Delete all').click();
  await expect(page.getByText('No meals yet today')).toBeVisible();
  // The address follows the screen a moment later.
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByText('No meals yet today')).toBeVisible();
  expect(await storedFiles(page, 'photos')).toBe(0);

  await openYourData(page);
  await choose(page, zip.subarray(0, -30));
  await expect(page.getByText(/The zip file is cut off/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await choose(page, zip);
  await expect(button(page, 'Restore')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(JSON.parse((await download(page, /^Export data/)).toString())).toEqual({
    ...json,
    exportedAt: expect.any(String),
  });

  await choose(page, zip);
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await openApp(page);
  await expect(thumbnails(page).first()).toHaveJSProperty('complete', true);
});

test('a second tab says so, and takes the diary over when asked or when the other closes', async ({
  page,
  context,
}) => {
  await openFilledApp(page);
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expectAccessible(second);

  await button(second, 'Use it here').click();
  await expect(thumbnails(second).first()).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await second.close();
  await expect(thumbnails(page).first()).toBeVisible();
});

test('asks for persistent storage, takes a snapshot, and recovers a damaged database from it', async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => !(window.askedToPersist = true)));
  await openFilledApp(page);
  await openApp(page);
  await expect.poll(() => page.evaluate('window.askedToPersist'), { timeout: 60_000 }).toBe(true);
  expect(await storedFiles(page, 'snapshots')).toBe(1);

  await page.goto('/manifest.webmanifest');
  await expect(() =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        if ((await handle.getFile()).size < 10_000) continue;
        // SQLite's own bytes begin after a header of 4096.
        const file = await handle.createWritable({ keepExistingData: true });
        await file.write({ type: 'write', position: 4096, data: new Uint8Array(8192).fill(9) });
        await file.close();
      }
    }),
  ).toPass();

  await page.goto('/');
  await expect(page.getByText('Your diary needs repair')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Recover my diary').click();
  await expect(thumbnails(page).first()).toBeVisible();
  await page.reload();
  await expect(thumbnails(page).first()).toBeVisible();
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { LAYOUTS } from '../core/src/labels/testing/sample-labels.ts';
import { drawBarcode, drawLabel } from '../server/src/recognition/package/testing/draw-package.ts';
import { field } from './support/logging';
import { addPhoto, choosePhoto, dayTotal, mealRows, RECOGNIZE } from './support/photo-flow';
import { test as base, button, expect, expectAccessible, openApp, screen } from './support/test';

const BARCODE = '4006381333931';
const MUESLI = { kcal: 390, fatG: 9.5, carbsG: 61.2, proteinG: 11.3, fiberG: 7, serving: 45 };
const OPEN_FOOD_FACTS = 'https://world.openfoodfacts.org/**';

/** Chromium plays a file as its camera, which here always points at one barcode. */
const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      const film = join(folder, 'barcode.mjpeg');
      await writeFile(film, await drawBarcode(BARCODE));
      const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
      await use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const jpeg = async (picture: Promise<Buffer>) => ({
  name: 'package.jpg',
  mimeType: 'image/jpeg',
  buffer: await picture,
});
const labelPhoto = (product = MUESLI) =>
  jpeg(drawLabel(LAYOUTS['European, with a serving and percentages'](product, 'de').text));
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test.beforeEach(({ page }) => openApp(page));

test.describe('with the camera on a barcode', () => {
  test.use({ permissions: ['camera'] });

  test('an unknown code is learned from its label, and then logs offline with an amount in 3 actions', async ({
    page,
  }) => {
    await button(page, 'Photo').click();
    await expect(screen(page)).toContainText(`Barcode ${BARCODE}`);
    await expectAccessible(page);
    await button(page, 'Photograph the label').click();
    await choosePhoto(page, await labelPhoto());
    await expect(field(page, 'Amount')).toHaveValue('45');
    await expectAccessible(page);
    await field(page, 'Meal name').fill('Knusper Müsli');
    await button(page, 'Save').click();
    await expect(dayTotal(page, 176)).toBeVisible();

    await openApp(page);
    await page.route(RECOGNIZE, (route) => route.abort());
    const tally = await page.evaluateHandle(() => {
      const tally = { actions: 0 };
      for (const type of ['pointerdown', 'input'])
        document.addEventListener(type, () => tally.actions++, true);
      return tally;
    });
    await button(page, 'Photo').click();
    await expect(field(page, 'Amount')).toBeFocused();
    await page.context().setOffline(true);
    await page.keyboard.insertText('100');
    await button(page, 'Save').click();
    await expect(dayTotal(page, 566)).toBeVisible();
    await expect(mealRows(page)).toHaveText([/Knusper Müsli/, /Knusper Müsli/]);
    expect(await tally.evaluate(({ actions }) => actions)).toBe(3);
  });

  test('Open Food Facts is asked only on a tap, and only once for a product', async ({ page }) => {
    const asked: string[] = [];
    await page.route(OPEN_FOOD_FACTS, (route) => {
      asked.push(route.request().headers()['x-user-agent']);
      const nutriments = {
        'energy-kcal_100g': 46,
        fat_100g: 1.5,
        carbohydrates_100g: 4.8,
        proteins_100g: 3.4,
      };
      const product = {
        product_name: 'Milch',
        brands: 'Hof',
        serving_quantity: '250',
        serving_quantity_unit: 'ml',
        nutriments,
      };
      return route.fulfill({ json: { status: 1, product }, headers: { 'access-control-allow-origin': '*' } });
    });
    await button(page, 'Photo').click();
    await expect(heading(page, 'New product')).toBeVisible();
    expect(asked).toEqual([]);

    await button(page, 'Look up in Open Food Facts').click();
    await expect(screen(page)).toContainText('Open Database License');
    await button(page, 'Save').click();
    await expect(dayTotal(page, 115)).toBeVisible();
    await expect(screen(page)).toContainText('250 / 2000 ml');

    await button(page, 'Photo').click();
    await expect(field(page, 'Meal name')).toHaveValue('Hof Milch');
    expect(asked).toEqual([expect.stringMatching(/^AiFoodWaterTracker\/\d/)]);
  });
});

test('a label that does not add up counts for nothing until it is checked', async ({ page }) => {
  await addPhoto(page, await labelPhoto({ ...MUESLI, fatG: 19.5 }));
  await expect(heading(page, 'Check the values')).toBeVisible();
  await expect(screen(page).getByText('Check this')).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Close').click();
  await expect(dayTotal(page, 0)).toBeVisible();
  await button(page, /tap to review/).click();
  await field(page, 'Fat').fill('9,5');
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: /^2 servings/ }).click();
  await button(page, 'Save').click();
  await expect(dayTotal(page, 351)).toBeVisible();
});

test('a photo of a barcode is read by the server', async ({ page }) => {
  await addPhoto(page, await jpeg(drawBarcode('04252614', { format: 'UPCE', turn: 90 })));
  await expect(screen(page)).toContainText('Barcode 04252614');
});

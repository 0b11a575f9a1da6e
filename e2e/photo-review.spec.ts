import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  addPhoto,
  choosePhoto,
  dayTotal,
  figuresIn,
  itemRows,
  mealRows,
  mealTotal,
  RECOGNIZE,
  saveReview,
} from './support/photo-flow';
import { button, expect, expectAccessible, openApp, openTab, photo, screen, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

/** The real server's reply, with its items changed: no photo is sure to give a particular one. */
const editReply = (page: Page, edit) =>
  page.route(RECOGNIZE, async (route) => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, items: edit(reply.items) } });
  });

const firstAmount = (page: Page) => itemRows(page).first().getByRole('textbox');

test('acceptance 2: a photo is recognised, corrected and saved, and is still in Today after a reload', async ({
  page,
}) => {
  await addPhoto(page);
  await expect(itemRows(page).first()).toContainText(/croissant/i);
  await expect(firstAmount(page)).toHaveValue(/^\d+/);
  await expect(
    itemRows(page)
      .first()
      .getByRole('img', { name: /^(High|Medium|Low) confidence$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await firstAmount(page).fill('90');
  await page.getByRole('radio', { name: 'Snack' }).click();
  const kcal = await saveReview(page);
  expect(kcal).toBeGreaterThan(200);
  await expect(dayTotal(page, kcal)).toBeVisible();

  await page.reload();
  await expect(dayTotal(page, kcal)).toBeVisible();
  await expect(screen(page).getByRole('heading', { name: 'Snack' })).toBeVisible();
  await expect(mealRows(page)).toContainText(`${kcal} kcal`);
  await expect
    .poll(() =>
      mealRows(page)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('acceptance 3: from 100 g to 200 g, the item and the meal double', async ({ page }) => {
  await editReply(page, (items) => items.slice(0, 1));
  await addPhoto(page);
  await firstAmount(page).fill('100');
  const before = await figuresIn(mealTotal(page));
  await firstAmount(page).fill('200');
  for (const place of [mealTotal(page), itemRows(page).first()]) {
    const after = await figuresIn(place);
    expect(after).toHaveLength(4);
    // Each figure is rounded on its own.
    after.forEach((figure, i) => expect(Math.abs(figure - 2 * before[i])).toBeLessThan(i === 0 ? 1.1 : 0.11));
  }
});

test('acceptance 4: a confidence of 0.4 has an amber Low badge', async ({ page }) => {
  await editReply(page, ([first]) => [{ ...first, confidence: 0.4 }]);
  await addPhoto(page);
  const badge = page.getByRole('img', { name: 'Low confidence' });
  await expect(badge).toHaveText('Low');
  await expect(badge).toHaveCSS('background-color', 'rgb(255, 239, 199)');
});

test('acceptance 5: the saved dish is offered for a new photo, and accepting it counts one use', async ({
  page,
}) => {
  await addPhoto(page);
  await page.getByLabel('Meal name').fill('Sunday pastry');
  await firstAmount(page).fill('85');
  const kcal = await saveReview(page);

  const buffer = await sharp(photo('croissant.jpg')).flop().toBuffer();
  await addPhoto(page, { name: 'again.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('Looks like Sunday pastry — use saved?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use saved').click();
  await expect(firstAmount(page)).toHaveValue('85');
  await button(page, 'Save').click();

  await expect(dayTotal(page, 2 * kcal)).toBeVisible();
  await openTab(page, 'Dishes');
  await expect(button(page, /^Sunday pastry/)).toContainText('2 times');
});

test('an estimate that was fitted to the user says so, and can be taken back', async ({ page }) => {
  await addPhoto(page);
  const estimate = await firstAmount(page).inputValue();
  await firstAmount(page).fill('333');
  await saveReview(page);

  await addPhoto(page);
  await expect(page.getByText('Adjusted to your usual meals')).toBeVisible();
  await expect(firstAmount(page)).not.toHaveValue(estimate);
  await button(page, 'Undo the adjustment').click();
  await expect(firstAmount(page)).toHaveValue(estimate);
});

test('a food is replaced from search and keeps its amount', async ({ page }) => {
  await addPhoto(page);
  await firstAmount(page).fill('77');
  await itemRows(page)
    .first()
    .getByRole('button', { name: /^Edit / })
    .click();
  await button(page, 'Replace with another food').click();
  await page.getByLabel('Search foods').fill('bagel');
  await button(page, /^Bagel/)
    .first()
    .click();
  await expect(itemRows(page).first()).toHaveAccessibleName('Bagel');
  await expect(firstAmount(page)).toHaveValue('77');
  await expect(page.getByLabel('Meal name')).toHaveValue(/^Bagel/);
});

test('an alternative, a larger meal and a spoon of oil take one tap each', async ({ page }) => {
  await addPhoto(page);
  const chip = itemRows(page)
    .first()
    .getByRole('button', { name: /^Change / })
    .first();
  const other = await chip.innerText();
  await chip.click();
  await expect(itemRows(page).first()).toHaveAccessibleName(other);

  await firstAmount(page).fill('100');
  await button(page, 'Larger').click();
  await expect(firstAmount(page)).toHaveValue('125');
  await button(page, 'Smaller').click();
  await expect(firstAmount(page)).toHaveValue('100');

  await button(page, 'Add Oil').click();
  await expect(itemRows(page).last()).toHaveAccessibleName('Olive oil');
  await button(page, 'Remove Olive oil').click();
  await button(page, 'Undo').click();
  await expect(itemRows(page).last()).toHaveAccessibleName('Olive oil');
});

test('a hint names the dish, which then opens into its ingredients', async ({ page }) => {
  await addPhoto(page);
  await button(page, 'Not what you ate? Say what it is').click();
  await page.getByLabel('What is it?').fill('ham and cheese sandwich');
  await button(page, 'Look again').click();

  await button(page, /^Edit .*sandwich/i).click();
  const [whole] = await figuresIn(page.locator('[aria-label="Meal total"]'));
  await expect(page.getByRole('dialog')).toContainText('Open into ingredients');
  await expectAccessible(page);
  await button(page, /^Open into ingredients/).click();
  await expect(button(page, /^Edit .*bread/i)).toBeVisible();
  expect((await figuresIn(mealTotal(page)))[0] / whole).toBeCloseTo(1, 1);
});

test('a drink is shown by volume and counts as fluid', async ({ page }) => {
  await addPhoto(page, photo('coffee.jpg'));
  await itemRows(page)
    .filter({ has: page.getByText('ml', { exact: true }) })
    .getByRole('textbox')
    .fill('120');
  await saveReview(page);
  await expect(screen(page).getByText('120 / 2000 ml')).toBeVisible();
});

test('food without nutrients is filled from the table, or flagged for the user to complete', async ({
  page,
}) => {
  await editReply(page, () => ['Banana', 'Zzyzx'].map((name) => ({ name, grams: 100, confidence: 0.6 })));
  await addPhoto(page);
  await expect(mealTotal(page)).toContainText('89 kcal');
  await button(page, 'Zzyzx: Calories unknown. Add them').click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('1550');
  await expect(page.getByRole('alert')).toHaveText('Enter 0–905 kcal');
  await page.getByRole('textbox', { name: 'Calories' }).fill('370');
  await button(page, 'Done').click();
  await expect(mealTotal(page)).toContainText('459 kcal');
});

test('a photo of a cat is not food, and a better photo takes its place', async ({ page }) => {
  await addPhoto(page, photo('cat.jpg'));
  await expect(page.getByRole('heading', { name: 'No food found' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take another photo').click();
  await choosePhoto(page);
  await saveReview(page);
  await expect(mealRows(page)).toHaveCount(1);
});

test('a photo leaves upright, at 1024 px and with no metadata', async ({ page }) => {
  const buffer = await sharp(photo('croissant.jpg'))
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Secretcam' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .toBuffer();
  expect(buffer.includes('Secretcam')).toBe(true);

  const request = page.waitForRequest(RECOGNIZE);
  await addPhoto(page, { name: 'large.jpg', mimeType: 'image/jpeg', buffer });
  const { width, height, exif, xmp } = await sharp(
    Buffer.from((await request).postDataJSON().imageBase64, 'base64'),
  ).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 768, height: 1024, exif: undefined, xmp: undefined });
});

test('a file that is no picture is refused, and another can be chosen', async ({ page }) => {
  await addPhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') });
  await expect(page.getByRole('alert')).toContainText('could not be opened');
  await expectAccessible(page);
  await choosePhoto(page);
  await expect(mealTotal(page)).toBeVisible();
});

import type { Page } from '@playwright/test';
import { addPhoto, dayTotal, figuresIn, itemRows, mealRows, saveReview } from './support/photo-flow';
import { button, expect, expectAccessible, openApp, test } from './support/test';

const firstAmount = (page: Page) => itemRows(page).first().getByRole('textbox');

async function logAndOpenMeal(page: Page) {
  await addPhoto(page);
  const kcal = await saveReview(page);
  await mealRows(page).click();
  await expect(page.getByRole('heading', { name: 'Edit meal' })).toBeVisible();
  return kcal;
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 10: a meal is deleted after a confirmation, and the day drops', async ({ page }) => {
  await logAndOpenMeal(page);
  await expectAccessible(page);
  await button(page, 'Delete meal').click();
  await expect(page.getByRole('dialog')).toContainText('Delete this meal?');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Delete meal').click();
  await button(page, 'Delete').click();
  await expect(dayTotal(page, 0)).toBeVisible();
  await expect(mealRows(page)).toHaveCount(0);
});

test('twice the portion is twice the calories, also after reopening', async ({ page }) => {
  const kcal = await logAndOpenMeal(page);
  await page.getByRole('radio', { name: '2×' }).click();
  const doubled = await saveReview(page);
  expect(Math.abs(doubled - 2 * kcal)).toBeLessThanOrEqual(1);

  await page.reload();
  await mealRows(page).click();
  await expect(page.getByRole('radio', { name: '2×' })).toBeChecked();
  expect(await saveReview(page)).toBe(doubled);
  await expect(dayTotal(page, doubled)).toBeVisible();
});

test("a photo added on yesterday's view leaves today alone, until it is copied to today", async ({
  page,
}) => {
  await openPastDay(page);
  const kcal = await logAndOpenMeal(page);
  await button(page, 'Close').click();
  await expect(dayTotal(page, kcal)).toBeVisible();
  await page.goto('/');
  await expect(dayTotal(page, 0)).toBeVisible();

  await openPastDay(page);
  await mealRows(page).click();
  await button(page, 'Copy to today').click();
  await expect(page.getByText(/^Copied to/)).toBeVisible();
  await page.goto('/');
  await expect(dayTotal(page, kcal)).toBeVisible();
});

const PAST_DAY = '2026-03-10';
const openPastDay = (page: Page) => page.goto(`/day?date=${PAST_DAY}`);

test('a meal is moved, renamed and copied to other days', async ({ page }) => {
  const kcal = await logAndOpenMeal(page);
  await page.getByLabel('Meal name').fill('<b>Second breakfast</b>');
  await page.getByLabel('Date').fill(PAST_DAY);
  await page.getByLabel('Time').fill('23:45');
  await button(page, 'Copy to another day').click();
  await page.getByRole('dialog').getByLabel('Date').fill('2026-03-11');
  await button(page, 'Copy').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveReview(page);
  await expect(dayTotal(page, 0)).toBeVisible();

  for (const date of [PAST_DAY, '2026-03-11']) {
    await page.goto(`/day?date=${date}`);
    await expect(mealRows(page)).toHaveAccessibleName(
      new RegExp(`^<b>Second breakfast</b>, ${kcal} kcal, 11:45`),
    );
  }
});

test('a weight out of range blocks Save, and leaving with changes asks first', async ({ page }) => {
  const kcal = await logAndOpenMeal(page);
  for (const slip of ['', '5001', 'lots']) {
    await firstAmount(page).fill(slip);
    await expect(page.getByRole('alert')).toHaveText('Enter 1–5000 g');
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(dayTotal(page, kcal)).toBeVisible();
});

test.describe('with a comma keypad', () => {
  test.use({ locale: 'nl-NL' });

  test('13,37 g is stored as 13.37', async ({ page }) => {
    await logAndOpenMeal(page);
    await firstAmount(page).fill('1337');
    const [large] = await figuresIn(itemRows(page).first());
    await firstAmount(page).fill('');
    await firstAmount(page).pressSequentially('13,37');
    await saveReview(page);
    await page.reload();
    await mealRows(page).click();
    await expect(firstAmount(page)).toHaveValue('13,37');
    expect((await figuresIn(itemRows(page).first()))[0]).toBeCloseTo(large / 100, -0.5);
  });
});

import {
  addPhoto,
  dayTotal,
  itemRows,
  mealRows,
  mealTotal,
  RECOGNIZE,
  saveReview,
} from './support/photo-flow';
import { button, expect, expectAccessible, openApp, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

const neverAnswer = () => {};

test('acceptance 6: offline, a photo is kept as a draft, and is recognised when the network returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await addPhoto(page);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save as draft').click();
  await expect(mealRows(page)).toContainText('Draft');
  await expect(dayTotal(page, 0)).toBeVisible();

  await context.setOffline(false);
  await expect(mealRows(page)).toContainText('Recognised');
  await mealRows(page).click();
  await expect(dayTotal(page, await saveReview(page))).toBeVisible();
});

test('a photo that was on its way when the app closed is recognised at the next launch', async ({ page }) => {
  await page.route(RECOGNIZE, neverAnswer, { times: 1 });
  await addPhoto(page);
  await expect(button(page, 'Cancel')).toBeVisible();
  await page.goto('/');
  await expect(mealRows(page)).toContainText('Recognised');
});

test('Cancel keeps the photo for another try', async ({ page }) => {
  await page.route(RECOGNIZE, neverAnswer, { times: 1 });
  await addPhoto(page);
  await expect(page.getByText('Recognising your meal…')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Try again').click();
  await expect(mealTotal(page)).toBeVisible();
});

test('after 30 seconds without an answer the photo is a draft, which is sent again by itself', async ({
  page,
}) => {
  await page.clock.install();
  await page.route(RECOGNIZE, neverAnswer, { times: 1 });
  await addPhoto(page);
  await expect(button(page, 'Cancel')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('heading', { name: 'This is taking too long' })).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(mealTotal(page)).toBeVisible();
});

test('after a 429 the meal can be entered by hand, and keeps its photo', async ({ page }) => {
  await page.route(RECOGNIZE, (route) =>
    route.fulfill({ status: 429, json: { code: 'busy', message: 'Busy.' } }),
  );
  await addPhoto(page);
  await expect(page.getByRole('heading', { name: 'Your server is busy' })).toBeVisible();
  await button(page, 'Enter manually').click();
  await page.getByLabel('Search foods').fill('120 g banana');
  await button(page, 'Done').click();
  await expect(itemRows(page)).toHaveAccessibleName('Banana');
  await saveReview(page);
  await expect(mealRows(page)).toContainText('Banana');
  await expect(mealRows(page).locator('img')).toBeVisible();
});

test('an invalid reply fails the meal, and discarding it can be undone', async ({ page }) => {
  await page.route(RECOGNIZE, (route) => route.fulfill({ body: '{"kind":"food","items":[{"na' }), {
    times: 1,
  });
  await addPhoto(page);
  await expect(button(page, 'Enter manually')).toBeVisible();
  await button(page, 'Discard this photo').click();
  await expect(page.getByText('No meals yet today')).toBeVisible();
  await button(page, 'Undo').click();

  await expect(mealRows(page)).toContainText('Not recognised');
  await mealRows(page).click();
  await button(page, 'Try again').click();
  await expect(mealTotal(page)).toBeVisible();
});

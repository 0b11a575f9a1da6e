import sharp from 'sharp';
import { addPhoto, itemRows, RECOGNIZE, saveReview } from './support/photo-flow';
import { button, expect, openApp, photo, test } from './support/test';

const firstAmount = (page) => itemRows(page).first().getByRole('textbox');

/** The same food, photographed again from the other side in dimmer light. */
const secondShot = async () => ({
  name: 'again.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(photo('croissant.jpg')).flop().modulate({ brightness: 0.85 }).toBuffer(),
});

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addPhoto(page);
  await page.getByLabel('Meal name').fill('Sunday pastry');
  await firstAmount(page).fill('140');
  await saveReview(page);
});

test('a corrected portion is learnt for that food and no other', async ({ page }) => {
  await openApp(page);
  await addPhoto(page, await secondShot());
  await expect(page.getByText('Adjusted to your usual meals')).toBeVisible();
  await expect(firstAmount(page)).toHaveValue('140');
  await saveReview(page);

  await addPhoto(page, photo('coffee.jpg'));
  await expect(firstAmount(page)).toBeVisible();
  await expect(page.getByText(/Adjusted to your usual meals|Sunday pastry —/)).toBeHidden();
});

test('a renamed dish is offered by its look when the server names it wrongly', async ({ page }) => {
  await page.route(RECOGNIZE, async (route) => {
    const reply = await (await route.fetch()).json();
    const items = [{ name: 'Fish fingers', grams: 90, confidence: 0.6, per100g: { kcal: 220 } }];
    await route.fulfill({ json: { ...reply, name: 'Fish fingers', items } });
  });
  await addPhoto(page, await secondShot());
  await expect(page.getByText('Looks like Sunday pastry — use saved?')).toBeVisible();
  await button(page, 'Use saved').click();
  await expect(firstAmount(page)).toHaveValue('140');
});

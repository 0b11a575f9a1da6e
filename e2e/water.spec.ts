import sharp from 'sharp';
import { button, expect, expectAccessible, openApp, openTab, screen, test } from './support/test';

test('acceptance 1: a fresh install shows the empty state and the default targets', async ({ page }) => {
  await openApp(page);
  for (const text of ['No meals yet today', '0 / 2000 kcal', '0 / 2000 ml'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Nutrition details/).click();
  await expect(page.getByText('Sodium')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 7: three taps on +250 make 750 ml and a 37.5% bar, also after a reload', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add 250 ml').click({ clickCount: 3 });
  await expect(page.getByText('750 / 2000 ml')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Water' })).toHaveAttribute('aria-valuenow', '37.5');
});

test('undo is offered for five seconds, and later a drink is removed from its list', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await button(page, 'Add 500 ml').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('0 / 2000 ml', { exact: true })).toBeVisible();

  await button(page, 'Custom amount').click();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Amount' }).fill('330');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 2000 });

  await button(page, /^Water.*330 \/ 2000 ml/).click();
  await expectAccessible(page);
  await button(page, /^Remove 330 ml/).click();
  await expect(page.getByText('0 / 2000 ml', { exact: true })).toBeVisible();
});

test('History charts the week and opens a past day, where a drink goes to that day', async ({ page }) => {
  await page.clock.install({ time: '2026-03-30T12:00:00+02:00' });
  await openApp(page);
  await openTab(page, 'History');
  await expect(page.getByText('No days yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Go to a date').click();
  await expectAccessible(page);
  await button(page, 'Open').click();
  await button(page, 'Add 500 ml').click({ clickCount: 4 });
  await expect(screen(page).getByText('2000 / 2000 ml')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await expect(button(page, /^Yesterday, 0 kcal, .* 2000 ml, Water target met$/)).toBeVisible();
  const chart = page.getByRole('img', { name: /^Water by day: Mar 24 0 ml, .*Mar 29 2000 ml, Mar 30 0 ml$/ });
  const canvas = chart.locator('canvas');
  await expect.poll(async () => bluePixels(await canvas.screenshot())).toBeGreaterThan(1000);
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByRole('img', { name: /^Water by day: Mar 1 0 ml/ })).toBeVisible();
  await expectAccessible(page);
});

async function bluePixels(png: Buffer) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return pixels.filter((red, at) => at % 3 === 0 && pixels[at + 2] - red > 100).length;
}

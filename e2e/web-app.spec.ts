import { addPhoto, saveReview } from './support/photo-flow';
import { button, expect, openApp, openTab, test } from './support/test';

test('the first screen waits for neither CanvasKit nor the food table', async ({ page }) => {
  await page.route(/canvaskit|plot|food-table|catalogue|food-library/, () => {});
  await openApp(page);
  await button(page, 'Add 250 ml').click();
  await expect(page.getByText('250 / 2000 ml')).toBeVisible();
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app can be installed, opens offline, and contacts no other host', async ({
    page,
    context,
    baseURL,
  }) => {
    const origins = new Set();
    context.on(
      'request',
      (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
    );
    await openApp(page);
    await button(page, 'Add 250 ml').click();
    await addPhoto(page);
    await saveReview(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    // A test's browser profile is always a private one.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await context.setOffline(true);
    await page.goto('/history');
    await expect(page.locator('canvas').first()).toBeVisible();
    await openTab(page, 'Today');
    await expect(page.getByText('250 / 2000 ml')).toBeVisible();
    await button(page, 'Manual').click();
    await page.keyboard.type('quinoa');
    await expect(page.getByText(/^Quinoa/).first()).toBeVisible();
    expect([...origins]).toEqual([baseURL]);
  });
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { choosePhoto, itemRows, mealRows, mealTotal } from './support/photo-flow';
import { test as base, button, expect, expectAccessible, openApp, photo } from './support/test';

/** Chromium plays a file as its camera, and one JPEG is a valid Motion JPEG film. */
const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      const film = join(folder, 'plate.mjpeg');
      // An odd width or height gives black frames.
      await sharp(photo('croissant.jpg')).resize(960, 720).jpeg().toFile(film);
      const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
      await use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  for (const source of ['the shutter', 'the library']) {
    test(`a photo meal from ${source} takes three actions from Today`, async ({ page }) => {
      let actions = 0;
      await page.exposeFunction('countAction', () => actions++);
      await page.addInitScript(() => addEventListener('pointerdown', () => window.countAction(), true));
      await openApp(page);

      await button(page, 'Photo').click();
      await (source === 'the shutter' ? button(page, 'Take photo').click() : choosePhoto(page));
      await expect(itemRows(page).first()).toContainText(/croissant/i);
      await button(page, 'Save').click();
      await expect(mealRows(page)).toContainText(/croissant/i);
      expect(actions).toBe(3);
    });
  }

  test('closing Capture turns the camera off', async ({ page }) => {
    await openApp(page);
    await button(page, 'Photo').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
    await expectAccessible(page);
    const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
    await button(page, 'Close').click();
    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  });
});

test('a denied camera is explained, and the library still works', async ({ page }) => {
  await openApp(page);
  await button(page, 'Photo').click();
  await expect(page.getByRole('heading', { name: 'The camera is off' })).toBeVisible();
  await expectAccessible(page);
  await choosePhoto(page);
  await expect(mealTotal(page)).toBeVisible();
});

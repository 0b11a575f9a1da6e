import { expect, expectAccessible, test } from './support/test';

const toggle = (page) => page.getByRole('switch', { name: 'Remind me to drink' });

test('acceptance 9: reminders fire hourly inside 09:00-21:00 and never outside', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await page.clock.install({ time: '2027-01-06T07:30:00+01:00' });
  // Headless Chromium has no tray to read, so each real notification is noted as it is made.
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct(Real, args) {
        window.shown.push(new Date().toTimeString().slice(0, 2));
        return new Real(...args);
      },
    });
  });
  await page.goto('/reminders');
  await toggle(page).click();
  await expect(toggle(page)).toBeChecked();
  await expectAccessible(page);

  await page.clock.pauseAt('2027-01-06T07:50:00+01:00');
  for (let step = 0; step < 24 * 6; step++) await page.clock.fastForward('10:00');
  expect((await page.evaluate(() => window.shown)).join(' ')).toBe('10 11 12 13 14 15 16 17 18 19 20 20');
});

test('a denied permission leaves the switch off and says why', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/reminders');
  await toggle(page).click();
  await expect(page.getByText('Notifications are not allowed')).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  await expectAccessible(page);
});

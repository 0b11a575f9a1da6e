import { button, expect, expectAccessible, openApp, openTab, screen, test } from './support/test';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance 8: a water target of 100 is refused with its range, and the target is unchanged', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await button(page, /^Daily targets/).click();
  await field(page, 'Water').fill('100');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 500–6000 ml');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Daily targets, 2000 kcal · 2000 ml')).toBeVisible();
});

test('a new user works out targets, logs a weight and adds a bottle', async ({ page }) => {
  await openApp(page);
  await button(page, /^Targets that fit you/).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await field(page, 'Age').fill('30');
  await field(page, 'Height').fill('165');
  await field(page, 'Weight').fill('70');
  await expect(page.getByText('1950 kcal')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use these targets').click();
  await expect(page.getByText('0 / 1950 kcal')).toBeVisible();

  await button(page, 'Weight').click();
  await button(page, 'Log weight').click();
  await field(page, 'Weight').fill('71,5');
  await page.getByLabel('Date').fill('2020-05-01');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('71.5 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Custom amount').click();
  await button(page, 'My containers').click();
  await button(page, 'Add a container').click();
  await field(page, 'Name').fill('<b>Flask</b>');
  await field(page, 'Volume').fill('750');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Add <b>Flask</b>, 750 ml').click();
  await expect(screen(page).getByText('750 / 2100 ml')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the app speaks German, and changes language without a restart', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Einstellungen');
    await button(page, 'Sprache, Deutsch').click();
    await expectAccessible(page);
    await button(page, '中文').click();
    await expect(page.getByRole('tab', { name: '今天' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
  });
});

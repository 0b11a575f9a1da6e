import type { Page } from '@playwright/test';
import {
  chip,
  expectAccessibleSheet,
  expectEaten,
  field,
  kcalOf,
  leaveEditor,
  logPhrase,
  openAt,
  search,
} from './support/logging';
import { button, expect, expectAccessible, openTab, screen, test } from './support/test';

const rows = (page: Page) => screen(page).getByRole('button', { name: /kcal, Used / });

async function openDish(page: Page, name: string) {
  await openTab(page, 'Dishes');
  await rows(page).filter({ hasText: name }).click();
}

test.beforeEach(({ page }) => openAt(page, '2027-03-01T08:00'));

test('acceptance 11: deleting a dish leaves past meals with their items and totals', async ({ page }) => {
  const kcal = await logPhrase(page, '250 g oatmeal and 120 g banana', 'Oatmeal with banana');
  await openDish(page, 'Oatmeal with banana');
  await button(page, /^Delete dish/).click();
  await expect(page.getByText('No dishes yet')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await expectEaten(page, kcal);
  await button(page, new RegExp(`^Oatmeal with banana, ${kcal} kcal`)).click();
  await expect(field(page, 'Amount of Oatmeal')).toHaveValue('250');
  await expect(field(page, 'Amount of Banana')).toHaveValue('120');
});

test('a 400 kcal dish at 2x is 800, also after reopening', async ({ page }) => {
  await button(page, 'Manual').click();
  await search(page, 'Canteen curry 400 kcal');
  await button(page, 'Save').click();
  await expectEaten(page, 400);

  await button(page, 'Manual').click();
  await button(page, /^Canteen curry, 400 kcal · Used/).click();
  await field(page, 'Portions of Canteen curry').fill('2');
  await button(page, 'Save').click();
  await leaveEditor(page);
  await page.reload();
  await button(page, /^Canteen curry, 800 kcal/).click();
  await button(page, 'Save').click();
  await expectEaten(page, 1200);

  await openDish(page, 'Canteen curry');
  await button(page, 'More Canteen curry').click();
  await button(page, 'More Canteen curry').click();
  await button(page, 'Log now').click();
  await expectEaten(page, 2000);
  await openTab(page, 'Dishes');
  await expect(rows(page)).toHaveAccessibleName('Canteen curry, 400 kcal, Used 3 times · Today');
});

test('dishes are found by name, ingredient, meal type, time of day, tag and favourite', async ({ page }) => {
  await logPhrase(page, '250 g oatmeal and 120 g banana', 'Porridge');
  await openAt(page, '2027-03-01T19:00');
  await logPhrase(page, '200 g salmon and 150 g broccoli', 'Fish supper');
  await openTab(page, 'Dishes');
  await expect(rows(page)).toHaveText([/Fish supper/, /Porridge/]);
  await expectAccessible(page);

  await field(page, 'Search dishes').fill('bananas');
  await expect(rows(page)).toHaveText([/Porridge/]);
  await button(page, 'Clear search').click();

  for (const [filter, option, dish] of [
    ['Meal type', 'Breakfast', /Porridge/],
    ['Time of day', 'Evening', /Fish supper/],
    ['Tags', 'Seafood', /Fish supper/],
  ] as const) {
    await button(page, filter).click();
    if (filter === 'Tags') await expectAccessibleSheet(page);
    await chip(page, option).click();
    await expect(rows(page)).toHaveText([dish]);
    await chip(page, 'Favourites').click();
    await button(page, 'Show all dishes').click();
    await expect(rows(page)).toHaveCount(2);
  }

  await openDish(page, 'Porridge');
  await button(page, 'Add Porridge to favourites').click();
  await button(page, 'Back').click();
  await chip(page, 'Favourites').click();
  await expect(rows(page)).toHaveText([/Porridge/]);
});

test('a dish is edited, renamed and merged, and past meals stay as they were', async ({ page }) => {
  const eaten =
    (await logPhrase(page, '250 g oatmeal', 'Porridge')) + (await logPhrase(page, '200 g oatmeal', 'Oats'));
  await openDish(page, 'Porridge');
  await expectAccessible(page);
  await field(page, 'Name').fill('Morning bowl');
  await field(page, 'Amount of Oatmeal').fill('0');
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Amount of Oatmeal').fill('300');
  await button(page, 'Add food').click();
  await button(page, 'Add Banana').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Log now')).toBeVisible();
  await button(page, 'Back').click();
  const kcal = await kcalOf(rows(page).filter({ hasText: 'Morning bowl' }));

  await openDish(page, 'Oats');
  await button(page, 'Merge into another dish').click();
  await expectAccessibleSheet(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Morning bowl/ })
    .click();
  await button(page, 'Merge').click();
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toHaveAccessibleName(`Morning bowl, ${kcal} kcal, Used 2 times · Today`);

  await button(page, 'Log Morning bowl').click();
  await openTab(page, 'Today');
  await expectEaten(page, eaten + kcal);
});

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

const results = (page: Page) => screen(page).getByRole('button', { name: /, \d+ kcal · / });

async function createFood(page: Page, name: string, kcal: string) {
  await search(page, name);
  await button(page, `Create “${name}”`).click();
  await field(page, 'Calories').fill(kcal);
  await button(page, 'Save').click();
}

test.beforeEach(({ page }) => openAt(page, '2027-03-01T08:00'));

test('search puts dishes first and plain foods above odd ones, whatever the accents and case', async ({
  page,
}) => {
  await logPhrase(page, '100 g eggplant and 50 g feta', 'Crème of the crop');
  await button(page, 'Manual').click();
  await expectAccessible(page);
  for (const [query, first] of [
    ['milk', /^Milk, /],
    ['apple', /^Apple, /],
    ['eggs', /^Egg, /],
    ['bananna', /^Banana, /],
    ['CROP creme', /^Crème of the crop, /],
  ] as const) {
    await search(page, query);
    await expect(results(page).first()).toHaveAccessibleName(first);
  }
  await search(page, 'feta');
  await expect(screen(page).getByRole('heading', { level: 2 })).toHaveText([
    'Your dishes',
    'Your foods',
    'Foods',
  ]);
  await expectAccessible(page);

  await createFood(page, 'Молоко', '60');
  await expect(field(page, 'Amount of Молоко')).toBeVisible();
  await search(page, 'молоко');
  await expect(results(page).first()).toHaveAccessibleName(/^Молоко, /);
});

test('a dictated meal works offline, and its milk counts once for energy and once for fluid', async ({
  page,
  context,
}) => {
  await button(page, 'Manual').click();
  await search(page, 'babyfood');
  await expect(results(page).first()).toHaveAccessibleName(/^Babyfood/);
  await context.setOffline(true);
  await search(page, '2 eggs, a slice of toast, xqzt and 300 ml milk');
  await expect(page.getByText(/^Not understood/)).toBeVisible();
  await expectAccessible(page);

  // What was not understood is never dropped in silence.
  await button(page, 'Save').click();
  await expect(field(page, 'Search foods')).toHaveValue('xqzt');
  await button(page, 'Clear search').click();
  await expect(field(page, 'Amount of Egg')).toHaveValue('100');
  await expect(field(page, 'Amount of Milk')).toHaveValue('300');
  await button(page, 'More Egg').click();
  await expect(field(page, 'Amount of Egg')).toHaveValue('150');
  await expectAccessible(page);

  const kcal = await kcalOf(button(page, /kcal, 3 items/));
  await button(page, 'Save').click();
  await leaveEditor(page);
  await expectEaten(page, kcal);
  await expect(page.getByText('300 / 2000 ml')).toBeVisible();
});

test('offline before the food data has arrived, search still has the diary’s own foods', async ({
  page,
  context,
}) => {
  await logPhrase(page, 'a banana');
  await context.route('**/*catalogue*.js', (route) => route.abort());
  await page.reload();
  await button(page, 'Manual').click();
  await search(page, 'banana');
  await expect(page.getByText(/^The food list could not be loaded/)).toBeVisible();
  await expect(results(page)).toHaveText([/^Banana/]);

  await context.unroute('**/*catalogue*.js');
  await button(page, 'Close').click();
  await button(page, 'Manual').click();
  await search(page, 'apple');
  await expect(results(page).first()).toHaveAccessibleName(/^Apple, /);
});

test('kilojoules typed as calories are caught, and 75 g of a 351 kcal/100 g food is 263 kcal', async ({
  page,
}) => {
  await button(page, 'Manual').click();
  await createFood(page, 'Muesli mix', '1469');
  await expect(page.getByText('No food has more than about 900 kcal in 100 g')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use 351 kcal').click();
  await button(page, 'Save').click();

  await field(page, 'Amount of Muesli mix').fill('7500');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 1–5000 g')).toBeVisible();
  await field(page, 'Amount of Muesli mix').fill('75');
  await button(page, 'Save').click();
  await leaveEditor(page);
  await expectEaten(page, 263);
});

test.describe('in nl-NL', () => {
  test.use({ locale: 'nl-NL' });

  test('13,37 g stores 13.37', async ({ page }) => {
    await button(page, 'Manual').click();
    await createFood(page, 'Boter', '700,0');
    await field(page, 'Amount of Boter').pressSequentially('13,37');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Edit meal' })).toBeVisible();
    await page.reload();
    await expect(field(page, 'Amount of Boter')).toHaveValue('13,37');
    await leaveEditor(page);
    await expectEaten(page, 94);
  });
});

test('a recipe is logged by the serving, follows its cooked weight, and can be edited and deleted', async ({
  page,
}) => {
  await openTab(page, 'Dishes');
  await button(page, 'My foods').click();
  await expectAccessible(page);
  await button(page, 'New recipe').click();
  await field(page, 'Name').fill('Beef stew');
  await button(page, 'Add food').click();
  await search(page, '600 g beef and 400 g carrots');
  const total = await kcalOf(button(page, /kcal, 2 items/));
  await button(page, 'Done').click();
  await field(page, 'Cooked weight').fill('8');
  await button(page, 'Save').click();
  await expect(page.getByText('Too light for these ingredients')).toBeVisible();
  await field(page, 'Cooked weight').fill('800');
  await field(page, 'Servings').fill('4');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const stew = button(page, /^Beef stew, .*1 serving, 200 g · Recipe/);
  expect(Math.abs((await kcalOf(stew)) - total / 4)).toBeLessThan(1);
  await stew.click();
  await expect(field(page, 'Cooked weight')).toHaveValue('800');
  await button(page, 'Delete recipe').click();
  await expect(page.getByText('No foods of your own yet')).toBeVisible();
  await button(page, 'Undo').click();
  const kcal = await kcalOf(stew);

  await page.goto('/');
  expect(await logPhrase(page, '1 serving of beef stew')).toBe(kcal);
});

test('several foods are added without leaving the list, and a favourite keeps its last amount', async ({
  page,
}) => {
  await button(page, 'Manual').click();
  await button(page, 'Add Banana').click();
  await button(page, 'Add Apple').click();
  await button(page, 'Add Egg').click();
  await button(page, 'Take off Egg').click();
  await chip(page, 'This meal · 2').click();
  await field(page, 'Amount of Apple').fill('90');
  await button(page, 'Add Apple to favourites').click();

  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await leaveEditor(page);
  await button(page, 'Manual').click();
  await chip(page, 'Favourites').click();
  await expect(results(page)).toHaveCount(1);
  await expect(results(page)).toHaveAccessibleName(/^Apple, .*90 g/);
});

test('the quick add form works energy out from macros, and a named one becomes a dish', async ({ page }) => {
  await button(page, 'Manual').click();
  await button(page, 'Quick add').click();
  const sheet = page.getByRole('dialog');
  await button(page, 'Save').click();
  await expect(sheet.getByText('Enter 1–10000 kcal')).toBeVisible();
  await expectAccessible(page);
  await sheet.getByLabel('Protein').fill('30');
  await sheet.getByLabel('Fat').fill('10');
  await sheet.getByLabel('Name').fill('Canteen special');
  await button(page, 'Save').click();
  await expectEaten(page, 210);
  await openTab(page, 'Dishes');
  await expect(button(page, /^Canteen special, 210 kcal/)).toBeVisible();
});

test('another drink is logged by volume from the water card', async ({ page }) => {
  await button(page, 'Custom amount').click();
  await button(page, /^Another drink/).click();
  await search(page, 'orange');
  await expect(results(page).first()).toHaveAccessibleName(/^Orange juice/);
  await results(page).first().click();
  await field(page, 'Amount of Orange juice').fill('330');
  const kcal = await kcalOf(button(page, /kcal, 1 item/));
  await button(page, 'Save').click();
  await expectEaten(page, kcal);
  await expect(page.getByText('330 / 2000 ml')).toBeVisible();
});

test('a meal added on yesterday’s view leaves today alone, until the day is copied', async ({ page }) => {
  await expect(page.getByText('Log again')).toBeHidden();
  await page.goto('/day?date=2027-02-28');
  const breakfast = await logPhrase(page, '2 eggs and a slice of toast');
  await button(page, 'Manual').click();
  await search(page, '500');
  await button(page, 'Save').click();
  await expectEaten(page, breakfast + 500);
  await button(page, 'Back').click();
  await expectEaten(page, 0);

  await button(page, 'Copy yesterday').click();
  await expectAccessibleSheet(page);
  await page.getByRole('switch', { name: 'Quick add' }).click();
  await button(page, 'Copy 1 meal').click();
  await expectEaten(page, breakfast);
  await button(page, 'Undo').click();
  await expectEaten(page, 0);
  await expectAccessible(page);

  await page.goto('/day?date=2027-02-27');
  await button(page, /^Log Egg & Toast/).click();
  await expectEaten(page, breakfast);
  await button(page, 'Back').click();
  await expectEaten(page, 0);
});

import type { Locator, Page } from '@playwright/test';
import { expectEaten, field, kcalOf, leaveEditor, logPhrase, openAt } from './support/logging';
import { button, expect, test } from './support/test';

/** Counts in the page itself: every tap, and every field that text is typed into. */
async function countActions(page: Page, act: () => Promise<void>) {
  const tally = await page.evaluateHandle(() => {
    const tally = { actions: 0 };
    for (const type of ['pointerdown', 'input']) document.addEventListener(type, () => tally.actions++, true);
    return tally;
  });
  await act();
  return tally.evaluate(({ actions }) => actions);
}

/** A field that is not already focused would cost a tap first. */
async function typeInto(input: Locator, text: string) {
  await expect(input).toBeFocused();
  await input.fill(text);
}

test.beforeEach(({ page }) => openAt(page, '2027-03-01T08:00'));

test('searching and logging two foods with amounts takes 8 actions', async ({ page }) => {
  let kcal = 0;
  const actions = await countActions(page, async () => {
    await button(page, 'Manual').click();
    await typeInto(field(page, 'Search foods'), 'rice');
    await button(page, /^Rice, \d+ kcal/).click();
    await typeInto(field(page, 'Amount of Rice'), '150');
    await field(page, 'Search foods').fill('chicken');
    await button(page, /^Chicken breast, \d+ kcal/).click();
    await typeInto(field(page, 'Amount of Chicken breast'), '120');
    kcal = await kcalOf(button(page, /kcal, 2 items/));
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Edit meal' })).toBeVisible();
  });
  expect(actions).toBe(8);
  await expect(field(page, 'Amount of Rice')).toHaveValue('150');
  await expect(field(page, 'Amount of Chicken breast')).toHaveValue('120');
  // Already stored: nothing more is tapped.
  await page.goto('/');
  await expectEaten(page, kcal);
});

test('the same two foods typed as one phrase take 3 actions', async ({ page }) => {
  const actions = await countActions(page, async () => {
    await button(page, 'Manual').click();
    await typeInto(field(page, 'Search foods'), '150 g rice and 120 g chicken breast');
    await button(page, 'Save').click();
  });
  expect(actions).toBe(3);
  await expect(field(page, 'Amount of Rice')).toHaveValue('150');
  await expect(field(page, 'Amount of Chicken breast')).toHaveValue('120');
  await leaveEditor(page);
  await expect(button(page, /^(Chicken breast & Rice|Rice & Chicken breast), /)).toBeVisible();
});

test('a quick add takes 3 actions', async ({ page }) => {
  const actions = await countActions(page, async () => {
    await button(page, 'Manual').click();
    await typeInto(field(page, 'Search foods'), '350');
    await button(page, 'Save').click();
    await expectEaten(page, 350);
  });
  expect(actions).toBe(3);
  await button(page, 'Undo').click();
  await expectEaten(page, 0);
});

test('two recent foods take 2 actions and make one meal', async ({ page }) => {
  const kcal = (await logPhrase(page, 'a banana')) + (await logPhrase(page, '170 g greek yogurt'));
  await openAt(page, '2027-03-02T08:00');
  const actions = await countActions(page, async () => {
    await button(page, /^Log Banana/).click();
    await button(page, /^Log Greek yogurt/).click();
  });
  expect(actions).toBe(2);
  const meal = button(page, /^(Greek yogurt & Banana|Banana & Greek yogurt), /);
  expect(Math.abs((await kcalOf(meal)) - kcal)).toBeLessThanOrEqual(1);
  await expectEaten(page, await kcalOf(meal));
});

test('a usual meal takes 1 action, and the one for this hour is first', async ({ page }) => {
  const kcal = await logPhrase(page, '2 eggs and a slice of toast', 'Eggs on toast');
  await openAt(page, '2027-03-01T19:00');
  await logPhrase(page, '200 g salmon and 150 g rice', 'Salmon bowl');
  await openAt(page, '2027-03-02T08:00');
  const first = button(page, /^Log /).first();
  await expect(first).toHaveAccessibleName(/^Log Eggs on toast/);
  await expect(first).toBeInViewport({ ratio: 1 });
  expect(await countActions(page, () => first.click())).toBe(1);
  await expectEaten(page, kcal);
});

test('water takes 1 action', async ({ page }) => {
  expect(await countActions(page, () => button(page, 'Add 250 ml').click())).toBe(1);
  await expect(page.getByText('250 / 2000 ml')).toBeVisible();
});

import type { Locator, Page } from '@playwright/test';
import { button, expect, expectAccessible, screen } from './test';

/** Screens underneath keep their fields, so each is sought on the one in front. */
export const field = (page: Page, name: string) => screen(page).getByRole('textbox', { name, exact: true });
export const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
export const search = (page: Page, text: string) => field(page, 'Search foods').fill(text);

export const expectEaten = (page: Page, kcal: number) =>
  expect(button(page, new RegExp(`^${kcal} / 2000 kcal`))).toBeVisible();

/** The energy that a row or button names. */
export const kcalOf = async (control: Locator) =>
  Number(/(\d+) kcal/.exec((await control.getAttribute('aria-label'))!)![1]);

export async function leaveEditor(page: Page) {
  await expect(page.getByRole('heading', { name: 'Edit meal' })).toBeVisible();
  await button(page, 'Close').click();
}

/** Logs a typed meal from Today, and resolves with its energy. */
export async function logPhrase(page: Page, phrase: string, name?: string) {
  await button(page, 'Manual').click();
  await search(page, phrase);
  await button(page, 'Edit amounts').click();
  if (name) await field(page, 'Dish name').fill(name);
  const kcal = await kcalOf(button(page, /Show this meal$/));
  await button(page, 'Save').click();
  await leaveEditor(page);
  return kcal;
}

/** Moves the clock, in Berlin's winter time, and opens the app afresh. */
export async function openAt(page: Page, localTime: string) {
  await page.clock.setSystemTime(new Date(`${localTime}:00+01:00`));
  await page.goto('/');
  await expect(button(page, 'Manual')).toBeVisible();
}

/** A sheet becomes a dialog when it has faded in, which a change of theme halfway would prevent. */
export async function expectAccessibleSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
}

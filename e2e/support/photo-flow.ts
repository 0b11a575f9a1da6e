import type { Locator, Page } from '@playwright/test';
import { button, expect, photo, screen } from './test';

export const RECOGNIZE = '**/v1/recognize';

type File = string | { name: string; mimeType: string; buffer: Buffer };

/** From Capture. */
export async function choosePhoto(page: Page, file: File = photo('croissant.jpg')) {
  // The library button moves once it is known whether there is a camera.
  const liveShutter = button(page, 'Take photo').and(page.locator(':enabled'));
  await expect(liveShutter.or(button(page, 'Enter manually'))).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles(file);
}

/** From Today. */
export async function addPhoto(page: Page, file?: File) {
  await button(page, 'Photo').click();
  await choosePhoto(page, file);
}

export const mealTotal = (page: Page) => screen(page).getByRole('group', { name: 'Meal total' });

export const itemRows = (page: Page) =>
  screen(page)
    .getByRole('group')
    .filter({ has: page.getByRole('button', { name: /^Remove / }) });

/** Calories, protein, fat and carbs as an item's row or the meal's total shows them. */
export async function figuresIn(place: Locator) {
  const figures = (await place.innerText()).matchAll(/([\d.]+)\s(?:kcal|g)\b/g);
  return [...figures].map(([, figure]) => Number(figure));
}

/** Resolves with the calories that were saved. */
export async function saveReview(page: Page) {
  const [kcal = NaN] = await figuresIn(mealTotal(page));
  await button(page, 'Save').click();
  await expect(mealTotal(page)).toBeHidden();
  return kcal;
}

/** The meals of the day being shown. */
export const mealRows = (page: Page) => screen(page).getByRole('button', { name: /, \d+:\d\d/ });

export const dayTotal = (page: Page, kcal: number) =>
  screen(page).getByText(`${kcal} / 2000 kcal`, { exact: true });

import {
  bytesOf,
  loseItFiles,
  macroFactorSheets,
  workbookOf,
  zipOf,
} from '../core/src/import/testing/samples.ts';
import { button, expect, expectAccessible, screen, test } from './support/test';

async function choose(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose (a|another) file/).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytesOf(content)) });
}

test.beforeEach(({ page }) => page.goto('/import'));

test('a zip is previewed, imported once, kept after a reload, and undone', async ({ page }) => {
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'loseit-export.zip', zipOf(loseItFiles));
  await expect(screen(page)).toContainText('Lose It2 days');
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'kg' }).click();
  await button(page, 'Import').click();
  await expect(screen(page)).toContainText('3 meals, 3 water entries, 1 weight');
  await expectAccessible(page);
  await button(page, 'Show History').click();
  await expect(screen(page)).toContainText('1050');

  await page.goto('/import');
  await choose(page, 'the same again.zip', zipOf(loseItFiles));
  await expect(screen(page)).toContainText('Everything in this file is already in your diary.');

  await page.reload();
  await button(page, 'Undo the import of loseit-export.zip').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.goto('/history');
  await expect(page.getByRole('heading', { name: 'History', exact: true })).toBeVisible();
  await expect(screen(page)).not.toContainText('1050');
});

test('an ambiguous date is asked about, a cut-off file is refused, and a workbook is read', async ({
  page,
}) => {
  await choose(page, 'meals.csv', 'Date,Meal,Calories\n03/04/2024,Lunch,640\n');
  await expect(screen(page)).toContainText('Which day is 03/04/2024?');
  await page.getByRole('radio', { name: 'Apr 3, 2024' }).click();
  await expect(button(page, 'Import')).toBeEnabled();

  const workbook = workbookOf(macroFactorSheets);
  await choose(page, 'cut.xlsx', workbook.slice(0, 900));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await expectAccessible(page);

  await choose(page, 'export.xlsx', workbook);
  await button(page, 'Import').click();
  await expect(screen(page)).toContainText('4 meals, 2 weights');
});

import { logPhrase, openAt } from './support/logging';
import { addPhoto, mealTotal, saveReview } from './support/photo-flow';
import { button, expect, expectAccessible, openTab, screen, test } from './support/test';

const LUNCHES = ['chicken curry, rice and naan', 'ramen and 6 gyoza', 'burrito and guacamole'];
const DINNERS = ['salmon, potatoes, broccoli and a brownie', 'lasagna, salad and garlic bread'];

/** With SCREENSHOTS=docs/screenshots this also takes the README's pictures. */
async function picture(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await expect(button(page, 'Undo')).toBeHidden();
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.jpg`, quality: 85 });
}

test.use({ deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1 });

test('over a first week, History holds what each day added up to', async ({ page }) => {
  test.slow();
  const days = [];
  for (let day = 0; day < 7; day++) {
    const date = `2027-01-1${day}`;
    await openAt(page, `${date}T08:10`);
    await addPhoto(page);
    await expect(mealTotal(page)).toBeVisible();
    if (day === 0) await picture(page, 'review');
    let kcal = await saveReview(page);

    await page.clock.setSystemTime(`${date}T12:40:00+01:00`);
    kcal += await logPhrase(page, LUNCHES[day % 3]);
    await page.clock.setSystemTime(`${date}T19:15:00+01:00`);
    if (day < 6) kcal += await logPhrase(page, DINNERS[day % 2]);

    const bottles = 3 + (day % 3);
    await button(page, 'Add 500 ml').click({ clickCount: bottles });
    await expect(screen(page).getByText(`${bottles * 500} / 2000 ml`)).toBeVisible();
    await expect(screen(page).getByText(`${kcal} / 2000 kcal`)).toBeVisible();
    days.unshift(new RegExp(`, ${kcal} kcal, .* ${bottles * 500} ml`));
  }

  await openAt(page, '2027-01-16T15:30');
  await expectAccessible(page);
  await picture(page, 'today');

  await openTab(page, 'History');
  const rows = screen(page).getByRole('button', { name: / kcal, / });
  for (const [index, day] of days.entries()) await expect(rows.nth(index)).toHaveAccessibleName(day);
  await expect(page.locator('canvas')).toHaveCount(2);
  await expectAccessible(page);
  await picture(page, 'history');

  await openTab(page, 'Dishes');
  await expect(screen(page).getByText(/Used 7 times/)).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await picture(page, 'dishes');
});

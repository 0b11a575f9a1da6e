import { screen } from '@testing-library/react-native';
import { itemFromTotals } from '@tracker/core/meals/item-from';
import { toTimestamp } from '@tracker/core/time/local-time';
import { saveMeal } from '../../data/actions/save-meal';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aMeal, anItem } from '../../data/testing/records';
import { press, renderApp, type } from '../../testing/render-app';

let diary;
beforeEach(async () => {
  diary = await openTestDiary();
});

const todays = (fields) => aMeal({ eatenAt: toTimestamp(new Date()), ...fields });

async function edit(meal) {
  await saveMeal(diary, meal);
  await renderApp({ diary, route: { name: 'MealEditor', params: { mealId: meal.id } } });
}

test('acceptance 10: a meal is deleted after a confirmation, and the day drops by its calories', async () => {
  await saveMeal(diary, todays({ id: 'kept', name: 'Soup', items: [anItem({ grams: 100 })] }));
  await edit(todays({}));
  await press('Delete meal');
  expect(await diary.meals.count()).toBe(2);
  await press('Delete');
  expect(await screen.findByText('71 / 2000 kcal')).toBeOnTheScreen();
  expect(screen.queryByText('Porridge')).toBeNull();
});

test('an item with totals and no grams can be corrected and halved', async () => {
  await edit(todays({ items: [itemFromTotals('Canteen lunch', { kcal: 650 }, 'quick')] }));
  await press('Edit Canteen lunch');
  await type('Calories', '1200');
  await press('Done');
  await press('0.5×', 'radio');
  await press('Save');
  expect(await screen.findByText('600 / 2000 kcal')).toBeOnTheScreen();
});

test('totals that came with a weight follow it, also through an emptied field', async () => {
  await edit(todays({ items: [anItem({ per100g: undefined, totals: { kcal: 300 } })] }));
  for (const text of ['', '1', '10', '100']) await type('Amount of Oats', text);
  expect(screen.getByLabelText('Meal total')).toHaveTextContent(/^150 kcal/);
});

test('a drink is typed in fluid ounces and stored in grams', async () => {
  await diary.settings.update({ volumeUnit: 'floz' });
  await edit(todays({ items: [anItem({ name: 'Milk', grams: 244, gramsPerMl: 1.03 })] }));
  expect(await screen.findByLabelText('Amount of Milk')).toHaveDisplayValue('8');
  await type('Amount of Milk', '16');
  await press('Save');
  await screen.findByRole('button', { name: 'Photo' });
  expect((await diary.meals.byId('meal')).items[0].grams).toBeCloseTo(473 * 1.03);
});

test('a copy to today can be undone, and leaves the original', async () => {
  await edit(aMeal());
  await press('Copy to today');
  await screen.findByText(/^Copied to/);
  expect(await diary.meals.count()).toBe(2);
  await press('Undo');
  await press('Close');
  expect(await screen.findByText('0 / 2000 kcal')).toBeOnTheScreen();
  expect(await diary.meals.all()).toMatchObject([{ id: 'meal', localDate: '2026-03-10' }]);
});

test('a link to a meal that no longer exists says so', async () => {
  await renderApp({ diary, route: { name: 'MealEditor', params: { mealId: 'deleted' } } });
  expect(await screen.findByText('This meal is gone')).toBeOnTheScreen();
});

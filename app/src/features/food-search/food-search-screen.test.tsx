import { screen } from '@testing-library/react-native';
import { press, renderApp, type } from '../../testing/render-app';

test('a dictated meal is stored on the day being viewed, and leads to the editor', async () => {
  const diary = await renderApp({
    route: { name: 'FoodSearch', params: { date: '2026-03-10', mealType: 'dinner' } },
  });
  await screen.findByRole('button', { name: 'Add Egg' }, { timeout: 60_000 });
  await type('Search foods', '2 eggs, a slice of toast and 300 ml milk');
  await press('Edit amounts');
  await type('Amount of Toast', '13,37');
  await type('Dish name', 'Supper');
  await press('Save');

  await screen.findByText('Edit meal');
  expect(await diary.meals.all()).toMatchObject([
    {
      localDate: '2026-03-10',
      mealType: 'dinner',
      name: 'Supper',
      items: [{ name: 'Egg', grams: 100 }, { name: 'Toast', grams: 13.37 }, { name: 'Milk' }],
    },
  ]);
  expect(await diary.dishes.all()).toMatchObject([{ name: 'Supper', timesUsed: 1 }]);
});

test('a number alone is a quick add, which can be undone', async () => {
  await renderApp({ route: { name: 'FoodSearch' } });
  await type('Search foods', '350');
  await press('Save');
  await screen.findByText('350 / 2000 kcal');
  await press('Undo');
  await screen.findByText('0 / 2000 kcal');
});

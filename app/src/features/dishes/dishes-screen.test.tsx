import { screen, waitFor } from '@testing-library/react-native';
import { makeItem, makeMeal } from '@tracker/core/dishes/testing/make';
import { toTimestamp } from '@tracker/core/time/local-time';
import { saveMeal } from '../../data/actions/save-meal';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { press, renderApp, type } from '../../testing/render-app';

async function openOatmeal() {
  const diary = await openTestDiary();
  const items = [makeItem('Oats', 300), makeItem('Banana', 100)];
  await saveMeal(diary, makeMeal('Oatmeal', items, { eatenAt: toTimestamp(new Date()) }));
  await renderApp({ diary });
  await press('Dishes', 'tab');
  await press('Oatmeal, 400 kcal, Used once · Today');
  return diary;
}

test('acceptance 11: deleting a dish leaves past meals with their items and totals', async () => {
  const diary = await openOatmeal();
  await press(/^Delete dish/);
  await screen.findByText('No dishes yet');
  expect(await diary.dishes.all()).toEqual([]);

  await press('Today', 'tab');
  await screen.findByText('400 / 2000 kcal');
  await press(/^Oatmeal, 400 kcal/);
  expect(await screen.findByLabelText('Amount of Oats')).toHaveDisplayValue('300');
  expect(screen.getByLabelText('Amount of Banana')).toHaveDisplayValue('100');
});

test('an edited dish is logged at its new size, times the portions', async () => {
  const diary = await openOatmeal();
  await type('Amount of Oats', '200');
  await press('Save');
  await press('More Oatmeal');
  await press('Log now');
  await screen.findByText('850 / 2000 kcal');
  await waitFor(async () =>
    expect(await diary.dishes.all()).toMatchObject([
      { timesUsed: 2, items: [{ grams: 200 }, { grams: 100 }] },
    ]),
  );
});

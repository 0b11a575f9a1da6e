import { screen, waitFor } from '@testing-library/react-native';
import { datesEnding } from '@tracker/core/time/local-time';
import { logWeight } from '../../data/actions/log-weight';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aMeal, anItem } from '../../data/testing/records';
import { setClock } from '../../testing/clock';
import { press, renderApp, type } from '../../testing/render-app';

jest.mock('../../ui/chart/load-plot', () => ({ loadPlot: async () => ({ default: () => null }) }));

test('the calculator offered on first run sets the targets and the first weight', async () => {
  const diary = await renderApp();
  await press(/^Targets that fit you/);
  await press('Female', 'radio');
  await type('Age', '30');
  await type('Height', '165');
  await type('Weight', '70,0');
  await press('Use these targets');
  expect(await screen.findByText('0 / 1950 kcal')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Targets that fit you')).toBeNull());
  expect(await diary.weights.all()).toMatchObject([{ kg: 70 }]);
});

test('four weeks of meals and weights give an energy estimate, which changes the target only on a tap', async () => {
  setClock('2027-01-29T09:00');
  const diary = await openTestDiary();
  await diary.settings.update({
    profile: { sex: 'male', age: 40, heightCm: 175, activity: 'light', aim: 'maintain' },
  });
  for (const [day, date] of datesEnding('2027-01-28', 28).entries()) {
    await diary.meals.put(
      aMeal({
        id: date,
        eatenAt: `${date}T12:00:00+01:00`,
        items: [anItem({ grams: 1800, per100g: { kcal: 100 } })],
      }),
    );
    await logWeight(diary, date, 80 - day / 14);
  }
  await renderApp({ diary, route: { name: 'Weight' } });
  expect(await screen.findByText('2350 kcal a day')).toBeOnTheScreen();
  expect(await diary.goals.all()).toEqual([]);
  await press('Set my target to 2350 kcal');
  await waitFor(async () => expect(await diary.goals.all()).toMatchObject([{ kcal: 2350, waterMl: 2000 }]));
});

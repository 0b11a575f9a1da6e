import { screen } from '@testing-library/react-native';
import { DEFAULT_TARGETS } from '@tracker/core/goals/goal';
import { setTargets } from '../../data/actions/set-targets';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aDrink, aMeal, anItem } from '../../data/testing/records';
import { setClock } from '../../testing/clock';
import { press, renderApp } from '../../testing/render-app';

// Skia draws natively; the charts are drawn for real in the browser tests.
jest.mock('../../ui/chart/load-plot', () => ({ loadPlot: async () => ({ default: () => null }) }));

const eating = (date, kcal) =>
  aMeal({
    id: date,
    eatenAt: `${date}T08:00:00+01:00`,
    items: [anItem({ grams: kcal, per100g: { kcal: 100 } })],
  });

test('lowering the target today leaves the tick of yesterday, and a day with only water is listed', async () => {
  setClock('2026-03-30T12:00');
  const diary = await openTestDiary();
  await diary.meals.put([eating('2026-03-29', 2000), eating('2026-03-30', 2000)]);
  await diary.water.put(aDrink({ drankAt: '2026-03-27T08:00:00+01:00', volumeMl: 2000 }));
  await setTargets(diary, { ...DEFAULT_TARGETS, kcal: 1600 });
  await renderApp({ diary });
  await press('History', 'tab');

  expect(await screen.findByRole('button', { name: /^Today, 2000 kcal, .* 0 ml$/ })).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Fri, Mar 27, 0 kcal, .* 2000 ml, Water target met$/ }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByLabelText(/^Calories by day: Mar 24 0 kcal, .* Mar 29 2000 kcal, Mar 30 2000 kcal$/),
  ).toBeOnTheScreen();
  await press(/^Yesterday, 2000 kcal, .* Calorie target met$/);
  expect(await screen.findByText('2000 / 2000 kcal')).toBeOnTheScreen();
});

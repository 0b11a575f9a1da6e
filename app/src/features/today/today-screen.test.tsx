import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as QuickActions from 'expo-quick-actions';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aMeal, anItem } from '../../data/testing/records';
import { resumeAt, setClock } from '../../testing/clock';
import { press, renderApp, type } from '../../testing/render-app';

const waterBar = () => screen.getByRole('progressbar', { name: 'Water' });

test('acceptance 1: a fresh install shows the empty state and the default targets', async () => {
  await renderApp();
  expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
  expect(screen.getByText('0 / 2000 kcal')).toBeOnTheScreen();
  expect(screen.getByText('0 / 2000 ml')).toBeOnTheScreen();
});

test('acceptance 7: three taps on +250 make 750 ml and a 37.5% bar', async () => {
  await renderApp();
  for (let tap = 0; tap < 3; tap++) await press('Add 250 ml');
  expect(await screen.findByText('750 / 2000 ml')).toBeOnTheScreen();
  expect(waterBar()).toHaveAccessibilityValue({ now: 37.5 });
});

test('five fast taps and one undo leave 1000 ml in four entries', async () => {
  const diary = await renderApp();
  const button = await screen.findByRole('button', { name: 'Add 250 ml' });
  for (let tap = 0; tap < 5; tap++) await fireEvent.press(button);
  await screen.findByText('1250 / 2000 ml');
  await press('Undo');
  expect(await screen.findByText('1000 / 2000 ml')).toBeOnTheScreen();
  expect(await diary.water.count()).toBe(4);
});

test('a custom amount is checked, and past the target the bar is full while the number is real', async () => {
  await renderApp();
  await press('Custom amount');
  await type('Amount', '3001');
  await press('Add');
  expect(await screen.findByText('Enter 10–3000 ml')).toBeOnTheScreen();
  await type('Amount', '2,500');
  await press('Add');
  expect(await screen.findByText('2500 / 2000 ml')).toBeOnTheScreen();
  expect(waterBar()).toHaveAccessibilityValue({ now: 100 });
});

test('next morning the water is back at zero, and a tap goes to the new day', async () => {
  setClock('2027-01-05T22:27');
  const diary = await renderApp();
  await press('Add 500 ml');
  await screen.findByText('500 / 2000 ml');
  await resumeAt('2027-01-06T11:05');
  await screen.findByText('0 / 2000 ml');
  await press('Add 250 ml');
  await screen.findByText('250 / 2000 ml');
  expect((await diary.water.all()).map(({ localDate }) => localDate)).toEqual(['2027-01-05', '2027-01-06']);
});

test('water added on a past day goes to that day', async () => {
  setClock('2027-01-06T11:05');
  const diary = await renderApp({ route: { name: 'Day', params: { date: '2027-01-04' } } });
  await press('Add 250 ml');
  await waitFor(async () => expect(await diary.water.all()).toMatchObject([{ localDate: '2027-01-04' }]));
});

test('milk counts once for energy and once for fluid, and an unknown nutrient is not shown as zero', async () => {
  setClock('2026-03-10T15:00');
  const diary = await openTestDiary();
  const milk = anItem({ name: 'Milk', grams: 309, gramsPerMl: 1.03, per100g: { kcal: 61, sugarG: 5 } });
  await diary.meals.put(aMeal({ items: [milk] }));
  await renderApp({ diary });
  expect(await screen.findByText('300 / 2000 ml')).toBeOnTheScreen();
  expect(screen.getByText('700 ml behind pace')).toBeOnTheScreen();
  await press('188 / 2000 kcal, Nutrition details');
  expect(await screen.findByText('15.5 g')).toBeOnTheScreen();
  expect(screen.getByText('– mg')).toBeOnTheScreen();
});

test('the home-screen action logs a glass', async () => {
  await renderApp();
  await screen.findByText('0 / 2000 ml');
  const water = QuickActions.setItems.mock.lastCall[0].find(({ title }) => title === 'Add 250 ml');
  await act(async () => QuickActions.addListener.mock.lastCall[0](water));
  expect(await screen.findByText('250 / 2000 ml')).toBeOnTheScreen();
});

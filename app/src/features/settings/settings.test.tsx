import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp, type } from '../../testing/render-app';

test('acceptance 8: a water target of 100 is refused with its range, and the target is unchanged', async () => {
  const diary = await renderApp();
  await press('Settings', 'tab');
  await press(/^Daily targets/);
  await type('Water', '100');
  await press('Save');
  expect(await screen.findByText('Enter 500–6000 ml')).toBeOnTheScreen();
  expect(await diary.goals.all()).toEqual([]);
});

test('fluid ounces are shown and typed, and millilitres stored', async () => {
  const diary = await renderApp();
  await press('Settings', 'tab');
  await press('fl oz', 'radio');
  await press('Daily targets, 2000 kcal · 67.6 fl oz');
  await type('Water', '80');
  await press('Save');
  await waitFor(async () => expect(await diary.goals.all()).toMatchObject([{ waterMl: 2366 }]));
});

test('an own container is logged from Today in one tap', async () => {
  await renderApp({ route: { name: 'Containers' } });
  await press('Add a container');
  await type('Name', 'Flask');
  await type('Volume', '750');
  await press('Save');
  await screen.findByText('750 ml');
  await press('Back');
  await press('Add Flask, 750 ml');
  expect(await screen.findByText('750 / 2000 ml')).toBeOnTheScreen();
});

import { screen, userEvent, within } from '@testing-library/react-native';
import { withSetback } from '@tracker/core/meals/status';
import { pendingMeal, recognizedMeal } from '@tracker/core/meals/testing/recognized-meal';
import { NO_FOOD_REPLY, OATMEAL_REPLY } from '@tracker/core/recognition/testing/replies';
import { RecognitionError } from '@tracker/core/recognition/setback';
import { saveMeal } from '../../data/actions/save-meal';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { press, renderApp, type } from '../../testing/render-app';

let diary;
beforeEach(async () => {
  diary = await openTestDiary();
});

async function review(meal = recognizedMeal(), recognize = undefined) {
  await diary.meals.put({ ...meal, photoPath: await diary.photos.saveBase64(btoa('a photo')) });
  await renderApp({
    diary,
    recognition: recognize && { recognize },
    route: { name: 'Review', params: { mealId: meal.id } },
  });
  return meal.id;
}

const backOnToday = () => screen.findByRole('button', { name: 'Photo' });

test('acceptance 3: from 100 g to 200 g, the item and the meal double', async () => {
  await review(recognizedMeal({ ...OATMEAL_REPLY, items: OATMEAL_REPLY.items.slice(1) }));
  expect(await screen.findByLabelText('Meal total')).toHaveTextContent(/89 kcal.*1\.1 g.*0\.3 g.*22\.8 g/);
  await type('Amount of Banana', '200');
  for (const place of ['Meal total', 'Banana']) {
    expect(screen.getByLabelText(place)).toHaveTextContent(/178 kcal.*2\.2 g.*0\.6 g.*45\.6 g/);
  }
});

test('acceptance 4: a confidence of 0.4 has an amber Low badge', async () => {
  await review();
  const badge = within(await screen.findByLabelText('Banana')).getByLabelText('Low confidence');
  expect(badge).toHaveTextContent('Low');
  expect(badge).toHaveStyle({ backgroundColor: '#FFEFC7' });
});

test('acceptance 5: the saved dish is offered for the same items, and accepting it counts one use', async () => {
  const { dishId } = await saveMeal(diary, { ...recognizedMeal(), fingerprint: undefined });
  await review();
  expect(await screen.findByText('Looks like Oatmeal with banana — use saved?')).toBeOnTheScreen();
  await press('Use saved');
  await press('Save');
  await backOnToday();
  expect(await diary.dishes.all()).toMatchObject([{ id: dishId, timesUsed: 2 }]);
});

test('two taps on Save during a slow write make one meal and one use', async () => {
  await saveMeal(diary, recognizedMeal());
  await review();
  await press('Use saved');
  let finishWrite;
  const slowWrite = diary.transact(() => new Promise((resolve) => (finishWrite = resolve)));
  const save = screen.getByRole('button', { name: 'Save' });
  const user = userEvent.setup();
  await user.press(save);
  await user.press(save);
  expect(save).toBeBusy();
  finishWrite();
  await Promise.all([slowWrite, backOnToday()]);
  expect(await diary.meals.count()).toBe(2);
  expect(await diary.dishes.all()).toMatchObject([{ timesUsed: 2 }]);
});

test('two runners-up are offered beside the likeliest dish', async () => {
  for (const name of ['Oatmeal with banana', 'Weekday oatmeal', 'Sunday oatmeal'])
    await saveMeal(diary, { ...recognizedMeal(), name });
  await review();
  expect(await screen.findAllByRole('button', { name: /^Use saved/ })).toHaveLength(3);
});

test('a correction is saved with what the server first said', async () => {
  const id = await review();
  await press('Change Banana to Mango');
  await press('Larger');
  await press('Save');
  await backOnToday();
  expect(await diary.meals.byId(id)).toMatchObject({
    name: 'Oatmeal & Mango',
    estimate: { name: 'Oatmeal with banana', kcal: 231 },
    fingerprint: OATMEAL_REPLY.fingerprint,
    items: [
      { grams: 250 },
      { name: 'Mango', grams: 125, userEdited: true, estimate: { name: 'Banana', grams: 100 } },
    ],
  });
});

test('only the sum of the items is shown, whatever total came with them', async () => {
  const meal = recognizedMeal();
  await review({ ...meal, estimate: { ...meal.estimate, kcal: 9999 } });
  expect(await screen.findByLabelText('Meal total')).toHaveTextContent(/^231 kcal/);
  await press('Remove Banana');
  expect(screen.getByLabelText('Meal total')).toHaveTextContent(/^142 kcal/);
});

test('a food without nutrients is flagged, also beside Save', async () => {
  const [oatmeal, banana] = OATMEAL_REPLY.items;
  await review(recognizedMeal({ ...OATMEAL_REPLY, items: [oatmeal, { ...banana, per100g: undefined }] }));
  expect(await screen.findByText('1 not counted')).toBeOnTheScreen();
  await press(/^Banana: Calories unknown/);
  await type('Calories', '90');
  await press('Done');
  expect(screen.getByLabelText('Meal total')).toHaveTextContent(/^232 kcal/);
});

test('a meal without items cannot be saved', async () => {
  await review();
  await press('Remove Oatmeal');
  await press('Remove Banana');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a save that fails says why and keeps the corrections', async () => {
  const id = await review();
  await type('Amount of Banana', '60');
  jest.spyOn(diary, 'transact').mockRejectedValueOnce(new Error('The disk is full'));
  await press('Save');
  expect(await screen.findByText(/The disk is full/)).toBeOnTheScreen();
  await press('Save');
  await backOnToday();
  expect((await diary.meals.byId(id)).items[1].grams).toBe(60);
});

test('a meal can be reviewed even if past meals cannot be read', async () => {
  jest.spyOn(diary.meals, 'latestEstimated').mockRejectedValue(new Error('Read failed'));
  await review();
  expect(await screen.findByLabelText('Meal total')).toHaveTextContent(/^231 kcal/);
  expect(screen.getByText(/Read failed/)).toBeOnTheScreen();
});

test('a photo taken for not food gets another look with a hint', async () => {
  const recognize = jest.fn().mockResolvedValue(OATMEAL_REPLY);
  await review(recognizedMeal(NO_FOOD_REPLY), recognize);
  await type('What is it?', ' porridge ');
  await press('Look again');
  expect(await screen.findByLabelText('Amount of Oatmeal')).toBeOnTheScreen();
  expect(recognize.mock.calls[0][0].hint).toBe('porridge');
});

test('with no server yet, Review leads to setting one up', async () => {
  await review(
    withSetback(pendingMeal(), 'no-server'),
    jest.fn().mockRejectedValue(new RecognitionError('no-server')),
  );
  expect(await screen.findByRole('button', { name: 'Set up server' })).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { labelItem } from '@tracker/core/labels/label-item';
import { parseLabel } from '@tracker/core/labels/parse-label';
import { layOut } from '@tracker/core/labels/testing/lay-out';
import { dayTotals } from '@tracker/core/nutrition/totals';
import { lookUpProduct } from '../../data/open-food-facts';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aMeal } from '../../data/testing/records';
import { press, renderApp, type } from '../../testing/render-app';

jest.mock('../../data/open-food-facts');

const BARCODE = '4006381333931';
const CRACKERS = {
  kind: 'product',
  foodRef: 'own:crackers',
  barcode: BARCODE,
  name: 'Rye crackers',
  per100g: { kcal: 351, proteinG: 9, fatG: 3, carbsG: 72 },
  portions: [{ label: 'serving', grams: 30 }],
  favourite: false,
  timesUsed: 0,
  updatedAt: '2027-03-01T08:00:00+01:00',
};
const COOKIES =
  'Serving size 2 cookies (28g)\nCalories 140\nTotal Fat 5g\nTotal Carbohydrate 19g\nProtein 4g';

async function scan(params, prepare) {
  const diary = await openTestDiary();
  await prepare?.(diary);
  return renderApp({ diary, route: { name: 'Product', params } });
}

function photograph(reply, prepare) {
  const common = {
    name: '',
    mealType: 'snack',
    timeOfDay: 'night',
    tags: [],
    fingerprint: { model: 'm', vector: '' },
    items: [],
  };
  const meal = aMeal({
    id: 'photo',
    status: 'recognized',
    source: 'photo',
    name: undefined,
    items: [],
    recognition: { ...common, ...reply },
  });
  return scan({ mealId: meal.id }, (diary) => Promise.all([diary.meals.put(meal), prepare?.(diary)]));
}

const labelOf = (text) => ({ kind: 'label', items: [labelItem(parseLabel(layOut(text)), 'Packaged food')] });

async function saveAndTotal(diary) {
  await press('Save');
  await screen.findByText(/^Logged /);
  return dayTotals(await diary.meals.all(), []).nutrients.kcal;
}

beforeEach(() => lookUpProduct.mockReset());

test('75 g of a known 351 kcal product is 263 kcal, on the day that was being viewed', async () => {
  const diary = await scan({ barcode: BARCODE, date: '2026-05-04' }, (diary) => diary.foods.put(CRACKERS));
  await type('Amount', '75');
  expect(await saveAndTotal(diary)).toBe(263);
  expect(await diary.meals.all()).toMatchObject([{ localDate: '2026-05-04', name: 'Rye crackers' }]);
  expect(await diary.foods.all()).toMatchObject([{ kind: 'product', timesUsed: 1, lastGrams: 75 }]);
});

test('an amount out of range names the range and is not saved', async () => {
  const diary = await scan({ barcode: BARCODE }, (diary) => diary.foods.put(CRACKERS));
  await type('Amount', '7500');
  await screen.findByText('Enter 1–5000 g');
  await press('Save');
  expect(await diary.meals.count()).toBe(0);
});

test('undo takes back the meal and leaves the product known', async () => {
  const diary = await photograph({ ...labelOf(COOKIES), barcode: BARCODE });
  expect(await saveAndTotal(diary)).toBe(140);
  await press('Undo');
  await waitFor(async () => expect(await diary.meals.count()).toBe(0));
  expect(await diary.foods.byBarcode(BARCODE)).toMatchObject({
    name: 'Product 3931',
    per100g: { kcal: 500 },
  });
});

test('values that the user has checked outrank a new reading of the same product', async () => {
  const diary = await photograph({ ...labelOf(COOKIES), barcode: BARCODE }, (diary) =>
    diary.foods.put(CRACKERS),
  );
  expect(await saveAndTotal(diary)).toBe(105);
});

test('editing a known product corrects it instead of adding another', async () => {
  const diary = await scan({ barcode: BARCODE }, (diary) => diary.foods.put(CRACKERS));
  await press('Edit values');
  await type('Calories', '360');
  await press('Continue');
  expect(await saveAndTotal(diary)).toBe(108);
  expect(await diary.foods.all()).toMatchObject([
    { foodRef: 'own:crackers', barcode: BARCODE, per100g: { kcal: 360 } },
  ]);
});

test('a serving size that was not read must be typed, and the printed values stay as they are', async () => {
  const diary = await photograph(labelOf(COOKIES.replace('2 cookies (28g)', '')));
  await screen.findByText('Not read');
  await press('Continue');
  await screen.findByText('Enter the size of one serving');
  await type('Serving size', '40');
  await press('Continue');
  expect(await saveAndTotal(diary)).toBe(140);
  expect(await diary.meals.all()).toMatchObject([
    { id: 'photo', status: 'confirmed', items: [{ grams: 40 }] },
  ]);
  // With no name and no barcode, nothing could find it again.
  expect([await diary.foods.count(), await diary.dishes.count()]).toEqual([0, 0]);
});

test('a server without OCR says so, and typed kilojoules are caught', async () => {
  const diary = await photograph({ kind: 'label', lacksOcr: true });
  await screen.findByText(/not set up to read labels/);
  await press('Type the values');
  await type('Calories', '1550');
  await press('Continue');
  await press('Use 370 kcal');
  await press('Continue');
  expect(await saveAndTotal(diary)).toBe(370);
});

test('an unread barcode can be typed, and a wrong digit is refused', async () => {
  await photograph({ kind: 'barcode' }, (diary) => diary.foods.put(CRACKERS));
  await type('Barcode digits', '4006381333932');
  await press('Continue');
  await screen.findByText(/not a valid barcode/);
  await type('Barcode digits', '4 006381 333931');
  await press('Continue');
  await screen.findByDisplayValue('Rye crackers');
});

test('an unknown code stays on the phone until the user asks, and a failed look-up can be repeated', async () => {
  lookUpProduct
    .mockResolvedValueOnce({ outcome: 'unreachable' })
    .mockResolvedValueOnce({ outcome: 'unknown' });
  await scan({ barcode: BARCODE });
  await screen.findByText('New product');
  expect(lookUpProduct).not.toHaveBeenCalled();
  await press('Look up in Open Food Facts');
  await screen.findByText(/could not be reached/);
  await press('Look up in Open Food Facts');
  await screen.findByText(/does not know this barcode/);
});

test('with the setting on, an unknown code is looked up at once', async () => {
  const fields = { name: 'Oat bar', basis: 'per100', drink: false, serving: 50, kcal: 400 };
  lookUpProduct.mockResolvedValue({ outcome: 'found', draft: { fields, doubtful: [] } });
  const diary = await scan({ barcode: BARCODE }, (diary) => diary.settings.update({ openFoodFacts: true }));
  expect(await saveAndTotal(diary)).toBe(200);
  expect(lookUpProduct).toHaveBeenCalledTimes(1);
});

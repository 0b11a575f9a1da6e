import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { quickAddSchema, readQuickAdd } from './quick-add.ts';

test.each([
  ['350', 350, ''],
  [' 350kcal ', 350, ''],
  ['5 Cal', 5, ''],
  ['1,200', 1200, ''],
  ['1.200 calories', 1200, ''],
  ['1 200 kcal', 1200, ''],
  ['120,4', 120, ''],
  ['３５０千卡', 350, ''],
  ['1550 kJ', 370, ''],
  ['Office cake, 420 kcal', 420, 'Office cake'],
  ['cake - 420 kcal', 420, 'cake'],
  ['420 kcal office cake', 420, 'office cake'],
  ['2 tacos 420 calorías', 420, '2 tacos'],
])('%s is %i kcal', (text, kcal, name) => {
  expect(readQuickAdd(text)).toEqual({ kcal, name });
});

test.each([
  '2',
  '2 eggs',
  '300 ml milk',
  '100 calamari',
  '7up',
  '00',
  '-200',
  '-200 kcal',
  '99999',
  '1.2.3',
  'kcal',
  '',
])('"%s" is no quick add', (text) => {
  expect(readQuickAdd(text)).toBeUndefined();
});

test('macros alone give the energy, and nothing at all is refused', () => {
  expect(quickAddSchema.parse({ name: '', proteinG: 30, fatG: 10 })).toEqual({
    name: '',
    kcal: 210,
    proteinG: 30,
    fatG: 10,
  });
  expect(quickAddSchema.safeParse({ name: '' }).error?.issues).toMatchObject([{ path: ['kcal'] }]);
});

test('whatever is typed gives a valid quick add or none', () => {
  const piece = fc.constantFrom('1', '0', '95', ',', '.', ' ', 'kcal', 'kj', '-', 'x', '\n');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
      const kcal = readQuickAdd(pieces.join(''))?.kcal ?? 1;
      expect(Number.isInteger(kcal) && kcal >= 1 && kcal <= 10_000).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

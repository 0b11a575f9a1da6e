import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAmbiguousDecimal, parseDecimal } from './decimal.ts';

test.each([
  ['13,37', 13.37],
  ['13.37', 13.37],
  [' 0,125 ', 0.125],
  ['.5', 0.5],
  ['12,', 12],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234', 1234],
  ['1,234,567', 1234567],
  ['１２．５', 12.5],
  ['−3', -3],
])('reads %s whatever the locale', (text, value) => {
  for (const mark of ['.', ',', undefined]) expect(parseDecimal(text, mark)).toBe(value);
});

test.each(['', 'abc', '1,2,3', '1e3', '12 g', '1.234.5', '.'])('"%s" is not a number', (text) => {
  expect(parseDecimal(text, '.')).toBeUndefined();
});

test('one group of three digits needs the decimal mark', () => {
  expect(isAmbiguousDecimal('1,050')).toBe(true);
  expect(parseDecimal('1,050')).toBeUndefined();
  expect(parseDecimal('1,050', '.')).toBe(1050);
  expect(parseDecimal('1,050', ',')).toBe(1.05);
});

test('reads back what each locale prints', () => {
  const locales = fc.constantFrom(
    ['en-US', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['de-CH', '.'],
    ['nl-NL', ','],
  );
  fc.assert(
    fc.property(locales, fc.integer({ min: 0, max: 1e10 }), ([locale, mark], thousandths) => {
      const value = thousandths / 1000;
      expect(parseDecimal(value.toLocaleString(locale), mark)).toBe(value);
    }),
    { seed: 1 },
  );
});

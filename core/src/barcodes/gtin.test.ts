import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDigitOf, toGtin } from './gtin.ts';

const digit = fc.constantFrom(...'0123456789');
const ean13 = fc
  .string({ unit: digit, minLength: 11, maxLength: 11 })
  .map((rest) => `4${rest}${checkDigitOf(`4${rest}`)}`);

test.each([
  ['EAN-13', '4006381333931', '4006381333931'],
  ['digits typed in groups', '4 006381 333931', '4006381333931'],
  ['UPC-A', '036000291452', '0036000291452'],
  ['UPC-A as an iPhone gives it', '0036000291452', '0036000291452'],
  ['EAN-8', '96385074', '96385074'],
  ['a GS1 link', 'https://id.example.org/01/04006381333931/10/A1?17=270101', '4006381333931'],
  ['a GS1 link to an EAN-8', 'https://id.example.org/01/00000096385074', '96385074'],
])('%s has one spelling', (_, text, gtin) => expect(toGtin(text)).toBe(gtin));

test.each([
  ['425261', '04210000526'],
  ['123453', '01230000045'],
  ['123454', '01234000005'],
  ['123457', '01234500007'],
])('UPC-E %s is checked as the UPC-A %s', (short, long) => {
  const code = `0${short}${checkDigitOf(long)}`;
  expect(toGtin(code)).toBe(code);
});

test.each(['', '00000000', '4006381333932', '400638133', 'abcdefgh', 'https://example.org/menu'])(
  '%j is no product',
  (text) => expect(toGtin(text)).toBeUndefined(),
);

test('any one wrong digit is caught', async () => {
  await fc.assert(
    fc.property(ean13, fc.nat(12), digit, (code, at, typed) => {
      const mistyped = code.slice(0, at) + typed + code.slice(at + 1);
      expect(toGtin(mistyped)).toBe(mistyped === code ? code : undefined);
    }),
    { seed: 3 },
  );
});

import { expect, test } from 'vitest';
import { layOut } from '../labels/testing/lay-out.ts';
import { gtinFromPrint } from './printed-digits.ts';
import { isFirmScan } from './scan-result.ts';

const read = (text, guesses = [], options = {}) => gtinFromPrint(layOut(text, options), guesses);

test.each([
  ['4 006381 333931', '4006381333931'],
  ['0  36000 29145  2', '0036000291452'],
  ['0  425261  4', '04252614'],
  ['9638 5074', '96385074'],
])('"%s" under the bars is read', (text, gtin) => expect(read(`Net wt 40 g\n${text}\nLot 2210`)).toBe(gtin));

test('a number that passes the check but is not spaced like a barcode is refused', () => {
  expect(read('4006381333931')).toBeUndefined();
  expect(read('963 850 74')).toBeUndefined();
});

test('unsure digits are refused unless the bars hint at the same number', () => {
  const unsure = { confidence: 0.6 };
  expect(read('0  36000 29145  2', [], unsure)).toBeUndefined();
  expect(read('36000 29145', ['4006381333931', '0036000291452'], unsure)).toBe('0036000291452');
});

test('a faint scan that the digits contradict is dropped', () => {
  expect(read('36000 29146', ['0036000291452'])).toBeUndefined();
});

test('a scan is firm only on many rows and well ahead of any rival', () => {
  const scan = (text, lineCount) => ({ text, lineCount, extra: '' });
  const isFirm = (...scans) => isFirmScan(scans[0], scans);
  expect(isFirm(scan('a', 40), scan('b', 3))).toBe(true);
  expect(isFirm(scan('a', 40), scan('b', 20))).toBe(false);
  expect(isFirm(scan('a', 4))).toBe(false);
});

import { expect, test } from 'vitest';
import { agreedScan } from './scan-result.ts';

const seen = (lines) => Object.entries(lines).map(([text, lineCount]) => ({ text, lineCount, extra: '' }));
const agreed = (...witnesses) => agreedScan(witnesses.map(seen))?.text;

test('two faint witnesses add up to a number', () => {
  expect(agreed({}, { right: 8 }, { right: 3, wrong: 2 })).toBe('right');
});

test('one witness alone, too few rows or a close rival gives none', () => {
  expect(agreed({}, { wrong: 250 })).toBeUndefined();
  expect(agreed({ wrong: 2 }, { wrong: 3 })).toBeUndefined();
  expect(agreed({ one: 10, other: 8 }, { one: 10 })).toBeUndefined();
});

import { expect, test } from 'vitest';
import { tidyBrandedName } from './branded-name.ts';

test.each([
  ['HICKORY SMOKED BACON, HICKORY SMOKED', 'Hickory Smoked Bacon'],
  ['PARTY PEANUTS, SEA SALT', 'Party Peanuts, Sea Salt'],
  ['.75oz Doritos Nacho', 'Doritos Nacho'],
  ['HEINZ TOMATO KETCHUP, 20 OZ', 'Heinz Tomato Ketchup'],
  ['TROPICANA  ORANGEADE   59Z', 'Tropicana Orangeade'],
  ["TRADER JOE'S SEMI-SWEET CHUNKS 1X2.88 OZ", "Trader Joe's Semi-Sweet Chunks"],
])('%s becomes %s', (raw, tidy) => expect(tidyBrandedName(raw)).toBe(tidy));

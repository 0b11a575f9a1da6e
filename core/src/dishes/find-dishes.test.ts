import { expect, test } from 'vitest';
import { searchDishes } from './find-dishes.ts';
import { makeDish, makeItem } from './testing/make.ts';

const dishes = [
  makeDish('Lunch box', [makeItem('Chicken'), makeItem('Rice')]),
  makeDish('Mum’s hot chicken curry', [makeItem('Curry'), makeItem('Naan')]),
];
const found = (query: string) => searchDishes(dishes, query).map(({ name }) => name);

test('a match in the name comes before a match among the ingredients', () => {
  expect(found('chicken')).toEqual(['Mum’s hot chicken curry', 'Lunch box']);
});

test('several ingredients together find their dish', () => {
  expect(found('rice chicken')).toEqual(['Lunch box']);
});

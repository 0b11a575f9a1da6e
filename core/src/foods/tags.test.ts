import { expect, test } from 'vitest';
import { catalogueFood } from './catalogue.ts';
import { tagsOf } from './tags.ts';

const serving = (foodRef) => ({ ...catalogueFood(foodRef), grams: catalogueFood(foodRef).servingGrams });

test.each([
  ['salmon broccoli', ['high-protein', 'low-carb', 'seafood', 'vegetables']],
  ['cheeseburger french-fries', ['hearty', 'meat']],
  ['apple', ['high-fiber', 'light', 'sweet', 'fruit']],
  ['chocolate-cake', ['sweet']],
  ['coffee', ['light', 'drink']],
  ['croissant coffee', ['light']],
  ['sweet-and-sour-pork', ['hearty', 'meat']],
  ['margherita-pizza', ['hearty']],
  ['pasta-with-tomato-sauce', []],
])('%s', (foodRefs, tags) => {
  expect(tagsOf(foodRefs.split(' ').map(serving))).toEqual(tags);
});

test('unknown nutrients earn nothing: a quick add is not low in carbs', () => {
  expect(tagsOf([{ totals: { kcal: 500 } }])).toEqual([]);
  expect(tagsOf([{ grams: 100 }])).toEqual([]);
  expect(tagsOf([])).toEqual([]);
});

test('a meal is not low in carbs or light because one of its items has no figures', () => {
  expect(tagsOf([serving('egg'), { totals: { kcal: 400 } }])).toEqual([]);
  expect(tagsOf([serving('egg'), { grams: 300 }])).toEqual([]);
});

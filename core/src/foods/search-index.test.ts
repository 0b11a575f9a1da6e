import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex } from './search-index.ts';

const indexOf = (...names: string[]) => createSearchIndex(names, (name) => ({ name }));
const dishes = indexOf(
  'Crème brûlée',
  'Молоко',
  'Chicken curry with rice',
  'Beef stew',
  '番茄炒蛋',
  'Vollmilch',
  'Ice cream',
  'Meatballs',
  'ข้าวผัดกุ้ง',
  'Μουσακάς',
);

test.each([
  ['creme', 'Crème brûlée'],
  ['CRÈME BRULEE', 'Crème brûlée'],
  ['молоко', 'Молоко'],
  ['малоко', 'Молоко'],
  ['μουσακας', 'Μουσακάς'],
  ['炒蛋', '番茄炒蛋'],
  ['ผัด', 'ข้าวผัดกุ้ง'],
  ['rice chicken', 'Chicken curry with rice'],
  ['chi cur', 'Chicken curry with rice'],
  ['chikcen cury', 'Chicken curry with rice'],
  ['milch', 'Vollmilch'],
  ['icecream', 'Ice cream'],
  ['meat balls', 'Meatballs'],
  ['meatball', 'Meatballs'],
])('"%s" finds %s', (query, name) => {
  expect(dishes.search(query, 1)).toEqual([name]);
});

test.each(['', '  ', '?!', 'beer', 'xylophone', 'constructor'])('"%s" finds nothing', (query) => {
  expect(dishes.search(query, 5)).toEqual([]);
});

test('a whole name beats a longer one, and a word beats a beginning and a part of one', () => {
  expect(indexOf('Buttermilk biscuits', 'Milkshake', 'Milk bread', 'Milk').search('milk', 9)).toEqual([
    'Milk',
    'Milk bread',
    'Milkshake',
    'Buttermilk biscuits',
  ]);
});

test('half of the words are enough only when nothing has them all', () => {
  const index = indexOf('Lasagna', 'Vegetable lasagna');
  expect(index.search('vegetable lasagna', 9)).toEqual(['Vegetable lasagna']);
  expect(index.search('homemade lasagna', 9)).toEqual(['Lasagna', 'Vegetable lasagna']);
});

test('an item found by several of its names is listed once, and keywords alone find nothing', () => {
  const index = createSearchIndex(['Cheddar'], (name) => ({
    name,
    synonyms: ['Mature cheddar'],
    keywords: 'cheese',
  }));
  expect(index.search('cheddar cheese', 9)).toEqual(['Cheddar']);
  expect(index.search('cheese', 9)).toEqual([]);
});

const word = fc.stringMatching(/^[bcdfgkmpr][aeiou][bcdfgkmpr][aeiou][bcdfgkmpr]{0,2}$/);
const names = fc.uniqueArray(
  fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
  { minLength: 1, maxLength: 40 },
);

test('a shorter list is the start of a longer one, and a name is matched exactly by itself', () => {
  fc.assert(
    fc.property(names, fc.nat(), fc.integer({ min: 1, max: 8 }), (all, pick, typed) => {
      const index = indexOf(...all);
      const name = all[pick % all.length];
      expect(index.search(name.slice(0, typed), 3)).toEqual(
        index.search(name.slice(0, typed), 99).slice(0, 3),
      );
      expect(index.match(name, 99).find(({ item }) => item === name)?.exact).toBe(true);
    }),
    { seed: 1 },
  );
});

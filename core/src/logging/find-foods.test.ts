import { expect, test } from 'vitest';
import { makeDish, makeItem, makeMeal } from '../dishes/testing/make.ts';
import { recordFoodUses } from '../foods/food-use.ts';
import { loadFoodLibrary } from '../foods/load-food-library.ts';
import { itemFromFood } from '../meals/item-from.ts';
import { findFoods } from './find-foods.ts';
import { sectionsFound, sectionsOf } from './shelves.ts';

const library = await loadFoodLibrary('en', { withTable: false });
const eaten = ['eggplant', 'banana', 'coffee'].map((name) =>
  itemFromFood(library.search(name, 1)[0]!, name, 77),
);
const foods = recordFoodUses({ meal: makeMeal('Lunch', eaten), foods: [], now: '2026-03-10T12:00:00Z' });
const dishes = [
  makeDish('Banana', [makeItem('Banana')]),
  makeDish('Porridge', [makeItem('Oats'), makeItem('Banana')]),
];
const pantry = { dishes, foods, library };

const namesFound = (query: string) =>
  sectionsFound(findFoods(query, pantry), false).flatMap(({ dishes = [], foods = [] }) =>
    [...dishes, ...foods].map(({ name }) => name),
  );

test('dishes come first, then foods eaten before, and nothing is listed twice', () => {
  const names = namesFound('banana');
  expect(names.slice(0, 2)).toEqual(['Porridge', 'Banana']);
  expect(new Set(names).size).toBe(names.length);
});

test('a food eaten before has its last amount and its household portions', () => {
  expect(findFoods('banana', pantry).own).toMatchObject([
    { lastGrams: 77, portions: library.search('banana', 1)[0]!.portions },
  ]);
});

test('eggplant eaten before leads for "eggp", but not for "egg"', () => {
  expect([namesFound('eggp')[0], namesFound('egg')[0]]).toEqual(['Eggplant', 'Egg']);
});

test('a name is searched, an amount is parsed, and a number is calories', () => {
  expect(findFoods('eggs', pantry)).toMatchObject({ isName: true, phrase: [] });
  expect(findFoods('2 eggs', pantry)).toMatchObject({
    isName: false,
    phrase: [{ grams: 100 }],
    reference: [],
  });
  expect(findFoods('200', pantry)).toMatchObject({ quickAdd: { kcal: 200 }, phrase: [] });
});

test('the diary answers before the library has loaded', () => {
  expect(findFoods('banana', { dishes, foods })).toMatchObject({
    dishes: [{ name: 'Porridge' }],
    own: [{ name: 'Banana' }],
  });
});

test('the drinks shelf has the user’s own drinks first, and no food', () => {
  const [recent, common] = sectionsOf('drinks', pantry, { dishes, foods: [] });
  expect(recent?.foods).toMatchObject([{ name: 'Coffee' }]);
  expect(common?.foods?.filter((food) => !food.gramsPerMl || food.name === 'Coffee')).toEqual([]);
});

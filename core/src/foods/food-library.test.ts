import { describe, expect, test } from 'vitest';
import { mealTotals } from '../nutrition/totals.ts';
import { catalogue } from './catalogue.ts';
import { loadFoodLibrary } from './load-food-library.ts';
import { loadLocalNames } from './local-names.ts';
import { STAPLES } from './staples.ts';

const library = await loadFoodLibrary('en');
const namesFor = (query, limit = 10) => library.search(query, limit).map(({ name }) => name);

describe('search', () => {
  test.each([
    ['milk', 'Milk'],
    ['apple', 'Apple'],
    ['eggs', 'Egg'],
    ['EGG', 'Egg'],
    ['chi', 'Chicken'],
    ['pea', 'Peas'],
    ['mlik', 'Milk'],
    ['chiken brest', 'Chicken breast'],
    ['bluberries', 'Blueberries'],
    ['aubergine', 'Eggplant'],
    ['cheddar cheese', 'Cheddar'],
    ['white rice cooked', 'Rice'],
    ['creme brulee', 'Crème brûlée'],
    ['chocolate milk', 'Chocolate milk'],
    ['milk chocolate', 'Milk chocolate'],
    ['gjetost', 'Cheese, gjetost'],
  ])('"%s" gives %s first', (query, name) => {
    expect(namesFor(query)[0]).toBe(name);
  });

  test('a plain food is followed by its own kinds, not by things made from it', () => {
    expect(namesFor('milk', 5)).toEqual([
      'Milk',
      'Whole milk',
      'Semi-skimmed milk',
      'Low-fat milk',
      'Skim milk',
    ]);
  });

  test('a name that the catalogue and the table share is listed once', () => {
    expect(namesFor('beer', 50).filter((name) => name === 'Beer')).toHaveLength(1);
  });

  test('the catalogue alone answers before the table has loaded', async () => {
    const everyday = await loadFoodLibrary('en', { withTable: false });
    expect(everyday.search('banana', 1)[0].foodRef).toBe('banana');
    expect(everyday.find('sr:09040')).toBeUndefined();
    expect(library.find('sr:09040').name).toBe('Bananas, raw');
  });

  test('every staple exists', () => {
    expect(library.staples().map(({ foodRef }) => foodRef)).toEqual(STAPLES);
  });
});

describe('opening a dish', () => {
  const totalsOf = (parts) => mealTotals(parts.map(({ food, grams }) => ({ ...food, grams })));

  test('gives its ingredients in proportion, and nothing for a plain food', () => {
    const parts = library.partsOf('avocado-toast', 278).map(({ food, grams }) => [food.name, grams]);
    expect(parts).toEqual([
      ['Sourdough bread', 110],
      ['Avocado', 160],
      ['Olive oil', 8],
    ]);
    expect(library.partsOf('apple', 100)).toEqual([]);
  });

  test('keeps the energy of every dish', () => {
    for (const dish of catalogue().filter(({ parts }) => parts)) {
      const whole = totalsOf([{ food: dish, grams: dish.servingGrams }]).kcal;
      const opened = totalsOf(library.partsOf(dish.foodRef, dish.servingGrams)).kcal;
      expect(Math.abs(opened - whole), dish.name).toBeLessThanOrEqual(5 + whole / 50);
    }
  });

  test('counts fluid only if the dish was a drink', () => {
    const isFluid = (foodRef) =>
      library.partsOf(foodRef, 300).map(({ food }) => food.gramsPerMl !== undefined);
    expect(isFluid('cereal-with-milk')).toEqual([false, false]);
    expect(isFluid('protein-shake')).toEqual([true, true]);
  });
});

describe('other languages', () => {
  test.each([
    ['es', 'platano', 'Plátano', 'unidad'],
    ['de', 'äpfel', 'Apfel', 'Stück'],
    ['fr', 'oeufs', 'Œuf', 'pièce'],
    ['zh', '西红柿', '番茄', '个'],
  ])('in %s, "%s" finds %s, and English still works', async (language, query, name, label) => {
    const local = await loadFoodLibrary(language, { withTable: false });
    const [food] = local.search(query, 1);
    expect([food.name, food.portions[0].label]).toEqual([name, label]);
    expect(local.search(library.find(food.foodRef).name, 1)).toEqual([food]);
    expect((await loadLocalNames(language))(food.foodRef)).toBe(name);
  });

  test('a word that English also has means what it does in the user’s language', async () => {
    const french = await loadFoodLibrary('fr', { withTable: false });
    expect(['raisin', 'chips', 'prune', 'thé'].map((query) => french.search(query, 1)[0].foodRef)).toEqual([
      'grapes',
      'potato-chips',
      'plum',
      'tea',
    ]);
  });
});

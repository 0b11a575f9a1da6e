import { expect, test } from 'vitest';
import { kcalFromMacros } from '../nutrition/nutrients.ts';
import { itemNutrients } from '../nutrition/totals.ts';
import { catalogue, catalogueFood } from './catalogue.ts';
import { foodTable } from './food-table.ts';

const table = foodTable();
const namesOf = (foods) => foods.map(({ name }) => name);

test('the table holds both USDA sources, and every row passes the schema', () => {
  expect(table.filter(({ foodRef }) => foodRef.startsWith('sr:'))).toHaveLength(8789);
  expect(table.filter(({ foodRef }) => foodRef.startsWith('fndds:'))).toHaveLength(3985);
  expect(table.find(({ foodRef }) => foodRef === 'sr:08121').per100g).toMatchObject({
    kcal: 71,
    proteinG: 2.5,
    fatG: 1.5,
    carbsG: 12,
    fiberG: 1.7,
  });
});

test('no food with macros has zero energy', () => {
  expect(
    namesOf(
      [...table, ...catalogue()].filter(({ per100g }) => !per100g.kcal && kcalFromMacros(per100g) >= 1),
    ),
  ).toEqual([]);
});

test('a nutrient that USDA did not measure is unknown, not zero', () => {
  expect(table.find(({ foodRef }) => foodRef === 'sr:17303').per100g).not.toHaveProperty('fiberG');
});

test('a portion is one of its unit, so that 3 oz is not multiplied twice', () => {
  const ounces = table.flatMap(({ portions }) =>
    portions.filter(({ label }) => label === 'oz').map(({ grams }) => grams),
  );
  expect(ounces.filter((grams) => Math.abs(grams - 28.35) < 2).length / ounces.length).toBeGreaterThan(0.99);
  expect(itemNutrients({ grams: 75, per100g: catalogueFood('dry-lentils').per100g }).kcal).toBe(264);
});

test('the energy of every everyday food agrees with its macros', () => {
  const odd = catalogue().filter(({ per100g, category, servingGrams }) => {
    // Alcohol is not a macro, and much of the carbohydrate in a pinch of spice, nori or gum is not digested.
    if (category === 'alcohol' || category === 'spice' || servingGrams <= 5) return false;
    return Math.abs(kcalFromMacros(per100g) - per100g.kcal) > 15 + per100g.kcal * 0.2;
  });
  expect(namesOf(odd)).toEqual([]);
});

const KCAL_PER_100G = {
  vegetable: [10, 300],
  meat: [85, 510],
  seafood: [55, 280],
  bread: [90, 480],
  soup: [5, 150],
  salad: [35, 280],
  sandwich: [140, 440],
  pizza: [180, 390],
  pasta: [80, 260],
  dish: [60, 380],
  dessert: [55, 560],
  drink: [0, 130],
  fat: [570, 905],
};

test('each kind of food has a likely energy density, and no serving is a day’s food', () => {
  const odd = catalogue().filter(({ category, per100g: { kcal }, servingGrams }) => {
    const [min, max] = KCAL_PER_100G[category] ?? [0, 905];
    return kcal < min || kcal > max || (kcal * servingGrams) / 100 > 1500;
  });
  expect(namesOf(odd)).toEqual([]);
});

test('grains and pulses are cooked unless their name says otherwise', () => {
  const dry = catalogue().filter(
    ({ family, per100g }) =>
      ['rice', 'pasta', 'noodles', 'beans', 'lentils', 'quinoa', 'couscous'].includes(family) &&
      per100g.kcal > 200,
  );
  expect(namesOf(dry)).toEqual(['Uncooked rice', 'Dry pasta', 'Dry lentils']);
});

test('drinks have a density, and the powders they are made from have none', () => {
  expect(
    namesOf(catalogue().filter(({ role, gramsPerMl }) => (role === 'drink') !== Boolean(gramsPerMl))),
  ).toEqual([]);
  expect(namesOf(table.filter(({ gramsPerMl, per100g }) => gramsPerMl && per100g.carbsG > 50))).toEqual([]);
});

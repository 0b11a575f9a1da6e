import { expect, test } from 'vitest';
import { loadFoodLibrary } from '../foods/load-food-library.ts';
import { fillNutrients } from './fill-nutrients.ts';
import { OATMEAL_REPLY } from './testing/replies.ts';

const library = await loadFoodLibrary('en');
const foods = {
  find: async (foodRef) => library.find(foodRef),
  search: async (query, limit) => library.search(query, limit),
};

async function fill(item, kind = 'food') {
  const items = [{ grams: 100, confidence: 0.7, alternatives: [], ...item }];
  return (await fillNutrients({ ...OATMEAL_REPLY, kind, items }, foods)).items[0];
}

test('a food without nutrients is filled from the table, by reference or by name', async () => {
  const { per100g } = library.find('banana');
  expect(await fill({ name: 'Plátano', foodRef: 'banana' })).toMatchObject({ name: 'Plátano', per100g });
  expect(await fill({ name: 'banana' })).toMatchObject({ per100g });
});

test('a food that only sounds like one in the table stays unknown', async () => {
  expect(library.search('bandana', 1)).toHaveLength(1);
  expect((await fill({ name: 'bandana' })).per100g).toBeUndefined();
});

test("the server's own figures, and the gaps in a label, are left alone", async () => {
  expect((await fill({ name: 'Banana', per100g: { kcal: 1 } })).per100g).toEqual({ kcal: 1 });
  expect((await fill({ name: 'Banana' }, 'label')).per100g).toBeUndefined();
});

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { catalogueData } from './catalogue-data.ts';
import { parseCatalogueSource } from './catalogue-source.ts';
import { resolveCatalogue } from './resolve-catalogue.ts';
import { parseTranslations } from './translations.ts';
import { DATA_FOLDER } from './write-data.ts';

test('the committed data is what `npm run foods:catalogue` builds', async () => {
  for (const [name, data] of Object.entries(await catalogueData())) {
    expect(
      JSON.stringify(JSON.parse(await readFile(join(DATA_FOLDER, name), 'utf8'))) === JSON.stringify(data),
      name,
    ).toBe(true);
  }
});

const table = [
  {
    foodRef: 'sr:1',
    name: 'Rice',
    per100g: { kcal: 130, carbsG: 28 },
    portions: [{ label: 'cup, packed', grams: 160 }],
  },
  { foodRef: 'sr:2', name: 'Oil', per100g: { kcal: 900, fatG: 100 }, portions: [] },
];
const BASICS =
  '[grain, side]\nRice; white rice | serving 180 | sr:1\n[fat, condiment]\n~Oil | tbsp 14 | sr:2\n';
const build = (more) => resolveCatalogue(parseCatalogueSource(BASICS + more), table);

test('a recipe’s nutrients are its ingredients’, by weight', () => {
  const [rice, oil, fried, spicy] = build(
    '[dish, main]\nFried rice | bowl 300 | rice 90, oil 10\n  Spicy rice | bowl 200 | fried-rice 1 | with: rice',
  );
  expect(rice.portions).toEqual([
    { label: 'serving', grams: 180 },
    { label: 'cup', grams: 160 },
  ]);
  expect(oil.visible).toBe(false);
  expect(fried.per100g).toEqual({ kcal: 207, carbsG: 25.2, fatG: 10 });
  expect(spicy).toMatchObject({
    family: 'fried-rice',
    per100g: fried.per100g,
    servingGrams: 200,
    sides: ['rice'],
  });
});

test.each([
  ['Pilaf | bowl 300 | rise 90', 'Pilaf refers to "rise"'],
  ['Pilaf | bowl 300 | sr:3', 'Pilaf refers to "sr:3"'],
  ['Pilaf | bucket 300 | sr:1', 'Pilaf | bucket 300'],
  ['Rice | bowl 300 | sr:1', 'Rice is listed twice'],
])('"%s" is refused with its cause', (line, cause) => {
  expect(() => build(line)).toThrow(cause);
});

test('a food without all its translations is refused', () => {
  expect(() => parseTranslations('rice | Arroz | Reis | Riz', ['rice'])).toThrow('a whole line for: rice');
});

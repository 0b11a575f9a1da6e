import { catalogueFood } from '@tracker/core/foods/catalogue';
import { expect, test } from 'vitest';
import { applyHint, readHint } from './hint.ts';

const helping = (foodRef) => ({ food: catalogueFood(foodRef), grams: 200 });
const seen = (foodRef, ...alternatives) => ({
  ...helping(foodRef),
  confidence: 0.6,
  signs: [],
  alternatives: alternatives.map(helping),
  gramsAs: () => 200,
});
const after = async (hint, findings, locale = 'en') =>
  applyHint(findings, await readHint(hint, locale)).map(
    ({ food, grams }) => `${food.foodRef} ${Math.round(grams)}`,
  );

test('an extra does not replace a main food that it resembles', async () => {
  expect(await after('with 50 g milk', [seen('coffee', 'milk')])).toEqual(['coffee 200', 'milk 50']);
});

test('each named food corrects the item that was taken for it', async () => {
  const plate = [seen('stew', 'curry'), seen('couscous', 'rice')];
  expect(await after('brown rice and curry', plate)).toEqual(['curry 200', 'brown-rice 200']);
});

test('a named dish takes in its ingredients but not its sides', async () => {
  const plate = [seen('noodles'), seen('bean-sprouts'), seen('beer')];
  expect(await after('pad thai', plate)).toEqual(['pad-thai 200', 'beer 200']);
});

test.each([
  ['no rice', 'en'],
  ['curry without rice', 'en'],
  ['ohne Reis', 'de'],
  ['sin arroz', 'es'],
  ['sans riz', 'fr'],
  ['没有米饭', 'zh'],
])('"%s" removes the rice', async (hint, locale) => {
  expect(await after(hint, [seen('curry'), seen('basmati-rice')], locale)).toEqual(['curry 200']);
});

test('"not X but Y" renames', async () => {
  expect(await after('not pork but chicken', [seen('pork', 'beef')])).toEqual(['chicken 200']);
});

test('half of one food leaves the others alone', async () => {
  expect(await after('half a banana', [seen('oatmeal'), seen('banana')])).toEqual([
    'oatmeal 200',
    'banana 59',
  ]);
});

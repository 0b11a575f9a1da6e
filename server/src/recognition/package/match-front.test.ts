import { catalogueFood } from '@tracker/core/foods/catalogue';
import { layOut } from '@tracker/core/labels/testing/lay-out';
import { recognizedItemSchema } from '@tracker/core/recognition/contract';
import { expect, test } from 'vitest';
import { loadBrandedFoods } from './branded-foods.ts';
import { loadEverydayFoods } from './everyday-foods.ts';
import { matchFront } from './match-front.ts';
import { printedWordsOf } from './printed-words.ts';

const everyday = await loadEverydayFoods();
const branded = loadBrandedFoods();

/** `seen` stands for the image model's ranking, the likeliest food first. */
function match(text, seen, hint?) {
  const looks = [...seen, 'water'].map((foodRef, rank) => ({
    food: catalogueFood(foodRef),
    logit: 16 - rank,
  }));
  const { item } = matchFront(looks, printedWordsOf(layOut(text), hint), everyday, () => branded);
  return recognizedItemSchema.parse(item);
}

test('the server holds the branded foods', () => expect(branded.count).toBeGreaterThan(230_000));

test('a product named in print leads, with its own serving', () => {
  const item = match('General Mills\nHoney Nut\nCheerios', ['oat-rings', 'breakfast-cereal']);
  expect(item.name).toMatch(/Honey Nut Cheerios|Cheerios Honey Nut/);
  expect(item.grams).toBeLessThan(70);
  expect(item.per100g.kcal).toBeGreaterThan(330);
  expect(item.alternatives[0].foodRef).not.toMatch(/^branded:/);
});

test('a brand that the table lacks gets the plain food, not a stranger’s product', () => {
  expect(match('Zorvani\nSmooth\nPeanut Butter', ['peanut-butter']).foodRef).toBe('peanut-butter');
});

test('words tell apart what looks the same', () => {
  expect(match('Latte parzialmente scremato', ['milk']).foodRef).toBe('semi-skimmed-milk');
  expect(match('Hafer\nDrink', ['milk']).foodRef).toBe('oat-milk');
});

test('the look tells apart what reads the same', () => {
  expect(match('Apple', ['apple-juice', 'juice']).foodRef).toBe('apple-juice');
  expect(match('Apple', ['applesauce', 'jam']).foodRef).toBe('applesauce');
});

test('"The" is not tea', () => expect(match('The\nOriginal', ['milk', 'tea']).foodRef).toBe('milk'));

test('a hint counts like print', () =>
  expect(match('', ['milk', 'drinking-yogurt', 'kefir'], 'kefir').foodRef).toBe('kefir'));

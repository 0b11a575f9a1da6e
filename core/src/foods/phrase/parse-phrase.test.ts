import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { gramsSchema } from '../../meals/meal-item.ts';
import { loadFoodLibrary } from '../load-food-library.ts';
import { MAX_PHRASE_LENGTH } from './parse-phrase.ts';

const english = await loadFoodLibrary('en');
const read = (text, library = english, own?) =>
  library
    .parsePhrase(text, own)
    .map(({ food, grams, text }) => (food ? `${food.foodRef} ${Math.round(grams)}` : `? ${text}`))
    .join(', ');

describe('amounts', () => {
  test.each([
    ['2 eggs, a slice of toast and 300 ml milk', 'egg 100, toast 27, milk 309'],
    ['TWO EGGS', 'egg 100'],
    ['3 large eggs', 'egg 150'],
    ['eggs x2', 'egg 100'],
    ['a dozen oysters', 'oysters 216'],
    ['half an avocado', 'avocado 75'],
    ['1 1/2 bananas', 'banana 177'],
    ['1½ bananas', 'banana 177'],
    ['one and a half cups of rice', 'rice 237'],
    ['a cup and a half of rice', 'rice 237'],
    ['three quarters of a cup of blueberries', 'blueberries 111'],
    ['two hundred fifty grams of pasta', 'pasta 250'],
    ['2-3 cookies', 'cookie 50'],
    ['0,5 l water', 'water 500'],
    ['.5 l water', 'water 500'],
    ['1,000 ml water', 'water 1000'],
    ['13,37 g butter', 'butter 13'],
    ['2 tbsp. olive oil', 'olive-oil 27'],
    ['12 oz steak', 'steak 340'],
    ['12 oz coffee', 'coffee 355'],
    ['8 fl oz water', 'water 237'],
    ['a handful of almonds', 'almonds 28'],
    ['3 rashers of bacon', 'bacon 30'],
    ['a large coffee', 'coffee 300'],
    ['2 x 150 g greek yogurt', 'greek-yogurt 300'],
    ['two 330 ml cans of water', 'water 660'],
    ['2 slices bread (60 g)', 'bread 60'],
    ['rice, 200 g', 'rice 200'],
    ['a splash of water', 'water 30'],
    ['a double espresso', 'espresso 60'],
    ['200 rice and 30 almonds', 'rice 200, almonds 36'],
    ['3 egg omelette', 'omelette 183'],
  ])('%s', (text, items) => expect(read(text)).toBe(items));

  test('says whether an amount was typed, and offers the food’s own kinds instead', () => {
    const [counted, bare] = english.parsePhrase('2 eggs and toast');
    expect([counted.text, counted.stated, bare.stated]).toEqual(['2 eggs', true, false]);
    expect(counted.alternatives.slice(0, 2).map(({ name }) => name)).toEqual(['Boiled egg', 'Fried egg']);
  });
});

describe('where one food ends and the next begins', () => {
  test.each([
    ['fish and chips with a pint of beer', 'fish-and-chips 440, beer 505'],
    ['mac & cheese', 'macaroni-and-cheese 300'],
    ['chicken with salad', 'chicken 130, salad 140'],
    ['coffee with milk and 2 sugars', 'coffee-with-milk 240, sugar 8'],
    ['egg on toast', 'egg 50, toast 27'],
    ['rice 200g chicken 150g', 'rice 200, chicken 150'],
    ['2 eggs 1 banana 100ml 2% milk', 'egg 100, banana 118, semi-skimmed-milk 103'],
    ['an apple a banana', 'apple 182, banana 118'],
    ['2 big macs', 'big-mac 430'],
    ['a strawberry muffin', 'muffin 110'],
    ['150 g lean steak', 'steak 150'],
    ['two eggs one banana', 'egg 100, banana 118'],
    ['banana\napple', 'banana 118, apple 182'],
    ['For breakfast I had a banana. Tea without sugar', 'banana 118, tea 240'],
    ['caesar salad without the croutons', 'romaine-lettuce 145, caesar-dressing 38, parmesan 15'],
    ['2 four cheese pizzas', 'four-cheese-pizza 640'],
    ['100 g glass noodles', 'glass-noodles 100'],
    ['a tbsp of half and half', 'half-and-half 15'],
    ['150 g grilled chicken breast', 'chicken-breast 150'],
    ['homemade lasagna and a bannana', 'lasagna 350, banana 118'],
  ])('%s', (text, items) => expect(read(text)).toBe(items));
});

describe('what it cannot read comes back as typed, beside the rest', () => {
  test.each([
    ['2 blorps and an apple', '? 2 blorps, apple 182'],
    ['6 kg rice', '? 6 kg rice'],
    ['200 kcal of cake', '? 200 kcal of cake'],
    ['0 eggs', '? 0 eggs'],
    ['1/0 apple', '? 1/0 apple'],
    ['1.2.3 apples', '? 1.2.3 apples'],
    [' , and ', ''],
  ])('%s', (text, items) => expect(read(text)).toBe(items));

  test('text past the limit is one item that was not understood', () => {
    const text = 'an apple, '.repeat(1000);
    const items = english.parsePhrase(text);
    expect(items.filter(({ food }) => food)).toHaveLength(MAX_PHRASE_LENGTH / 10);
    expect(items.at(-1).text).toBe(text.slice(MAX_PHRASE_LENGTH).trim());
  });

  test('any text gives only weights that a meal can hold', () => {
    const piece = fc.oneof(
      fc.constantFrom(
        '2',
        '1/2',
        'a',
        'half',
        'kg',
        'cups',
        'of',
        'and',
        ',',
        'x',
        'egg',
        'milk',
        '两个',
        '半',
        '1e9',
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 10 }), (pieces) => {
        for (const { food, grams } of english.parsePhrase(pieces.join(' ')))
          expect(gramsSchema.safeParse(grams).success).toBe(Boolean(food));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('a word such as raw is never passed over for the everyday, cooked food', () => {
  expect(english.parsePhrase('200 g raw cod')[0].food.name).toMatch(/cod.*raw/);
});

test('the user’s own foods win, with their own portions and names', () => {
  const own = (name, label, grams) => ({ foodRef: name, name, per100g: {}, portions: [{ label, grams }] });
  const foods = [own('Granola', 'bowl', 70), own('Ham and leek pie', 'slice', 180)];
  expect(read('2 bowls of granola and a slice of ham and leek pie, ham', english, foods)).toBe(
    'Granola 140, Ham and leek pie 180, ham 50',
  );
});

describe.each([
  [
    'es',
    [
      ['2 huevos, una rebanada de pan y 300 ml de leche', 'egg 100, bread 32, milk 309'],
      ['una taza y media de arroz con pollo', 'chicken-and-rice 270'],
      ['medio aguacate y 1.000 ml de agua', 'avocado 75, water 1000'],
      ['un trozo de pastel de tres leches', 'tres-leches-cake 150'],
    ],
  ],
  [
    'de',
    [
      ['2 Eier, eine Scheibe Toast und 300 ml Milch', 'egg 100, toast 27, milk 309'],
      ['ein Stück Pflaumenkuchen', 'cake 115'],
      ['ein halber Apfel, anderthalb Bananen', 'apple 91, banana 177'],
      ['200g Hähnchenbrust mit 2 EL Olivenöl', 'chicken-breast 200, olive-oil 27'],
    ],
  ],
  [
    'fr',
    [
      ['2 œufs, une tranche de pain et 300 ml de lait', 'egg 100, bread 32, milk 309'],
      ["une c. à soupe d'huile d'olive", 'olive-oil 14'],
      ['un petit pain et un thé au lait', 'bread-roll 50, tea-with-milk 240'],
    ],
  ],
  [
    'zh',
    [
      ['两个鸡蛋，一片吐司和300毫升牛奶', 'egg 100, toast 27, milk 309'],
      ['一个三明治加一个半香蕉', 'sandwich 200, banana 177'],
      ['我吃了二百五十克三文鱼和二两饺子', 'salmon 250, dumplings 100'],
    ],
  ],
])('in %s', async (language, cases) => {
  const library = await loadFoodLibrary(language, { withTable: false });
  test.each(cases)('%s', (text, items) => expect(read(text, library)).toBe(items));
});

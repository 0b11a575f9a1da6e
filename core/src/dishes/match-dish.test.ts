import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DISH_MATCH_THRESHOLD, dishScore } from './dish-score.ts';
import { matchDish } from './match-dish.ts';
import { makeDish, makeItem } from './testing/make.ts';

const of = (name: string, ...items: string[]) => ({ name, items: items.map((item) => makeItem(item)) });
const oatmeal = makeDish('Oatmeal with banana', [makeItem('Oatmeal'), makeItem('Banana')]);

test('the score is half the name and half the overlap of the items', () => {
  expect(dishScore(of('Oatmeal with banana', 'Oatmeal', 'Banana'), oatmeal)).toBe(1);
  expect(dishScore(of('Oatmeal with banana', 'Oatmeal', 'Milk'), oatmeal)).toBeCloseTo(0.5 + 0.5 / 3);
  expect(dishScore(of('粥', 'Oatmeal', 'Banana'), oatmeal)).toBe(0.5);
});

test('case, accents and word order do not hide a dish', () => {
  const [match] = matchDish(of('BANANA oatméal', 'banana', 'OATMEAL'), [oatmeal]);
  expect(match?.score).toBeGreaterThan(0.9);
});

test('a score of exactly 0.6 is offered, and the name alone is not', () => {
  const oneInFive = of('Oatmeal with banana', 'Oatmeal', 'Milk', 'Honey', 'Nuts');
  expect(matchDish(oneInFive, [oatmeal])).toEqual([{ dish: oatmeal, score: 0.6 }]);
  expect(matchDish(of('Oatmeal with banana', 'Rice'), [oatmeal])).toEqual([]);
  expect(matchDish(of(''), [oatmeal])).toEqual([]);
});

test('the index finds exactly what scoring every dish finds', () => {
  const word = fc.constantFrom('rice', 'egg', 'bean', 'tofu', 'kale', 'fish', '米饭');
  const composition = fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 3 }), fc.array(word, { minLength: 1, maxLength: 6 }))
    .map(([words, items]) => of(words.join(' '), ...items));
  fc.assert(
    fc.property(composition, fc.array(composition, { maxLength: 20 }), (meal, saved) => {
      const dishes = saved.map(({ name, items }) => makeDish(name, items));
      const scores = dishes
        .map((dish) => dishScore(meal, dish))
        .filter((score) => score >= DISH_MATCH_THRESHOLD);
      expect(matchDish(meal, dishes).map(({ score }) => score)).toEqual(scores.sort((a, b) => b - a));
    }),
    { seed: 1 },
  );
});

import { expect, test } from 'vitest';
import { makeItem } from '../dishes/testing/make.ts';
import { itemFromFood, itemFromTotals } from '../meals/item-from.ts';
import { mealTotals } from '../nutrition/totals.ts';
import { type RecipeFields, recipeFields, recipeFood, recipeSchema } from './recipe.ts';

const stew: RecipeFields = {
  name: 'Stew',
  items: [makeItem('Beef', 600), makeItem('Carrot', 400)],
  servings: 4,
};
const problems = (fields: Partial<RecipeFields>) =>
  recipeSchema.safeParse({ ...stew, ...fields }).error?.issues.map(({ message }) => message);

test('cooking changes what 100 g hold, but not what a serving holds', () => {
  const [raw, reduced] = [recipeFood(stew, 'own:1'), recipeFood({ ...stew, cookedGrams: 800 }, 'own:1')];
  expect([raw.per100g.kcal, reduced.per100g.kcal]).toEqual([100, 125]);
  expect([raw, reduced].map((food) => mealTotals([itemFromFood(food, '1')]).kcal)).toEqual([250, 250]);
  expect(reduced.portions).toEqual([{ label: 'serving', grams: 200 }]);
});

test('a cooked weight that is impossible or unknowable is refused', () => {
  expect(problems({ cookedGrams: 80 })).toEqual(['too-light']);
  expect(problems({ items: [itemFromTotals('Sauce', { kcal: 90 }, '1')] })).toEqual(['needs-weight']);
  expect(problems({ items: [makeItem('Oil', 30, { per100g: { kcal: 884, fatG: 100 } })] })).toBeUndefined();
});

test('a recipe that was never weighed goes on following its ingredients', () => {
  expect(recipeFields('Stew', recipeFood(stew, 'own:1').recipe!).cookedGrams).toBeUndefined();
  expect(recipeFields('Stew', recipeFood({ ...stew, cookedGrams: 800 }, 'own:1').recipe!).cookedGrams).toBe(
    800,
  );
});

import type { Meal } from '../../meals/meal.ts';
import type { MealItem } from '../../meals/meal-item.ts';
import { newMeal } from '../../meals/new-meal.ts';
import type { Dish } from '../dish.ts';
import { dishChanges } from '../dish-changes.ts';

let lastId = 0;
export const newId = () => `id-${++lastId}`;

/** A food of 100 kcal per 100 g, so that its grams are also its energy. */
export const makeItem = (name: string, grams = 100, fields: Partial<MealItem> = {}): MealItem => ({
  id: newId(),
  name,
  grams,
  per100g: { kcal: 100, proteinG: 5, fatG: 2, carbsG: 15.5 },
  foodRef: name.toLowerCase(),
  userEdited: false,
  ...fields,
});

export function makeMeal(name: string, items: MealItem[], fields: Partial<Meal> = {}): Meal {
  const eatenAt = fields.eatenAt ?? '2026-03-10T08:00:00+01:00';
  return {
    ...newMeal({ name, items, eatenAt, source: 'manual' }, { now: new Date(eatenAt), newId }),
    ...fields,
  };
}

export const makeDish = (name: string, items: MealItem[], fields: Partial<Dish> = {}): Dish => ({
  ...dishChanges({ meal: makeMeal(name, items), dishes: [], newId }).put[0]!,
  ...fields,
});

import type { Dish } from '../dishes/dish.ts';
import { itemNamesOf } from '../dishes/dish-score.ts';
import { itemFromTotals } from '../meals/item-from.ts';
import { nameOfItems } from '../meals/meal-name.ts';
import type { MealFields } from '../meals/new-meal.ts';
import { mealTotals } from '../nutrition/totals.ts';
import { itemsOf, type PlateEntry } from './plate.ts';

export const nameOfEntry = (entry: PlateEntry) =>
  entry.kind === 'food' ? entry.food.name : entry.kind === 'dish' ? entry.dish.name : entry.name;

/** The saved dish of exactly these foods lends its name, so that putting it together again makes no twin. */
export function suggestedName(plate: readonly PlateEntry[], dishes: readonly Dish[]): string {
  const lines = plate.map((entry) =>
    itemFromTotals(nameOfEntry(entry), mealTotals(itemsOf(entry)), entry.key),
  );
  if (plate.length < 2) return nameOfItems(lines);

  const names = [...itemNamesOf({ items: plate.flatMap((entry) => itemsOf(entry)) })];
  const isTwin = (dish: Dish) =>
    dish.items.length === names.length && names.every((name) => itemNamesOf(dish).has(name));
  return dishes.find(isTwin)?.name ?? nameOfItems(lines);
}

/** A plate that is one saved dish is a use of that dish; anything else was put together by hand. */
export function plateFields(
  plate: readonly PlateEntry[],
  name: string,
  newId: () => string,
): Omit<MealFields, 'eatenAt'> {
  const items = plate.flatMap((entry) => itemsOf(entry, newId));
  const [first] = plate;
  if (first?.kind !== 'dish' || plate.length > 1) return { name, items, source: 'manual' };
  const { id: dishId, photoPath } = first.dish;
  return { name, items, source: 'reused', dishId, photoPath, portions: first.amount };
}

/** Bare calories are nothing to recognise or to log again. */
export const isBareCalories = (plate: readonly PlateEntry[], mealName: string) =>
  plate.every((entry) => entry.kind === 'calories' && !entry.named && entry.name === mealName);

import { copyItem } from '../meals/item-from.ts';
import { scaleItems } from '../meals/scale-items.ts';
import type { Dish } from './dish.ts';

/** The items of a meal that is `portions` of the dish. This is the only place the multiple is applied. */
export const dishItems = (dish: Dish, portions: number, newId: () => string) =>
  scaleItems(dish.items, portions).map((item) => copyItem(item, newId()));

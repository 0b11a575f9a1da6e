import type { Dish } from '../dishes/dish.ts';
import { lastUsedFirst } from '../dishes/find-dishes.ts';
import type { Food } from '../foods/food.ts';
import { type Findings, knownFood, ownFoods, type Pantry } from './find-foods.ts';
import type { KnownFood } from './plate.ts';

export const SHELVES = ['suggested', 'favourites', 'mine', 'drinks'] as const;
export type Shelf = (typeof SHELVES)[number];

export interface FoodSection {
  title?: 'usual' | 'dishes' | 'own' | 'recent' | 'common' | 'reference';
  dishes?: readonly Dish[];
  foods?: readonly KnownFood[];
}

export interface Habits {
  dishes: readonly Dish[];
  foods: readonly Food[];
}

/** Longer lists are quicker to search than to scroll. */
const SHOWN = { usual: 3, recent: 20, common: 24, kept: 100 };

const isDrink = (food: Food) => food.gramsPerMl !== undefined;
const distinct = (foods: readonly Food[]) => [...new Map(foods.map((food) => [food.foodRef, food])).values()];
const filled = (sections: FoodSection[]) =>
  sections.filter(({ dishes, foods }) => dishes?.length || foods?.length);

/** What search offers before anything is typed. */
export function sectionsOf(shelf: Shelf, pantry: Pantry, habits: Habits): FoodSection[] {
  const known = (foods: readonly Food[], count: number) =>
    foods.slice(0, count).map((food) => knownFood(food, pantry));
  if (shelf === 'mine') return filled([{ foods: known(ownFoods(pantry.foods), SHOWN.kept) }]);
  if (shelf === 'favourites') {
    return filled([
      {
        title: 'dishes',
        dishes: lastUsedFirst(pantry.dishes.filter((dish) => dish.favourite)).slice(0, SHOWN.kept),
      },
      {
        title: 'reference',
        foods: known(lastUsedFirst(pantry.foods.filter((food) => food.favourite)), SHOWN.kept),
      },
    ]);
  }

  const belongs = (food: Food) => shelf === 'suggested' || isDrink(food);
  const used = lastUsedFirst(pantry.foods.filter((food) => food.timesUsed > 0));
  const recent = known(distinct([...habits.foods, ...used]).filter(belongs), SHOWN.recent);
  const isNew = (food: Food) => !recent.some(({ foodRef }) => foodRef === food.foodRef);
  return filled([
    { title: 'usual', dishes: shelf === 'suggested' ? habits.dishes.slice(0, SHOWN.usual) : [] },
    { title: 'recent', foods: recent },
    {
      title: 'common',
      foods: known((pantry.library?.staples() ?? []).filter(belongs).filter(isNew), SHOWN.common),
    },
  ]);
}

/** Dishes first, then the user's foods, then the reference. Someone adding a drink sees the drinks first. */
export function sectionsFound({ dishes, own, reference }: Findings, drinksFirst: boolean): FoodSection[] {
  const ordered = (foods: KnownFood[]) =>
    drinksFirst ? [...foods.filter(isDrink), ...foods.filter((food) => !isDrink(food))] : foods;
  return filled([
    { title: 'dishes', dishes },
    { title: 'own', foods: ordered(own) },
    { title: 'reference', foods: ordered(reference) },
  ]);
}

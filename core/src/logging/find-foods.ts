import type { Dish } from '../dishes/dish.ts';
import { boostOf, dishIndex, sortedBy } from '../dishes/find-dishes.ts';
import type { Food } from '../foods/food.ts';
import type { FoodLibrary } from '../foods/food-library.ts';
import type { SavedFood } from '../foods/saved-food.ts';
import { createSearchIndex, type Match } from '../foods/search-index.ts';
import { WHOLE_WORD } from '../foods/vocabulary.ts';
import { isJustAFood } from './habits.ts';
import { once } from './once.ts';
import type { KnownFood } from './plate.ts';
import { readQuickAdd } from './quick-add.ts';

/** Everything that search looks through. The user's own records answer while the library still loads. */
export interface Pantry {
  dishes: readonly Dish[];
  foods: readonly SavedFood[];
  library?: FoodLibrary;
}

const LIMITS = { dishes: 20, own: 5, reference: 25 };

export const ownFoods = once((foods: readonly SavedFood[]) =>
  sortedBy(
    foods.filter(({ kind }) => kind !== 'reference'),
    (food) => Date.parse(food.lastUsedAt ?? food.updatedAt),
  ),
);

const savedByRef = once((foods: readonly SavedFood[]) => new Map(foods.map((food) => [food.foodRef, food])));
const foodIndex = once((foods: readonly SavedFood[]) =>
  createSearchIndex(foods, (food) => ({ name: food.name, boost: boostOf(food) })),
);
const realDishes = once((dishes: readonly Dish[]) => dishes.filter((dish) => !isJustAFood(dish)));

export const searchSavedFoods = (foods: readonly SavedFood[], query: string) =>
  query.trim() === '' ? foods : foodIndex(foods).search(query, foods.length);

/** A reference food takes its name and portions from the library, and its last amount from the diary. */
export function knownFood(food: Food, { foods, library }: Omit<Pantry, 'dishes'>): KnownFood {
  const saved = savedByRef(foods).get(food.foodRef);
  if (!saved) return food;
  return saved.kind === 'reference' ? { ...saved, ...library?.find(food.foodRef) } : saved;
}

/** Several foods, or one with its amount. */
function readPhrase(query: string, pantry: Pantry) {
  const parts = pantry.library?.parsePhrase(query, ownFoods(pantry.foods)) ?? [];
  const isPhrase = parts.length > 1 || parts.some((part) => part.stated);
  return isPhrase && parts.some((part) => part.food ?? part.alternatives[0]) ? parts : [];
}

const hasEveryWord = ({ found }: Match<unknown>) => found === 1;

/** Having once had eggplant must not put it above the egg that was asked for. */
function findSavedFoods(query: string, { foods }: Pantry, bestReference: Food | undefined) {
  const [rival] = bestReference
    ? createSearchIndex([bestReference], ({ name }) => ({ name })).match(query, 1)
    : [];
  const needed = rival && rival.quality >= WHOLE_WORD ? WHOLE_WORD : 0;
  return foodIndex(foods)
    .match(query, 2 * LIMITS.own)
    .filter(hasEveryWord)
    .filter(({ item, quality }) => item.kind !== 'reference' || quality >= needed)
    .map(({ item }) => item)
    .slice(0, LIMITS.own);
}

/** What the text in the search field can mean: calories, a whole meal, or the name of a dish or food. */
export function findFoods(query: string, pantry: Pantry) {
  const quickAdd = readQuickAdd(query);
  const phrase = quickAdd ? [] : readPhrase(query, pantry);
  const isName = !quickAdd && !phrase.some((part) => part.stated && part.food);
  const reference = (isName && pantry.library?.search(query, LIMITS.reference)) || [];
  const own = findSavedFoods(query, pantry, reference[0]);
  const dishes = dishIndex(realDishes(pantry.dishes)).match(query, LIMITS.dishes).filter(hasEveryWord);
  const known = (food: Food) => knownFood(food, pantry);
  return {
    quickAdd,
    phrase,
    isName,
    dishes: dishes.map(({ item }) => item),
    own: own.map(known),
    reference: reference.filter((food) => !own.some(({ foodRef }) => foodRef === food.foodRef)).map(known),
  };
}

export type Findings = ReturnType<typeof findFoods>;

import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { CatalogueFood, FoodCategory } from '@tracker/core/foods/catalogue-food';

const categories = (...names: FoodCategory[]) => new Set(names);
const COMPOSED = categories('dish', 'soup', 'sandwich', 'pizza', 'pasta', 'salad', 'dessert');
const TOPPINGS = categories(
  'vegetable',
  'fruit',
  'meat',
  'seafood',
  'dairy',
  'nut',
  'egg',
  'legume',
  'sweet',
);
/** One meal seldom holds two of these, while two parts of one often look like two. */
const ONE_OF_A_KIND = categories('soup', 'pasta', 'dessert');
const isHandheld = ({ category, pieceGrams = 0 }: CatalogueFood) =>
  category === 'pizza' || category === 'sandwich' || (category === 'dish' && pieceGrams >= 150);

export const isDrink = (food: CatalogueFood) => food.gramsPerMl !== undefined;

export const familiesOf = (foodRefs: string[]) =>
  new Set(foodRefs.map((foodRef) => catalogueFood(foodRef)?.family));
export const usualSidesOf = ({ sides, category }: CatalogueFood) =>
  familiesOf(category === 'soup' ? [...sides, 'bread', 'bread-roll'] : sides);

export const isComposed = ({ category }: CatalogueFood) => COMPOSED.has(category);
const isMainCourse = (food: CatalogueFood) => food.role === 'main' && isComposed(food);

const partsOf = (food: CatalogueFood) =>
  familiesOf(isComposed(food) ? (food.parts ?? []).map(({ foodRef }) => foodRef) : []);

export const isPartOf = ({ family }: CatalogueFood, dish: CatalogueFood) =>
  partsOf(dish).has(family) && !usualSidesOf(dish).has(family);

/** How much more evidence than usual another food needs to be listed beside `found`. */
export function reluctanceBeside(found: CatalogueFood) {
  const [sides, parts] = [usualSidesOf(found), partsOf(found)];
  return (other: CatalogueFood) => {
    if (other.family === found.family) return Infinity;
    if (sides.has(other.family)) return 0.4;
    if (parts.has(other.family)) return Infinity;
    if (isDrink(found) || (isHandheld(found) && isHandheld(other))) return 4;
    if (other.category === found.category && ONE_OF_A_KIND.has(found.category)) return 4;
    return isComposed(found) && TOPPINGS.has(other.category) ? 2 : 1;
  };
}

/** Garnishes, dips and glasses at the edge of a photo are often not part of the meal. */
export const reluctanceFor = (food: CatalogueFood) => (food.role === 'condiment' || isDrink(food) ? 3 : 1);

/** Log odds of a food being on one plate with the others: a usual side is likelier, a second main course less so. */
export function oddsBeside(others: CatalogueFood[]) {
  const sides = new Set(others.flatMap((other) => [...usualSidesOf(other)]));
  const hasMainCourse = others.some(isMainCourse);
  return (food: CatalogueFood) => {
    if (others.some(({ family }) => family === food.family)) return -Infinity;
    if (sides.has(food.family)) return 1.5;
    return hasMainCourse && isMainCourse(food) ? -1.5 : 0;
  };
}

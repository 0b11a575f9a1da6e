import rows from '../../data/catalogue.json' with { type: 'json' };
import { type CatalogueFood, catalogueFoodSchema } from './catalogue-food.ts';
import { type FoodRow, fromFoodRow } from './food-row.ts';

const foods = (rows as unknown as [FoodRow, object][]).map(([row, details]) =>
  catalogueFoodSchema.parse({ ...fromFoodRow(row), ...details }),
);
const byRef = new Map(foods.map((food) => [food.foodRef, food]));

/** The everyday foods, dishes and drinks. A family's generic food comes before its variants. */
export const catalogue = (): readonly CatalogueFood[] => foods;
export const catalogueFood = (foodRef: string) => byRef.get(foodRef);

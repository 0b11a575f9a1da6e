// Builds core/data/food-table.json. An optional argument names a folder that holds the two archives.
import { type Food, foodSchema } from '@tracker/core/foods/food';
import { toFoodRow } from '@tracker/core/foods/food-row';
import { kcalFromMacros, roundNutrients } from '@tracker/core/nutrition/nutrients';
import { readFndds } from './fndds.ts';
import { readSr28 } from './sr28.ts';
import { writeData } from './write-data.ts';

/** USDA gives a few sweeteners and drinks macros but no energy. */
function tidied(food: Food): Food {
  const per100g = roundNutrients(food.per100g);
  per100g.kcal ||= Math.round(kcalFromMacros(per100g));
  return foodSchema.parse({ ...food, name: food.name.replace(/\s+/g, ' '), per100g });
}

const folder = process.argv[2];
const foods = [...(await readSr28(folder)), ...(await readFndds(folder))].map(tidied);
const unique = [...new Map(foods.map((food) => [food.foodRef, food])).values()];
await writeData('food-table.json', unique.map(toFoodRow));
console.log(`${unique.length} foods, ${unique.flatMap(({ portions }) => portions).length} portions`);

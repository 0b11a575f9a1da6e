import type { Dish } from '@tracker/core/dishes/dish';
import { forgetUse, withoutUse } from '@tracker/core/dishes/forget-use';
import { forgetFoodUses } from '@tracker/core/foods/food-use';
import type { Meal } from '@tracker/core/meals/meal';
import { foodRefsOf } from '@tracker/core/meals/meal-item';
import { scaleItems } from '@tracker/core/meals/scale-items';
import { mealTotals } from '@tracker/core/nutrition/totals';
import type { Diary, Transaction } from '../diary';

const isOnlyACopy = (dish: Dish, meal: Meal) =>
  dish.name === meal.name &&
  mealTotals(scaleItems(dish.items, meal.portions ?? 1)).kcal === mealTotals(meal.items).kcal;

/** A dish that came from this meal alone goes with it, unless the user has since made it their own. */
async function takeBackUse(tx: Transaction, meal: Meal) {
  tx.foods.put(forgetFoodUses(meal, await tx.foods.byIds(foodRefsOf(meal.items))));
  const dish = meal.dishId === undefined ? null : await tx.dishes.byId(meal.dishId);
  if (!dish) return;
  const rest = isOnlyACopy(dish, meal) ? forgetUse(dish, meal) : withoutUse(dish, meal);
  if (!rest) return tx.dishes.remove(dish.id);
  const others = (await tx.meals.ofDish(dish.id)).filter(({ id }) => id !== meal.id);
  tx.dishes.put({ ...rest, lastUsedAt: others.at(-1)?.eatenAt ?? rest.lastUsedAt });
}

export async function removeMeal(tx: Transaction, mealId: string) {
  const meal = await tx.meals.byId(mealId);
  if (meal?.status === 'confirmed') await takeBackUse(tx, meal);
  tx.meals.remove(mealId);
}

/** Also the undo of a save. */
export const deleteMeal = (diary: Diary, mealId: string) => diary.transact((tx) => removeMeal(tx, mealId));

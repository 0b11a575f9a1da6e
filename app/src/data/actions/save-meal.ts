import { dishChanges } from '@tracker/core/dishes/dish-changes';
import { recordFoodUses } from '@tracker/core/foods/food-use';
import type { Meal } from '@tracker/core/meals/meal';
import { foodRefsOf } from '@tracker/core/meals/meal-item';
import { asConfirmed } from '@tracker/core/meals/status';
import { normalizeName } from '@tracker/core/text/normalize';
import type { Diary, Transaction } from '../diary';

interface ConfirmOptions {
  newId: () => string;
  /** False for a meal not worth offering again, such as an unnamed quick add. */
  asDish?: boolean;
}

async function updateDishes(tx: Transaction, meal: Meal, previous: Meal | undefined, newId: () => string) {
  const linked = await tx.dishes.byIds([...new Set([meal.dishId ?? [], previous?.dishId ?? []].flat())]);
  const namesakes = await tx.dishes.named(normalizeName(meal.name ?? ''));
  const dishes = [...new Map([...linked, ...namesakes].map((dish) => [dish.id, dish])).values()];
  const { dishId, put, remove } = dishChanges({ meal, previous, dishes, newId });
  tx.dishes.put(put);
  tx.dishes.remove(remove);
  return dishId;
}

/**
 * The one way a meal is confirmed: it stores the meal, its dish and its foods together.
 * Confirming the same id again is an edit, never a second meal or a second use.
 */
export async function confirmMeal(tx: Transaction, draft: Meal, { newId, asDish = true }: ConfirmOptions) {
  if (draft.items.length === 0) throw new Error('A meal needs at least one item');
  const previous = (await tx.meals.byId(draft.id)) ?? undefined;
  const meal = { ...asConfirmed(draft, new Date()), dishId: draft.dishId ?? previous?.dishId };

  const foods = await tx.foods.byIds(foodRefsOf(meal.items));
  tx.foods.put(recordFoodUses({ meal, previous, foods, now: meal.updatedAt }));
  const stored: Meal = {
    ...meal,
    dishId: asDish ? await updateDishes(tx, meal, previous, newId) : undefined,
  };
  tx.meals.put(stored);
  return stored;
}

export const saveMeal = (diary: Diary, meal: Meal, options?: Pick<ConfirmOptions, 'asDish'>) =>
  diary.transact((tx) => confirmMeal(tx, meal, { ...options, newId: diary.newId }));

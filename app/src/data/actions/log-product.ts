import type { Food } from '@tracker/core/foods/food';
import type { Meal } from '@tracker/core/meals/meal';
import { toTimestamp } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';
import { confirmMeal } from './save-meal';

interface ProductMeal {
  meal: Meal;
  food: Food;
  barcode?: string;
  /** False when the user gave it no name. With no barcode either, nothing could find it again. */
  isNamed: boolean;
}

/** Remembers the product and logs the meal together. */
export const logProduct = (diary: Diary, { meal, food, barcode, isNamed }: ProductMeal) =>
  diary.transact(async (tx) => {
    if (barcode || isNamed) {
      const known = await tx.foods.byId(food.foodRef);
      const updatedAt = toTimestamp(diary.now());
      tx.foods.put({
        kind: 'product',
        favourite: false,
        timesUsed: 0,
        ...known,
        ...food,
        barcode,
        updatedAt,
      });
    }
    return confirmMeal(tx, meal, { newId: diary.newId, asDish: isNamed });
  });

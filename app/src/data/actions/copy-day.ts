import type { Meal } from '@tracker/core/meals/meal';
import { copyMeal } from '@tracker/core/meals/new-meal';
import type { Diary } from '../diary';
import { confirmMeal } from './save-meal';
import { undoably } from './undoably';

/** Copies all of a day's chosen meals or none. A meal that has no dish, such as a quick add, gets none. */
export const copyDay = (diary: Diary, meals: readonly Meal[], toDate: string) =>
  undoably(diary, async (tx) => {
    const stamp = { now: new Date(), newId: diary.newId };
    for (const meal of meals) {
      await confirmMeal(tx, copyMeal(meal, toDate, stamp), { ...stamp, asDish: meal.dishId !== undefined });
    }
  });

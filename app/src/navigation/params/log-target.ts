import type { MealType } from '@tracker/core/meals/meal-time';

/** Where a new entry goes; without a date, to the moment it is saved. */
export type LogTarget = { date?: string; mealType?: MealType };

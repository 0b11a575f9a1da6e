import type { LogTarget } from './log-target';

export type PhotoParams = {
  Capture: LogTarget | undefined;
  Review: { mealId: string };
  MealEditor: { mealId: string };
};

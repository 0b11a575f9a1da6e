import type { LogTarget } from './log-target';

export type PhotoParams = {
  /** `barcode` asks for that product's label; `replaces` is the meal whose photo is being retaken. */
  Capture: (LogTarget & { barcode?: string; replaces?: string }) | undefined;
  Review: { mealId: string };
  MealEditor: { mealId: string };
};

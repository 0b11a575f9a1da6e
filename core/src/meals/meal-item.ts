import { z } from 'zod';
import { nutrientsSchema, per100gSchema } from '../nutrition/nutrients.ts';

export const MIN_GRAMS = 1;
export const MAX_GRAMS = 5000;
export const gramsSchema = z.number().min(MIN_GRAMS).max(MAX_GRAMS);

export const MAX_NAME_LENGTH = 200;
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** Weighed (`grams` and `per100g`) or, for quick add and imports, known only by its `totals`. */
export const mealItemSchema = z.object({
  id: z.string(),
  name: nameSchema,
  grams: gramsSchema.optional(),
  per100g: per100gSchema.optional(),
  totals: nutrientsSchema.optional(),
  /** Present on drinks, whose volume counts toward the day's fluid. */
  gramsPerMl: z.number().positive().optional(),
  confidence: z.number().min(0).max(1).optional(),
  foodRef: z.string().optional(),
  userEdited: z.boolean(),
  /** What the server said before any correction; the app learns from the difference. */
  estimate: z.object({ name: z.string(), grams: z.number(), foodRef: z.string().optional() }).optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** Editors hold whatever was typed, so they ask this before saving. */
export const canSaveItems = (items: readonly MealItem[]) =>
  items.length > 0 && items.every((item) => mealItemSchema.safeParse(item).success);

export const foodRefsOf = (items: readonly MealItem[]) => [
  ...new Set(items.flatMap((item) => item.foodRef ?? [])),
];

import { z } from 'zod';
import { nameSchema } from '../meals/meal-item.ts';
import { per100gSchema } from '../nutrition/nutrients.ts';

export const portionSchema = z.object({ label: z.string(), grams: z.number().positive() });
export type HouseholdPortion = z.infer<typeof portionSchema>;

export const foodSchema = z.object({
  foodRef: z.string(),
  name: nameSchema,
  per100g: per100gSchema,
  /** The usual portion comes first. */
  portions: z.array(portionSchema),
  /** Present on drinks. */
  gramsPerMl: z.number().positive().optional(),
});
export type Food = z.infer<typeof foodSchema>;

export interface FoodReference {
  search(query: string, limit: number): Promise<Food[]>;
}

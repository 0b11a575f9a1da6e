import { z } from 'zod';
import { mealItemSchema } from '../meals/meal-item.ts';
import { timestampSchema } from '../time/local-time.ts';
import { foodSchema } from './food.ts';

/** A food kept in the diary: a used reference food, the user's own food or recipe, or a scanned product. */
export const savedFoodSchema = foodSchema.extend({
  kind: z.enum(['reference', 'custom', 'recipe', 'product']),
  barcode: z.string().optional(),
  recipe: z
    .object({
      items: z.array(mealItemSchema).min(1),
      cookedGrams: z.number().positive(),
      servings: z.number().positive(),
    })
    .optional(),
  favourite: z.boolean(),
  timesUsed: z.int().nonnegative(),
  lastGrams: z.number().positive().optional(),
  lastUsedAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type SavedFood = z.infer<typeof savedFoodSchema>;

const OWN_PREFIX = 'own:';

/** The reference of a custom food or recipe. */
export const ownFoodRef = (id: string) => OWN_PREFIX + id;
export const isOwnFoodRef = (foodRef: string) => foodRef.startsWith(OWN_PREFIX);

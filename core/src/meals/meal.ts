import { z } from 'zod';
import { fingerprintSchema, recognitionResultSchema } from '../recognition/contract.ts';
import { setbackSchema } from '../recognition/setback.ts';
import { localDateSchema, timestampSchema } from '../time/local-time.ts';
import { mealItemSchema, nameSchema } from './meal-item.ts';
import { mealTypeSchema } from './meal-time.ts';

export const mealStatusSchema = z.enum(['draft', 'pending', 'recognized', 'confirmed', 'failed']);
export type MealStatus = z.infer<typeof mealStatusSchema>;

/** Totals are never stored: they are always the sum of the items. */
export const mealSchema = z.object({
  id: z.string(),
  eatenAt: timestampSchema,
  localDate: localDateSchema,
  mealType: mealTypeSchema,
  /** Absent until a photo has been recognised. */
  name: nameSchema.optional(),
  dishId: z.string().optional(),
  /** Relative to the photo store, whose own location can change between launches. */
  photoPath: z.string().optional(),
  source: z.enum(['photo', 'manual', 'reused', 'import']),
  status: mealStatusSchema,
  items: z.array(mealItemSchema),
  /** How many standard portions of its dish this is. It only describes: the items hold the real grams. */
  portions: z.number().positive().optional(),
  /** What the user said of the photo, kept for every try until they have reviewed it. */
  request: z
    .object({
      mealType: mealTypeSchema.optional(),
      hint: z.string().optional(),
      barcode: z.string().optional(),
    })
    .optional(),
  setback: setbackSchema.optional(),
  /** The server's whole reply, kept only until the user has reviewed it. */
  recognition: recognitionResultSchema.optional(),
  fingerprint: fingerprintSchema.optional(),
  /** What the server said of the whole photo before any correction. */
  estimate: z.object({ name: z.string(), kcal: z.number(), grams: z.number() }).optional(),
  importId: z.string().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Meal = z.infer<typeof mealSchema>;

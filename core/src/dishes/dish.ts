import { z } from 'zod';
import { mealItemSchema, nameSchema } from '../meals/meal-item.ts';
import { mealTypeSchema, timeOfDaySchema } from '../meals/meal-time.ts';
import { fingerprintSchema } from '../recognition/contract.ts';
import { timestampSchema } from '../time/local-time.ts';

export const dishSchema = z.object({
  id: z.string(),
  name: nameSchema,
  normalizedName: z.string(),
  mealTypes: z.array(mealTypeSchema),
  /** When it is most often eaten. */
  timeOfDay: timeOfDaySchema,
  usesByTimeOfDay: z.partialRecord(timeOfDaySchema, z.int().nonnegative()).optional(),
  tags: z.array(z.string()),
  /** One standard portion. */
  items: z.array(mealItemSchema).min(1),
  /** Of the latest photos confirmed as this dish, newest first. */
  fingerprints: z.array(fingerprintSchema),
  photoPath: z.string().optional(),
  favourite: z.boolean(),
  timesUsed: z.int().nonnegative(),
  lastUsedAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Dish = z.infer<typeof dishSchema>;

import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../time/local-time.ts';

export const WEIGHT_KG = { min: 25, max: 400 };

/** There is one entry per `localDate`. */
export const weightEntrySchema = z.object({
  id: z.string(),
  localDate: localDateSchema,
  kg: z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max),
  importId: z.string().optional(),
  updatedAt: timestampSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

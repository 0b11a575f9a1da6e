import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../time/local-time.ts';

export const WATER_ENTRY_ML = { min: 10, max: 3000 };
export const volumeMlSchema = z.int().min(WATER_ENTRY_ML.min).max(WATER_ENTRY_ML.max);

export const waterEntrySchema = z.object({
  id: z.string(),
  drankAt: timestampSchema,
  localDate: localDateSchema,
  volumeMl: volumeMlSchema,
  importId: z.string().optional(),
  createdAt: timestampSchema,
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;

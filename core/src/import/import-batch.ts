import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../time/local-time.ts';

export const importFormatSchema = z.enum([
  'myfitnesspal',
  'cronometer',
  'loseit',
  'macrofactor',
  'waistline',
  'opennutritracker',
]);
export type ImportFormat = z.infer<typeof importFormatSchema>;

/** One import from another app. Its records carry this `id` as their `importId`, so it can be undone. */
export const importBatchSchema = z.object({
  id: z.string(),
  importedAt: timestampSchema,
  fileName: z.string(),
  format: importFormatSchema,
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  /** How many records it added. */
  meals: z.int().nonnegative(),
  water: z.int().nonnegative(),
  weights: z.int().nonnegative(),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

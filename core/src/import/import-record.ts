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

/** One finished import. Everything it added carries its `id` as `importId`, which is what undo removes. */
export const importRecordSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  format: importFormatSchema,
  importedAt: timestampSchema,
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  meals: z.int().nonnegative(),
  waterEntries: z.int().nonnegative(),
  weights: z.int().nonnegative(),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

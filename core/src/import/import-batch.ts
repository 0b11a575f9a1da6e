import { z } from 'zod';
import { timestampSchema } from '../time/local-time.ts';

/** One import from another app. Its records carry this `id` as their `importId`, so it can be undone. */
export const importBatchSchema = z.object({
  id: z.string(),
  importedAt: timestampSchema,
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

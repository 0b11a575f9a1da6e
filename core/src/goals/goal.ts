import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../time/local-time.ts';

export const TARGET_RANGES = {
  kcal: { min: 800, max: 6000 },
  proteinG: { min: 0, max: 500 },
  fatG: { min: 0, max: 500 },
  carbsG: { min: 0, max: 500 },
  waterMl: { min: 500, max: 6000 },
};

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);

export const targetsSchema = z.object({
  kcal: within(TARGET_RANGES.kcal),
  proteinG: within(TARGET_RANGES.proteinG),
  fatG: within(TARGET_RANGES.fatG),
  carbsG: within(TARGET_RANGES.carbsG),
  waterMl: within(TARGET_RANGES.waterMl),
});
export type Targets = z.infer<typeof targetsSchema>;

export const DEFAULT_TARGETS: Targets = { kcal: 2000, proteinG: 100, fatG: 70, carbsG: 250, waterMl: 2000 };

/** Targets are dated, so a past day keeps its own. There is one goal per `fromDate`. */
export const goalSchema = targetsSchema.extend({
  id: z.string(),
  fromDate: localDateSchema,
  updatedAt: timestampSchema,
});
export type Goal = z.infer<typeof goalSchema>;

export function targetsOn(localDate: string, goals: readonly Goal[]): Targets {
  let latest: Goal | undefined;
  for (const goal of goals) {
    if (goal.fromDate <= localDate && (!latest || goal.fromDate > latest.fromDate)) latest = goal;
  }
  return latest ?? DEFAULT_TARGETS;
}

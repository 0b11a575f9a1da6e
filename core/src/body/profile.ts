import { z } from 'zod';

export const AGE_YEARS = { min: 18, max: 110 };
export const HEIGHT_CM = { min: 120, max: 230 };

export const profileSchema = z.object({
  sex: z.enum(['female', 'male', 'unstated']),
  age: z.int().min(AGE_YEARS.min).max(AGE_YEARS.max),
  heightCm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max),
  activity: z.enum(['sitting', 'light', 'active', 'athlete']),
  aim: z.enum(['lose', 'maintain', 'gain']),
});
export type Profile = z.infer<typeof profileSchema>;

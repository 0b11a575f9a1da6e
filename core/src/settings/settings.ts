import { z } from 'zod';
import { profileSchema } from '../body/profile.ts';
import { nameSchema } from '../meals/meal-item.ts';
import { clockTimeSchema } from '../time/local-time.ts';
import { volumeMlSchema } from '../water/water-entry.ts';
import { languageSchema } from './language.ts';

export const REMINDER_INTERVAL_MIN = { min: 15, max: 720 };

export const reminderSettingsSchema = z.object({
  enabled: z.boolean().default(false),
  intervalMin: z.int().min(REMINDER_INTERVAL_MIN.min).max(REMINDER_INTERVAL_MIN.max).default(60),
  windowStart: clockTimeSchema.default('09:00'),
  windowEnd: clockTimeSchema.default('21:00'),
  skipIfOnTrack: z.boolean().default(true),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const containerSchema = z.object({ id: z.string(), name: nameSchema, volumeMl: volumeMlSchema });
export type Container = z.infer<typeof containerSchema>;

/** Every field has a default or is optional, so settings stored before a field existed still open. */
export const settingsSchema = z.object({
  volumeUnit: z.enum(['ml', 'floz']).default('ml'),
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
  /** Absent means the device's language. */
  language: languageSchema.optional(),
  reminders: reminderSettingsSchema.prefault({}),
  containers: z.array(containerSchema).default([]),
  profile: profileSchema.optional(),
  calculatorDismissed: z.boolean().default(false),
  /** Looking a barcode up in Open Food Facts sends it there, so it waits for the user's choice. */
  openFoodFacts: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
export type VolumeUnit = Settings['volumeUnit'];

export const DEFAULT_SETTINGS = settingsSchema.parse({});

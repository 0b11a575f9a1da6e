import { z } from 'zod';
import { clockTimeOf } from '../time/local-time.ts';

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);
export type MealType = z.infer<typeof mealTypeSchema>;

export const timeOfDaySchema = z.enum(['morning', 'midday', 'evening', 'night']);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** Reads the wall clock in the timestamp itself, so the zone of the machine never matters. */
export function timeOfDayAt(timestamp: string): TimeOfDay {
  const clock = clockTimeOf(timestamp);
  if (clock < '10:30') return 'morning';
  if (clock < '16:00') return 'midday';
  return clock < '21:00' ? 'evening' : 'night';
}

const MEAL_TYPE_BY_TIME = {
  morning: 'breakfast',
  midday: 'lunch',
  evening: 'dinner',
  night: 'snack',
} as const;

export const mealTypeAt = (timestamp: string): MealType => MEAL_TYPE_BY_TIME[timeOfDayAt(timestamp)];

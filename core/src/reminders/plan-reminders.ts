import { set } from 'date-fns/set';
import type { ReminderSettings } from '../settings/settings.ts';
import { minutesOf, momentAt, shiftDate, toLocalDate } from '../time/local-time.ts';
import type { Drink } from '../water/drinks.ts';
import { crossesMidnight, windowMinutes } from './window.ts';

/** iOS keeps no more than this. */
export const MAX_PENDING = 64;
export const DAYS_AHEAD = 14;
/** Android may deliver an alarm some minutes late, which must not carry it out of the window. */
const END_MARGIN_MIN = 10;

export interface ReminderPlanInput {
  settings: ReminderSettings;
  targetMl: number;
  /** Of yesterday and today. */
  drinks: readonly Drink[];
  now: Date;
}

/** Minutes after the window's start. */
function offsets(settings: ReminderSettings): number[] {
  const length = windowMinutes(settings);
  const all = [0];
  for (let due = settings.intervalMin; due <= length; due += settings.intervalMin) {
    all.push(Math.min(due, length - END_MARGIN_MIN));
  }
  return all;
}

/** A night window's drinks are counted from the end of the one before, not from midnight. */
function drunkFor(date: string, { settings, drinks }: ReminderPlanInput): number {
  const boundary = crossesMidnight(settings) ? settings.windowEnd : '00:00';
  const [from, until] = [`${date}T${boundary}`, `${shiftDate(date, 1)}T${boundary}`];
  return drinks.filter(({ at }) => at >= from && at < until).reduce((sum, { volumeMl }) => sum + volumeMl, 0);
}

function remindersOn(date: string, input: ReminderPlanInput): Date[] {
  const { settings, targetMl, now } = input;
  const drunk = drunkFor(date, input);
  const isOnTrack = (offset: number) => drunk >= (targetMl * offset) / windowMinutes(settings);
  return offsets(settings)
    .filter((offset) => !(settings.skipIfOnTrack && isOnTrack(offset)))
    .map((offset) => minutesOf(settings.windowStart) + offset)
    .flatMap((minutes) => {
      const moment = set(momentAt(date, '12:00'), { hours: 0, minutes });
      // A time that the clock change skips has no reminder.
      return moment.getHours() === Math.floor(minutes / 60) % 24 && moment > now ? [moment] : [];
    });
}

/**
 * When to remind, soonest first, if nothing more is drunk. The app may stay closed, so each coming day
 * keeps its first reminder, and the rest of the allowance goes to the soonest.
 */
export function planReminders(input: ReminderPlanInput): Date[] {
  if (!input.settings.enabled) return [];
  const today = toLocalDate(input.now);
  // Yesterday's window may still be open.
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) =>
    remindersOn(shiftDate(today, index - 1), input),
  );
  return [...days.flatMap((day) => day.slice(0, 1)), ...days.flatMap((day) => day.slice(1))]
    .slice(0, MAX_PENDING)
    .sort((a, b) => a.getTime() - b.getTime());
}

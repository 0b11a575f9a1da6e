import type { ReminderSettings } from '../settings/settings.ts';
import { MINUTES_PER_DAY, minutesOf } from '../time/local-time.ts';

export type ActiveWindow = Pick<ReminderSettings, 'windowStart' | 'windowEnd'>;

export const crossesMidnight = ({ windowStart, windowEnd }: ActiveWindow) => windowEnd <= windowStart;

/** A window that ends when it starts lasts all day. */
export const windowMinutes = (window: ActiveWindow) =>
  minutesOf(window.windowEnd) -
  minutesOf(window.windowStart) +
  (crossesMidnight(window) ? MINUTES_PER_DAY : 0);

/** The share of a calendar day's water that is due by `clockTime`, when it is drunk evenly through the window. */
export function paceAt(clockTime: string, window: ActiveWindow): number {
  const now = minutesOf(clockTime);
  const sinceStart = Math.max(0, now - minutesOf(window.windowStart));
  const afterMidnight = crossesMidnight(window) ? Math.min(now, minutesOf(window.windowEnd)) : 0;
  return Math.min(1, (sinceStart + afterMidnight) / windowMinutes(window));
}

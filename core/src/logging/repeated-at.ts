import { clockTimeOf, momentAt, timestampOn, toLocalDate, toTimestamp } from '../time/local-time.ts';

/** Today a repeat happens now. On another day, porridge added at night still belongs to that morning. */
export const repeatedAt = (date: string | undefined, lastEatenAt: string | undefined, now: Date) =>
  date !== undefined && date !== toLocalDate(now) && lastEatenAt
    ? toTimestamp(momentAt(date, clockTimeOf(lastEatenAt)))
    : timestampOn(date, now);

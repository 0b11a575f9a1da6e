import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar day on the user's own clock: YYYY-MM-DD. */
export const localDateSchema = z.iso.date();
/** A moment with the offset the user had then, so its text is also their wall clock. */
export const timestampSchema = z.iso.datetime({ offset: true });
/** HH:mm on a 24-hour clock. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const MINUTES_PER_DAY = 24 * 60;

export const toTimestamp = (moment: Date) => formatISO(moment);
export const toLocalDate = (moment: Date) => lightFormat(moment, 'yyyy-MM-dd');
export const localDateOf = (timestamp: string) => timestamp.slice(0, 10);
export const clockTimeOf = (timestamp: string) => timestamp.slice(11, 16);
export const minutesOf = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));

/** That wall-clock time on that day, in the device's zone. */
export const momentAt = (localDate: string, clockTime: string) => parseISO(`${localDate}T${clockTime}`);

/** Steps by calendar days, so a clock change never skips or repeats one. */
export const shiftDate = (localDate: string, days: number) => toLocalDate(addDays(parseISO(localDate), days));
export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** `count` dates, oldest first, ending with `last`. */
export const datesEnding = (last: string, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, index - count + 1));

/** When something logged `now` happened: now, or the same time of day on the day being viewed. */
export const timestampOn = (localDate: string | undefined, now: Date) =>
  toTimestamp(
    localDate === undefined || localDate === toLocalDate(now)
      ? now
      : momentAt(localDate, lightFormat(now, 'HH:mm:ss')),
  );

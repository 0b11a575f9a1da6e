import { isExists } from 'date-fns/isExists';
import { ImportError } from './problems.ts';
import type { Ask } from './questions.ts';

const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const NAMED_MONTH =
  /^(?:(\d\d?)[- ]([a-z]{3})[a-z]*\.?|([a-z]{3})[a-z]*\.? (\d\d?)),?[- ](\d{4}|\d\d)(?!\d)/i;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const MS_PER_DAY = 86_400_000;

const pad = (value: number) => String(value).padStart(2, '0');

function calendarDate(...parts: [year?: string, month?: string | number, day?: string]) {
  const [written = 0, month = 0, day = 0] = parts.map(Number);
  const year = written < 100 ? 2000 + written : written;
  return year >= 1980 && year < 2100 && isExists(year, month - 1, day)
    ? `${year}-${pad(month)}-${pad(day)}`
    : undefined;
}

/** The date as written: a time or zone after it never moves the day. */
export function readIsoDate(text: string): string | undefined {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  return year && calendarDate(year, month, day);
}

export function readDate(text: string, isDayFirst: boolean): string | undefined {
  if (YEAR_FIRST.test(text)) return readIsoDate(text);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return isDayFirst ? calendarDate(year, second, first) : calendarDate(year, first, second);

  const named = NAMED_MONTH.exec(text);
  if (named)
    return calendarDate(
      named[5],
      MONTHS.indexOf((named[2] ?? named[3])!.toLowerCase()) + 1,
      named[1] ?? named[4],
    );

  return SERIAL.test(text)
    ? readIsoDate(new Date((parseInt(text) - SERIAL_OF_1970) * MS_PER_DAY).toISOString())
    : undefined;
}

/** One order holds for the whole file: any date that can be read only one way settles it. */
export function isDayFirst(texts: Iterable<string>, ask: Ask): boolean {
  let dayFirst: string | undefined, monthFirst: string | undefined, either: string | undefined;
  for (const text of texts) {
    const [asDayFirst, asMonthFirst] = [readDate(text, true), readDate(text, false)];
    if (asDayFirst === asMonthFirst) continue;
    if (!asMonthFirst) dayFirst ??= text;
    else if (!asDayFirst) monthFirst ??= text;
    else either ??= text;
  }
  if (dayFirst && monthFirst) throw new ImportError('mixedDates', `${dayFirst}, ${monthFirst}`);
  if (dayFirst || monthFirst || !either) return dayFirst !== undefined;
  return ask('dateOrder', either) === 'day-first';
}

const CLOCK = /(?:^|[ T])(\d\d?):([0-5]\d)(?::[\d.]+)?\s*(?:([ap])\.? ?m)?/i;
const DAY_FRACTION = /^0[.,]\d+$/;

/** HH:mm from a 24-hour or AM/PM time, alone or after a date, or from a spreadsheet's fraction of a day. */
export function readTime(text: string): string | undefined {
  if (DAY_FRACTION.test(text))
    return new Date(Math.round(Number(text.replace(',', '.')) * 86_400) * 1000).toISOString().slice(11, 16);
  const [, written, minutes, half] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(written) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(written);
  return hour < 24 ? `${pad(hour)}:${minutes}` : undefined;
}

import type { VolumeUnit } from '@tracker/core/settings/settings';
import { parseDecimal } from '@tracker/core/text/decimal';
import { clockTimeOf } from '@tracker/core/time/local-time';
import { fromMl } from '@tracker/core/water/volume';
import type { Messages } from './en';

const UNKNOWN = '–';

const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** Figures, dates and times as the user writes them. Making an Intl formatter is slow, so each is kept. */
export function createFormat(locale: string, volumeUnit: VolumeUnit, { units }: Messages['common']) {
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const number = (value: number, digits = 0) =>
    (numberFormats[digits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: digits,
      useGrouping: false,
    })).format(value);
  const amount = (value: number | undefined, unit: string, digits = 0) =>
    `${value === undefined ? UNKNOWN : number(value, digits)} ${unit}`;
  // Wall-clock text is formatted as UTC, so the device's present zone cannot shift it.
  const wallClock = (text: string, style: DateStyle) =>
    (dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    })).format(new Date(`${text}:00Z`));
  const clock = (clockTime: string) => wallClock(`2001-01-15T${clockTime}`, 'clock');

  return {
    number,
    amount,
    clock,
    parse: (text: string) => parseDecimal(text, number(1.5, 1).includes(',') ? ',' : '.'),
    kcal: (value: number | undefined) => amount(value, units.kcal),
    grams: (value: number | undefined, digits = 1) => amount(value, units.g, digits),
    volume: (ml: number) => amount(fromMl(ml, volumeUnit), units[volumeUnit], 1),
    volumeNumber: (ml: number) => number(fromMl(ml, volumeUnit), 1),
    time: (timestamp: string) => clock(clockTimeOf(timestamp)),
    date: (localDate: string, style: Exclude<DateStyle, 'clock'> = 'long') =>
      wallClock(`${localDate}T12:00`, style),
  };
}

export type Format = ReturnType<typeof createFormat>;

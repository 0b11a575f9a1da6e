import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { reminderSettingsSchema } from '../settings/settings.ts';
import { clockTimeOf, toLocalDate, toTimestamp } from '../time/local-time.ts';
import { DAYS_AHEAD, MAX_PENDING, planReminders } from './plan-reminders.ts';
import { paceAt } from './window.ts';

process.env.TZ = 'Europe/Berlin';

const plan = (now, settings = {}, drinks = []) =>
  planReminders({
    settings: reminderSettingsSchema.parse({ enabled: true, ...settings }),
    targetMl: 2000,
    drinks,
    now: new Date(now),
  });
const clock = (moment) => clockTimeOf(toTimestamp(moment));
const clocksOn = (date, moments) => moments.filter((moment) => toLocalDate(moment) === date).map(clock);
const drank = (at, volumeMl) => ({ at: `${at}:00+01:00`, volumeMl });

test('hourly reminders fill the window, the last a little before its end', () => {
  expect(clocksOn('2027-01-06', plan('2027-01-06T08:00', { skipIfOnTrack: false })).join(' ')).toBe(
    '09:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00 18:00 19:00 20:00 20:50',
  );
});

test('there are none while reminders are off', () => {
  expect(plan('2027-01-06T08:00', { enabled: false })).toEqual([]);
});

test('half the target skips the reminder halfway through the window, but not the next', () => {
  const moments = plan('2027-01-06T14:30', {}, [drank('2027-01-06T14:00', 1000)]);
  expect(clocksOn('2027-01-06', moments)[0]).toBe('16:00');
});

test('meeting the target silences today and leaves every coming morning scheduled', () => {
  const moments = plan('2027-01-06T14:30', { intervalMin: 15 }, [drank('2027-01-06T14:00', 2000)]);
  expect(clocksOn('2027-01-06', moments)).toEqual([]);
  expect(moments.filter((moment) => clock(moment) === '09:15')).toHaveLength(DAYS_AHEAD);
  expect(moments).toHaveLength(MAX_PENDING);
});

test('a window across midnight counts what was drunk before midnight', () => {
  const night = { windowStart: '22:00', windowEnd: '06:00', intervalMin: 120 };
  const drinks = [drank('2027-01-05T03:00', 900), drank('2027-01-05T23:00', 1000)];
  expect(plan('2027-01-06T00:30', night, drinks).slice(0, 3).map(clock)).toEqual(['04:00', '05:50', '00:00']);
});

test('reminders keep their wall-clock times across the clock change', () => {
  const moments = plan('2027-03-27T12:00', {
    windowStart: '01:00',
    windowEnd: '05:00',
    skipIfOnTrack: false,
  });
  expect(clocksOn('2027-03-28', moments)).toEqual(['01:00', '03:00', '04:00', '04:50']);
});

test('every plan is in the future, in order, inside the window and within the cap', () => {
  const time = fc
    .integer({ min: 0, max: 95 })
    .map((quarter) => new Date(quarter * 900_000).toISOString().slice(11, 16));
  const settings = fc.record({
    windowStart: time,
    windowEnd: time,
    intervalMin: fc.integer({ min: 15, max: 720 }),
    skipIfOnTrack: fc.boolean(),
  });
  const moment = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(settings, moment, (chosen, now) => {
      const moments = plan(now, chosen);
      expect(moments.length).toBeLessThanOrEqual(MAX_PENDING);
      moments.forEach((at, index) => {
        expect(at > (moments[index - 1] ?? now)).toBe(true);
        const [started, notEnded] = [clock(at) >= chosen.windowStart, clock(at) < chosen.windowEnd];
        expect(chosen.windowStart < chosen.windowEnd ? started && notEnded : started || notEnded).toBe(true);
      });
    }),
    { seed: 1 },
  );
});

test.each([
  ['08:00', '09:00', '21:00', 0],
  ['15:00', '09:00', '21:00', 0.5],
  ['23:00', '09:00', '21:00', 1],
  ['12:00', '22:00', '06:00', 0.75],
])('the pace at %s in %s-%s is %d', (now, windowStart, windowEnd, share) => {
  expect(paceAt(now, { windowStart, windowEnd })).toBe(share);
});

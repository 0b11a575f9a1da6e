import { localDateOf, timestampOn, toTimestamp } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';

/** Without a date, the day is read off the clock at this moment. Logging the same id again changes nothing. */
export function logWater(
  diary: Diary,
  volumeMl: number,
  { date, id = diary.newId() }: { date?: string; id?: string } = {},
) {
  const now = new Date();
  const drankAt = timestampOn(date, now);
  return diary.transact(async (tx) => {
    const entry = { id, volumeMl, drankAt, localDate: localDateOf(drankAt), createdAt: toTimestamp(now) };
    if (!(await tx.water.byId(id))) tx.water.put(entry);
    return id;
  });
}

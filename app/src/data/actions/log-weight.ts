import { toTimestamp } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';

/** A second weight on the same day replaces the first. */
export const logWeight = (diary: Diary, localDate: string, kg: number) =>
  diary.transact(async (tx) => {
    const [sameDay] = await tx.weights.on(localDate);
    tx.weights.put({ id: sameDay?.id ?? diary.newId(), localDate, kg, updatedAt: toTimestamp(new Date()) });
  });

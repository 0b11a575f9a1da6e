import type { Targets } from '@tracker/core/goals/goal';
import { toLocalDate, toTimestamp } from '@tracker/core/time/local-time';
import type { Diary } from '../diary';

/** The targets hold from today; earlier days keep theirs. */
export function setTargets(diary: Diary, targets: Targets) {
  const now = new Date();
  const fromDate = toLocalDate(now);
  return diary.transact(async (tx) => {
    const sameDay = (await tx.goals.all()).find((goal) => goal.fromDate === fromDate);
    tx.goals.put({ ...targets, id: sameDay?.id ?? diary.newId(), fromDate, updatedAt: toTimestamp(now) });
  });
}

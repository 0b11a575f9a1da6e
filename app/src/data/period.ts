import type { Diary } from './diary';
import { combineQueries } from './query';

/** Everything needed to show the days from `from` to `to` against their targets. */
export const periodQuery = (diary: Diary, from: string, to = from) =>
  combineQueries({
    meals: diary.meals.between(from, to),
    water: diary.water.between(from, to),
    goals: diary.goals.all(),
  });

export function monthQuery(diary: Diary, date: string) {
  const month = date.slice(0, 7);
  return periodQuery(diary, `${month}-01`, `${month}-31`);
}

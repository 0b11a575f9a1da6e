import type { RecordLists } from './contents.ts';

type Logs = Pick<RecordLists, 'meals' | 'water'>;

/** The days that have entries, oldest first. */
export function groupByDate({ meals, water }: Logs) {
  const days = new Map<string, Logs & { localDate: string }>();
  function dayOf({ localDate }: { localDate: string }) {
    const day = days.get(localDate) ?? { localDate, meals: [], water: [] };
    days.set(localDate, day);
    return day;
  }
  for (const meal of meals) dayOf(meal).meals.push(meal);
  for (const drink of water) dayOf(drink).water.push(drink);
  return [...days.values()].sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
}

import { distinctUntilChanged, merge, startWith, switchMap } from 'rxjs';
import { createQuery } from './query';
import type { Internals } from './sqlite/storage-instance';
import { inRecord } from './store/collections';
import type { Store } from './store/store';

const AFTER_EVERY_DATE = 'A';

/** Read from the date indexes alone, so a page of days costs the same however long the diary is. */
export function daysWithEntries({ collections }: Store, count: number, before = AFTER_EVERY_DATE) {
  const logs = [collections.meals, collections.water];

  async function read() {
    const dates = await Promise.all(
      logs.map(({ storageInstance }) =>
        (storageInstance.internals as Internals).highestValues(inRecord('localDate'), before, count),
      ),
    );
    return [...new Set(dates.flat())].sort().reverse().slice(0, count);
  }

  return createQuery(`days(${count},${before})`, read, () =>
    merge(...logs.map((log) => log.eventBulks$)).pipe(
      startWith(undefined),
      switchMap(read),
      distinctUntilChanged((last, next) => last.join() === next.join()),
    ),
  );
}

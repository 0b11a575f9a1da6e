import type { SqlDriver } from '../../platform/storage-types';
import { type Connection, inTransaction } from './connection';

/** A bulk write that has been compared with what is stored. */
export interface CheckedWrite {
  hasConflicts: boolean;
  hasChanges: boolean;
  store(): Promise<void>;
  announce(): void;
}
type Check = (driver: SqlDriver) => Promise<CheckedWrite>;

interface Member {
  check: Check;
  settle(outcome: Promise<void>): void;
}

/** RxDB has no transactions across collections, so the storage adds them: writes begun together commit together. */
export function createWriteGroups(connection: Connection) {
  let gathering: Member[] | undefined;

  const commit = (checks: Check[], { allOrNothing }: { allOrNothing: boolean }) =>
    connection.use(async (driver) => {
      const writes: CheckedWrite[] = [];
      for (const check of checks) writes.push(await check(driver));
      if (allOrNothing && writes.some((write) => write.hasConflicts))
        throw new Error('A record was changed by another writer');
      if (!writes.some((write) => write.hasChanges)) return;
      await inTransaction(driver, async () => {
        for (const write of writes) await write.store();
      });
      writes.forEach((write) => write.announce());
    });

  return {
    write: (check: Check) =>
      new Promise<void>((settle) => {
        if (gathering) gathering.push({ check, settle });
        else settle(commit([check], { allOrNothing: false }));
      }),

    /** Each of `starts` must call one collection's `bulkWrite` at once. */
    async together(starts: (() => Promise<unknown>)[]) {
      const members: Member[] = (gathering = []);
      const results = starts.map(async (start) => start());
      gathering = undefined;
      const checks = members.map(({ check }) => check);
      const outcome =
        members.length === starts.length
          ? commit(checks, { allOrNothing: true })
          : Promise.reject(new Error('A write missed its transaction'));
      members.forEach((member) => member.settle(outcome));
      await Promise.all([outcome, ...results]);
    },
  };
}
export type WriteGroups = ReturnType<typeof createWriteGroups>;

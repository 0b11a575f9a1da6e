import { toLocalDate } from '@tracker/core/time/local-time';
import { Mutex } from 'async-mutex';
import { prepareQuery } from 'rxdb/plugins/core';
import type { CollectionName, Envelope, Stored } from './collections';
import { commit } from './commit';
import { createDraft, type Draft } from './draft';
import type { Store } from './store';

/** Runs read-modify-write jobs one after another, each as one transaction. */
export function createLedger(store: Store, now: () => Date) {
  const mutex = new Mutex();

  return {
    transact: <T>(work: (draft: Draft) => T | Promise<T>) =>
      mutex.runExclusive(async () => {
        const draft = createDraft(store);
        const result = await work(draft);
        if (draft.changes.size > 0) await commit(store, draft.changes, toLocalDate(now()));
        return result;
      }),

    /** A whole collection, past RxDB's caches, which would keep it in memory. */
    async scan<K extends CollectionName>(name: K) {
      const { schema, storageInstance } = store.collections[name];
      const query = { selector: { _deleted: { $eq: false } }, sort: [{ id: 'asc' as const }], skip: 0 };
      const { documents } = await storageInstance.query(prepareQuery(schema.jsonSchema, query));
      return documents as Required<Envelope<Stored[K]>>[];
    },
  };
}
export type Ledger = ReturnType<typeof createLedger>;

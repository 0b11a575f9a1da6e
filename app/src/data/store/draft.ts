import { getSortComparator } from 'rxdb/plugins/core';
import { from } from 'rxjs';
import { createQuery } from '../query';
import type { CollectionName, Envelope, Stored } from './collections';
import { type Search, type Source, toMango } from './source';
import type { Store } from './store';

/** For each id, the record to store, or `undefined` to remove it. */
export type Changes = Map<CollectionName, Map<string, unknown>>;

const once = <T>(read: () => Promise<T>) => createQuery('draft', read, () => from(read()));

/** The writes of one transaction, held in memory, and the store as it would be with them. */
export function createDraft({ source, collections }: Store) {
  const changes: Changes = new Map();

  async function find<K extends CollectionName>(name: K, search: Search) {
    const pending = changes.get(name);
    if (!pending) return source.find(name, search);
    const limit = search.limit === undefined ? undefined : search.limit + pending.size;
    const question = collections[name].find(toMango({ ...search, limit }));
    const stored = (await question.exec()).map((document) => document.toJSON(true) as Envelope);
    const written = [...pending].flatMap(([id, record]) => (record ? [{ id, record }] : []));
    return [
      ...stored.filter(({ id }) => !pending.has(id)),
      ...written.filter((it) => question.doesDocumentDataMatch(it)),
    ]
      .sort(getSortComparator(collections[name].schema.jsonSchema, question.normalizedQuery))
      .slice(0, search.limit)
      .map(({ record }) => record as Stored[K]);
  }

  async function byIds<K extends CollectionName>(name: K, ids: readonly string[]) {
    const unique = [...new Set(ids)];
    const stored = await collections[name].storageInstance.findDocumentsById(unique, false);
    const records = new Map(stored.map(({ id, record }) => [id, record]));
    const pending = changes.get(name);
    return unique.flatMap((id) => (pending?.has(id) ? pending : records).get(id) ?? []) as Stored[K][];
  }

  const view: Source = {
    find: (name, search) => once(() => find(name, search)),
    byIds: (name, ids) => once(() => byIds(name, ids)),
    count: (name) =>
      once(async () => (changes.has(name) ? (await find(name, {})).length : source.count(name))),
  };

  function set<K extends CollectionName>(name: K, id: string, record: Stored[K] | undefined) {
    changes.set(name, (changes.get(name) ?? new Map<string, unknown>()).set(id, record));
  }

  return { source: view, changes, set };
}
export type Draft = ReturnType<typeof createDraft>;

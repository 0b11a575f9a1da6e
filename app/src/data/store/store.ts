import { createRxDatabase, type RxCollection, type RxDocument } from 'rxdb/plugins/core';
import { defer, map } from 'rxjs';
import type { SqlDriver } from '../../platform/storage-types';
import { createQuery } from '../query';
import { createConnection } from '../sqlite/connection';
import { createSqliteStorage } from '../sqlite/sqlite-storage';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Envelope,
  ENVELOPE_SCHEMA,
  INDEXES,
} from './collections';
import { type Source, toMango } from './source';

export type Collections = Record<CollectionName, RxCollection<Envelope>>;

const recordOf = <T>(document: RxDocument<Envelope>) => document.toJSON(true).record as T;

const lastAnswers = new WeakMap<object, { documents: unknown[]; records: unknown[] }>();

/** The same array for as long as the answer is the same, so that callers can cache work by its identity. */
function stableAnswer<T>(question: object, documents: RxDocument<Envelope>[]): T[] {
  const last = lastAnswers.get(question);
  if (last?.documents.length === documents.length && documents.every((it, at) => it === last.documents[at]))
    return last.records as T[];
  const records = documents.map(recordOf<T>);
  lastAnswers.set(question, { documents, records });
  return records;
}

function createSource(collections: Collections): Source {
  return {
    find(name, search) {
      const question = () => collections[name].find(toMango(search));
      return createQuery(
        JSON.stringify([name, search]),
        async (asked = question()) => stableAnswer(asked, await asked.exec()),
        (asked = question()) => asked.$.pipe(map((documents) => stableAnswer(asked, documents))),
      );
    },
    byIds(name, ids) {
      const unique = [...new Set(ids)];
      const question = () => collections[name].findByIds(unique);
      const inOrder = <T>(found: Map<string, RxDocument<Envelope>>) =>
        unique.flatMap((id) => found.get(id) ?? []).map(recordOf<T>);
      return createQuery(
        JSON.stringify([name, unique]),
        async () => inOrder(await question().exec()),
        () => defer(() => question().$).pipe(map((found) => inOrder(found))),
      );
    },
    count: (name) =>
      createQuery(
        `count(${name})`,
        () => collections[name].count().exec(),
        () => collections[name].count().$,
      ),
  };
}

export async function openStore(driver: SqlDriver) {
  // Up to 32 MB, taken only as needed: with the default 2, a restore or import rewrites index pages over and over.
  await driver.exec('PRAGMA cache_size = -32000');
  const connection = createConnection(driver);
  const storage = createSqliteStorage(connection, INDEXES);
  const database = await createRxDatabase<Collections>({
    name: 'diary',
    storage,
    multiInstance: false,
    // RxDB hashes only the schema, and its default needs crypto.subtle, which Hermes lacks.
    hashFunction: async (input) => (typeof input === 'string' ? input : ''),
  });
  const definitions = COLLECTION_NAMES.map((name) => [name, { schema: ENVELOPE_SCHEMA }]);
  try {
    await database.addCollections(Object.fromEntries(definitions));
  } catch (error) {
    await database.close();
    throw error;
  }
  const { collections } = database;
  return {
    connection,
    storage,
    collections,
    source: createSource(collections),
    close: () => database.close(),
  };
}
export type Store = Awaited<ReturnType<typeof openStore>>;

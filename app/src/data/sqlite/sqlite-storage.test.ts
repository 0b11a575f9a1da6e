import * as fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, now, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, test } from 'vitest';
import { nodeDriver } from '../testing/node-device';
import { createConnection } from './connection';
import { createSqliteStorage } from './sqlite-storage';

const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 20 },
    day: { type: 'string' },
    note: { type: 'string' },
    size: { type: 'number' },
    tags: { type: 'array' },
  },
});
const indexes = [{ fields: ['day'] }, { fields: ['note'] }, { fields: ['day'], having: 'size' }];

let databases = 0;
const instanceOf = (storage, collectionName = `odd "name's"`) =>
  storage.createStorageInstance({
    databaseName: `test${databases++}`,
    databaseInstanceToken: 'token',
    collectionName,
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
const sqliteStorage = () =>
  createSqliteStorage(createConnection(nodeDriver(':memory:')), { [`odd "name's"`]: indexes });

const IDS = ['a', 'b', 'c', 'd', "it's", 'é', '汉'];
const id = fc.constantFrom(...IDS);
const text = fc.constantFrom('', '1', '10', '2', 'B', 'a', "'; --", 'ö', '%');
const size = fc.integer({ min: 0, max: 3 });
const fields = fc.record(
  { day: text, note: text, size, tags: fc.array(text, { maxLength: 2 }) },
  { requiredKeys: ['day'] },
);

const comparing = (value) =>
  fc.dictionary(fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte'), value, {
    minKeys: 1,
    maxKeys: 2,
  });
const testing = (value) =>
  fc.oneof(
    comparing(value),
    fc.record({ $in: fc.array(value, { maxLength: 3 }) }),
    fc.record({ $exists: fc.boolean() }),
  );
const simpleSelector = fc
  .uniqueArray(
    fc.oneof(
      fc.tuple(fc.constantFrom('day', 'note', 'tags'), testing(text)),
      fc.tuple(fc.constant('size'), testing(size)),
      fc.tuple(fc.constant('id'), fc.record({ $in: fc.array(id, { minLength: 1 }) })),
    ),
    { selector: ([field]) => field, maxLength: 2 },
  )
  .map(Object.fromEntries);
const query = fc.record(
  {
    selector: fc.oneof(
      { weight: 4, arbitrary: simpleSelector },
      fc.record({ $or: fc.tuple(simpleSelector, simpleSelector) }),
    ),
    sort: fc
      .tuple(fc.constantFrom('day', 'note', 'size', 'id'), fc.constantFrom('asc', 'desc'))
      .map(([field, way]) => [{ [field]: way }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  { requiredKeys: ['selector', 'sort'] },
);

const write = fc.record({
  id,
  fields,
  deleted: fc.constantFrom(false, false, true),
  knows: fc.constantFrom('latest', 'latest', 'latest', 'stale', 'nothing'),
});
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ writes: fc.uniqueArray(write, { selector: (row) => row.id, minLength: 1 }) }),
  },
  { weight: 6, arbitrary: fc.record({ query }) },
  fc.constant({ cleanup: true }),
);

let revisions = 0;
const documentOf = (values) => ({
  _deleted: false,
  _attachments: {},
  _rev: `${++revisions}-x`,
  _meta: { lwt: now() - 1000 },
  ...values,
});

async function rowOf(reference, { id, fields, deleted, knows }) {
  const [stored] = await reference.findDocumentsById([id], true);
  const previous = stored && { latest: stored, stale: { ...stored, _rev: '0-stale' } }[knows];
  return { previous, document: documentOf({ id, ...fields, _deleted: deleted }) };
}

function prepared(mango) {
  const filled = normalizeMangoQuery(schema, mango);
  return prepareQuery(schema, { ...filled, selector: { ...filled.selector, _deleted: { $eq: false } } });
}

const asJson = (value) => JSON.parse(JSON.stringify(value));
const byId = (documents) => documents.sort((a, b) => IDS.indexOf(a.id) - IDS.indexOf(b.id));

test("behaves as RxDB's memory storage does through writes, conflicts, queries and cleanup", async () => {
  const seen = { conflicts: 0, found: 0, purged: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
      const both = [await instanceOf(getRxStorageMemory()), await instanceOf(sqliteStorage())];
      const events = both.map((instance) => {
        const log = [];
        instance.changeStream().subscribe((bulk) => log.push([bulk.events, bulk.checkpoint]));
        return log;
      });
      async function agreed(ask) {
        const [expected, actual] = asJson([await ask(both[0]), await ask(both[1])]);
        expect(actual).toEqual(expected);
        return expected;
      }
      const stored = (withDeleted) =>
        agreed(async (it) => byId(await it.findDocumentsById(IDS, withDeleted)));

      for (const { writes, query, cleanup } of asJson(steps)) {
        const before = await stored(true);
        if (writes) {
          const rows = await Promise.all(writes.map((row) => rowOf(both[0], row)));
          seen.conflicts += (await agreed((it) => it.bulkWrite(rows, 'test'))).error.length;
        }
        if (query) {
          seen.found += (await agreed((it) => it.query(prepared(query)))).documents.length;
          await agreed(async (it) => (await it.count(prepared({ selector: query.selector }))).count);
        }
        if (cleanup) {
          for (const instance of both) await instance.cleanup(60_000);
          expect(await stored(true)).toEqual(before);
          for (const instance of both) while (!(await instance.cleanup(0)));
          seen.purged += before.length - (await stored(true)).length;
        }
        await stored(false);
      }
      expect(asJson(events[1])).toEqual(asJson(events[0]));
      for (const instance of both) await instance.remove();
    }),
    { seed: 1, numRuns: 100 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(100);
});

test('a conflict in one collection stops the writes made together with it', async () => {
  const storage = sqliteStorage();
  const [left, right] = [await instanceOf(storage, 'left'), await instanceOf(storage, 'right')];
  const insert = (instance) => () => instance.bulkWrite([{ document: documentOf({ id: 'a' }) }], 'test');
  await insert(right)();

  await expect(storage.together([insert(left), insert(right)])).rejects.toThrow('another writer');
  expect(await left.findDocumentsById(['a'], true)).toEqual([]);
});

import { soundContents } from '@tracker/core/backup/check-contents';
import { type DiaryContents, RECORD_KINDS } from '@tracker/core/backup/contents';
import { FORMAT_VERSION, migrate } from '@tracker/core/backup/migrations';
import type { SqlDriver } from '../../platform/storage-types';
import { quoteName } from '../sqlite/query-sql';
import { tableName } from '../sqlite/table';
import { isDamage } from '../storage-errors';
import { type CollectionName, type Envelope, ENVELOPE_SCHEMA, type Stored } from '../store/collections';

const ROWS_PER_READ = 500;

const WAYS = [
  { beyond: '>', order: 'ASC', start: 0 },
  // The newest rows, which no snapshot has yet, are at the end.
  { beyond: '<', order: 'DESC', start: Number.MAX_SAFE_INTEGER },
];

function parseEnvelope(data: string): Envelope[] {
  try {
    return [JSON.parse(data)].filter((parsed) => typeof parsed?.id === 'string');
  } catch {
    return [];
  }
}

function skipUnreadable(error: unknown) {
  if (isDamage(error) || /no such (table|column)/.test(String(error))) return undefined;
  throw error;
}

/** Reads in from both ends of a table, each as far as the first page that is damaged. */
async function readTable(driver: SqlDriver, name: CollectionName) {
  const table = quoteName(tableName(name, ENVELOPE_SCHEMA.version));
  const found = new Map<number, string>();
  for (const { beyond, order, start } of WAYS) {
    const sql = `SELECT rowid AS at, data FROM ${table} WHERE rowid ${beyond} ? ORDER BY rowid ${order} LIMIT ?`;
    for (let from = start, size = ROWS_PER_READ; size > 0;) {
      const rows = await driver.all<{ at: number; data: string }>(sql, [from, size]).catch(skipUnreadable);
      const unseen = rows?.filter(({ at }) => !found.has(at));
      if (unseen?.length === 0) break;
      if (!unseen) size = Math.floor(size / 2);
      unseen?.forEach(({ at, data }) => found.set((from = at), data));
    }
  }
  return [...found.values()].flatMap(parseEnvelope);
}

export interface DatabaseReading {
  contents: DiaryContents;
  /** `kind/id` of each record that is known to have been deleted. */
  deleted: Set<string>;
}

/** Whatever can still be read from a snapshot or a damaged database, in today's format. It writes nothing. */
export async function readDatabase(driver: SqlDriver): Promise<DatabaseReading> {
  // Lets SQLite read a file that is shorter than its header says.
  await driver.exec('PRAGMA writable_schema = ON').catch(skipUnreadable);
  const only = async (name: CollectionName) => (await readTable(driver, name))[0]?.record;
  const format = (await only('format')) as Stored['format'] | undefined;
  const raw: Record<string, unknown> = { settings: await only('settings') };
  const deleted = new Set<string>();
  for (const kind of RECORD_KINDS) {
    const envelopes = await readTable(driver, kind);
    raw[kind] = envelopes.flatMap(({ record }) => record ?? []);
    for (const { id, record } of envelopes) if (!record) deleted.add(`${kind}/${id}`);
  }
  return { contents: soundContents(migrate(raw, format?.version ?? FORMAT_VERSION)), deleted };
}

export async function closingAfter<T>(driver: SqlDriver, job: (driver: SqlDriver) => Promise<T>) {
  try {
    return await job(driver);
  } finally {
    await driver.close();
  }
}

import { DEFAULT_SETTINGS, type Settings } from '../settings/settings.ts';
import {
  type DiaryContents,
  keyOf,
  listsOf,
  type RecordKind,
  type RecordLists,
  type Records,
} from './contents.ts';

type AnyRecord = Records[RecordKind];

export interface RestorePlan {
  put: RecordLists;
  /** The weight or goal that a day had under another id. */
  remove: RecordLists;
  settings?: Settings;
}

/** Two records with the same slot cannot both be in a diary. */
function slotOf(record: AnyRecord) {
  if ('kg' in record) return record.localDate;
  return 'fromDate' in record ? record.fromDate : keyOf(record);
}

function changedAt(record: AnyRecord) {
  if ('updatedAt' in record) return Date.parse(record.updatedAt);
  return 'lastUsedAt' in record ? Date.parse(record.lastUsedAt) : 0;
}

const bySlot = <T extends AnyRecord>(records: readonly T[]) =>
  new Map(records.map((record) => [slotOf(record), record]));

function newerRecords<T extends AnyRecord>(here: readonly T[], incoming: readonly T[]) {
  const slots = bySlot(here);
  const keys = new Map(here.map((record) => [keyOf(record), record]));
  return [...bySlot(incoming).values()].filter((record) =>
    [slots.get(slotOf(record)), keys.get(keyOf(record))].every(
      (rival) => !rival || changedAt(record) > changedAt(rival),
    ),
  );
}

function displacedRecords<T extends AnyRecord>(here: readonly T[], put: readonly T[]) {
  const slots = bySlot(put);
  return here.filter((record) => keyOf(slots.get(slotOf(record)) ?? record) !== keyOf(record));
}

function sharesEntries(here: RecordLists, incoming: RecordLists) {
  const ids = new Set([...here.meals, ...here.water].map(keyOf));
  return [...incoming.meals, ...incoming.water].some(({ id }) => ids.has(id));
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** What was chosen on this device stays, and a file never agrees to send barcodes elsewhere. */
function mergedSettings(here: Settings, incoming: Settings) {
  const chosen = Object.entries(here).filter(
    ([key, value]) => !isSame(value, DEFAULT_SETTINGS[key as keyof Settings]),
  );
  const merged: Settings = { ...incoming, ...Object.fromEntries(chosen), openFoodFacts: here.openFoodFacts };
  const keys = Object.keys(merged) as (keyof Settings)[];
  return keys.every((key) => isSame(merged[key], here[key])) ? undefined : merged;
}

/**
 * A restore adds what is missing and replaces a record only with a newer one, so it can lose nothing and
 * doing it twice adds nothing. Settings come along only when the diary is moving to a new home.
 */
export function planRestore(here: DiaryContents, incoming: DiaryContents): RestorePlan {
  const put = listsOf(<K extends RecordKind>(kind: K) =>
    newerRecords<Records[K]>((here as RecordLists)[kind], (incoming as RecordLists)[kind]),
  );
  const remove = listsOf(<K extends RecordKind>(kind: K) =>
    displacedRecords<Records[K]>((here as RecordLists)[kind], put[kind]),
  );
  const settings =
    incoming.settings && !sharesEntries(here, incoming)
      ? mergedSettings(here.settings ?? DEFAULT_SETTINGS, incoming.settings)
      : undefined;
  return { put, remove, settings };
}

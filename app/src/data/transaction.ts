import {
  keyOf,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type RecordKind,
  type Records,
} from '@tracker/core/backup/contents';
import { settingsSchema } from '@tracker/core/settings/settings';
import { z } from 'zod';
import type { Repositories, Transaction, Writes } from './diary';
import { createRepositories, currentSettings } from './repositories';
import { ONLY } from './store/collections';
import type { Draft } from './store/draft';

function checked<T>(what: string, schema: z.ZodType, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data as T;
  throw new Error(`Refused to store invalid ${what}:\n${z.prettifyError(result.error)}`, {
    cause: result.error,
  });
}

export const withWrites = <Done>(
  repositories: Repositories,
  writesOf: (kind: RecordKind) => Writes<Records[RecordKind], Done>,
) =>
  Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, { ...repositories[kind], ...writesOf(kind) }]),
  ) as unknown as {
    [K in RecordKind]: Repositories[K] & Writes<Records[K], Done>;
  };

export function createTransaction(draft: Draft): Transaction {
  const writesOf = (kind: RecordKind): Writes<Records[RecordKind], void> => ({
    put(records) {
      for (const given of [records].flat()) {
        const record = checked<Records[RecordKind]>(kind, RECORD_SCHEMAS[kind], given);
        draft.set(kind, keyOf(record), record);
      }
    },
    remove: (ids) => [ids].flat().forEach((id) => draft.set(kind, id, undefined)),
  });

  return {
    ...withWrites(createRepositories(draft.source), writesOf),
    settings: {
      current: () => currentSettings(draft.source),
      async update(change) {
        const current = await currentSettings(draft.source);
        const changed = { ...current, ...(typeof change === 'function' ? change(current) : change) };
        draft.set('settings', ONLY, checked<typeof current>('settings', settingsSchema, changed));
      },
    },
  };
}

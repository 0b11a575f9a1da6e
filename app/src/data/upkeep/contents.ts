import { type DiaryContents, keyOf, RECORD_KINDS, type RecordKind } from '@tracker/core/backup/contents';
import { ONLY } from '../store/collections';
import type { Draft } from '../store/draft';
import type { Ledger } from '../store/ledger';

/** Call it inside a transaction to get one consistent moment. */
export async function readContents(ledger: Ledger): Promise<DiaryContents> {
  const recordsOf = async (name: RecordKind | 'settings') =>
    (await ledger.scan(name)).map(({ record }) => record);
  const contents: Record<string, unknown> = { settings: (await recordsOf('settings'))[0] };
  for (const kind of RECORD_KINDS) contents[kind] = await recordsOf(kind);
  return contents as DiaryContents;
}

/** The contents must have been checked already. */
export function putContents(draft: Draft, contents: DiaryContents) {
  for (const kind of RECORD_KINDS)
    for (const record of contents[kind]) draft.set(kind, keyOf(record), record);
  if (contents.settings) draft.set('settings', ONLY, contents.settings);
}

export async function removeContents(draft: Draft, ledger: Ledger) {
  for (const name of [...RECORD_KINDS, 'settings'] as const)
    for (const { id } of await ledger.scan(name)) draft.set(name, id, undefined);
}

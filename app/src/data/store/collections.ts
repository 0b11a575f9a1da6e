import { RECORD_KINDS, type Records } from '@tracker/core/backup/contents';
import type { Settings } from '@tracker/core/settings/settings';
import type { RxJsonSchema } from 'rxdb/plugins/core';
import type { Index } from '../sqlite/query-sql';

export interface Stored extends Records {
  settings: Settings;
  /** `erasing` is set from when Delete all has removed the records until it has removed their traces. */
  format: { version: number; erasing?: boolean };
  /** Photos that a record has stopped naming. */
  released: { path: string; on: string };
}
export type CollectionName = keyof Stored;
export const COLLECTION_NAMES: CollectionName[] = [...RECORD_KINDS, 'settings', 'format', 'released'];

/** The id of the only record in `settings` and in `format`. */
export const ONLY = 'only';

/** A deleted document keeps its id but not its record. */
export interface Envelope<T = unknown> {
  id: string;
  record?: T;
}

/** RxDB sees only the envelope, so this never changes: zod checks the records, and our migrations move them on. */
export const ENVELOPE_SCHEMA: RxJsonSchema<Envelope> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 500 }, record: { type: 'object' } },
  required: ['id'],
};

export const inRecord = (field: string) => `record.${field}`;

const on = (first: string, ...rest: string[]): Index => ({
  fields: [inRecord(first), ...rest.map(inRecord)],
});

export const INDEXES: Partial<Record<CollectionName, Index[]>> = {
  meals: [
    on('localDate', 'eatenAt'),
    on('status', 'eatenAt'),
    { ...on('status', 'eatenAt'), having: inRecord('estimate') },
    on('dishId'),
    on('importId'),
    on('photoPath'),
  ],
  water: [on('localDate', 'drankAt'), on('importId')],
  weights: [on('localDate'), on('importId')],
  dishes: [on('normalizedName'), on('photoPath')],
  foods: [on('barcode')],
};

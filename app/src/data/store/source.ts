import type { MangoQuery } from 'rxdb/plugins/core';
import type { Query } from '../query';
import { type CollectionName, type Envelope, inRecord, type Stored } from './collections';

/** Conditions and order name the record's own fields. */
export interface Search {
  where?: Record<string, object>;
  orderBy?: string[];
  descending?: boolean;
  limit?: number;
}

/** Where repositories read from: the store, or the store as one transaction sees it. */
export interface Source {
  find<K extends CollectionName>(name: K, search: Search): Query<Stored[K][]>;
  byIds<K extends CollectionName>(name: K, ids: readonly string[]): Query<Stored[K][]>;
  count(name: CollectionName): Query<number>;
}

export function toMango({ where = {}, orderBy = [], descending, limit }: Search): MangoQuery<Envelope> {
  return {
    selector: Object.fromEntries(Object.entries(where).map(([field, test]) => [inRecord(field), test])),
    sort: [...orderBy.map(inRecord), 'id'].map((field) => ({ [field]: descending ? 'desc' : 'asc' })),
    ...(limit !== undefined && { limit }),
  };
}

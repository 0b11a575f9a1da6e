import { DEFAULT_SETTINGS, settingsSchema } from '@tracker/core/settings/settings';
import type { Repositories } from './diary';
import { mapQuery, type Query } from './query';
import { type CollectionName, ONLY } from './store/collections';
import type { Source } from './store/source';

const first = <T>(query: Query<T[]>) => mapQuery('first', query, (records) => records[0] ?? null);
const is = (value: string) => ({ $eq: value });

function reads<K extends CollectionName>(source: Source, name: K) {
  return {
    byId: (id: string) => first(source.byIds(name, [id])),
    byIds: (ids: readonly string[]) => source.byIds(name, ids),
    all: () => source.find(name, {}),
    count: () => source.count(name),
  };
}

function datedReads<K extends CollectionName>(source: Source, name: K, orderBy: string[]) {
  return {
    ...reads(source, name),
    all: () => source.find(name, { orderBy }),
    on: (localDate: string) => source.find(name, { where: { localDate: is(localDate) }, orderBy }),
    between: (from: string, to: string) =>
      source.find(name, { where: { localDate: { $gte: from, $lte: to } }, orderBy }),
    fromImport: (importId: string) => source.find(name, { where: { importId: is(importId) }, orderBy }),
  };
}

export function createRepositories(source: Source): Repositories {
  const orderBy = ['eatenAt'];
  const latest = (where: Record<string, object>, limit: number) =>
    source.find('meals', { where: { status: is('confirmed'), ...where }, orderBy, descending: true, limit });

  return {
    meals: {
      ...datedReads(source, 'meals', ['localDate', 'eatenAt']),
      withStatus: (...statuses) => source.find('meals', { where: { status: { $in: statuses } }, orderBy }),
      ofDish: (dishId) => source.find('meals', { where: { dishId: is(dishId) }, orderBy }),
      latestConfirmed: (count) => latest({}, count),
      latestEstimated: (count) => latest({ estimate: { $exists: true } }, count),
    },
    water: datedReads(source, 'water', ['localDate', 'drankAt']),
    weights: datedReads(source, 'weights', ['localDate']),
    dishes: {
      ...reads(source, 'dishes'),
      named: (normalizedName) => source.find('dishes', { where: { normalizedName: is(normalizedName) } }),
    },
    foods: {
      ...reads(source, 'foods'),
      byBarcode: (barcode) =>
        first(
          source.find('foods', { where: { barcode: is(barcode) }, orderBy: ['updatedAt'], descending: true }),
        ),
    },
    goals: reads(source, 'goals'),
    imports: reads(source, 'imports'),
  };
}

/** Parsed on the way out, so that a setting added since they were stored gets its default. */
export const currentSettings = (source: Source) =>
  mapQuery('settings', source.byIds('settings', [ONLY]), ([stored]) =>
    stored ? settingsSchema.parse(stored) : DEFAULT_SETTINGS,
  );

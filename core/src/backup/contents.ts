import type { z } from 'zod';
import { weightEntrySchema } from '../body/weight-entry.ts';
import { dishSchema } from '../dishes/dish.ts';
import { savedFoodSchema } from '../foods/saved-food.ts';
import { goalSchema } from '../goals/goal.ts';
import { importBatchSchema } from '../import/import-batch.ts';
import { mealSchema } from '../meals/meal.ts';
import type { Settings } from '../settings/settings.ts';
import { waterEntrySchema } from '../water/water-entry.ts';

export const RECORD_SCHEMAS = {
  meals: mealSchema,
  water: waterEntrySchema,
  weights: weightEntrySchema,
  dishes: dishSchema,
  foods: savedFoodSchema,
  goals: goalSchema,
  imports: importBatchSchema,
};
export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type Records = { [K in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[K]> };
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordLists = { [K in RecordKind]: Records[K][] };

/** Everything in a diary but the photos' bytes. `settings` is absent until the user changes one. */
export type DiaryContents = RecordLists & { settings?: Settings };

export const keyOf = (record: Records[RecordKind]) => ('id' in record ? record.id : record.foodRef);

export const listsOf = (list: <K extends RecordKind>(kind: K) => Records[K][]) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, list(kind)])) as RecordLists;

export const countRecords = (lists: RecordLists) =>
  RECORD_KINDS.reduce((sum, kind) => sum + lists[kind].length, 0);

export const photoPathsOf = ({ meals, dishes }: Pick<RecordLists, 'meals' | 'dishes'>) => [
  ...new Set([...meals, ...dishes].flatMap(({ photoPath }) => photoPath ?? [])),
];

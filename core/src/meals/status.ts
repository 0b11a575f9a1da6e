import { mealTotals } from '../nutrition/totals.ts';
import type { RecognitionResult } from '../recognition/contract.ts';
import { type Setback, statusAfter } from '../recognition/setback.ts';
import { toTimestamp } from '../time/local-time.ts';
import { itemFromRecognized } from './item-from.ts';
import type { Meal } from './meal.ts';
import { nameSchema } from './meal-item.ts';
import { nameOfItems } from './meal-name.ts';
import { newMeal } from './new-meal.ts';
import type { Stamp } from './stamp.ts';

export type PhotoFields = Pick<Meal, 'eatenAt'> & Partial<Pick<Meal, 'mealType' | 'photoPath'>>;

/** A photo just taken, about to be sent. */
export const newPhotoMeal = (fields: PhotoFields, stamp: Stamp): Meal => ({
  ...newMeal({ ...fields, items: [], source: 'photo' }, stamp),
  status: 'pending',
  request: { mealType: fields.mealType },
});

export const asPending = (meal: Meal, hint = meal.request?.hint): Meal => ({
  ...meal,
  status: 'pending',
  setback: undefined,
  request: { ...meal.request, hint },
});

/** A second try that comes to nothing leaves the first result in place. */
export const withSetback = (meal: Meal, setback: Setback): Meal => ({
  ...meal,
  status: meal.recognition ? 'recognized' : statusAfter(setback),
  setback,
});

export function withRecognition(meal: Meal, result: RecognitionResult, { now, newId }: Stamp): Meal {
  const items = result.items.map((item) => itemFromRecognized(item, newId()));
  if (result.kind === 'no-food' || (items.length === 0 && !result.barcode))
    return withSetback({ ...meal, fingerprint: result.fingerprint }, 'no-food');

  const name = nameSchema.safeParse(result.name).data ?? nameOfItems(items);
  const kcal = mealTotals(items).kcal ?? 0;
  const grams = result.items.reduce((sum, item) => sum + item.grams, 0);
  return {
    ...meal,
    status: 'recognized',
    setback: undefined,
    name: name || undefined,
    mealType: meal.request?.mealType ?? result.mealType,
    items,
    recognition: result,
    fingerprint: result.fingerprint,
    estimate: result.kind === 'food' ? { name, kcal, grams } : undefined,
    updatedAt: toTimestamp(now),
  };
}

/** Keeps the estimate and fingerprint, which the app learns from, and drops what only Review needed. */
export const asConfirmed = (meal: Meal, now: Date): Meal => ({
  ...meal,
  status: 'confirmed',
  name: meal.name?.trim() || nameOfItems(meal.items),
  request: undefined,
  setback: undefined,
  recognition: undefined,
  updatedAt: toTimestamp(now),
});

/** A pending meal counts too: at launch it is one whose request died with the app. */
export const waitsToBeSent = ({ status, setback }: Meal) =>
  status === 'pending' || (status === 'draft' && setback !== 'cancelled');

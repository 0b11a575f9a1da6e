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

export type PhotoFields = Pick<Meal, 'eatenAt' | 'request'>;

/** A photo just taken, about to be sent. */
export const newPhotoMeal = ({ eatenAt, request }: PhotoFields, stamp: Stamp): Meal => ({
  ...newMeal({ eatenAt, mealType: request?.mealType, items: [], source: 'photo' }, stamp),
  status: 'pending',
  request,
});

export const asPending = (meal: Meal): Meal => ({ ...meal, status: 'pending', setback: undefined });

export const withHint = (meal: Meal, hint: string): Meal => ({ ...meal, request: { ...meal.request, hint } });

/** The user gave the items for a photo that has no result, so it is ready to be reviewed. */
export const asEntered = (meal: Meal): Meal => ({ ...meal, status: 'recognized', setback: undefined });

/** A second try that comes to nothing leaves the first result in place. */
export const withSetback = (meal: Meal, setback: Setback): Meal => ({
  ...meal,
  status: meal.recognition ? 'recognized' : statusAfter(setback),
  setback,
});

export function withRecognition(meal: Meal, result: RecognitionResult, { now, newId }: Stamp): Meal {
  const answered: Meal = {
    ...meal,
    status: 'recognized',
    setback: undefined,
    mealType: meal.request?.mealType ?? result.mealType,
    recognition: result,
    updatedAt: toTimestamp(now),
  };
  // What was read off a package counts toward the day only once the user has checked it.
  if (showsPackage(answered)) return { ...answered, items: [] };
  if (result.kind === 'no-food' || result.items.length === 0)
    return withSetback({ ...meal, fingerprint: result.fingerprint }, 'no-food');

  const items = result.items.map((item) => itemFromRecognized(item, newId()));
  const name = nameSchema.safeParse(result.name).data ?? nameOfItems(items);
  const kcal = mealTotals(items).kcal ?? 0;
  const grams = result.items.reduce((sum, item) => sum + item.grams, 0);
  return { ...answered, name, items, fingerprint: result.fingerprint, estimate: { name, kcal, grams } };
}

/** A label or barcode, or any photo taken for the label of an unknown barcode. */
export const showsPackage = ({ recognition, request }: Meal) =>
  recognition !== undefined &&
  (recognition.kind === 'label' || recognition.kind === 'barcode' || request?.barcode !== undefined);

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

import type { VolumeUnit } from '../settings/settings.ts';
import { fromMl, toMl } from '../water/volume.ts';

/** Foods are typed in grams and drinks by volume; both are stored as grams. */
export type AmountUnit = 'g' | VolumeUnit;

const toHundredths = (grams: number) => Math.round(grams * 100) / 100;

export const amountToGrams = (amount: number, unit: AmountUnit, gramsPerMl = 1) =>
  unit === 'g' ? amount : toHundredths(toMl(amount, unit) * gramsPerMl);

export const gramsToAmount = (grams: number, unit: AmountUnit, gramsPerMl = 1) =>
  unit === 'g' ? toHundredths(grams) : fromMl(grams / gramsPerMl, unit);

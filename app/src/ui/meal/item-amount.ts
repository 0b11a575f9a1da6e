import { gramsSchema, MAX_GRAMS, type MealItem, MIN_GRAMS } from '@tracker/core/meals/meal-item';
import type { VolumeUnit } from '@tracker/core/settings/settings';
import { fromMl, toMl } from '@tracker/core/water/volume';

/** Foods are typed in grams and drinks by volume; both are stored as grams. */
export function amountScale({ gramsPerMl }: MealItem, volumeUnit: VolumeUnit) {
  if (!gramsPerMl) {
    const same = (grams: number) => grams;
    return { unit: 'g' as const, toAmount: same, toGrams: same, min: MIN_GRAMS, max: MAX_GRAMS };
  }
  return {
    unit: volumeUnit,
    toAmount: (grams: number) => fromMl(grams / gramsPerMl, volumeUnit),
    toGrams: (amount: number) => Math.round(toMl(amount, volumeUnit) * gramsPerMl * 100) / 100,
    min: Math.ceil(fromMl(2 * MIN_GRAMS, volumeUnit)),
    max: Math.floor(fromMl(Math.floor(MAX_GRAMS / gramsPerMl), volumeUnit)),
  };
}

export const hasValidAmount = ({ grams }: MealItem) => gramsSchema.optional().safeParse(grams).success;

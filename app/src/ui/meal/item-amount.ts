import { amountToGrams, gramsToAmount } from '@tracker/core/meals/amount';
import { gramsSchema, MAX_GRAMS, type MealItem, MIN_GRAMS } from '@tracker/core/meals/meal-item';
import type { VolumeUnit } from '@tracker/core/settings/settings';
import { fromMl } from '@tracker/core/water/volume';

/** How an item's amount is typed: its unit, its range and the way to and from grams. */
export function amountScale({ gramsPerMl }: MealItem, volumeUnit: VolumeUnit) {
  if (!gramsPerMl) {
    const same = (grams: number) => grams;
    return { unit: 'g' as const, toAmount: same, toGrams: same, min: MIN_GRAMS, max: MAX_GRAMS };
  }
  return {
    unit: volumeUnit,
    toAmount: (grams: number) => gramsToAmount(grams, volumeUnit, gramsPerMl),
    toGrams: (amount: number) => amountToGrams(amount, volumeUnit, gramsPerMl),
    min: Math.ceil(fromMl(2 * MIN_GRAMS, volumeUnit)),
    max: Math.floor(fromMl(Math.floor(MAX_GRAMS / gramsPerMl), volumeUnit)),
  };
}

export const hasValidAmount = ({ grams }: MealItem) => gramsSchema.optional().safeParse(grams).success;

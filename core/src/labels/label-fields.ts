import type { CustomFoodFields } from '../logging/custom-food.ts';
import { NUTRIENT_KEYS, type NutrientKey, type Nutrients, scaleNutrients } from '../nutrition/nutrients.ts';
import type { RecognizedItem } from '../recognition/contract.ts';

/** A product's values in the form that the user checks, and the ones that need it. */
export interface ProductDraft {
  fields: CustomFoodFields;
  doubtful: (NutrientKey | 'serving')[];
}

/** Oil, cream and ice cream are sold by volume too. */
const MAX_DRINK_KCAL = 130;

export const isDrink = (isByVolume: boolean, per100: Nutrients) =>
  isByVolume && (per100.kcal ?? 0) <= MAX_DRINK_KCAL;

/** To the digits that labels print. */
export function asPrinted(values: Nutrients): Nutrients {
  const printed: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const [value, scale] = [values[key], key.endsWith('G') ? 100 : 1];
    if (value !== undefined) printed[key] = Math.round(value * scale) / scale;
  }
  return printed;
}

/** The values as the label prints them, so that they can be compared with it. A doubtful serving is left to fill in. */
export function draftOfLabel({
  grams,
  volumeMl,
  per100g = {},
  printedPer,
  doubtful = [],
}: RecognizedItem): ProductDraft {
  const isPerServing = printedPer === 'serving';
  const hasServing = !doubtful.includes('grams') && (isPerServing || grams !== 100);
  return {
    fields: {
      ...asPrinted(scaleNutrients(per100g, isPerServing ? grams / 100 : 1)),
      name: '',
      basis: isPerServing ? 'serving' : 'per100',
      serving: hasServing ? grams : undefined,
      drink: isDrink(volumeMl !== undefined, per100g),
    },
    doubtful: doubtful.map((field) => (field === 'grams' ? 'serving' : field)),
  };
}

export const BLANK_DRAFT: ProductDraft = {
  fields: { name: '', basis: 'per100', drink: false },
  doubtful: [],
};

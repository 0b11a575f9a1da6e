import { z } from 'zod';

const amount = z.number().nonnegative().optional();

/** An absent nutrient is unknown, which is not the same as zero. */
export const nutrientsSchema = z.object({
  kcal: amount,
  proteinG: amount,
  fatG: amount,
  carbsG: amount,
  fiberG: amount,
  sugarG: amount,
  sodiumMg: amount,
  saturatedFatG: amount,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;

export const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

/** Pure fat has 902 kcal per 100 g, so anything above is a slip such as kJ taken for kcal. */
export const MAX_KCAL_PER_100G = 905;
const gramsIn100 = z.number().min(0).max(100).optional();

export const per100gSchema = nutrientsSchema.extend({
  kcal: z.number().min(0).max(MAX_KCAL_PER_100G).optional(),
  proteinG: gramsIn100,
  fatG: gramsIn100,
  carbsG: gramsIn100,
});

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaled: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const value = nutrients[key];
    if (value !== undefined) scaled[key] = value * factor;
  }
  return scaled;
}

/** A nutrient stays unknown only when no part knows it. */
export function sumNutrients(parts: readonly Nutrients[]): Nutrients {
  const sum: Nutrients = {};
  for (const part of parts) {
    for (const key of NUTRIENT_KEYS) {
      const value = part[key];
      if (value !== undefined) sum[key] = (sum[key] ?? 0) + value;
    }
  }
  return sum;
}

/** Whole kcal and milligrams; tenths of a gram. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  const rounded: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const value = nutrients[key];
    if (value !== undefined)
      rounded[key] = key.endsWith('G') ? Math.round(value * 10) / 10 : Math.round(value);
  }
  return rounded;
}

/** Energy by the 4/9/4 rule. */
export const kcalFromMacros = ({ proteinG = 0, fatG = 0, carbsG = 0 }: Nutrients) =>
  4 * proteinG + 9 * fatG + 4 * carbsG;

import { z } from 'zod';
import type { Food } from '../foods/food.ts';
import { gramsSchema, nameSchema } from '../meals/meal-item.ts';
import {
  kcalFromMacros,
  MAX_KCAL_PER_100G,
  type Nutrients,
  nutrientsSchema,
  scaleNutrients,
} from '../nutrition/nutrients.ts';
import { KJ_PER_KCAL } from './quick-add.ts';

/** The label of the one portion that an own food has; the app shows it in the user's language. */
export const SERVING = 'serving';

/** Labels round each figure, so pure sugar or oil can add up to a little more than it weighs. */
const LABEL_ROUNDING = 1.04;

const fieldsSchema = nutrientsSchema.extend({
  name: nameSchema,
  /** For a drink, amounts are millilitres. */
  drink: z.boolean(),
  basis: z.enum(['per100', 'serving']),
  serving: gramsSchema.optional(),
});
export type CustomFoodFields = z.infer<typeof fieldsSchema>;

export type CustomFoodProblem = 'no-serving' | 'no-energy' | 'too-much-energy' | 'heavier-than-food';

const basisOf = ({ basis, serving }: CustomFoodFields) => (basis === 'per100' ? 100 : serving);

/** Energy left empty or at zero is worked out from the macros. */
function energyOf(fields: Nutrients) {
  const hasMacros = [fields.proteinG, fields.fatG, fields.carbsG].some((grams) => grams !== undefined);
  return fields.kcal || (hasMacros ? kcalFromMacros(fields) : fields.kcal);
}

export const customFoodSchema = fieldsSchema.superRefine((fields, context) => {
  const refuse = (field: keyof CustomFoodFields, message: CustomFoodProblem) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const basis = basisOf(fields);
  const kcal = energyOf(fields);
  if (kcal === undefined) refuse('kcal', 'no-energy');
  if (!basis) return refuse('serving', 'no-serving');

  const most = basis * LABEL_ROUNDING;
  if ((fields.kcal ?? 0) > (MAX_KCAL_PER_100G * most) / 100) refuse('kcal', 'too-much-energy');
  const { proteinG = 0, fatG = 0, carbsG = 0, sodiumMg = 0 } = fields;
  if (proteinG + fatG + carbsG > most) refuse('carbsG', 'heavier-than-food');
  if (sodiumMg / 1000 > most) refuse('sodiumMg', 'heavier-than-food');
  for (const key of ['fiberG', 'sugarG', 'saturatedFatG'] as const) {
    if ((fields[key] ?? 0) > most) refuse(key, 'heavier-than-food');
  }
});

export interface EnergyDoubt {
  cause: 'kilojoules' | 'macros';
  /** The energy that was probably meant. */
  kcal: number;
}

const agree = (kcal: number, other: number) => Math.abs(kcal - other) <= Math.max(15, 0.25 * other);

/** The 4/9/4 check. It only asks, since alcohol and sweeteners break the rule honestly. */
export function doubtEnergy(fields: CustomFoodFields): EnergyDoubt | undefined {
  const { kcal, proteinG, fatG, carbsG } = fields;
  if (!kcal) return undefined;
  const asKilojoules = { cause: 'kilojoules', kcal: Math.round(kcal / KJ_PER_KCAL) } as const;
  const ceiling = (MAX_KCAL_PER_100G * LABEL_ROUNDING * (basisOf(fields) ?? Infinity)) / 100;
  if (kcal > ceiling) return asKilojoules.kcal <= ceiling ? asKilojoules : undefined;

  const expected = kcalFromMacros(fields);
  const allMacros = [proteinG, fatG, carbsG].every((grams) => grams !== undefined);
  if (Number.isNaN(expected) || agree(kcal, expected) || (kcal > expected && !allMacros)) return undefined;
  return expected > 0 && agree(asKilojoules.kcal, expected)
    ? asKilojoules
    : { cause: 'macros', kcal: Math.round(expected) };
}

/** Takes off what rounding put above the limits of 100 g. */
export function withinPer100g(nutrients: Nutrients): Nutrients {
  const limits = { kcal: MAX_KCAL_PER_100G, proteinG: 100, fatG: 100, carbsG: 100 };
  const fitted = { ...nutrients };
  for (const key of ['kcal', 'proteinG', 'fatG', 'carbsG'] as const) {
    if ((fitted[key] ?? 0) > limits[key]) fitted[key] = limits[key];
  }
  return fitted;
}

/** A drink of unknown density is counted as water is, which keeps both its energy and its volume exact. */
export function customFood(fields: CustomFoodFields, foodRef: string, before?: Food): Food {
  const gramsPerMl = fields.drink ? (before?.gramsPerMl ?? 1) : undefined;
  const toGrams = (amount: number) => amount * (gramsPerMl ?? 1);
  const per100g = scaleNutrients(
    { ...fields, kcal: energyOf(fields) },
    100 / toGrams(basisOf(fields) ?? 100),
  );
  const [usual, ...others] = before?.portions ?? [];
  const serving = fields.serving ? [{ label: usual?.label ?? SERVING, grams: toGrams(fields.serving) }] : [];
  return {
    foodRef,
    name: fields.name,
    per100g: withinPer100g(per100g),
    portions: [...serving, ...others],
    gramsPerMl,
  };
}

export function customFoodFields({ name, per100g, portions, gramsPerMl }: Food): CustomFoodFields {
  const density = gramsPerMl ?? 1;
  const serving = portions[0] && portions[0].grams / density;
  return { ...scaleNutrients(per100g, density), name, drink: !!gramsPerMl, basis: 'per100', serving };
}

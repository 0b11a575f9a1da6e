import type { PortionUnit } from '../catalogue-food.ts';
import type { Food } from '../food.ts';
import type { Amount } from './amount.ts';
import { tokenize } from './tokens.ts';
import { UNITS, type Unit } from './units.ts';

const UNKNOWN_PORTION_GRAMS = 100;
const SIZE_FACTOR = { small: 0.75, medium: 1, large: 1.25 };
const ML_IN: Partial<Record<PortionUnit, number>> = { tsp: 5, tbsp: 15, cup: 240, glass: 250 };
const DRINK_ML_IN: Partial<Record<PortionUnit, number>> = { bowl: 300, can: 330, bottle: 500, shot: 40 };
const GRAMS_IN: Partial<Record<PortionUnit, number>> = { handful: 30, scoop: 60 };
/** Cooked grains and chopped vegetables, for a solid whose cup USDA did not weigh. */
const USUAL_GRAMS_PER_ML = 0.75;
/** "3 bacon" counts slices, while "2 pizzas" does not. */
const MAX_COUNTED_SLICE_GRAMS = 30;
/** "200 rice" leaves out its unit, while "30 almonds" counts. */
const BARE_GRAMS = { min: 25, ifHeavierThan: 1500 };
const ML_PER_GRAM_OF_OUNCE = 29.57 / 28.35;

/** Reads a label in any of our languages, and USDA's "cup, chopped". */
function unitOfLabel(label: string) {
  const unit = UNITS.get(label) ?? UNITS.get(tokenize(label, 'en')[0]?.word ?? '');
  return unit && 'portion' in unit ? unit.portion : undefined;
}

const gramsIn = (food: Food, unit: PortionUnit) =>
  food.portions.find(({ label }) => unitOfLabel(label) === unit)?.grams;
const usualGrams = (food: Food) => food.portions[0]?.grams ?? UNKNOWN_PORTION_GRAMS;

function densityOf(food: Food) {
  if (food.gramsPerMl) return food.gramsPerMl;
  for (const unit of ['tbsp', 'cup', 'tsp'] as const) {
    const grams = gramsIn(food, unit);
    if (grams) return grams / (ML_IN[unit] ?? 1);
  }
  return undefined;
}

function gramsOfOne(food: Food) {
  const slice = gramsIn(food, 'slice') ?? Infinity;
  const medium = food.portions.find(({ label }) => label.startsWith('medium'))?.grams;
  return gramsIn(food, 'piece') ?? medium ?? (slice <= MAX_COUNTED_SLICE_GRAMS ? slice : usualGrams(food));
}

function gramsOfPortion(food: Food, unit: PortionUnit) {
  const own = gramsIn(food, unit);
  if (own) return own;
  if (unit === 'piece' || unit === 'slice') return gramsIn(food, 'slice') ?? gramsOfOne(food);
  if (food.gramsPerMl && (unit === 'cup' || unit === 'glass')) {
    const vessel = gramsIn(food, 'cup') ?? gramsIn(food, 'glass');
    if (vessel) return vessel;
  }
  const ml = ML_IN[unit] ?? (food.gramsPerMl ? DRINK_ML_IN[unit] : undefined);
  return ml ? ml * (densityOf(food) ?? USUAL_GRAMS_PER_ML) : (GRAMS_IN[unit] ?? usualGrams(food));
}

function gramsOfUnit(food: Food, unit: Unit | undefined) {
  if (!unit) return gramsOfOne(food);
  if ('portion' in unit) return gramsOfPortion(food, unit.portion);
  if ('ml' in unit) return unit.ml * (densityOf(food) ?? 1);
  // An ounce of a drink is a fluid ounce.
  return food.gramsPerMl && unit === UNITS.get('oz')
    ? unit.grams * ML_PER_GRAM_OF_OUNCE * food.gramsPerMl
    : unit.grams;
}

export const isExact = (unit: Unit | undefined) => unit !== undefined && !('portion' in unit);

/** What that amount of the food weighs. With no amount, its usual portion. */
export function weigh(food: Food, { measures, size = 'medium' }: Amount): number {
  const count = measures.reduce((product, measure) => product * measure.count, 1);
  const exact = measures.findIndex(({ unit }) => isExact(unit));
  const [before, stated] = [measures[exact - 1], measures[exact]];
  // "2 x 150 g" is twice 150 g, while "2 slices (60 g)" is 60 g in all.
  if (stated) return (before?.unit ? stated.count : count) * gramsOfUnit(food, stated.unit);
  const one =
    measures.length > 0 ? gramsOfUnit(food, measures.find(({ unit }) => unit)?.unit) : usualGrams(food);
  const isGrams =
    count >= BARE_GRAMS.min && count * one > BARE_GRAMS.ifHeavierThan && !measures.some(({ unit }) => unit);
  return isGrams ? count : count * one * SIZE_FACTOR[size];
}

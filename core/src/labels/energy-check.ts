import { kcalFromMacros, type Nutrients } from '../nutrition/nutrients.ts';

/** Labels that give whole grams have rounded by up to half of one. */
const rounding = (grams = 0) => (Number.isInteger(grams) ? 0.5 : 0.1);

/**
 * By how many kcal the energy lies outside what 4/9/4 allows for the macros; 0 if they agree. American labels count
 * fibre among the carbohydrate and give it little energy, while others list it apart at 2 kcal a gram.
 */
export function energyMismatch(values: Nutrients, polyolsG = 0): number {
  const { kcal = 0, fiberG = 0 } = values;
  const expected = kcalFromMacros(values);
  const rounded = 4 * rounding(values.proteinG) + 9 * rounding(values.fatG) + 4 * rounding(values.carbsG);
  const slack = 0.03 * expected + rounded * 0.75 + (kcal % 5 === 0 ? 4 : 1);
  const [low, high] = [expected - 4 * (fiberG + polyolsG) - slack, expected + 2 * fiberG + slack];
  return Math.max(0, low - kcal, kcal - high);
}

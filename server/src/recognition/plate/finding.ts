import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { MAX_GRAMS, MIN_GRAMS } from '@tracker/core/meals/meal-item';
import type { Candidate, RecognizedItem } from '@tracker/core/recognition/contract';
import { servingOf } from '../candidate.ts';
import { clamp, sum } from './odds.ts';

export interface Helping {
  food: CatalogueFood;
  grams: number;
}

/** One item of a plate, before rounding. */
export interface Finding extends Helping {
  confidence: number;
  /** The evidence behind `confidence`, which the fit calibrates. */
  signs: number[];
  alternatives: Helping[];
  /** How much this food would weigh in the same place. */
  gramsAs(food: CatalogueFood): number;
}

export const MAX_ALTERNATIVES = 5;

export const kcalOf = (helpings: Helping[]) =>
  sum(helpings.map(({ food, grams }) => ((food.per100g.kcal ?? 0) * grams) / 100));

export const scaled = (finding: Finding, factor: number): Finding => ({
  ...finding,
  grams: finding.grams * factor,
  alternatives: finding.alternatives.map(({ food, grams }) => ({ food, grams: grams * factor })),
  gramsAs: (food) => finding.gramsAs(food) * factor,
});

function toCandidate({ food, grams }: Helping): Candidate {
  const rounded = clamp(Math.round(grams), MIN_GRAMS, MAX_GRAMS);
  return {
    ...servingOf(food),
    grams: rounded,
    ...(food.gramsPerMl && { volumeMl: Math.max(1, Math.round(grams / food.gramsPerMl)) }),
  };
}

export const toItem = (finding: Finding): RecognizedItem => ({
  ...toCandidate(finding),
  confidence: Math.round(finding.confidence * 100) / 100,
  alternatives: finding.alternatives.map(toCandidate),
});

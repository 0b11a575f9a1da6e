import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { usualSidesOf } from './company.ts';
import { type Finding, scaled } from './finding.ts';
import { LOGIT_SCALE, sigmoid } from './odds.ts';
import { type Extent, gramsOf } from './portions.ts';
import { RICE_CONTRAST } from './prompts.ts';
import { contrastOf } from './text-bank.ts';
import { dot, type Vector } from './vectors.ts';

/** 95% of the weighed plates that hold no rice score below this. */
const RICE_FROM = -2;
const RICE_SHARE = 0.35;

/** Rice under a curry shows in the look of the whole dish even when no window sees it. */
export function createRiceCheck() {
  const rice = catalogueFood('rice')!;
  const direction = contrastOf(RICE_CONTRAST);
  const holdsRice = ({ food }: Finding) =>
    food.family === rice.family ||
    food.parts?.some(({ foodRef }) => catalogueFood(foodRef)?.family === rice.family);

  return (findings: Finding[], embedding: Vector, extent: Omit<Extent, 'share'>): Finding[] => {
    const evidence = LOGIT_SCALE * dot(direction, embedding) - RICE_FROM;
    const isUsual = findings.some(({ food }) => usualSidesOf(food).has(rice.family));
    if (evidence < 0 || !isUsual || findings.some(holdsRice)) return findings;
    const gramsAs = (food: CatalogueFood) => gramsOf(food, { ...extent, share: RICE_SHARE });
    const alternatives = ['brown-rice', 'noodles'].map((foodRef) => catalogueFood(foodRef)!);
    return [
      ...findings.map((finding) => scaled(finding, 1 - RICE_SHARE / 2)),
      {
        food: rice,
        grams: gramsAs(rice),
        // It was not seen, so it is never High.
        confidence: Math.min(0.75, sigmoid(evidence)),
        signs: [],
        alternatives: alternatives.map((food) => ({ food, grams: gramsAs(food) })),
        gramsAs,
      },
    ];
  };
}

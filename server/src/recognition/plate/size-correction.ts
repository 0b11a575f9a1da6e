import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { type Finding, kcalOf, scaled } from './finding.ts';
import { clamp, linear, LOGIT_SCALE } from './odds.ts';
import { isLiquid } from './portions.ts';
import { SIZE_CONTRASTS } from './prompts.ts';
import { contrastOf } from './text-bank.ts';
import { dot, type Vector } from './vectors.ts';

/** The weighed plates are small cafeteria plates, so their correction and the usual servings get one vote each. */
const TRUST = 0.5;

/** The offset keeps a plate of leaves from dominating a fit. */
export const logKcal = (kcal: number) => Math.log(kcal + 5);

/** How heaped, how rich and how varied the meal looks, and the energy estimated so far. */
export function createSizeSigns() {
  const contrasts = SIZE_CONTRASTS.map(contrastOf);
  return (findings: Finding[], embedding: Vector) => [
    ...contrasts.map((contrast) => LOGIT_SCALE * dot(contrast, embedding)),
    logKcal(kcalOf(findings)),
  ];
}

const isHeaped = (food: CatalogueFood) => !food.pieceGrams && !isLiquid(food);

/** `weights` were fitted to the log of true over estimated energy. Counted pieces and liquids stay as they are. */
export function withSizeCorrection(findings: Finding[], signs: number[], weights: number[]) {
  const factor = clamp(Math.exp(TRUST * linear(signs, weights)), 1 / 2, 2);
  return findings.map((finding) => (isHeaped(finding.food) ? scaled(finding, factor) : finding));
}

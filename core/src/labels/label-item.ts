import { MAX_GRAMS, MIN_GRAMS } from '../meals/meal-item.ts';
import { MAX_KCAL_PER_100G, NUTRIENT_KEYS, type Nutrients, scaleNutrients } from '../nutrition/nutrients.ts';
import type { RecognizedItem } from '../recognition/contract.ts';
import { MAIN_NUTRIENTS } from './main-nutrients.ts';
import type { LabelReading } from './parse-label.ts';

const CONFIDENCE = { checked: 0.95, doubtful: 0.65, unbalanced: 0.3 };
/** A spoon of oil, rounded as labels round it, comes to a little more than 100 g can hold. */
const ROUNDING_ALLOWANCE = 1.1;

const ceilingOf = (key: keyof Nutrients) =>
  key === 'kcal' ? MAX_KCAL_PER_100G : key === 'sodiumMg' ? 40_000 : 100;

/** The values for 100 g, given those printed for `grams`. What 100 g cannot hold is left out. */
export function per100gOf(values: Nutrients, grams: number): Nutrients {
  const scaled = scaleNutrients(values, 100 / grams);
  const per100g: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    const value = scaled[key];
    if (value !== undefined && value <= ceilingOf(key) * ROUNDING_ALLOWANCE)
      per100g[key] = Math.round(Math.min(value, ceilingOf(key)) * 1000) / 1000;
  }
  return per100g;
}

/** The least that a serving with these values can weigh. */
const dryWeightOf = ({ fatG = 0, carbsG = 0, proteinG = 0 }: Nutrients) => fatG + carbsG + proteinG;

/** One serving. A millilitre counts as a gram, which keeps every figure as the label prints it. */
export function labelItem(reading: LabelReading, name: string): RecognizedItem {
  const { values, printedPer, servingSize = 0 } = reading;
  const isPerServing = printedPer === 'serving';
  const needed = isPerServing ? dryWeightOf(values) : 0;
  const isSizeUsable = servingSize >= MIN_GRAMS && servingSize * ROUNDING_ALLOWANCE + 1 >= needed;
  const grams = Math.min(MAX_GRAMS, isSizeUsable ? servingSize : Math.max(100, Math.ceil(needed)));
  const per100g = per100gOf(values, isPerServing ? grams : 100);

  const isImpossible = dryWeightOf(per100g) > 100 * ROUNDING_ALLOWANCE;
  const lost = MAIN_NUTRIENTS.filter((key) => per100g[key] === undefined || isImpossible);
  const doubtful = [
    ...new Set([...reading.doubtful, ...lost, ...(isPerServing && !isSizeUsable ? ['grams' as const] : [])]),
  ];
  const trust =
    !reading.balanced || lost.length > 0 ? 'unbalanced' : doubtful.length > 0 ? 'doubtful' : 'checked';
  const volumeMl = reading.unit === 'ml' ? grams : undefined;
  return {
    name,
    grams,
    volumeMl,
    per100g,
    printedPer,
    doubtful,
    confidence: CONFIDENCE[trust],
    alternatives: [],
  };
}

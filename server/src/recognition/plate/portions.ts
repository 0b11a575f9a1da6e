import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { isDrink } from './company.ts';
import { clamp, LOGIT_SCALE, softmax, sum } from './odds.ts';
import { COUNT_PROMPTS, COUNTS, PIZZA_COUNT_PROMPTS } from './prompts.ts';
import { meanEmbedding } from './text-bank.ts';
import { dot, type Vector } from './vectors.ts';

/** What the photo shows of one food's amount. */
export interface Extent {
  /** Its part of all the food in view. */
  share: number;
  /** The part of the dishware that food covers. */
  fill: number;
  /** Logits for each of COUNTS pieces, then for more than can be counted. */
  pieces: Vector;
  pizzaSlices: Vector;
}

export interface Guess {
  food: CatalogueFood;
  chance: number;
}

const FULL_PLATE_GRAMS = 500;
/** Even a light side takes about a third of a plate. */
const SMALLEST_USUAL_SHARE = 0.3;
/** Below 1, since a food that takes more of the plate than usual is often on a smaller plate. */
const SHARE_POWER = 0.6;
/** A served plate shows a rim: 21 cm of food on 27 cm of plate. */
const USUAL_FILL = 0.6;
/** A wider heap is also higher: volume goes with area to the power of 1.5. */
const FILL_POWER = 1.5;
/** A close-up hides the rim without holding more food. */
const FILL_RANGE = [0.2, 1.1] as const;
/** In natural logs: how far a count may lead away from what the area suggests. */
const COUNT_DOUBT = 0.9;
/** A salad that might be something richer must not grow to a kilogram. */
const MOST_HEDGE = 3;
/** The model is surer than it is right: on the weighed plates its log odds are worth this much. */
const CHANCE_POWER = 0.6;

export function createCounter() {
  const [pieces, slices] = [COUNT_PROMPTS, PIZZA_COUNT_PROMPTS].map((groups) => groups.map(meanEmbedding));
  return (embedding: Vector) => {
    const logitsOf = (vectors: Vector[]) =>
      Float32Array.from(vectors, (vector) => LOGIT_SCALE * dot(vector, embedding));
    return { pieces: logitsOf(pieces!), pizzaSlices: logitsOf(slices!) };
  };
}

const fullness = (fill: number) => clamp(fill / USUAL_FILL, ...FILL_RANGE) ** FILL_POWER;

function gramsByArea({ servingGrams }: CatalogueFood, { share, fill }: Extent) {
  const usualShare = clamp(servingGrams / FULL_PLATE_GRAMS, SMALLEST_USUAL_SHARE, 1);
  return servingGrams * (share / usualShare) ** SHARE_POWER * fullness(fill);
}

function gramsByCount(food: CatalogueFood, pieceGrams: number, extent: Extent) {
  const byArea = Math.log(gramsByArea(food, { ...extent, fill: Math.min(extent.fill, USUAL_FILL) }));
  const options = [...COUNTS.map((count) => Math.log(count * pieceGrams)), byArea];
  const logits = food.category === 'pizza' ? extent.pizzaSlices : extent.pieces;
  const chances = softmax(logits.map((logit, i) => logit - ((options[i]! - byArea) / COUNT_DOUBT) ** 2 / 2));
  const byCount = sum(options.map((option, i) => chances[i]! * option));
  // Slices are cut to any size, while whole pieces vary little.
  const areaWeight = food.portions.some(({ label, grams }) => label === 'slice' && grams === pieceGrams)
    ? 0.5
    : 0;
  return Math.exp(areaWeight * byArea + (1 - areaWeight) * byCount);
}

/** The surface of a liquid says nothing of its depth. */
export const isLiquid = (food: CatalogueFood) => isDrink(food) || food.category === 'soup';

/** The usual serving, scaled by how much of the food the photo shows. */
export function gramsOf(food: CatalogueFood, extent: Extent) {
  if (isLiquid(food)) return food.servingGrams;
  return food.pieceGrams ? gramsByCount(food, food.pieceGrams, extent) : gramsByArea(food, extent);
}

/** Keeps a guess such as water from pulling every estimate to nothing. */
const energyDensity = ({ per100g }: CatalogueFood) => Math.max(per100g.kcal ?? 0, 30);

/** When the name is in doubt, so is the energy: these grams bring the mean of what the likely foods would. */
export function hedgedGrams(food: CatalogueFood, guesses: Guess[], extent: Extent) {
  if (isDrink(food)) return gramsOf(food, extent);
  const votes = guesses.map(({ chance }) => chance ** CHANCE_POWER);
  const logs = guesses.map((guess, i) => {
    const richer = clamp(energyDensity(guess.food) / energyDensity(food), 1 / MOST_HEDGE, MOST_HEDGE);
    return votes[i]! * Math.log(gramsOf(guess.food, extent) * richer);
  });
  return Math.exp(sum(logs) / sum(votes));
}

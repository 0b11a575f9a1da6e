import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { Multiply } from '../../models/siglip/multiplier.ts';
import { type Finding, type Helping, kcalOf, MAX_ALTERNATIVES } from './finding.ts';
import { ingredientAmounts, type IngredientModel } from './ingredient-amounts.ts';
import { chanceFrom, clamp, logOdds, sum } from './odds.ts';
import { keyOf, likenesses, type PlateKey, predict, type Regression } from './plate-memory.ts';
import type { Scene } from './scene.ts';

/** What was learnt from weighed plates. Energy and weight are fitted as cube roots, and oil as a square root. */
export interface WeighedPlates {
  foodRefs: string[];
  ingredients: IngredientModel;
  plates: PlateKey[];
  kcal: Regression;
  grams: Regression;
  oil: Regression;
  /** For each ingredient, whether a plate holds it. */
  presence: Regression[];
}

export interface Ingredient {
  food: CatalogueFood;
  share: number;
  signs: number[];
}

export interface Weighing {
  /** One for each family, the largest first. */
  ingredients: Ingredient[];
  kcal: number;
  grams: number;
  oilGrams: number;
}

const SMALLEST_SHARE = 0.03;
const MAX_ITEMS = 6;
/** An ingredient is listed when its confidence and its shares of weight and energy add up to this. */
const WORTH_LISTING = 0.65;
/** How far grams may move from the estimated weight so that the items add up to the estimated energy. */
const GRAMS_LEEWAY = 1.8;
/** Lighter foods move less: a missed energy estimate is seldom the fault of the cauliflower. */
const RICH_KCAL = 100;
const OIL = { foodRef: 'olive-oil', fromGrams: 1.5, confidence: 0.75 };

/** A variant keeps its name only when it makes up most of its family. */
function byFamily(members: { food: CatalogueFood; share: number; presence: number }[]): Ingredient[] {
  return [...Map.groupBy(members, ({ food }) => food.family).values()].map((family) => {
    const share = sum(family.map((member) => member.share));
    const lead = family.reduce((a, b) => (b.share > a.share ? b : a));
    const named =
      (lead.share < 0.6 * share && family.find(({ food }) => food.foodRef === food.family)) || lead;
    return { food: named.food, share, signs: [logOdds(share), named.presence] };
  });
}

export async function weigh(scene: Scene, model: WeighedPlates, multiply: Multiply): Promise<Weighing> {
  const summed = await ingredientAmounts(scene, model.ingredients, multiply);
  const grams = sum(summed.grams);
  const row = likenesses(keyOf(scene), model.plates);
  const members = model.foodRefs.map((foodRef, i) => ({
    food: catalogueFood(foodRef)!,
    share: summed.grams[i]! / grams,
    presence: predict(model.presence[i]!, row),
  }));
  // Adding up windows and recalling like plates go wrong in different ways, so their mean beats either.
  const withRecalled = (amount: number, regression: Regression) =>
    Math.sqrt(amount * Math.max(1, predict(regression, row)) ** 3);
  return {
    ingredients: byFamily(members).sort((a, b) => b.share - a.share),
    kcal: withRecalled(summed.kcal, model.kcal),
    grams: withRecalled(grams, model.grams),
    oilGrams: Math.max(0, predict(model.oil, row)) ** 2,
  };
}

export const plausible = ({ ingredients }: Weighing) =>
  ingredients.filter(({ share }, rank) => rank === 0 || share >= SMALLEST_SHARE);

/** Shifts weight between rich and light foods, within the leeway, until they bring `kcal`. */
function withEnergy<T extends Helping>(helpings: T[], kcal: number): T[] {
  const shifted = (factor: number) =>
    helpings.map((helping) => ({
      ...helping,
      grams: helping.grams * factor ** Math.min(1, (helping.food.per100g.kcal ?? 0) / RICH_KCAL),
    }));
  let factor = 1;
  for (let step = 0; step < 4; step++)
    factor = clamp((factor * kcal) / Math.max(1, kcalOf(shifted(factor))), 1 / GRAMS_LEEWAY, GRAMS_LEEWAY);
  return shifted(factor);
}

function oilOf({ oilGrams: grams }: Weighing): Finding[] {
  if (grams < OIL.fromGrams) return [];
  const food = catalogueFood(OIL.foodRef)!;
  return [{ food, grams, confidence: OIL.confidence, signs: [], alternatives: [], gramsAs: () => grams }];
}

export function findingsOf(weighing: Weighing, calibration: number[]): Finding[] {
  const energyOf = ({ food, share }: Ingredient) => kcalOf([{ food, grams: share }]);
  const energy = sum(weighing.ingredients.map(energyOf));
  const listed = plausible(weighing)
    .map((ingredient) => ({ ...ingredient, confidence: chanceFrom(ingredient.signs, calibration) }))
    .filter(
      (item, rank) => rank === 0 || item.confidence + item.share + energyOf(item) / energy >= WORTH_LISTING,
    )
    .slice(0, MAX_ITEMS);
  const unlisted = weighing.ingredients.filter(({ food }) => listed.every((item) => item.food !== food));
  const gramsPerShare = weighing.grams / sum(listed.map(({ share }) => share));
  const oil = oilOf(weighing);
  const helpings = listed.map((item) => ({ ...item, grams: item.share * gramsPerShare }));
  const findings = withEnergy(helpings, weighing.kcal - kcalOf(oil)).map(
    ({ food, grams, confidence, signs }): Finding => ({
      food,
      grams,
      confidence,
      signs,
      alternatives: unlisted.slice(0, MAX_ALTERNATIVES).map((other) => ({ food: other.food, grams })),
      gramsAs: () => grams,
    }),
  );
  return [...findings, ...oil];
}

import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { VisionTower } from '../../models/siglip/vision-tower.ts';
import { isComposed, oddsBeside } from './company.ts';
import { type Claim, CONTEXT, dividePlate } from './divide-plate.ts';
import { type Finding, MAX_ALTERNATIVES } from './finding.ts';
import type { FoodIndex } from './food-index.ts';
import { createRiceCheck } from './hidden-rice.ts';
import { chanceFrom, logOdds, softmax, sum } from './odds.ts';
import { createCounter, type Extent, gramsOf, type Guess, hedgedGrams } from './portions.ts';
import { embedRegions, type Scene } from './scene.ts';
import { addVectors, type Vector } from './vectors.ts';

const GUESSES = 20;
const PER_FAMILY = 2;
const FOOD_ALONE = 0.3;
const SMALLEST_SHARE = 0.08;

function likeliest(index: FoodIndex, logits: Vector): Guess[] {
  const chances = softmax(addVectors([logits, index.priors]));
  const floor = chances.toSorted().at(-GUESSES)!;
  return index.foods
    .flatMap((food, place) => (chances[place]! >= floor ? [{ food, chance: chances[place]! }] : []))
    .sort((a, b) => b.chance - a.chance);
}

/** Five chips of five kinds of pizza would hide the one other dish that it might be. */
function varied(foods: CatalogueFood[]) {
  const rankInFamily = (food: CatalogueFood, i: number) =>
    foods.slice(0, i).filter(({ family }) => family === food.family).length;
  return foods.filter((food, i) => rankInFamily(food, i) < PER_FAMILY).slice(0, MAX_ALTERNATIVES);
}

function findingFrom(guesses: Guess[], extent: Extent, calibration: number[]): Finding {
  const [food, ...others] = guesses.map((guess) => guess.food) as [CatalogueFood, ...CatalogueFood[]];
  const signs = [
    logOdds(sum(guesses.map((guess) => (guess.food.family === food.family ? guess.chance : 0)))),
  ];
  const gramsAs = (other: CatalogueFood) => gramsOf(other, extent);
  return {
    food,
    grams: hedgedGrams(food, guesses, extent),
    confidence: chanceFrom(signs, calibration),
    signs,
    alternatives: varied(others).map((other) => ({ food: other, grams: gramsAs(other) })),
    gramsAs,
  };
}

/** Reads any photo of food from the catalogue's sentences and usual servings. The main food comes first. */
export function createPlateReader(tower: VisionTower, index: FoodIndex) {
  const count = createCounter();
  const withHiddenRice = createRiceCheck();

  async function claimsOf(scene: Scene, whole: Vector) {
    const logits = await index.logitsOfEach(scene.windows.map(({ embedding }) => embedding));
    const shareOf = ({ windows }: Claim) => sum(scene.windows.map(({ share }, i) => share * windows[i]!));
    const claims = dividePlate(
      index,
      whole,
      scene.windows.map(({ share }, i) => ({ share, logits: logits[i]! })),
    );
    return claims
      .map((claim) => ({ ...claim, share: shareOf(claim) }))
      .filter(({ share }) => share >= SMALLEST_SHARE);
  }

  return async (scene: Scene, calibration: number[]): Promise<Finding[]> => {
    const overall = addVectors([scene.embedding, scene.foodEmbedding], [1 - FOOD_ALONE, FOOD_ALONE]);
    const whole = await index.logitsOf(overall);
    const claims = await claimsOf(scene, whole);
    const regions = claims.map(({ windows }) =>
      addVectors(
        scene.windows.map(({ patches }) => patches),
        windows,
      ),
    );
    const embeddings = claims.length > 1 ? await embedRegions(tower, scene, regions) : [overall];
    const upClose = await index.logitsOfEach(embeddings);

    const foods = claims.map(({ place }) => index.foods[place]!);
    const findings = claims.map(({ share }, rank) => {
      const embedding = embeddings[rank]!;
      // Up close, a composed dish looks like its ingredients, so the whole photo names it.
      const context = rank > 0 ? 0 : isComposed(foods[0]!) ? 1 : CONTEXT;
      const company = Float32Array.from(index.foods, oddsBeside(foods.toSpliced(rank, 1)));
      const logits = addVectors([upClose[rank]!, whole, company], [1 - context, context, 1]);
      const finding = findingFrom(
        likeliest(index, logits),
        { share, fill: scene.fill, ...count(embedding) },
        calibration,
      );
      foods[rank] = finding.food;
      return finding;
    });
    return withHiddenRice(findings, scene.embedding, { fill: scene.fill, ...count(overall) });
  };
}

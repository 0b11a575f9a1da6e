import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import type { WindowedScene } from '../../server/src/recognition/plate/ingredient-amounts.ts';
import { sum } from '../../server/src/recognition/plate/odds.ts';
import {
  keyOf,
  likenesses,
  type PlateKey,
  type Regression,
} from '../../server/src/recognition/plate/plate-memory.ts';
import type { WeighedPlates } from '../../server/src/recognition/plate/read-weighed-plate.ts';
import type { Scene } from '../../server/src/recognition/plate/scene.ts';
import { packDirection, unpackDirection, type Vector } from '../../server/src/recognition/plate/vectors.ts';
import { fitIngredients } from './fit-ingredients.ts';
import { INGREDIENT_NAMES } from './ingredient-names.ts';
import { holds, type PlateLabel } from './plate-labels.ts';
import { meanOf, quantile, solveRidge } from './solvers.ts';

interface SeenPlate {
  label: PlateLabel;
  scene: Scene;
  mirrored: WindowedScene[];
}

export interface Plate extends SeenPlate {
  key: PlateKey;
  /** Its place among all the plates, and its likeness to each of them. */
  place: number;
  likenessRow: Vector;
}

const FOOD_REFS = Object.keys(INGREDIENT_NAMES);
const PENALTY = { amounts: 0.02, presence: 0.1 };

/** Keys are rounded as they will ship, since the regression's weights amplify any difference. */
export function platesOf(seen: SeenPlate[]): Plate[] {
  const shipped = (vector: Vector) => unpackDirection(packDirection(vector));
  const keys = seen
    .map(({ scene }) => keyOf(scene))
    .map((key) => ({
      ...key,
      photo: shipped(key.photo),
      food: shipped(key.food),
      backdrop: shipped(key.backdrop),
    }));
  return keys.map((key, place) => ({
    ...seen[place]!,
    key,
    place,
    likenessRow: likenesses(key, keys),
  }));
}

function regress(gram: number[][], targets: number[][], penaltyAt: (row: number) => number): Regression[] {
  const means = targets.map(meanOf);
  const centred = targets.map((values, i) => values.map((value) => value - means[i]!));
  return solveRidge(gram, penaltyAt, centred).map((weights, i) => ({ mean: means[i]!, weights }));
}

/** Some photos crop or hide much of what was weighed, so a plate that fits badly counts for less (Huber). */
function regressRobustly(gram: number[][], target: number[]) {
  let penalties = target.map(() => PENALTY.amounts);
  for (let round = 0; ; round++) {
    const [fit] = regress(gram, [target], (row) => penalties[row]!);
    if (round === 2) return fit!;
    const misses = penalties.map((penalty, row) => Math.abs(penalty * fit!.weights[row]!));
    const usual = 1.5 * quantile(misses, 0.5);
    penalties = misses.map((miss) => PENALTY.amounts * Math.max(1, miss / usual));
  }
}

const gramsWhere = ({ ingredients }: PlateLabel, isWanted: (name: string) => boolean) =>
  sum(ingredients.map(({ name, grams }) => (isWanted(name) ? grams : 0)));

function examplesOf(plates: Plate[]) {
  return plates.flatMap(({ scene, mirrored, label }) => {
    const grams = Float32Array.from(Object.values(INGREDIENT_NAMES), (names) =>
      gramsWhere(label, (name) => names.includes(name)),
    );
    const total = sum(grams);
    const shares = total > label.grams / 2 ? grams.map((value) => value / total) : undefined;
    return [scene, ...mirrored].map((view) => ({
      scene: view,
      grams: label.grams,
      kcal: label.kcal,
      shares,
    }));
  });
}

export async function fitWeighedPlates(plates: Plate[], multiply: Multiply): Promise<WeighedPlates> {
  const gram = plates.map(({ likenessRow }) => plates.map(({ place }) => likenessRow[place]!));
  const labels = plates.map(({ label }) => label);
  const oilGrams = labels.map((label) => Math.sqrt(gramsWhere(label, (name) => name.endsWith(' oil'))));
  const isPresent = FOOD_REFS.map((foodRef) =>
    labels.map((label) => Number(holds(label, catalogueFood(foodRef)!.name))),
  );
  const [oil, ...presence] = regress(gram, [oilGrams, ...isPresent], () => PENALTY.presence);
  return {
    foodRefs: FOOD_REFS,
    ingredients: await fitIngredients(FOOD_REFS, examplesOf(plates), multiply),
    plates: plates.map(({ key }) => key),
    kcal: regressRobustly(
      gram,
      labels.map(({ kcal }) => Math.cbrt(kcal)),
    ),
    grams: regressRobustly(
      gram,
      labels.map(({ grams }) => Math.cbrt(grams)),
    ),
    oil: oil!,
    presence,
  };
}

import type { Multiply } from '../../server/src/models/siglip/multiplier.ts';
import type { VisionTower } from '../../server/src/models/siglip/vision-tower.ts';
import { kcalOf } from '../../server/src/recognition/plate/finding.ts';
import type { FoodIndex } from '../../server/src/recognition/plate/food-index.ts';
import { createNoFoodCheck } from '../../server/src/recognition/plate/no-food.ts';
import { chanceFrom } from '../../server/src/recognition/plate/odds.ts';
import { settingLikeness } from '../../server/src/recognition/plate/plate-memory.ts';
import { createPlateReader } from '../../server/src/recognition/plate/read-any-plate.ts';
import { createSceneReader } from '../../server/src/recognition/plate/read-scene.ts';
import { plausible, weigh } from '../../server/src/recognition/plate/read-weighed-plate.ts';
import type { SurfaceProbe } from '../../server/src/recognition/plate/scene.ts';
import {
  createSizeSigns,
  logKcal,
  withSizeCorrection,
} from '../../server/src/recognition/plate/size-correction.ts';
import { fitWeighedPlates, type Plate } from './fit-weighed-plates.ts';
import { holds, type PlateLabel } from './plate-labels.ts';
import type { Answer } from './plate-scores.ts';
import { fitLinear, fitLogistic, quantile } from './solvers.ts';

interface Tools {
  tower: VisionTower;
  index: FoodIndex;
  multiply: Multiply;
}

const UNCALIBRATED = [0, 1];

/** Reads each plate with a model that has seen no plate of its fold. */
async function holdOut(plates: Plate[], { tower, index, multiply }: Tools) {
  const readAny = createPlateReader(tower, index);
  const sizeSigns = createSizeSigns();
  const trials = [];
  for (const [fold, tested] of Map.groupBy(plates, ({ label }) => label.fold)) {
    const weighed = await fitWeighedPlates(
      plates.filter(({ label }) => label.fold !== fold),
      multiply,
    );
    for (const { label, scene, key } of tested) {
      const general = await readAny(scene, UNCALIBRATED);
      trials.push({
        label,
        scene,
        weighed,
        setting: settingLikeness(key, weighed.plates),
        general,
        size: {
          signs: sizeSigns(general, scene.embedding),
          target: logKcal(label.kcal) - logKcal(kcalOf(general)),
        },
        ingredients: plausible(await weigh(scene, weighed, multiply)),
      });
    }
  }
  return trials;
}

const judged = (label: PlateLabel, items: { food: { name: string }; signs: number[] }[]) =>
  items
    .filter(({ signs }) => signs.length)
    .map(({ food, signs }) => ({ signs, isRight: holds(label, food.name) }));

function settingsFrom(trials: Awaited<ReturnType<typeof holdOut>>) {
  const likenesses = trials.map(({ setting }) => setting);
  return {
    familiar: [quantile(likenesses, 0.005), quantile(likenesses, 0.025)] as [number, number],
    size: fitLinear(trials.map(({ size }) => size)),
    calibration: {
      any: fitLogistic(trials.flatMap(({ label, general }) => judged(label, general))),
      weighed: fitLogistic(trials.flatMap(({ label, ingredients }) => judged(label, ingredients))),
    },
  };
}

/** Gives the settings that need held-out answers, and each plate's answer under settings from the other folds. */
export async function crossValidate(plates: Plate[], surfaces: SurfaceProbe, tools: Tools) {
  const trials = await holdOut(plates, tools);
  const readScene = createSceneReader(tools.tower, tools.index, tools.multiply);
  const showsNoFood = createNoFoodCheck(tools.index);
  const answers: Answer[] = [];
  const generalAnswers: Answer[] = [];
  for (const [fold, tested] of Map.groupBy(trials, ({ label }) => label.fold)) {
    const settings = settingsFrom(trials.filter(({ label }) => label.fold !== fold));
    for (const { label, scene, weighed, general, size } of tested) {
      const findings = (await showsNoFood(scene))
        ? []
        : await readScene(scene, { surfaces, weighed, ...settings });
      answers.push({ label, findings });
      const calibrated = general.map((finding) =>
        finding.signs.length
          ? { ...finding, confidence: chanceFrom(finding.signs, settings.calibration.any) }
          : finding,
      );
      generalAnswers.push({ label, findings: withSizeCorrection(calibrated, size.signs, settings.size) });
    }
  }
  return { settings: settingsFrom(trials), answers, generalAnswers };
}

import type { Multiply } from '../../models/siglip/multiplier.ts';
import type { VisionTower } from '../../models/siglip/vision-tower.ts';
import { familiesOf } from './company.ts';
import { type Finding, kcalOf, scaled } from './finding.ts';
import type { Fitted } from './fitted.ts';
import type { FoodIndex } from './food-index.ts';
import { clamp, maxOf } from './odds.ts';
import { keyOf, settingLikeness } from './plate-memory.ts';
import { createPlateReader } from './read-any-plate.ts';
import { findingsOf, weigh } from './read-weighed-plate.ts';
import type { Scene } from './scene.ts';
import { createSizeSigns, withSizeCorrection } from './size-correction.ts';
import { addVectors } from './vectors.ts';

/** Logits. On a weighed plate, a food that was never fitted hardly ever leads the fitted ones by this much. */
const STRANGER_LEAD = 4;

/** How far the best food that the weighed plates never showed leads the best one that they did. */
async function strangerLead(index: FoodIndex, { embedding }: Scene, known: string[]) {
  const families = familiesOf(known);
  const logits = addVectors([await index.logitsOf(embedding), index.priors]);
  const bestOf = (isKnown: boolean) =>
    maxOf(logits.filter((_, place) => families.has(index.foods[place]!.family) === isKnown));
  return bestOf(false) - bestOf(true);
}

/** Gives a photo to the general reader, to the one fitted on weighed plates, or in part to both. */
export function createSceneReader(tower: VisionTower, index: FoodIndex, multiply: Multiply) {
  const readAny = createPlateReader(tower, index);
  const sizeSigns = createSizeSigns();

  async function readGenerally(scene: Scene, { calibration, size }: Fitted) {
    const findings = await readAny(scene, calibration.any);
    return withSizeCorrection(findings, sizeSigns(findings, scene.embedding), size);
  }

  return async (scene: Scene, fitted: Fitted): Promise<Finding[]> => {
    const { weighed, familiar, calibration } = fitted;
    const likeness = settingLikeness(keyOf(scene), weighed.plates);
    const familiarity = clamp((likeness - familiar[0]) / (familiar[1] - familiar[0]), 0, 1);
    if (familiarity === 0) return readGenerally(scene, fitted);

    const learnt = findingsOf(await weigh(scene, weighed, multiply), calibration.weighed);
    const knowsTheFood =
      familiarity > 0.5 &&
      (await strangerLead(index, scene, weighed.foodRefs)) < STRANGER_LEAD * (2 * familiarity - 1) ** 2;
    if (knowsTheFood && familiarity === 1) return learnt;

    // One reader names the foods, and both have a say in the energy.
    const general = await readGenerally(scene, fitted);
    const [namer, other, say] = knowsTheFood
      ? [learnt, general, 1 - familiarity]
      : [general, learnt, familiarity];
    const factor = clamp(kcalOf(other) / Math.max(1, kcalOf(namer)), 1 / 4, 4) ** say;
    return namer.map((finding) => scaled(finding, factor));
  };
}

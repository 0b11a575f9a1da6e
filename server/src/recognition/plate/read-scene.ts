import type { Multiply } from '../../models/siglip/multiplier.ts';
import type { VisionTower } from '../../models/siglip/vision-tower.ts';
import { type Finding, kcalOf, scaled } from './finding.ts';
import type { Fitted } from './fitted.ts';
import type { FoodIndex } from './food-index.ts';
import { clamp } from './odds.ts';
import { keyOf, settingLikeness } from './plate-memory.ts';
import { createPlateReader } from './read-any-plate.ts';
import { findingsOf, weigh } from './read-weighed-plate.ts';
import type { Scene } from './scene.ts';
import { createSizeSigns, withSizeCorrection } from './size-correction.ts';

/** Gives a photo to the general reader, to the one fitted on weighed plates, or in part to both. */
export function createSceneReader(tower: VisionTower, index: FoodIndex, multiply: Multiply) {
  const readAny = createPlateReader(tower, index);
  const sizeSigns = createSizeSigns();

  return async (
    scene: Scene,
    { weighed, familiar: [from, to], size, calibration }: Fitted,
  ): Promise<Finding[]> => {
    const familiarity = clamp((settingLikeness(keyOf(scene), weighed.plates) - from) / (to - from), 0, 1);
    const seen = familiarity < 1 ? await readAny(scene, calibration.any) : [];
    const general = withSizeCorrection(seen, sizeSigns(seen, scene.embedding), size);
    if (familiarity === 0) return general;
    const fitted = findingsOf(await weigh(scene, weighed, multiply), calibration.weighed);
    if (familiarity === 1) return fitted;

    // The general reader knows twenty times as many foods, so it keeps the naming when it is sure.
    const isSure = general.every(({ confidence }) => confidence >= 0.8);
    const [lead, other, weight] =
      familiarity < 0.5 || isSure ? [general, fitted, familiarity] : [fitted, general, 1 - familiarity];
    const factor = clamp(kcalOf(other) / Math.max(1, kcalOf(lead)), 1 / 4, 4) ** weight;
    return lead.map((finding) => scaled(finding, factor));
  };
}

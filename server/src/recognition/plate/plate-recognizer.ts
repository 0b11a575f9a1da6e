import type { RecognitionResult } from '@tracker/core/recognition/contract';
import { createMultiplier } from '../../models/siglip/multiplier.ts';
import { loadVisionTower } from '../../models/siglip/vision-tower.ts';
import type { Photo } from '../photo.ts';
import { toItem } from './finding.ts';
import { createFingerprinter } from './fingerprint.ts';
import { readFitted } from './fitted.ts';
import { createFoodIndex } from './food-index.ts';
import { applyHint, readHint } from './hint.ts';
import { mealName } from './meal-name.ts';
import { createNoFoodCheck } from './no-food.ts';
import { createSceneReader } from './read-scene.ts';
import { describeScene, shrinkForModel, type Sight, sightOf } from './scene.ts';

export type { Sight };
export type PlateResult = Pick<RecognitionResult, 'name' | 'items' | 'fingerprint'> & {
  kind: 'food' | 'no-food';
};
export type PlateRecognizer = Awaited<ReturnType<typeof createPlateRecognizer>>;

export async function createPlateRecognizer({
  modelFolder,
  threads,
}: {
  modelFolder: string;
  threads: number;
}) {
  const tower = await loadVisionTower(modelFolder, threads);
  const multiply = await createMultiplier(1);
  const index = await createFoodIndex(threads);
  const fitted = readFitted();
  const readScene = createSceneReader(tower, index, multiply);
  const showsNoFood = createNoFoodCheck(index);
  const fingerprintOf = createFingerprinter();

  return {
    /** The one pass of the model. */
    look: async (photo: Photo) => sightOf(tower, await tower.encode(await shrinkForModel(photo))),

    /** The catalogue's foods by how well they describe the whole photo. */
    async rank(sight: Sight, limit: number) {
      const logits = await index.logitsOf(sight.embedding);
      const ranked = index.foods.map((food, place) => ({ food, logit: logits[place]! }));
      return ranked.sort((a, b) => b.logit - a.logit).slice(0, limit);
    },

    /** Names are English; `locale` is the language of the hint. */
    async recognize(sight: Sight, request: { hint?: string; locale?: string } = {}): Promise<PlateResult> {
      const scene = await describeScene(tower, fitted.surfaces, sight);
      const seen = (await showsNoFood(scene)) ? [] : await readScene(scene, fitted);
      const hint = request.hint ? await readHint(request.hint, request.locale ?? 'en') : undefined;
      const findings = hint ? applyHint(seen, hint) : seen;
      return {
        kind: findings.length ? 'food' : 'no-food',
        name: mealName(findings, sight.embedding, { keepName: hint !== undefined }),
        items: findings.map(toItem),
        fingerprint: fingerprintOf(scene),
      };
    },
  };
}

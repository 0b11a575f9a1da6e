import { catalogue } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { RecognitionResult } from '@tracker/core/recognition/contract';
import { IMAGE_SIZE, loadVisionTower, PATCHES } from '../../models/siglip/vision-tower.ts';
import { imageOf, type Photo } from '../photo.ts';
import { foodPrompts, NON_FOOD_PROMPTS } from './prompts.ts';
import { isEmbedded, textEmbedding } from './text-bank.ts';
import { addVectors, dot, toInt8, unit } from './vectors.ts';

const LOGIT_SCALE = 112.7;

/** What one pass of the model saw. */
export interface Sight {
  /** The unit embedding of the whole photo. */
  embedding: Float32Array;
  tokens: Float32Array;
}

export type PlateResult = Pick<RecognitionResult, 'name' | 'items' | 'fingerprint'> & {
  kind: 'food' | 'no-food';
};
export type PlateRecognizer = Awaited<ReturnType<typeof createPlateRecognizer>>;

const candidateOf = ({ name, foodRef, per100g, servingGrams, gramsPerMl }: CatalogueFood) => ({
  name,
  foodRef,
  per100g,
  grams: servingGrams,
  ...(gramsPerMl && { volumeMl: Math.round(servingGrams / gramsPerMl) }),
});

export async function createPlateRecognizer({
  modelFolder,
  threads,
}: {
  modelFolder: string;
  threads: number;
}) {
  const tower = await loadVisionTower(modelFolder, threads);
  const foods = catalogue()
    .filter((food) => food.visible && foodPrompts(food).every(isEmbedded))
    .map((food) => ({ food, vector: unit(addVectors(foodPrompts(food).map(textEmbedding))) }));
  const nonFood = NON_FOOD_PROMPTS.map(textEmbedding);

  const rank = (sight: Sight, limit: number) =>
    foods
      .map(({ food, vector }) => ({ food, logit: LOGIT_SCALE * dot(vector, sight.embedding) }))
      .sort((a, b) => b.logit - a.logit)
      .slice(0, limit);

  return {
    async look(photo: Photo): Promise<Sight> {
      const small = imageOf(photo).resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'fill', kernel: 'linear' });
      const tokens = await tower.encode(await small.raw().toBuffer());
      return { tokens, embedding: await tower.pool(tokens, new Float32Array(PATCHES).fill(1)) };
    },
    /** The catalogue's foods by how well they describe the whole photo. */
    rank,
    async recognize(sight: Sight, _request: { hint?: string } = {}): Promise<PlateResult> {
      const fingerprint = { model: 'siglip2-b16-224/pooled', vector: toInt8(sight.embedding) };
      const ranked = rank(sight, 20);
      const best = ranked[0]!;
      if (nonFood.some((vector) => LOGIT_SCALE * dot(vector, sight.embedding) > best.logit + 1))
        return { kind: 'no-food', name: '', items: [], fingerprint };
      const confidence = 1 / ranked.reduce((sum, { logit }) => sum + Math.exp(logit - best.logit), 0);
      const alternatives = ranked.slice(1, 5).map(({ food }) => candidateOf(food));
      return {
        kind: 'food',
        name: best.food.name,
        items: [{ ...candidateOf(best.food), confidence, alternatives }],
        fingerprint,
      };
    },
  };
}

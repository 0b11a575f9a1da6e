import { IMAGE_SIZE, PATCHES, type VisionTower } from '../../models/siglip/vision-tower.ts';
import { WIDTH } from '../../models/siglip/weights.ts';
import { imageOf, type Photo } from '../photo.ts';
import { maxOf, softmax, sum } from './odds.ts';
import { blur, WHOLE_PHOTO, WINDOWS, withoutScratch } from './patch-grid.ts';
import { addVectors, dot, joinRows, rowsOf, type Vector } from './vectors.ts';

/** What one pass of the model saw. */
export interface Sight {
  /** The unit embedding of the whole photo. */
  embedding: Vector;
  tokens: Vector;
}

/** Linear scores of a patch token for food, bare dishware and anything else. */
export type SurfaceProbe = { weights: Vector; bias: number }[];

export interface FoodWindow {
  /** How much food each of its patches holds. */
  patches: Vector;
  /** Its part of all the food in view. */
  share: number;
  embedding: Vector;
}

export interface Scene extends Sight {
  /** The embedding of the food without its surroundings. */
  foodEmbedding: Vector;
  windows: FoodWindow[];
  /** The part of the photo that food covers. */
  area: number;
  /** The part of the dishware that food covers. */
  fill: number;
  foodToken: Vector;
  backdropToken: Vector;
}

const SHARPNESS = 8;
const OWN_PATCH = 0.5;
const MIN_WINDOW_PATCHES = 0.6;
/** Keeps a region that holds no food from being empty. */
const TRACE = 1e-4;

export const shrinkForModel = (photo: Photo) =>
  imageOf(photo).resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();

export const sightOf = async (tower: VisionTower, tokens: Vector): Promise<Sight> => ({
  tokens,
  embedding: await tower.pool(tokens, WHOLE_PHOTO),
});

export const embedRegions = async (tower: VisionTower, { tokens }: Sight, regions: Vector[]) =>
  rowsOf(await tower.pool(tokens, joinRows(regions)), WIDTH);

/** For each patch, the chances of food, dishware and anything else. */
export function surfacesOf(tokens: Vector[], probe: SurfaceProbe) {
  const maps = probe.map(({ weights, bias }) => {
    const scores = Float32Array.from(tokens, (token) => dot(token, weights) + bias);
    return addVectors([scores, blur(scores)], [OWN_PATCH, 1 - OWN_PATCH]);
  });
  return tokens.map((_, patch) => softmax(Float32Array.from(maps, (map) => SHARPNESS * map[patch]!)));
}

/** Finds the food in a photo and embeds it window by window, with no second pass of the model. */
export async function describeScene(tower: VisionTower, probe: SurfaceProbe, sight: Sight): Promise<Scene> {
  const tokens = rowsOf(sight.tokens, WIDTH);
  const surfaces = surfacesOf(tokens, probe);
  const food = withoutScratch(Float32Array.from(surfaces, ([chance]) => chance!)).map(
    (chance) => chance + TRACE,
  );
  const onFood = (map: Vector) => map.map((weight, patch) => weight * food[patch]!);

  const areas = WINDOWS.map(({ cell }) => dot(cell, food));
  const kept = WINDOWS.filter((_, index) => areas[index]! >= Math.min(MIN_WINDOW_PATCHES, maxOf(areas)));
  const keptArea = sum(kept.map(({ cell }) => dot(cell, food)));
  const [foodEmbedding, ...embeddings] = await embedRegions(tower, sight, [
    food,
    ...kept.map(({ view }) => onFood(view)),
  ]);
  return {
    ...sight,
    foodEmbedding: foodEmbedding!,
    windows: kept.map(({ cell }, index) => ({
      patches: onFood(cell),
      share: dot(cell, food) / keptArea,
      embedding: embeddings[index]!,
    })),
    area: sum(food) / PATCHES,
    fill: sum(food) / (sum(food) + sum(surfaces.map(([, dishware]) => dishware!))),
    foodToken: addVectors(tokens, food),
    backdropToken: addVectors(
      tokens,
      surfaces.map(([chance]) => 1 - chance! + TRACE),
    ),
  };
}

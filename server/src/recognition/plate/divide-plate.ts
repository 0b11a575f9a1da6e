import { reluctanceBeside, reluctanceFor } from './company.ts';
import type { FoodIndex } from './food-index.ts';
import { argMax, maxOf, softmax } from './odds.ts';
import { addVectors, dot, type Vector } from './vectors.ts';

export interface ScoredWindow {
  share: number;
  logits: Vector;
}

/** One food of a plate, by its place in the index, and how much of each window is that food. */
export interface Claim {
  place: number;
  windows: number[];
}

const MAX_FOODS = 6;
/** A further food must raise the mean logit of the windows by this much. */
const EVIDENCE_NEEDED = 0.5;
/** How much a window listens to the whole photo. */
export const CONTEXT = 0.5;
/** Above this cosine, two names are two words for one thing. */
const SAME_THING = 0.93;

function gainsOver(windows: ScoredWindow[], chosen: number[]) {
  const gains = new Float32Array(windows[0]!.logits.length);
  for (const { share, logits } of windows) {
    const best = maxOf(chosen.map((place) => logits[place]!));
    for (let i = 0; i < gains.length; i++) gains[i]! += share * Math.max(0, logits[i]! - best);
  }
  return gains;
}

/**
 * Starts from the best name for the whole photo, then adds whichever food best explains the windows that are
 * still explained badly. A near-duplicate explains nothing new, so it is never added.
 */
export function dividePlate(index: FoodIndex, whole: Vector, seen: ScoredWindow[]): Claim[] {
  const windows = seen.map(({ share, logits }) => ({
    share,
    logits: addVectors([logits, index.priors, whole], [1, 1, CONTEXT]),
  }));
  const chosen = [argMax(addVectors([whole, index.priors]))];
  const needed = Float32Array.from(index.foods, (food) => EVIDENCE_NEEDED * reluctanceFor(food));
  while (chosen.length < MAX_FOODS) {
    const last = chosen.at(-1)!;
    const reluctance = reluctanceBeside(index.foods[last]!);
    index.foods.forEach((food, place) => (needed[place]! *= reluctance(food)));
    const surplus = gainsOver(windows, chosen).map((gain, place) => gain - needed[place]!);
    const isNew = (place: number) =>
      chosen.every((other) => dot(index.vectors[other]!, index.vectors[place]!) < SAME_THING);
    const next = argMax(surplus.map((value, place) => (value > 0 && isNew(place) ? value : 0)));
    if (!(surplus[next]! > 0 && isNew(next))) break;
    chosen.push(next);
  }
  const claims = windows.map(({ logits }) => softmax(Float32Array.from(chosen, (place) => logits[place]!)));
  return chosen.map((place, rank) => ({ place, windows: claims.map((claim) => claim[rank]!) }));
}

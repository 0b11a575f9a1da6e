import { isComposed, isPartOf, reluctanceBeside, reluctanceFor } from './company.ts';
import type { FoodIndex } from './food-index.ts';
import { argMax, maxOf, softmax, sum } from './odds.ts';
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
const EVIDENCE_NEEDED = 0.3;
/** Some food always fits one window better by luck, which matters when there are few windows. */
const CHANCE_GAIN = 4;
/** The main food is a part of its own only if the windows lose this much without it. */
const EVIDENCE_TO_KEEP = 0.3;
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

/** What the windows lose without one of the chosen foods. */
function lossWithout(windows: ScoredWindow[], chosen: number[], place: number) {
  const others = chosen.filter((other) => other !== place);
  const loss = ({ logits }: ScoredWindow) =>
    Math.max(0, logits[place]! - maxOf(others.map((other) => logits[other]!)));
  return sum(windows.map((window) => window.share * loss(window)));
}

/** Adds whichever food best explains the windows that are still explained badly, while one is worth it. */
function grow(index: FoodIndex, windows: ScoredWindow[], main: number, caution: number) {
  const chosen = [main];
  const evidence = caution * (EVIDENCE_NEEDED + CHANCE_GAIN / windows.length);
  const needed = Float32Array.from(index.foods, (food) => evidence * reluctanceFor(food));
  const isNew = (place: number) =>
    chosen.every((other) => dot(index.vectors[other]!, index.vectors[place]!) < SAME_THING);
  while (chosen.length < MAX_FOODS) {
    const reluctance = reluctanceBeside(index.foods[chosen.at(-1)!]!);
    index.foods.forEach((food, place) => (needed[place]! *= reluctance(food)));
    const surplus = gainsOver(windows, chosen).map((gain, place) =>
      gain > needed[place]! && isNew(place) ? gain - needed[place]! : 0,
    );
    if (maxOf(surplus) === 0) break;
    chosen.push(argMax(surplus));
  }
  return chosen;
}

const claimsOn = (windows: ScoredWindow[], chosen: number[]): Claim[] => {
  const chances = windows.map(({ logits }) => softmax(Float32Array.from(chosen, (place) => logits[place]!)));
  return chosen.map((place, rank) => ({ place, windows: chances.map((row) => row[rank]!) }));
};

/** Rice beside fried rice is more of the fried rice. */
function withPartsMerged(index: FoodIndex, claims: Claim[]): Claim[] {
  const foodOf = ({ place }: Claim) => index.foods[place]!;
  for (const part of claims) {
    const dish = claims.find((claim) => claim !== part && isPartOf(foodOf(part), foodOf(claim)));
    if (!dish) continue;
    const merged = { place: dish.place, windows: dish.windows.map((claim, i) => claim + part.windows[i]!) };
    const joined = claims.map((claim) => (claim === part || claim === dish ? merged : claim));
    return withPartsMerged(index, [...new Set(joined)]);
  }
  return claims;
}

/**
 * Starts from the best name for the whole photo and adds foods for the parts that it does not explain.
 * Two names for one thing cannot both be needed, so one of them takes over the other's windows.
 */
export function dividePlate(index: FoodIndex, whole: Vector, seen: ScoredWindow[]): Claim[] {
  const chances = softmax(addVectors([whole, index.priors]));
  const main = argMax(chances);
  // Once a rare dish is on the plate it is rare no longer, or an everyday look-alike would take half of it.
  const priors = index.priors.with(main, maxOf(index.priors));
  const expected = addVectors([priors, whole], [1, CONTEXT]);
  const windows = seen.map(({ share, logits }) => ({ share, logits: addVectors([logits, expected]) }));
  // The surer the name of a composed dish, the likelier that anything else in view is one of its toppings.
  const caution = isComposed(index.foods[main]!) ? 1 + chances[main]! : 1;
  const chosen = grow(index, windows, main, caution);
  const claims = claimsOn(windows, chosen);
  if (chosen.length === 1 || lossWithout(windows, chosen, main) >= EVIDENCE_TO_KEEP)
    return withPartsMerged(index, claims);

  // Up close the main food goes by another name, which is the one that inherits most of its windows.
  const heirs = claimsOn(windows, chosen.slice(1));
  const inherited = ({ windows: own }: Claim) =>
    sum(own.map((claim, i) => claim * claims[0]!.windows[i]! * windows[i]!.share));
  const heir = heirs[argMax(heirs.map(inherited))]!;
  return withPartsMerged(index, [{ ...heir, place: main }, ...heirs.filter((claim) => claim !== heir)]);
}

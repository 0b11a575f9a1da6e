import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { Food } from '@tracker/core/foods/food';
import type { FoodLibrary } from '@tracker/core/foods/food-library';
import type { Candidate, RecognizedItem } from '@tracker/core/recognition/contract';
import type { Sighting } from './read-reply.ts';
import { VlmFailure } from './vlm-failure.ts';

/** A model's own confidence says little, so it is judged by whether the default engine saw the same. */
const CONFIDENCE = { sameFood: 0.85, similarFood: 0.65, alone: 0.45, unknownFood: 0.2 };
const MAX_ALTERNATIVES = 4;
/** The default engine is not this far off, while a small model will call a croissant 10 g. */
const MAX_WEIGHT_RATIO = 3;

/** In "salmon with lemon and dill", the food comes first. */
const withoutTrimmings = (name: string) => name.split(/ (?:with|in|on|topped) |[,(]/i)[0] ?? name;

/** "pan-seared salmon", "seared salmon", "salmon": in English the last word is the food. */
const endingsOf = (name: string) =>
  name.split(/[\s-]+/).map((_, index, words) => words.slice(index).join(' '));

/** An everyday food under any of the model's names is a safer guess than a table row. */
function identify({ name, plainName = name }: Sighting, library: FoodLibrary) {
  const whole = library.identify(name);
  const knownDish = catalogueFood(whole?.foodRef ?? '')?.parts && whole;
  const plainer = [...endingsOf(withoutTrimmings(name)), plainName].map((words) => library.identify(words));
  return (
    [knownDish, ...plainer].find((food) => food && catalogueFood(food.foodRef)) ?? whole ?? plainer.at(-1)
  );
}

const familyOf = ({ foodRef = '' }: { foodRef?: string }) => catalogueFood(foodRef)?.family ?? foodRef;

function confidenceOf(food: Food, seen: readonly RecognizedItem[]) {
  if (seen.some(({ foodRef }) => foodRef === food.foodRef)) return CONFIDENCE.sameFood;
  const considered = seen.flatMap((item) => [item, ...item.alternatives]);
  return considered.some((candidate) => familyOf(candidate) === familyOf(food))
    ? CONFIDENCE.similarFood
    : CONFIDENCE.alone;
}

const candidateOf = ({ foodRef, name, per100g, gramsPerMl }: Food, grams: number): Candidate => ({
  foodRef,
  name,
  per100g,
  grams,
  ...(gramsPerMl && { volumeMl: Math.max(1, Math.round(grams / gramsPerMl)) }),
});

/** What the default engine took the same thing for, then foods of a similar name. */
function alternativesTo(food: Food, grams: number, seen: readonly RecognizedItem[], library: FoodLibrary) {
  const groups = seen.map((item) => [item, ...item.alternatives]);
  const group = groups.find((candidates) => candidates.some((other) => familyOf(other) === familyOf(food)));
  const similar = library.search(food.name, MAX_ALTERNATIVES + 1);
  const refs = [...(group ?? seen), ...similar].map(({ foodRef = '' }) => foodRef);
  return [...new Set(refs)]
    .filter((foodRef) => foodRef !== food.foodRef)
    .flatMap((foodRef) => catalogueFood(foodRef) ?? [])
    .slice(0, MAX_ALTERNATIVES)
    .map((other) => candidateOf(other, grams));
}

const weightOf = (foods: readonly { grams: number }[]) => foods.reduce((sum, { grams }) => sum + grams, 0);

function checked(items: RecognizedItem[], seen: readonly RecognizedItem[]) {
  if (!items.some(({ foodRef }) => foodRef)) throw new VlmFailure('it named no food that the table has');
  const ratio = weightOf(items) / weightOf(seen);
  if (Math.max(ratio, 1 / ratio) > MAX_WEIGHT_RATIO)
    throw new VlmFailure('its weights did not fit the photo');
  return items;
}

/**
 * Gives the model's foods our names and nutrients. `seen` is what the default engine found. A food that
 * the table lacks is kept without nutrients, which the app asks the user to complete.
 */
export function toItems(
  sightings: readonly Sighting[],
  seen: readonly RecognizedItem[],
  library: FoodLibrary,
) {
  const items = new Map<string, RecognizedItem>();
  // A small model repeats itself, and a repeat is not a second helping.
  const distinct = sightings.filter(
    ({ name }, index) => sightings.findIndex((other) => other.name === name) === index,
  );
  for (const sighting of distinct) {
    const food = identify(sighting, library);
    const key = food?.foodRef ?? sighting.name;
    const grams = sighting.grams + (items.get(key)?.grams ?? 0);
    items.set(
      key,
      food
        ? {
            ...candidateOf(food, grams),
            confidence: confidenceOf(food, seen),
            alternatives: alternativesTo(food, grams, seen, library),
          }
        : { name: sighting.name, grams, confidence: CONFIDENCE.unknownFood, alternatives: [] },
    );
  }
  return checked([...items.values()], seen);
}

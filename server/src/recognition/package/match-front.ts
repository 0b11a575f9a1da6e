import type { Candidate, RecognizedItem } from '@tracker/core/recognition/contract';
import { normalizeName } from '@tracker/core/text/normalize';
import { servingOf } from '../candidate.ts';
import type { BrandedFoods } from './branded-foods.ts';
import type { BrandedFood } from './branded-line.ts';
import type { EverydayFoods, Looks, RankedFood } from './everyday-foods.ts';
import type { PrintedWords } from './printed-words.ts';
import { type NameMatch, wordsOfName } from './word-index.ts';

export interface FrontMatch {
  item: RecognizedItem;
  /** The print names the food, so it is more than a guess from the look. */
  isNamed: boolean;
}

const ALTERNATIVES = 6;
const BRANDED_OFFERS = 2;
const PER_FAMILY = 2;
const PLAUSIBLE_FOODS = 40;
/** Logits by which a food may trail the likeliest and still lend its words to a branded name. */
const PLAUSIBLE_WITHIN = 4;
/** Brands are rarer than this, and words such as "smooth" or "pressed" commoner. */
const BRAND_RARITY = 7;
const COVERAGE = { offered: 0.6, leading: 0.85 };
/** A front tells neither the exact recipe nor the amount eaten, so it is never High. */
const MAX_CONFIDENCE = 0.75;

const brandedCandidate = ({ name, grams, isDrink, per100g }: BrandedFood): Candidate => ({
  name,
  grams,
  per100g,
  foodRef: `branded:${normalizeName(name).replaceAll(' ', '-')}`,
  ...(isDrink && { volumeMl: grams }),
});

/** The words of the foods that the package seems to hold, each with how likely its food is. */
function impliedWords(ranked: RankedFood[]) {
  const implied = new Map<string, number>();
  for (const { food, score } of ranked.slice(0, PLAUSIBLE_FOODS).reverse()) {
    const likelihood = 1 - (ranked[0]!.score - score) / PLAUSIBLE_WITHIN;
    if (likelihood > 0)
      for (const word of wordsOfName([food.name, food.category, ...food.synonyms].join(' ')))
        implied.set(word, likelihood);
  }
  return implied;
}

/** A product needs a brand or a product's own word in print, and must be the kind of food that the photo shows. */
function brandedMatches(
  branded: BrandedFoods,
  everyday: EverydayFoods,
  printed: PrintedWords,
  ranked: RankedFood[],
) {
  const implied = impliedWords(ranked);
  const weigh = ({ nameId, words }: NameMatch) => {
    const sum = (share: (word: NameMatch['words'][number]) => number) =>
      words.reduce((total, word) => total + word.rarity * share(word), 0);
    const covered = sum(({ word, shown }) =>
      Math.max(Math.min(1, 2 * shown), 0.7 * (implied.get(word) ?? 0)),
    );
    const missing = sum(() => 1) - covered;
    const hasBrand = words.some(
      ({ word, rarity, shown }) =>
        shown >= 0.6 &&
        printed.has(word) &&
        rarity >= BRAND_RARITY &&
        word.length >= 4 &&
        !everyday.isFoodWord(word),
    );
    const fits = Math.max(...words.map(({ word }) => implied.get(word) ?? 0));
    const score = sum(({ shown }) => shown) + 4 * fits - missing;
    return { nameId, score, coverage: hasBrand && fits >= 0.5 ? covered / (covered + missing) : 0 };
  };
  return branded
    .match(printed)
    .map(weigh)
    .filter(({ coverage }) => coverage >= COVERAGE.offered)
    .sort((a, b) => b.score - a.score)
    .slice(0, BRANDED_OFFERS)
    .map(({ nameId, coverage }) => ({ coverage, candidate: brandedCandidate(branded.food(nameId)) }));
}

function withVariety(ranked: RankedFood[]) {
  const picked: RankedFood[] = [];
  for (const one of ranked) {
    if (picked.filter(({ food }) => food.family === one.food.family).length < PER_FAMILY) picked.push(one);
    if (picked.length > ALTERNATIVES) break;
  }
  return picked;
}

/** One serving of what a package's front shows and says. `branded` is called only if there are words to match. */
export function matchFront(
  looks: Looks,
  printed: PrintedWords,
  everyday: EverydayFoods,
  branded: () => BrandedFoods,
): FrontMatch {
  const ranked = everyday.rank(looks, printed);
  const [best, ...others] = withVariety(ranked) as [RankedFood, ...RankedFood[]];
  const products = printed.size > 0 ? brandedMatches(branded(), everyday, printed, ranked) : [];
  const leader = products[0] && products[0].coverage >= COVERAGE.leading ? products.shift() : undefined;

  const [first, ...alternatives] = [
    leader?.candidate,
    servingOf(best.food),
    ...products.map(({ candidate }) => candidate),
    ...others.map(({ food }) => servingOf(food)),
  ].filter((candidate) => candidate !== undefined);
  const share = 1 / ranked.reduce((sum, { score }) => sum + Math.exp(score - best.score), 0);
  const confidence = leader ? MAX_CONFIDENCE : Math.min(MAX_CONFIDENCE, Math.round(share * 100) / 100);
  return {
    item: { ...first!, confidence, alternatives: alternatives.slice(0, ALTERNATIVES) },
    isNamed: !!leader || best.named >= 2,
  };
}

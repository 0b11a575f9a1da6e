import type { Candidate, RecognizedItem } from '@tracker/core/recognition/contract';
import { sumOf } from '@tracker/core/labels/least';
import { normalizeName } from '@tracker/core/text/normalize';
import { servingOf } from '../candidate.ts';
import type { BrandedFoods } from './branded-foods.ts';
import type { BrandedFood } from './branded-line.ts';
import type { EverydayFoods, Looks, RankedFood } from './everyday-foods.ts';
import type { PrintedWords } from './printed-words.ts';
import { type IndexedWord, type NameMatch, wordsOfName } from './word-index.ts';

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
const MAX_WORD_WEIGHT = 4;
const FLAVOUR = 1.5;
/** What a word is worth that is not printed but fits the look. */
const IMPLIED = 0.7;
const COVERAGE = { offered: 0.72, leading: 0.85 };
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

interface Evidence {
  printed: PrintedWords;
  implied: Map<string, number>;
  isFoodWord: (word: string) => boolean;
}

/** `coverage` is the share of the name that the print or the look accounts for. */
function weigh({ nameId, words }: NameMatch, { printed, implied, isFoodWord }: Evidence) {
  const accounted = ({ word, shown }: IndexedWord) =>
    Math.max(Math.min(1, 2 * shown), IMPLIED * (implied.get(word) ?? 0));
  const total = sumOf(words, ({ rarity }) => rarity);
  const missing = sumOf(words, (word) => word.rarity * (1 - accounted(word)));
  // A flavour changes the figures, and the maker's name, however rare, does not.
  const shared = sumOf(
    words,
    ({ word, rarity, shown }) => shown * Math.min(rarity, MAX_WORD_WEIGHT) * (isFoodWord(word) ? FLAVOUR : 1),
  );
  const hasBrand = words.some(
    ({ word, rarity, shown }) =>
      shown >= 0.6 && printed.has(word) && rarity >= BRAND_RARITY && word.length >= 4 && !isFoodWord(word),
  );
  const likeness = Math.max(...words.map(({ word }) => implied.get(word) ?? 0));
  return {
    nameId,
    score: shared + MAX_WORD_WEIGHT * likeness - missing,
    coverage: hasBrand && likeness >= 0.5 ? 1 - missing / total : 0,
  };
}

/** A product needs its brand in print, and must be the kind of food that the photo shows. */
const brandedMatches = (branded: BrandedFoods, evidence: Evidence) =>
  branded
    .match(evidence.printed)
    .map((match) => weigh(match, evidence))
    .filter(({ coverage }) => coverage >= COVERAGE.offered)
    .sort((a, b) => b.score - a.score)
    .slice(0, BRANDED_OFFERS)
    .map(({ nameId, coverage }) => ({ coverage, candidate: brandedCandidate(branded.food(nameId)) }));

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
  const evidence = { printed, implied: impliedWords(ranked), isFoodWord: everyday.isFoodWord };
  const products = printed.size > 0 ? brandedMatches(branded(), evidence) : [];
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

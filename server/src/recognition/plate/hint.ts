import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import type { FoodLibrary } from '@tracker/core/foods/food-library';
import { loadFoodLibrary } from '@tracker/core/foods/load-food-library';
import { type Language, languageOf } from '@tracker/core/settings/language';
import { isDrink } from './company.ts';
import { type Finding, MAX_ALTERNATIVES, scaled } from './finding.ts';

interface Mention {
  food: CatalogueFood;
  /** Present when the hint gives an amount. */
  grams?: number;
  /** It follows "with" or the like, so it is more on the plate and not another name for what was seen. */
  isExtra: boolean;
}

export interface Hint {
  named: Mention[];
  denied: CatalogueFood[];
  /** "half a portion" is 0.5. */
  portion: number;
}

const DENIAL =
  /(?:\b(?:no|not|without|sin|ohne|keine?n?|nicht|sans|pas de)\b|没有|不要|不加|不是)([^,.;，。]*?)(?:$|(?:[,.;，。]\s*)?(?:\b(?:but|pero|sino|aber|sondern|mais)\b|而是)|[,.;，。]|(?=\b(?:with|con|mit|avec)\b))/giu;
const STARTS_AS_EXTRA = /^\W*(?:(?:with|and|plus|also|extra|con|y|mit|und|avec|et)\b|加|配|还有)/iu;
const HALF =
  /\b(?:(?:ate|had|only) half(?: of it)?(?=\s*(?:$|[,.;]))|half (?:a |the )?(?:portion|plate|serving)|media ración|halbe portion|demi-portion)|^\s*half\s*$|半份/iu;
const DOUBLE = /\b(?:double (?:portion|serving)|ración doble|doppelte portion)|双份/iu;
/** The user said so. */
const HINTED_CONFIDENCE = 0.95;

const libraries = new Map<Language, Promise<FoodLibrary>>();

export async function readHint(text: string, locale: string): Promise<Hint> {
  const language = languageOf(locale);
  if (!libraries.has(language)) libraries.set(language, loadFoodLibrary(language, { withTable: false }));
  const library = await libraries.get(language)!;
  const mentionsIn = (phrase: string) =>
    library.parsePhrase(phrase).flatMap(({ food, grams, stated }, position): Mention[] => {
      const known = food && catalogueFood(food.foodRef);
      const isExtra = position > 0 || STARTS_AS_EXTRA.test(phrase);
      return known ? [{ food: known, isExtra, ...(stated && { grams }) }] : [];
    });
  return {
    named: mentionsIn(text.replace(DENIAL, ',').replace(HALF, ',').replace(DOUBLE, ',')),
    denied: [...text.matchAll(DENIAL)].flatMap(([, phrase]) => mentionsIn(phrase!).map(({ food }) => food)),
    portion: HALF.test(text) ? 0.5 : DOUBLE.test(text) ? 2 : 1,
  };
}

/** The finding that a mention speaks of: the same kind of food, one that it was taken for, or the main one. */
function meant({ food, isExtra }: Mention, open: Finding[], accepted: Finding | undefined) {
  const isKin = (other: { food: CatalogueFood }) => other.food.family === food.family;
  const canRename = food.role !== 'condiment';
  return (
    open.find(isKin) ??
    open.find((finding) => canRename && finding !== accepted && finding.alternatives.some(isKin)) ??
    open.find((finding) => canRename && !isExtra && isDrink(finding.food) === isDrink(food))
  );
}

function renamed(finding: Finding | undefined, { food, grams }: Mention, portion: number): Finding {
  const gramsAs = finding?.gramsAs ?? ((other: CatalogueFood) => other.servingGrams * portion);
  const others = finding ? [{ food: finding.food, grams: finding.grams }, ...finding.alternatives] : [];
  return {
    food,
    grams: grams ?? gramsAs(food),
    confidence: HINTED_CONFIDENCE,
    signs: [],
    alternatives: others.filter((other) => other.food !== food).slice(0, MAX_ALTERNATIVES),
    gramsAs,
  };
}

/** A denied food goes. If nothing else was seen, its first allowed alternative takes its place. */
function withoutDenied(findings: Finding[], denied: CatalogueFood[]): Finding[] {
  const isAllowed = ({ food }: { food: CatalogueFood }) =>
    !denied.some(({ foodRef }) => foodRef === food.foodRef || foodRef === food.family);
  const pruned = findings.map((finding) => ({
    ...finding,
    alternatives: finding.alternatives.filter(isAllowed),
  }));
  if (pruned.some(isAllowed)) return pruned.filter(isAllowed);
  const [next, ...alternatives] = pruned[0]?.alternatives ?? [];
  return next ? [{ ...pruned[0]!, ...next, alternatives, confidence: 0.3 }] : [];
}

/** The user's words win over the photo: on what is there, on what is not, and on amounts. */
export function applyHint(seen: Finding[], { named, denied, portion }: Hint): Finding[] {
  const findings = withoutDenied(seen, denied).map((finding) => scaled(finding, portion));
  const open = new Set(findings);
  // "With milk" adds to the coffee, even if the coffee might have been milk.
  const accepted = named[0]?.isExtra ? findings[0] : undefined;
  for (const mention of named) {
    const finding = meant(mention, [...open], accepted);
    const hinted = renamed(finding, mention, portion);
    if (finding) findings[findings.indexOf(finding)] = hinted;
    else findings.push(hinted);
    open.delete(finding!);
  }
  // A dish that the user named already holds its ingredients.
  const parts = new Set(
    named.flatMap(({ food }) => food.parts ?? []).map(({ foodRef }) => catalogueFood(foodRef)?.family),
  );
  return findings.filter((finding) => !open.has(finding) || !parts.has(finding.food.family));
}

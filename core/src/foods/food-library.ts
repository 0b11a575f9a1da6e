import { MIN_GRAMS } from '../meals/meal-item.ts';
import type { Language } from '../settings/language.ts';
import { normalizeName } from '../text/normalize.ts';
import type { CatalogueFood, FoodCategory } from './catalogue-food.ts';
import { withFamilyFirst } from './family-first.ts';
import type { Food } from './food.ts';
import { type FoodFinder, type NamedFood, createFoodFinder, isConvincing } from './food-finder.ts';
import type { TableEntry } from './food-table.ts';
import type { LocalNames } from './local-names.ts';
import { type PhraseItem, parsePhrase } from './phrase/parse-phrase.ts';
import { localPortionLabel } from './portion-words.ts';
import { STAPLES } from './staples.ts';

export interface WeighedFood {
  food: Food;
  grams: number;
}

/** The reference foods, named in one language. */
export interface FoodLibrary {
  search(query: string, limit: number): Food[];
  /** The food that a well-spelled name most likely means, if any fits well. */
  identify(name: string): Food | undefined;
  find(foodRef: string): Food | undefined;
  /** That much of a composed dish as its ingredients; empty for any other food. */
  partsOf(foodRef: string, grams: number): WeighedFood[];
  /** The user's own foods win over reference foods that match no better. */
  parsePhrase(text: string, ownFoods?: readonly Food[]): PhraseItem[];
  /** The foods and drinks that people log most, for someone with no history yet. */
  staples(): Food[];
}

export interface FoodSources {
  catalogue: readonly CatalogueFood[];
  table: readonly TableEntry[];
  names: LocalNames;
  language: Language;
}

/** A plain everyday food outranks a table row even on a worse match. The small steps only break near ties. */
const BOOST = { own: 1.45, everyday: 1.2, staple: 0.15, generic: 0.03, brandOrBabyFood: -0.3 };
/** Above any typo or unfinished word. */
const WELL_SPELLED = 0.86;
const SPARE_RESULTS = 5;
const BRAND_OR_BABY_FOOD = /[A-Z]{4}|^(Baby|Infant|Toddler)/;

/** What people add to a name without meaning another food. The catalogue's meat, fish and grains are cooked. */
const USUAL_STATES: Partial<Record<FoodCategory, string>> = {
  fruit: 'fresh raw',
  vegetable: 'fresh raw cooked boiled steamed',
  legume: 'cooked boiled',
  grain: 'plain cooked boiled steamed',
  meat: 'cooked grilled baked roasted',
  seafood: 'cooked grilled baked steamed',
  nut: 'raw roasted',
};

/** USDA's two tables and the catalogue can each have a "Beer". */
function firstOfEachName(foods: Food[]) {
  const names = foods.map(({ name }) => normalizeName(name));
  return foods.filter((_, index) => names.indexOf(names[index] ?? '') === index);
}

function localised(
  { foodRef, name, per100g, portions, gramsPerMl }: Food,
  { names, language }: FoodSources,
): Food {
  return {
    foodRef,
    name: names[foodRef]?.[0] ?? name,
    per100g,
    portions: portions.map(({ label, grams }) => ({ label: localPortionLabel(label, language), grams })),
    ...(gramsPerMl && { gramsPerMl }),
  };
}

/** English names stay searchable in every language. */
function namedEveryday(entry: CatalogueFood, sources: FoodSources): NamedFood {
  const [name = '', ...synonyms] = [...(sources.names[entry.foodRef] ?? []), entry.name, ...entry.synonyms];
  const boost =
    BOOST.everyday +
    (STAPLES.includes(entry.foodRef) ? BOOST.staple : 0) +
    (entry.family === entry.foodRef ? BOOST.generic : 0);
  const keywords = `${entry.family} ${entry.category} ${USUAL_STATES[entry.category] ?? ''}`;
  return { entry: { food: localised(entry, sources) }, name, synonyms, keywords, boost };
}

const namedRow = (entry: TableEntry): NamedFood => ({
  entry,
  name: entry.name,
  boost: BRAND_OR_BABY_FOOD.test(entry.name) ? BOOST.brandOrBabyFood : 0,
});

const ownFinders = new WeakMap<readonly Food[], FoodFinder>();

function finderOfOwn(foods: readonly Food[]) {
  const finder =
    ownFinders.get(foods) ??
    createFoodFinder(foods.map((food) => ({ entry: { food }, name: food.name, boost: BOOST.own })));
  ownFinders.set(foods, finder);
  return finder;
}

export function createFoodLibrary(sources: FoodSources): FoodLibrary {
  const { catalogue, table, language } = sources;
  const everyday = catalogue.map((entry) => namedEveryday(entry, sources));
  const everydayByRef = new Map(everyday.map(({ entry: { food } }) => [food.foodRef, food]));
  const finder = withFamilyFirst(createFoodFinder(everyday, table.map(namedRow)), catalogue, everydayByRef);
  const shown = (food: Food) =>
    language === 'en' || everydayByRef.has(food.foodRef) ? food : localised(food, sources);

  function find(foodRef: string) {
    const food = everydayByRef.get(foodRef) ?? table.find((row) => row.foodRef === foodRef)?.food;
    return food && shown(food);
  }

  function partsOf(foodRef: string, grams: number) {
    const dish = catalogue.find((entry) => entry.foodRef === foodRef);
    return (dish?.parts ?? []).flatMap((part) => {
      const found = find(part.foodRef);
      if (!found) return [];
      // The milk in porridge was not drunk, so opening the dish must not add to the day's fluid.
      const { gramsPerMl, ...solid } = found;
      const food = dish?.gramsPerMl ? { ...solid, gramsPerMl: gramsPerMl ?? dish.gramsPerMl } : solid;
      return { food, grams: Math.max(MIN_GRAMS, Math.round(grams * part.share)) };
    });
  }

  return {
    find,
    partsOf,
    identify: (name) =>
      finder
        .match(name, SPARE_RESULTS)
        .filter((match) => isConvincing(match) && match.quality >= WELL_SPELLED)
        .map(({ item }) => shown(item))[0],
    search: (query, limit) =>
      firstOfEachName(finder.match(query, limit + SPARE_RESULTS).map(({ item }) => shown(item))).slice(
        0,
        limit,
      ),
    parsePhrase: (text, ownFoods) =>
      parsePhrase(text, language, ownFoods ? [finderOfOwn(ownFoods), finder] : [finder], partsOf),
    staples: () => STAPLES.flatMap((foodRef) => find(foodRef) ?? []),
  };
}

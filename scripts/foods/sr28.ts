import type { Food, HouseholdPortion } from '@tracker/core/foods/food';
import type { NutrientKey, Nutrients } from '@tracker/core/nutrition/nutrients';
import Papa from 'papaparse';
import { SR28, readArchiveFile } from './archives.ts';

const NUTRIENT_BY_NUMBER: Record<string, NutrientKey> = {
  208: 'kcal',
  203: 'proteinG',
  204: 'fatG',
  205: 'carbsG',
  291: 'fiberG',
  269: 'sugarG',
  307: 'sodiumMg',
  606: 'saturatedFatG',
};

const BEVERAGE_GROUP = '1400';
const OTHER_DRINK =
  /^(milk|soymilk|kefir|eggnog|silk)\b|^[^,]*(juice|nectar|smoothie)\b(?! bars)|coconut water/i;
const NOT_READY_TO_DRINK =
  /\b(powder|instant|dry|dried|dessert bar|frozen, milk|cereal|undiluted|mix|concentrate|syrup|condensed|evaporated|yogurt|creamer|lemon juice|lime juice)\b/i;
const MADE_UP = /\b(prepared with|prepared$|wine|diluted with|from concentrate)\b/i;
const ML_PER_UNIT: [RegExp, number][] = [
  [/^fl oz/, 29.57],
  [/^cup/, 236.6],
];

/** Shopping weights and yields are no help in saying what was eaten. */
const UNHELPFUL_MEASURE = /^(lb|quart|gallon|cubic inch)\b|yield/i;

async function readRecords(name: string, folder?: string) {
  const text = (await readArchiveFile(SR28, name, folder)).toString('latin1');
  const { data } = Papa.parse<string[]>(text, { delimiter: '^', quoteChar: '~', skipEmptyLines: true });
  return Map.groupBy(data, ([id]) => id ?? '');
}

function nutrientsOf(records: string[][]) {
  const per100g: Nutrients = {};
  for (const [, number = '', amount] of records) {
    const key = NUTRIENT_BY_NUMBER[number];
    if (key) per100g[key] = Number(amount);
  }
  return per100g;
}

/** USDA's "3 oz" or "0.5 cup" becomes one ounce or one cup. Its "5 pieces" stays as it is said. */
function portionsOf(records: string[][]): HouseholdPortion[] {
  const portions = records
    .filter(([, , amount, measure = '']) => Number(amount) > 0 && !UNHELPFUL_MEASURE.test(measure))
    .map(([, , amount, measure = '', grams]) => {
      const label =
        measure
          .replace(/^tablespoons?/, 'tbsp')
          .replace(/^teaspoons?/, 'tsp')
          .replace(/^cups/, 'cup')
          .replace(/,? ?\(?(1 )?NLEA serving\)?/, ' ')
          .trim() || 'serving';
      return Number(amount) > 1 && /^[a-z]+s\b/.test(label)
        ? { label: `serving (${amount} ${label})`, grams: Number(grams) }
        : { label, grams: Number((Number(grams) / Number(amount)).toPrecision(3)) };
    })
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);
  const isOunce = ({ label }: HouseholdPortion) => /^(fl )?oz\b/.test(label);
  return portions.toSorted((a, b) => Number(isOunce(a)) - Number(isOunce(b)));
}

function densityOf(portions: HouseholdPortion[]) {
  for (const [unit, ml] of ML_PER_UNIT) {
    const density = (portions.find(({ label }) => unit.test(label))?.grams ?? 0) / ml;
    if (density > 0.85 && density < 1.25) return Number(density.toFixed(2));
  }
  return 1;
}

const isDrink = (group: string, name: string) =>
  (group === BEVERAGE_GROUP || OTHER_DRINK.test(name)) &&
  (!NOT_READY_TO_DRINK.test(name) || MADE_UP.test(name));

export async function readSr28(folder?: string): Promise<Food[]> {
  const descriptions = await readRecords('FOOD_DES.txt', folder);
  const nutrients = await readRecords('NUT_DATA.txt', folder);
  const weights = await readRecords('WEIGHT.txt', folder);
  return [...descriptions.values()].flat().map(([id = '', group = '', name = '']) => {
    const portions = portionsOf(weights.get(id) ?? []);
    return {
      foodRef: `sr:${id}`,
      name,
      per100g: nutrientsOf(nutrients.get(id) ?? []),
      portions,
      gramsPerMl: isDrink(group, name) ? densityOf(portions) : undefined,
    };
  });
}

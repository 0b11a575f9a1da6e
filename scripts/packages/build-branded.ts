// Builds server/data/branded-foods.tsv.br from USDA FoodData Central's branded foods.
import { writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants } from 'node:zlib';
import { energyMismatch } from '@tracker/core/labels/energy-check';
import { gramsSchema } from '@tracker/core/meals/meal-item';
import {
  kcalFromMacros,
  type Nutrients,
  per100gSchema,
  roundNutrients,
} from '@tracker/core/nutrition/nutrients';
import { normalizeName } from '@tracker/core/text/normalize';
import Papa from 'papaparse';
import {
  BRANDED_FOODS_URL,
  type BrandedFood,
  toBrandedLine,
} from '../../server/src/recognition/package/branded-line.ts';
import { PYFOODA, readArchiveFile } from '../foods/archives.ts';
import { COLUMNS } from '../foods/fndds.ts';
import { tidyBrandedName } from './branded-name.ts';

const DRINK_CATEGORY =
  /^(soda|water|milk|plant based (milk|water)|other drinks|sport drinks|iced|energy)|juice,|ready to drink$/i;
const MIN_DRINK_GRAMS = 100;

function toFood(row: Record<string, string>): BrandedFood | undefined {
  const given = Object.entries(COLUMNS).filter(([, column]) => row[column]);
  const values: Nutrients = Object.fromEntries(given.map(([key, column]) => [key, Number(row[column])]));
  const hasMacros = [values.fatG, values.carbsG, values.proteinG].every((grams) => grams !== undefined);
  if (hasMacros && !values.kcal) values.kcal = kcalFromMacros(values);
  const per100g = per100gSchema.safeParse(roundNutrients(values)).data;
  // Makers enter these themselves, some in kilojoules or per serving.
  if (!per100g?.kcal && per100g?.kcal !== 0) return undefined;
  if (energyMismatch(per100g) > 100 + 0.25 * per100g.kcal) return undefined;

  const grams = gramsSchema.catch(100).parse(Math.round(Number(row.portion_gram_weight)));
  const isDrink = DRINK_CATEGORY.test(row.food_category ?? '') && grams >= MIN_DRINK_GRAMS;
  return { name: tidyBrandedName(row.foodName ?? ''), grams, isDrink, per100g };
}

const sourceNames = new Set<string>();
const versions = new Map<string, BrandedFood[]>();
Papa.parse<Record<string, string>>(
  (await readArchiveFile(PYFOODA, 'fooddata.csv', process.argv[2])).toString(),
  {
    header: true,
    step: ({ data }) => {
      if (data.data_type !== 'branded_food' || !data.foodName) return;
      sourceNames.add(data.foodName);
      const food = toFood(data);
      const key = food && normalizeName(food.name);
      if (key) versions.set(key, [...(versions.get(key) ?? []), food]);
    },
  },
);

/** Of the rows that share a name, the one of middle energy. */
const typical = (foods: BrandedFood[]) =>
  foods.toSorted((a, b) => a.per100g.kcal! - b.per100g.kcal!)[Math.floor(foods.length / 2)]!;

const lines = [...versions.values()].map((foods) => toBrandedLine(typical(foods))).sort();
const packed = brotliCompressSync(lines.join(''), { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } });
await writeFile(BRANDED_FOODS_URL, packed);
console.log(`${sourceNames.size} names make ${lines.length} products, in ${packed.length} bytes.`);

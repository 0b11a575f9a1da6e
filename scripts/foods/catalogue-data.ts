import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { toFoodRow } from '@tracker/core/foods/food-row';
import { foodTable } from '@tracker/core/foods/food-table';
import { parseCatalogueSource } from './catalogue-source.ts';
import { foodGroupsOf } from './food-groups.ts';
import { resolveCatalogue } from './resolve-catalogue.ts';
import { parseTranslations } from './translations.ts';

const readSource = (...path: string[]) => readFile(join(import.meta.dirname, ...path), 'utf8');

/** Leaves out what the schema fills in by default. */
function toStored({ foodRef, name, per100g, portions, gramsPerMl, ...details }: CatalogueFood) {
  const { synonyms, sides, visible } = details;
  return [
    toFoodRow({ foodRef, name, per100g, portions, gramsPerMl }),
    {
      ...details,
      synonyms: synonyms.length > 0 ? synonyms : undefined,
      sides: sides.length > 0 ? sides : undefined,
      visible: visible ? undefined : false,
    },
  ];
}

/** What the text files beside this script say each file in core/data should hold. */
export async function catalogueData(): Promise<Record<string, object>> {
  const files = (await readdir(join(import.meta.dirname, 'catalogue'))).sort();
  const entries = (await Promise.all(files.map((name) => readSource('catalogue', name)))).flatMap(
    parseCatalogueSource,
  );
  const foods = resolveCatalogue(entries, foodTable());
  const sources = new Map(entries.map(({ foodRef, source }) => [foodRef, source]));
  const names = parseTranslations(await readSource('translations.txt'), [...sources.keys()]);
  return {
    'catalogue.json': foods.map(toStored),
    'food-groups.json': foodGroupsOf(foods, ({ foodRef, name }) => `${name} ${sources.get(foodRef)}`),
    ...Object.fromEntries(
      Object.entries(names).map(([language, local]) => [`names/${language}.json`, local]),
    ),
  };
}

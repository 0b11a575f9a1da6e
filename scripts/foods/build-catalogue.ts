// Builds the catalogue and its food groups in core/data from the text files beside this script.
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { CatalogueFood } from '@tracker/core/foods/catalogue-food';
import { toFoodRow } from '@tracker/core/foods/food-row';
import { foodTable } from '@tracker/core/foods/food-table';
import { parseCatalogueSource } from './catalogue-source.ts';
import { foodGroupsOf } from './food-groups.ts';
import { resolveCatalogue } from './resolve-catalogue.ts';
import { writeData } from './write-data.ts';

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

const folder = join(import.meta.dirname, 'catalogue');
const texts = await Promise.all(
  (await readdir(folder)).sort().map((name) => readFile(join(folder, name), 'utf8')),
);
const entries = texts.flatMap(parseCatalogueSource);
const foods = resolveCatalogue(entries, foodTable());
await writeData('catalogue.json', foods.map(toStored));
await writeData(
  'food-groups.json',
  foodGroupsOf(foods, (food) => `${food.name} ${entries[foods.indexOf(food)]?.source}`),
);
console.log(`${foods.length} foods, ${foods.filter(({ parts }) => parts).length} of them recipes`);

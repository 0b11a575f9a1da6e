import {
  type CatalogueFood,
  type FoodCategory,
  catalogueFoodSchema,
} from '@tracker/core/foods/catalogue-food';
import type { Food, HouseholdPortion } from '@tracker/core/foods/food';
import {
  type Nutrients,
  roundNutrients,
  scaleNutrients,
  sumNutrients,
} from '@tracker/core/nutrition/nutrients';
import type { SourceEntry } from './catalogue-source.ts';

/** Milk, and close enough for most sweet drinks. */
const USUAL_DENSITY = 1.03;
const SPOONED: FoodCategory[] = ['fat', 'sauce', 'spice', 'sweet', 'nut', 'dairy'];
/** USDA also weighs a cup of toast and a spoon of egg, which nobody asks for. */
const BORROWED_UNITS: Record<string, FoodCategory[]> = {
  cup: ['fruit', 'vegetable', 'legume', 'grain', 'side', 'nut', 'sauce'],
  tbsp: SPOONED,
  tsp: SPOONED,
};

function partsOf(recipe: [string, number][]) {
  const total = recipe.reduce((sum, [, grams]) => sum + grams, 0);
  return recipe.map(([foodRef, grams]) => ({ foodRef, share: Number((grams / total).toPrecision(3)) }));
}

/** The entry's own portions, then the cups and spoons that USDA weighed for its row. */
function portionsOf(
  entry: SourceEntry,
  row: Food | undefined,
  gramsPerMl: number | undefined,
): HouseholdPortion[] {
  const own = entry.portions.map(([label, amount]) => ({
    label,
    grams: Number((amount * (gramsPerMl ?? 1)).toFixed(1)),
  }));
  const borrowed = Object.keys(BORROWED_UNITS)
    .filter(
      (unit) => BORROWED_UNITS[unit]?.includes(entry.category) && !own.some(({ label }) => label === unit),
    )
    .flatMap((label) => {
      const weighed = row?.portions.find(
        (portion) => portion.label.split(/[ ,]/)[0] === label && !/whipped|pureed|mashed/.test(portion.label),
      );
      return weighed ? [{ label, grams: weighed.grams }] : [];
    });
  return [...own, ...borrowed];
}

/** Gives each entry its nutrients, from its table row or its recipe. Throws on a name that nothing has. */
export function resolveCatalogue(entries: readonly SourceEntry[], table: readonly Food[]): CatalogueFood[] {
  const rows = new Map(table.map((row) => [row.foodRef, row]));
  const byRef = new Map(entries.map((entry) => [entry.foodRef, entry]));

  function lookUp<T>(known: Map<string, T>, foodRef: string, usedBy: SourceEntry) {
    const found = known.get(foodRef);
    if (!found) throw new Error(`${usedBy.name} refers to "${foodRef}", which does not exist.`);
    return found;
  }

  function nutrientsOf(entry: SourceEntry): Nutrients {
    if (typeof entry.source === 'string') return lookUp(rows, entry.source, entry).per100g;
    return sumNutrients(
      partsOf(entry.source).map(({ foodRef, share }) =>
        scaleNutrients(nutrientsOf(lookUp(byRef, foodRef, entry)), share),
      ),
    );
  }

  return entries.map((entry) => {
    const { source, sides, role, density } = entry;
    if (byRef.get(entry.foodRef) !== entry) throw new Error(`${entry.name} is listed twice.`);
    for (const side of sides) lookUp(byRef, side, entry);
    const gramsPerMl = role === 'drink' ? (density ?? USUAL_DENSITY) : undefined;
    const portions = portionsOf(entry, typeof source === 'string' ? rows.get(source) : undefined, gramsPerMl);
    return catalogueFoodSchema.parse({
      ...entry,
      per100g: roundNutrients(nutrientsOf(entry)),
      portions,
      gramsPerMl,
      servingGrams: portions[0]?.grams,
      pieceGrams: portions.find(({ label }) => label === 'piece' || label === 'slice')?.grams,
      parts: typeof source === 'string' ? undefined : partsOf(source),
    });
  });
}

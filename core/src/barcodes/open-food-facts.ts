import { z } from 'zod';
import { asPrinted, isDrink, type ProductDraft } from '../labels/label-fields.ts';
import { MAIN_NUTRIENTS } from '../labels/main-nutrients.ts';
import { doubtEnergy } from '../logging/custom-food.ts';
import { KJ_PER_KCAL } from '../logging/quick-add.ts';
import { gramsSchema, MAX_NAME_LENGTH } from '../meals/meal-item.ts';
import { normalizeName } from '../text/normalize.ts';

// Volunteers fill the database in, so any field may be absent, empty or a number written as text.
const text = z.string().trim().catch('');
const amount = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number().nonnegative())
  .optional()
  .catch(undefined);

const productSchema = z.object({
  product_name: text,
  brands: text,
  serving_quantity: amount,
  serving_quantity_unit: text,
  product_quantity_unit: text,
  nutriments: z.record(z.string(), amount).catch({}),
});

export const PRODUCT_FIELDS = productSchema.keyof().options;

/** The body of GET /api/v2/product/{barcode}, whose `status` is 0 for an unknown product. */
export const productReplySchema = z.object({ status: z.number(), product: productSchema.optional() });

function nameOf({ product_name: name, brands }: z.infer<typeof productSchema>) {
  const brand = brands.split(',')[0]!.trim();
  const isBranded = normalizeName(name).includes(normalizeName(brand));
  return (isBranded ? name : `${brand} ${name}`).trim().slice(0, MAX_NAME_LENGTH);
}

/** Whatever is missing or fails the 4/9/4 check is marked for the user. */
export function draftOfProduct(product: z.infer<typeof productSchema>): ProductDraft {
  const per100 = (nutrient: string, factor = 1) => {
    const value = product.nutriments[`${nutrient}_100g`];
    return value === undefined ? undefined : value * factor;
  };
  const values = asPrinted({
    kcal: per100('energy-kcal') ?? per100('energy', 1 / KJ_PER_KCAL),
    proteinG: per100('proteins'),
    fatG: per100('fat'),
    carbsG: per100('carbohydrates'),
    fiberG: per100('fiber'),
    sugarG: per100('sugars'),
    saturatedFatG: per100('saturated-fat'),
    sodiumMg: per100('sodium', 1000),
  });
  const fields = {
    ...values,
    name: nameOf(product),
    basis: 'per100' as const,
    serving: gramsSchema.safeParse(product.serving_quantity).data,
    drink: isDrink([product.serving_quantity_unit, product.product_quantity_unit].includes('ml'), values),
  };
  return {
    fields,
    doubtful: MAIN_NUTRIENTS.filter((key) => values[key] === undefined || doubtEnergy(fields)),
  };
}

import { NUTRIENT_KEYS, type Nutrients } from '@tracker/core/nutrition/nutrients';

export const BRANDED_FOODS_URL = new URL(import.meta.resolve('@tracker/server/data/branded-foods.tsv.br'));

export interface BrandedFood {
  name: string;
  /** One serving. */
  grams: number;
  isDrink: boolean;
  per100g: Nutrients;
}

export const toBrandedLine = ({ name, grams, isDrink, per100g }: BrandedFood) =>
  `${[name, grams, isDrink ? 'ml' : '', ...NUTRIENT_KEYS.map((key) => per100g[key] ?? '')].join('\t')}\n`;

export function fromBrandedLine(line: string): BrandedFood {
  const [name = '', grams, unit, ...values] = line.split('\t');
  const known = NUTRIENT_KEYS.flatMap((key, i) => (values[i] ? [[key, Number(values[i])] as const] : []));
  return { name, grams: Number(grams), isDrink: unit === 'ml', per100g: Object.fromEntries(known) };
}

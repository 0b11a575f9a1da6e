import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { normalizeName } from '@tracker/core/text/normalize';
import Papa from 'papaparse';
import { z } from 'zod';

const ingredientsSchema = z.string().transform((list) =>
  list.split('|').map((part) => {
    const colon = part.lastIndexOf(':');
    return { name: part.slice(0, colon), grams: Number(part.slice(colon + 1)) };
  }),
);

const labelSchema = z
  .object({
    file: z.string(),
    fold: z.string(),
    kcal: z.coerce.number(),
    mass_g: z.coerce.number(),
    ingredients_g: ingredientsSchema,
  })
  .transform(({ mass_g, ingredients_g, ...rest }) => ({
    ...rest,
    grams: mass_g,
    ingredients: ingredients_g,
  }));
export type PlateLabel = z.infer<typeof labelSchema>;

export function readPlateLabels(folder: string) {
  const path = join(folder, 'labels.tsv');
  const { data } = Papa.parse(readFileSync(path, 'utf8'), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  });
  const labels = z.array(labelSchema).min(1).safeParse(data);
  if (!labels.success)
    throw new Error(`${path} needs the columns file, fold, kcal, mass_g and ingredients_g.`);
  return labels.data;
}

export const stems = (name: string) =>
  normalizeName(name.replace(/\(raw\)/, ''))
    .split(' ')
    .map((word) => word.replace(/ies$/, 'y').replace(/(?<=o|sh|ch)es$|(?<!s)s$/, ''));

/** Either name holds the other's last word, so "Rice" is right for brown rice. */
export function isSameFood(a: string, b: string) {
  const [first, second] = [stems(a), stems(b)];
  return first.includes(second.at(-1)!) || second.includes(first.at(-1)!);
}

export const holds = ({ ingredients }: PlateLabel, name: string) =>
  ingredients.some((ingredient) => isSameFood(name, ingredient.name));

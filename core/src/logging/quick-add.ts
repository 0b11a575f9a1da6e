import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../meals/meal-item.ts';
import { kcalFromMacros } from '../nutrition/nutrients.ts';
import { parseDecimal } from '../text/decimal.ts';
import type { CaloriesEntry } from './plate.ts';

export const KJ_PER_KCAL = 4.184;
export const QUICK_ADD_KCAL = { min: 1, max: 10_000 };
export const QUICK_ADD_MACRO_G = { min: 0, max: 1000 };

const macroSchema = z.number().min(QUICK_ADD_MACRO_G.min).max(QUICK_ADD_MACRO_G.max).optional();

/** Without energy, the macros give it. */
export const quickAddSchema = z
  .object({
    name: z.string().trim().max(MAX_NAME_LENGTH),
    kcal: z.number().optional(),
    proteinG: macroSchema,
    fatG: macroSchema,
    carbsG: macroSchema,
  })
  .transform((values) => ({ ...values, kcal: values.kcal ?? kcalFromMacros(values) }))
  .refine(({ kcal }) => kcal >= QUICK_ADD_KCAL.min && kcal <= QUICK_ADD_KCAL.max, { path: ['kcal'] });
export type QuickAdd = z.output<typeof quickAddSchema>;

export const caloriesEntry = (
  { name, ...totals }: QuickAdd,
  defaultName: string,
  key: string,
): CaloriesEntry => ({
  kind: 'calories',
  key,
  name: name || defaultName,
  named: name !== '',
  totals,
});

const ENERGY = String.raw`(\d(?:[\d.,]*\d)?) ?(?:(kj|千焦)|k?cals?|(?:kilo)?(?:calor[ií](?:e|es|as?)|kalorien)|千卡|大卡|卡路里|卡)`;
const ENERGY_LAST = new RegExp(`^([^]*?)${ENERGY}$`, 'i');
const ENERGY_FIRST = new RegExp(`^()${ENERGY}(?: (\\D*))?$`, 'i');
const BARE_NUMBER = /^()(\d[\d.,]*\d)$/;
/** Nobody means thousandths of a calorie, so "1,200", "1.200" and "1 200" are all 1200. */
const THOUSANDS = /(^|\s)([1-9]\d?)[.,' ](\d{3})(?![\d.,])/;

/** Reads "350", "350 kcal", "cake 350 cal" or "1550 kJ". One digit alone is more likely a count of something. */
export function readQuickAdd(typed: string): QuickAdd | undefined {
  const text = typed.normalize('NFKC').trim().replace(THOUSANDS, '$1$2$3');
  const [, before = '', number, kilojoules, after = ''] =
    BARE_NUMBER.exec(text) ?? ENERGY_FIRST.exec(text) ?? ENERGY_LAST.exec(text) ?? [];
  const energy = number && parseDecimal(number);
  if (!energy || /[-−]$/.test(before)) return undefined;
  const name = (before + after).replace(/[\s,:-]+$/, '');
  return quickAddSchema.safeParse({ name, kcal: Math.round(kilojoules ? energy / KJ_PER_KCAL : energy) })
    .data;
}

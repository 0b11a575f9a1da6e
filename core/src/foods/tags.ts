import groups from '../../data/food-groups.json' with { type: 'json' };
import type { NutrientKey } from '../nutrition/nutrients.ts';
import { type Portion, itemNutrients, mealTotals } from '../nutrition/totals.ts';

export const TAGS = [
  'high-protein',
  'low-carb',
  'high-fiber',
  'light',
  'hearty',
  'sweet',
  'meat',
  'seafood',
  'vegetables',
  'fruit',
  'drink',
] as const;
export type Tag = (typeof TAGS)[number];

type TaggedItem = Portion & { foodRef?: string };

/** Below this, shares of energy say nothing: black coffee is not high in protein. */
const MIN_KCAL_FOR_SHARES = 50;
const LIGHT_KCAL = 300;
const HEARTY_KCAL = 750;

/** The share of a meal's weight that earns each food group its tag. */
const MIN_GROUP_SHARE = { meat: 0.02, seafood: 0.02, vegetables: 0.2, fruit: 0.2 };
export type FoodGroup = keyof typeof MIN_GROUP_SHARE;

const GROUP_MEMBERS = (Object.keys(MIN_GROUP_SHARE) as FoodGroup[]).map((group) => ({
  group,
  members: new Set<string | undefined>(groups[group]),
}));

function nutrientTags(items: readonly TaggedItem[]): Tag[] {
  const { kcal = 0, proteinG = 0, carbsG = 0, fiberG = 0, sugarG = 0 } = mealTotals(items);
  const knownForAll = (key: NutrientKey) => items.every((item) => itemNutrients(item)[key] !== undefined);
  if (!knownForAll('kcal')) return [];
  const earned: Partial<Record<Tag, boolean>> = { light: kcal <= LIGHT_KCAL, hearty: kcal >= HEARTY_KCAL };
  if (kcal >= MIN_KCAL_FOR_SHARES) {
    earned['high-protein'] = proteinG >= 10 && (4 * proteinG) / kcal >= 0.25;
    earned['low-carb'] = knownForAll('carbsG') && (4 * carbsG) / kcal <= 0.2;
    earned['high-fiber'] = fiberG >= 4 && fiberG / kcal >= 0.018;
    earned.sweet = sugarG >= 10 && (4 * sugarG) / kcal >= 0.25 && (4 * proteinG) / kcal < 0.2;
  }
  return TAGS.filter((tag) => earned[tag]);
}

const weightOf = (items: readonly TaggedItem[]) => items.reduce((sum, { grams = 0 }) => sum + grams, 0);

function groupTags(solids: readonly TaggedItem[]): Tag[] {
  const total = weightOf(solids);
  return GROUP_MEMBERS.filter(
    ({ group, members }) =>
      weightOf(solids.filter(({ foodRef }) => members.has(foodRef))) / total >= MIN_GROUP_SHARE[group],
  ).map(({ group }) => group);
}

/** What a meal is made of, in the order of `TAGS`. */
export function tagsOf(items: readonly TaggedItem[]): Tag[] {
  if (items.length === 0) return [];
  const solids = items.filter(({ gramsPerMl }) => !gramsPerMl);
  return [...nutrientTags(items), ...(solids.length > 0 ? groupTags(solids) : (['drink'] as const))];
}

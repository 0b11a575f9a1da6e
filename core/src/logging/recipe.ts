import { z } from 'zod';
import type { Food } from '../foods/food.ts';
import type { SavedFood } from '../foods/saved-food.ts';
import { MAX_NAME_LENGTH, mealItemSchema } from '../meals/meal-item.ts';
import { nameOfItems } from '../meals/meal-name.ts';
import { per100gSchema, scaleNutrients, sumNutrients } from '../nutrition/nutrients.ts';
import { itemNutrients, type Portion } from '../nutrition/totals.ts';
import { SERVING, withinPer100g } from './custom-food.ts';

export const COOKED_GRAMS = { min: 1, max: 50_000 };
export const SERVINGS = { min: 1, max: 200 };

export type RecipeProblem = 'needs-weight' | 'too-light';

const fieldsSchema = z.object({
  /** Left empty, the main ingredients name it. */
  name: z.string().trim().max(MAX_NAME_LENGTH),
  items: z.array(mealItemSchema).min(1),
  /** Left empty, it is the weight of the ingredients. */
  cookedGrams: z.number().min(COOKED_GRAMS.min).max(COOKED_GRAMS.max).optional(),
  servings: z.number().min(SERVINGS.min).max(SERVINGS.max),
});
export type RecipeFields = z.infer<typeof fieldsSchema>;

/** Unknown when an ingredient has no weight. */
export const rawGrams = (items: readonly Portion[]) =>
  items.length > 0 && items.every(({ grams }) => grams)
    ? items.reduce((sum, { grams = 0 }) => sum + grams, 0)
    : undefined;

/** Cooking adds or drives off water, so the nutrients stay and only their density changes. */
const per100gOf = (items: readonly Portion[], cookedGrams: number) =>
  scaleNutrients(sumNutrients(items.map(itemNutrients)), 100 / cookedGrams);

export const recipeSchema = fieldsSchema.superRefine(({ items, cookedGrams = rawGrams(items) }, context) => {
  const refuse = (message: RecipeProblem) =>
    context.addIssue({ code: 'custom', path: ['cookedGrams'], message });
  if (items.length === 0) return;
  if (!cookedGrams) refuse('needs-weight');
  else if (!per100gSchema.safeParse(per100gOf(items, cookedGrams + 1e-6)).success) refuse('too-light');
});

/** `fields` must have passed `recipeSchema`. */
export function recipeFood(fields: RecipeFields, foodRef: string): Food & Pick<SavedFood, 'recipe'> {
  const { name, items, servings, cookedGrams = rawGrams(items) ?? COOKED_GRAMS.min } = fields;
  return {
    foodRef,
    name: name || nameOfItems(items),
    per100g: withinPer100g(per100gOf(items, cookedGrams)),
    portions: [{ label: SERVING, grams: cookedGrams / servings }],
    recipe: { items, cookedGrams, servings },
  };
}

export function recipeFields(name: string, recipe: NonNullable<SavedFood['recipe']>): RecipeFields {
  const wasWeighed = recipe.cookedGrams !== rawGrams(recipe.items);
  return { name, ...recipe, cookedGrams: wasWeighed ? recipe.cookedGrams : undefined };
}

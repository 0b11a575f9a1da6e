import { z } from 'zod';
import { foodSchema } from './food.ts';

export const foodCategorySchema = z.enum([
  'fruit',
  'vegetable',
  'legume',
  'grain',
  'bread',
  'cereal',
  'meat',
  'seafood',
  'egg',
  'dairy',
  'nut',
  'fat',
  'sauce',
  'spice',
  'salad',
  'soup',
  'sandwich',
  'pizza',
  'pasta',
  'dish',
  'side',
  'snack',
  'dessert',
  'sweet',
  'drink',
  'alcohol',
]);
export type FoodCategory = z.infer<typeof foodCategorySchema>;

export const foodRoleSchema = z.enum(['main', 'side', 'snack', 'drink', 'condiment']);
export type FoodRole = z.infer<typeof foodRoleSchema>;

/** The labels of the catalogue's portions. */
export const portionUnitSchema = z.enum([
  'serving',
  'piece',
  'slice',
  'bowl',
  'cup',
  'tbsp',
  'tsp',
  'glass',
  'can',
  'bottle',
  'shot',
  'scoop',
  'handful',
]);
export type PortionUnit = z.infer<typeof portionUnitSchema>;

export const catalogueFoodSchema = foodSchema.extend({
  synonyms: z.array(z.string()).default([]),
  category: foodCategorySchema,
  role: foodRoleSchema,
  /** The amount typically served, which is also the first portion. */
  servingGrams: z.number().positive(),
  /** One piece or slice of a countable food. */
  pieceGrams: z.number().positive().optional(),
  /** The generic food of which this is a variant, or its own `foodRef`. */
  family: z.string(),
  /** False when a photo cannot tell it from the generic food, such as skim milk. */
  visible: z.boolean().default(true),
  /** What it looks like, where the name alone misleads. */
  look: z.string().optional(),
  /** The foods usually served beside it. */
  sides: z.array(z.string()).default([]),
  /** The ingredients of a composed dish, as shares of its weight that add up to 1. */
  parts: z.array(z.object({ foodRef: z.string(), share: z.number().positive().max(1) })).optional(),
});
export type CatalogueFood = z.infer<typeof catalogueFoodSchema>;

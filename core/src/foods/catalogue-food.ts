import { z } from 'zod';
import type { Food } from './food.ts';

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

export interface CatalogueFood extends Food {
  synonyms: string[];
  category: FoodCategory;
  role: FoodRole;
  /** The amount typically served, which is also the first portion. */
  servingGrams: number;
  /** One piece or slice of a countable food. */
  pieceGrams?: number;
  /** The generic food of which this is a variant, or its own `foodRef`. */
  family: string;
  /** False when a photo cannot tell it from the generic food, such as skim milk. */
  visible: boolean;
  /** What it looks like, where the name alone misleads. */
  look?: string;
  /** The foods usually served beside it. */
  sides: string[];
  /** The ingredients of a composed dish, as shares of its weight that add up to 1. */
  parts?: { foodRef: string; share: number }[];
}

import { tagsOf } from '../foods/tags.ts';
import { mergeFingerprints } from '../learning/fingerprint.ts';
import { latest } from '../logging/latest.ts';
import { copyItem } from '../meals/item-from.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { normalizeName } from '../text/normalize.ts';
import type { Dish } from './dish.ts';
import { mealTypesOf, usesOf, withUses } from './dish-uses.ts';

export const naming = (name: string) => ({ name: name.trim(), normalizedName: normalizeName(name) });

export const composition = (items: readonly MealItem[]) => ({
  items: items.map((item) => copyItem(item, item.id)),
  tags: tagsOf(items),
});

/** `kept` keeps its name and items, and gains the other's history and looks. */
export const mergeDishes = (kept: Dish, other: Dish): Dish => ({
  ...withUses(kept, usesOf(other)),
  timesUsed: kept.timesUsed + other.timesUsed,
  mealTypes: mealTypesOf(kept.mealTypes, other.mealTypes),
  fingerprints: mergeFingerprints(kept.fingerprints, other.fingerprints),
  photoPath: kept.photoPath ?? other.photoPath,
  favourite: kept.favourite || other.favourite,
  lastUsedAt: latest(kept.lastUsedAt, other.lastUsedAt),
});

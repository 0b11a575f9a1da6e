import type { Dish } from '../dishes/dish.ts';
import type { Meal } from '../meals/meal.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { fitGrams } from '../meals/scale-items.ts';
import { hasEstimate, kcalOf, type Lesson, lessonsIn } from './lesson.ts';
import { ownMealName, withOwnFood } from './own-names.ts';
import { portionFactor } from './portion-factor.ts';
import { usualGramsOf } from './usual-grams.ts';

export type PersonalChange =
  /** Without an `itemId` it is the meal's name. */
  | { kind: 'name'; from: string; to: string; itemId?: string }
  | { kind: 'grams'; from: number; to: number; itemId: string; reason: 'usual' | 'portions' };

export interface Personalized {
  meal: Meal;
  changes: PersonalChange[];
}

/** A smaller correction is lost in the error of any estimate, and not worth the user's attention. */
const SMALLEST_CORRECTION = { share: 0.05, mealKcal: 15, itemKcal: 3 };

/**
 * Fits a freshly recognised meal to the user's confirmed ones: their names, their usual grams, their portions.
 * Every `estimate` stays as the server gave it, so a correction is never learnt from itself.
 */
export function personalize(meal: Meal, confirmed: readonly Meal[], dishes: readonly Dish[]): Personalized {
  const lessons = lessonsIn(confirmed);
  if (!hasEstimate(meal) || lessons.length === 0) return { meal, changes: [] };

  const named = meal.items.map((item) => withOwnFood(item, meal, lessons));
  const name = ownMealName({ ...meal, items: named }, lessons, dishes) ?? meal.name;
  const usual = named.map((item) => usualGramsOf(item, meal, lessons));
  const items = withPortions(named, usual, meal, lessons);
  const changes = [
    ...nameChange(meal.name, name),
    ...items.flatMap((item, i) => itemChanges(meal.items[i]!, item, usual[i] ? 'usual' : 'portions')),
  ];
  return { meal: { ...meal, name, items }, changes };
}

function withPortions(items: MealItem[], usual: (number | undefined)[], meal: Lesson, lessons: Lesson[]) {
  const settled = items.map((item, i) => (usual[i] ? { ...item, grams: usual[i] } : item));
  // A can or glass is no larger for someone who fills their plate.
  const open = settled.filter((item, i) => !usual[i] && !item.gramsPerMl);
  const factor = portionFactor(meal, lessons);
  // Usual grams and own foods already make part of the correction; the other items share only what is left.
  const left = 1 + (meal.estimate.kcal * factor - kcalOf(settled)) / (kcalOf(open) || Infinity);
  const scale = Math.max(Math.min(1, factor), Math.min(Math.max(1, factor), left));
  const change = Math.abs(scale - 1);
  if (change < SMALLEST_CORRECTION.share || change * kcalOf(open) < SMALLEST_CORRECTION.mealKcal)
    return settled;
  return settled.map((item) =>
    item.grams && open.includes(item) && change * kcalOf([item]) >= SMALLEST_CORRECTION.itemKcal
      ? { ...item, grams: fitGrams(Math.round(item.grams * scale)) }
      : item,
  );
}

const nameChange = (from: string | undefined, to: string | undefined, itemId?: string): PersonalChange[] =>
  from && to && from !== to ? [{ kind: 'name', from, to, itemId }] : [];

function itemChanges(before: MealItem, after: MealItem, reason: 'usual' | 'portions'): PersonalChange[] {
  const changes = nameChange(before.name, after.name, after.id);
  if (before.grams && after.grams && before.grams !== after.grams)
    changes.push({ kind: 'grams', from: before.grams, to: after.grams, itemId: after.id, reason });
  return changes;
}

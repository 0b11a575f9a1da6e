import type { Dish } from '../dishes/dish.ts';
import { dishItems } from '../dishes/dish-items.ts';
import { asEdited } from './correct-items.ts';
import type { Meal } from './meal.ts';
import type { MealItem } from './meal-item.ts';
import { nameOfItems } from './meal-name.ts';
import { fitGrams, scaleItems } from './scale-items.ts';

/** The steps of "smaller" and "larger". */
export const SIZES = [0.25, 0.35, 0.5, 0.65, 0.8, 1, 1.25, 1.5, 1.75, 2, 2.5, 3, 4];
export const PORTION_MULTIPLES = [0.5, 1, 1.5, 2, 3];

/** A meal being corrected. */
export interface MealEdit {
  meal: Meal;
  size: number;
  /** Every size is worked out from the items as last edited, so sizes never compound and rounding never drifts. */
  anchor: { items: MealItem[]; size: number };
  /** Until the user has named the meal, its name follows its items. */
  named: boolean;
}

export function startEdit(meal: Meal): MealEdit {
  const size = meal.portions ?? 1;
  const isGiven = meal.status !== 'confirmed' && meal.name === meal.estimate?.name;
  const named = !isGiven && meal.name !== nameOfItems(meal.items);
  return { meal, size, anchor: { items: meal.items, size }, named };
}

export const withName = (edit: MealEdit, name: string): MealEdit => ({
  ...edit,
  meal: { ...edit.meal, name },
  named: true,
});

/** "Ramen" corrected to "Pho" renames the meal; adding oil to it, or opening it into ingredients, does not. */
function followingName({ name, items: before }: Meal, after: readonly MealItem[]) {
  const isNew = ({ id }: MealItem) => !before.some((item) => item.id === id);
  const isGone = (item: MealItem) => after.find(({ id }) => id === item.id)?.name !== item.name;
  const isMentioned = (item: MealItem) =>
    before.length === 1 || name?.toLowerCase().includes(item.name.toLowerCase());
  const isOutdated = !after.some(isNew) && before.some((item) => isGone(item) && isMentioned(item));
  return isOutdated ? nameOfItems(after) || undefined : name;
}

export const withItems = (edit: MealEdit, items: MealItem[]): MealEdit => ({
  ...edit,
  meal: { ...edit.meal, items, name: edit.named ? edit.meal.name : followingName(edit.meal, items) },
  anchor: { items, size: edit.size },
});

const scaled = ({ anchor }: MealEdit, size: number) => scaleItems(anchor.items, size / anchor.size);

const inWholeGrams = (item: MealItem) =>
  item.grams === undefined ? item : { ...item, grams: fitGrams(Math.round(item.grams)) };

/** The estimate was off for the whole plate: a correction, which the app learns from. */
export function withSize(edit: MealEdit, size: number): MealEdit {
  const items =
    size === edit.anchor.size ? edit.anchor.items : scaled(edit, size).map(inWholeGrams).map(asEdited);
  return { ...edit, size, meal: { ...edit.meal, items } };
}

/** More or less of the same dish, whose standard portion stays as it is. */
export const withPortions = (edit: MealEdit, portions: number): MealEdit => ({
  ...edit,
  size: portions,
  meal: { ...edit.meal, portions, items: scaled(edit, portions) },
});

export const withDish = ({ meal }: MealEdit, dish: Dish, newId: () => string): MealEdit => ({
  ...startEdit({
    ...meal,
    name: dish.name,
    dishId: dish.id,
    portions: undefined,
    items: dishItems(dish, 1, newId),
  }),
  named: true,
});

/** Back to what the server said, apart from what the user has corrected since. */
export function withoutPersonalization(edit: MealEdit, recognized: Meal, personalizedName: Meal['name']) {
  const original = (item: MealItem) => recognized.items.find(({ id }) => id === item.id) ?? item;
  const items = edit.anchor.items.map((item) => (item.userEdited ? item : original(item)));
  const reverted = withSize({ ...edit, anchor: { ...edit.anchor, items } }, edit.size);
  if (edit.meal.name !== personalizedName) return reverted;
  return { ...reverted, named: false, meal: { ...reverted.meal, name: recognized.name } };
}

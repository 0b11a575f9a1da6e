import { rememberFingerprint } from '../learning/fingerprint.ts';
import { latest } from '../logging/latest.ts';
import type { Meal } from '../meals/meal.ts';
import { nameOfItems } from '../meals/meal-name.ts';
import { timeOfDayAt } from '../meals/meal-time.ts';
import { scaleItems } from '../meals/scale-items.ts';
import { itemNutrients } from '../nutrition/totals.ts';
import { normalizeName } from '../text/normalize.ts';
import type { Dish } from './dish.ts';
import { mealTypesOf, withUses } from './dish-uses.ts';
import { composition, naming } from './edit-dish.ts';
import { forgetUse, withoutUse } from './forget-use.ts';
import { matchDish } from './match-dish.ts';

export interface DishSave {
  meal: Meal;
  /** The same meal as it was stored before this save. */
  previous?: Meal;
  /** At least the dishes that either version points to, and those with the meal's name. */
  dishes: readonly Dish[];
  newId: () => string;
}

export interface DishChanges {
  /** To store on the meal. */
  dishId: string | undefined;
  put: Dish[];
  remove: string[];
}

const nameOf = (meal: Meal) => meal.name ?? nameOfItems(meal.items);
const standardItems = (meal: Meal) => scaleItems(meal.items, 1 / (meal.portions ?? 1));
const contentOf = (meal: Meal) =>
  JSON.stringify(standardItems(meal).map((item) => [item.name, item.grams, itemNutrients(item)]));

/** What saving a confirmed meal does to the dishes. However often a meal is saved, it is one use. */
export function dishChanges({ meal, previous, dishes, newId }: DishSave): DishChanges {
  const counted = previous?.status === 'confirmed' ? previous : undefined;
  const former = dishes.find(({ id }) => id === counted?.dishId);
  const linked = dishes.find(({ id }) => id === meal.dishId);
  // Editing an import, or a meal whose dish was deleted, must not bring a dish into being.
  if (counted && !former && !linked) return { dishId: undefined, put: [], remove: [] };

  const stays = counted && former && former === linked;
  const renamed =
    linked && normalizeName(nameOf(meal)) !== normalizeName(stays ? nameOf(counted) : linked.name);
  const namesake = linked && !renamed ? undefined : namesakeOf(meal, dishes);
  const dish = namesake ?? (renamed && !(stays && linked.timesUsed <= 1) ? undefined : linked);

  if (counted && dish && dish === former) {
    const edited = afterEdit(dish, counted, meal);
    return { dishId: dish.id, put: [renamed ? { ...edited, ...naming(nameOf(meal)) } : edited], remove: [] };
  }

  const used = dish ? withUse(dish, meal, isOwnVersion(meal, dish === linked)) : newDish(meal, newId());
  const left = counted && former && forgetUse(former, counted);
  return { dishId: used.id, put: left ? [used, left] : [used], remove: former && !left ? [former.id] : [] };
}

/** A salad of other ingredients is another dish, even when both are called "Salad". */
function namesakeOf(meal: Meal, dishes: readonly Dish[]) {
  const name = nameOf(meal);
  const normalizedName = normalizeName(name);
  const namesakes = dishes.filter((dish) => dish.normalizedName === normalizedName);
  return matchDish({ name, items: meal.items }, namesakes)[0]?.dish;
}

/** Neither an uncorrected estimate nor a copy of an old meal may replace the portion that the user settled on. */
const isOwnVersion = (meal: Meal, accepted: boolean) =>
  meal.items.some((item) => item.userEdited) ||
  meal.source === 'manual' ||
  (accepted && meal.source === 'photo');

const withUse = (dish: Dish, meal: Meal, learnsItems: boolean): Dish => ({
  ...withUses(dish, { [timeOfDayAt(meal.eatenAt)]: 1 }),
  ...(learnsItems && composition(standardItems(meal))),
  mealTypes: mealTypesOf(dish.mealTypes, [meal.mealType]),
  fingerprints: rememberFingerprint(dish.fingerprints, meal.fingerprint),
  photoPath: dish.photoPath ?? meal.photoPath,
  lastUsedAt: latest(dish.lastUsedAt, meal.eatenAt),
});

function afterEdit(dish: Dish, before: Meal, meal: Meal): Dish {
  const rest = withoutUse(dish, before);
  const others = rest.timesUsed > 0 ? rest : { ...rest, mealTypes: [], lastUsedAt: meal.eatenAt };
  const edited = withUse(others, meal, contentOf(before) !== contentOf(meal));
  return { ...edited, fingerprints: dish.fingerprints };
}

const newDish = (meal: Meal, id: string): Dish => ({
  id,
  ...naming(nameOf(meal)),
  ...composition(standardItems(meal)),
  mealTypes: [meal.mealType],
  timeOfDay: timeOfDayAt(meal.eatenAt),
  fingerprints: rememberFingerprint([], meal.fingerprint),
  photoPath: meal.photoPath,
  favourite: false,
  timesUsed: 1,
  lastUsedAt: meal.eatenAt,
  createdAt: meal.updatedAt,
});

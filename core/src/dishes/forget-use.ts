import { forgetFingerprint } from '../learning/fingerprint.ts';
import type { Meal } from '../meals/meal.ts';
import { timeOfDayAt } from '../meals/meal-time.ts';
import type { Dish } from './dish.ts';
import { withUses } from './dish-uses.ts';

export const withoutUse = (dish: Dish, meal: Meal): Dish => ({
  ...withUses(dish, { [timeOfDayAt(meal.eatenAt)]: -1 }),
  fingerprints: forgetFingerprint(dish.fingerprints, meal.fingerprint),
  photoPath: meal.fingerprint && dish.photoPath === meal.photoPath ? undefined : dish.photoPath,
});

/** The dish as if the meal had not been logged: nothing, when it came from that meal alone. */
export function forgetUse(dish: Dish, meal: Meal): Dish | undefined {
  const rest = withoutUse(dish, meal);
  return rest.timesUsed > 0 || rest.favourite ? rest : undefined;
}

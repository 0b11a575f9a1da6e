import type { Dish } from '../dishes/dish.ts';
import type { MealItem } from '../meals/meal-item.ts';
import { likeness, SAME_MEAL_LIKENESS } from './fingerprint.ts';
import { foodKey, kcalOf, type Lesson } from './lesson.ts';

interface Choice<T> {
  lesson: Lesson;
  chosen: T;
}

/**
 * What the user made of the same answer before: their choice for a photo that looks the same, else one made
 * the last two times. A single correction on another photo may only mean that the server was wrong then.
 */
function settledChoice<T>(meal: Lesson, choices: Choice<T>[], keyOf: (chosen: T) => string | undefined) {
  const alike = choices.find(
    ({ lesson }) => likeness(lesson.fingerprint, meal.fingerprint) >= SAME_MEAL_LIKENESS,
  );
  const [last, before] = choices;
  if (alike) return alike.chosen;
  return last && before && keyOf(last.chosen) === keyOf(before.chosen) ? last.chosen : undefined;
}

/** Goes by the dish, not the old meal, so it follows a rename or merge and ends with a delete. */
export function ownMealName(meal: Lesson, lessons: readonly Lesson[], dishes: readonly Dish[]) {
  const choices = lessons
    .filter((lesson) => lesson.estimate.name === meal.estimate.name)
    .map((lesson) => ({ lesson, chosen: lesson.dishId }));
  const dishId = settledChoice(meal, choices, (id) => id);
  const dish = dishId === undefined ? undefined : dishes.find(({ id }) => id === dishId);
  // A dish of other foods is offered whole, and does not lend its name to these.
  const foods = new Set(dish?.items.map(foodKey));
  const shared = meal.items.filter((item) => foods.has(foodKey(item)));
  return shared.length > 0 && kcalOf(shared) >= kcalOf(meal.items) / 2 ? dish?.name : undefined;
}

/** The item as the user calls it, or the food they keep putting in its place. */
export function withOwnFood(item: MealItem, meal: Lesson, lessons: readonly Lesson[]): MealItem {
  const key = foodKey(item);
  const choices = lessons.flatMap((lesson) => {
    const chosen = lesson.items.find((past) => past.estimate && foodKey(past.estimate) === key);
    return chosen ? [{ lesson, chosen }] : [];
  });
  const last = choices[0]?.chosen;
  // A new name for the same food changes no figure, so once is enough.
  const own = settledChoice(meal, choices, foodKey) ?? (last && foodKey(last) === key ? last : undefined);
  if (!own?.per100g || own.name === own.estimate?.name) return item;
  return { ...item, name: own.name, foodRef: own.foodRef, per100g: own.per100g, gramsPerMl: own.gramsPerMl };
}

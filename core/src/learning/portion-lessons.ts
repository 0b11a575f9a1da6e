import { likeness, SAME_MEAL_LIKENESS } from './fingerprint.ts';
import { foodKey, kcalOf, type Lesson, wasCorrected } from './lesson.ts';

/** Leaves room for added oil or a removed garnish. */
const KEPT_SHARE = 0.7;
/** With fewer, a correction is taken to be about that meal and not about the user. */
const CORRECTIONS_TO_GENERALISE = 3;

/** Whether most of the energy, as estimated and as confirmed, is in foods that the server named. */
function keptItsFoods({ items, estimate }: Lesson) {
  const kept = items.filter((item) => item.estimate && foodKey(item.estimate) === foodKey(item));
  const asEstimated = kept.map((item) => ({ ...item, grams: item.estimate!.grams }));
  return kcalOf(asEstimated) >= KEPT_SHARE * estimate.kcal && kcalOf(kept) >= KEPT_SHARE * kcalOf(items);
}

/**
 * The lessons that say something about how large this meal is. Replacing a wrongly named food does not, unless
 * the user has confirmed the resulting dish again: then it is known what such a photo holds.
 */
export function portionLessons(meal: Lesson, lessons: readonly Lesson[]): Lesson[] {
  const uses = new Map<string | undefined, number>();
  for (const { dishId } of lessons) uses.set(dishId, (uses.get(dishId) ?? 0) + 1);
  const sized = lessons.filter(
    (lesson) => (lesson.dishId && uses.get(lesson.dishId)! > 1) || keptItsFoods(lesson),
  );
  return sized.filter(wasCorrected).length >= CORRECTIONS_TO_GENERALISE
    ? sized
    : sized.filter((lesson) => likeness(lesson.fingerprint, meal.fingerprint) >= SAME_MEAL_LIKENESS);
}

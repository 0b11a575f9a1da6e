import type { MealItem } from '../meals/meal-item.ts';
import { likeness, SAME_MEAL_LIKENESS } from './fingerprint.ts';
import { foodKey, isLikeEstimate, type Lesson, within } from './lesson.ts';

const SAME_AMOUNT = 1.1;
const SERVINGS_COMPARED = 3;

const scaleOf = ({ grams, estimate }: MealItem) => (grams && estimate ? grams / estimate.grams : 1);

/** Smaller or larger for the whole meal is a lesson about portions, not about one food. */
const wasSetAlone = (item: MealItem, { items }: Lesson) =>
  item.userEdited &&
  scaleOf(item) !== 1 &&
  (items.length === 1 || items.some((other) => !within(SAME_AMOUNT, scaleOf(item), scaleOf(other))));

/** The earlier servings of the same food that the server saw as about the same amount, newest first. */
function servingsLike(item: MealItem, lessons: readonly Lesson[]) {
  const key = foodKey(item);
  const estimated = item.estimate?.grams ?? 0;
  return lessons.flatMap((lesson) =>
    lesson.items.flatMap((past) =>
      past.grams && past.estimate && foodKey(past) === key && isLikeEstimate(past.estimate.grams, estimated)
        ? [{ lesson, grams: past.grams, byHand: wasSetAlone(past, lesson) }]
        : [],
    ),
  );
}

/** The weight that the user keeps giving this food. Someone whose servings vary has no usual one. */
export function usualGramsOf(item: MealItem, meal: Lesson, lessons: readonly Lesson[]): number | undefined {
  const servings = servingsLike(item, lessons);
  const [last] = servings;
  if (!last) return undefined;
  const agrees = ({ grams }: { grams: number }) => within(SAME_AMOUNT, grams, last.grams);
  // Saving what was shown keeps a habit alive, but only the user's own hand starts one.
  if (!servings.some((serving) => serving.byHand && agrees(serving))) return undefined;

  const isSteady = servings.length > 1 && servings.slice(0, SERVINGS_COMPARED).every(agrees);
  // A food that is the whole meal is left to the portion correction, which weighs all the photos like it.
  const isOwnPart = meal.items.length > 1 || item.gramsPerMl !== undefined;
  const isSameMeal = likeness(last.lesson.fingerprint, meal.fingerprint) >= SAME_MEAL_LIKENESS;
  return isSteady || (isOwnPart && isSameMeal) ? last.grams : undefined;
}

import type { MealItem } from '../meals/meal-item.ts';
import { likeness, SAME_MEAL_LIKENESS } from './fingerprint.ts';
import { foodKey, type Lesson } from './lesson.ts';

/** A photo estimated at half or twice the earlier ones shows another amount, and the habit does not apply. */
const LIKE_ESTIMATE = 1.5;
const LIKE_AMOUNT = 1.15;
const SERVINGS_COMPARED = 3;

const within = (factor: number, a: number, b: number) => a <= b * factor && b <= a * factor;
const scaleOf = ({ grams, estimate }: MealItem) => (grams && estimate ? grams / estimate.grams : undefined);

/** Smaller or larger for the whole meal is a lesson about portions, not about one food. */
function wasSetAlone(item: MealItem, { items }: Lesson) {
  const scale = scaleOf(item) ?? 1;
  const others = items.filter((other) => other !== item);
  const scaledTogether =
    others.length > 0 && others.every((other) => within(1.03, scale, scaleOf(other) ?? 1));
  return item.userEdited && scale !== 1 && !scaledTogether;
}

/** The weight the user gives this food: set once for a photo that looks the same, or in two of the last three. */
export function usualGramsOf(item: MealItem, meal: Lesson, lessons: readonly Lesson[]): number | undefined {
  const key = foodKey(item);
  const estimated = item.estimate?.grams ?? 0;
  const servings = lessons.flatMap((lesson) =>
    lesson.items.flatMap((past) =>
      past.grams &&
      past.estimate &&
      foodKey(past) === key &&
      within(LIKE_ESTIMATE, past.estimate.grams, estimated)
        ? [{ lesson, grams: past.grams, byHand: wasSetAlone(past, lesson) }]
        : [],
    ),
  );
  const latest = servings.slice(0, SERVINGS_COMPARED);
  const habit =
    servings.find(({ lesson }) => likeness(lesson.fingerprint, meal.fingerprint) >= SAME_MEAL_LIKENESS) ??
    latest.find((a) => latest.some((b) => a !== b && within(LIKE_AMOUNT, a.grams, b.grams)));
  // Saving what was shown keeps a habit alive, but only the user's own hand starts one.
  const started =
    habit && servings.some(({ grams, byHand }) => byHand && within(LIKE_AMOUNT, grams, habit.grams));
  return started ? habit.grams : undefined;
}

import { likeness, sameMealOdds } from './fingerprint.ts';
import {
  confirmedSize,
  estimatedSize,
  isLikeEstimate,
  kcalOfSize,
  type Lesson,
  wasCorrected,
} from './lesson.ts';
import { portionLessons } from './portion-lessons.ts';
import { usualError } from './usual-error.ts';

/** How far a meal's size may lie from the corrected estimate, in natural logs. */
const DOUBT = 0.25;
const LARGEST_FACTOR = 4;
const LEAST_KCAL = 50;

/** Equally likely errors of the corrected estimate: the quantiles of a logistic curve as wide as the doubt. */
const DOUBTS = Array.from({ length: 21 }, (_, at) => (DOUBT / 1.7) * Math.log((at + 0.5) / (20.5 - at)));

interface Guess {
  size: number;
  weight: number;
}

function medianOf(guesses: Guess[]) {
  let left = guesses.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return guesses.sort((a, b) => a.size - b.size).find(({ weight }) => (left -= weight) <= 0)!.size;
}

/**
 * What to multiply the server's energy by. People repeat meals exactly, so the answer is the median of two kinds
 * of guess: that this is a new meal near the corrected estimate, or that it is one of the confirmed meals again.
 */
export function portionFactor(meal: Lesson, allLessons: readonly Lesson[]): number {
  const lessons = portionLessons(meal, allLessons);
  // A few calories more or less say nothing of the amount of tea or cucumber.
  if (meal.estimate.kcal < LEAST_KCAL || lessons.length === 0) return 1;
  const expected = estimatedSize(meal) + usualError(meal, lessons);
  const asNew = DOUBTS.map((doubt) => ({ size: expected + doubt, weight: 1 / DOUBTS.length }));
  const alike = lessons.filter(({ estimate }) => isLikeEstimate(estimate.kcal, meal.estimate.kcal));
  const asRepeat = alike.map((lesson) => {
    // An estimate that was saved as shown vouches for estimates, not for that one figure.
    const size = wasCorrected(lesson) ? confirmedSize(lesson) : expected;
    const odds = sameMealOdds(likeness(meal.fingerprint, lesson.fingerprint));
    return { size, weight: odds * Math.exp(-(((size - expected) / DOUBT) ** 2) / 2) };
  });
  const factor = kcalOfSize(medianOf([...asNew, ...asRepeat])) / meal.estimate.kcal;
  return Math.max(1 / LARGEST_FACTOR, Math.min(LARGEST_FACTOR, factor));
}

import { likeness } from './fingerprint.ts';
import { confirmedSize, estimatedSize, type Lesson, wasCorrected } from './lesson.ts';
import { solveSymmetric } from './solve.ts';

// A Gaussian process on the server's error. Each spread is a standard deviation in natural logs: 0.2 is about 20%.
/** This user's meals against anybody's. */
const SPREAD_OF_USER = 0.2;
/** Wide, so that the meals decide how far a larger estimate means a larger meal. */
const SPREAD_OF_SLOPE = 0.7;
/** Between kinds of food, and between meals of one kind; the second fades over this much likeness. */
const SPREAD_OF_KIND = 0.25;
const SPREAD_OF_MEAL = 0.3;
const MEAL_REACH = 0.25;
/** A figure that was saved as shown may not have been read at all, so it counts for a seventh of a correction. */
const NOISE = { corrected: 0.15, unchanged: 0.4 };

const LARGEST_ERROR = Math.log(3);

/** A photo of the whole table, of which one plate was eaten, should not teach more than a threefold error. */
const limited = (error: number) => Math.max(-LARGEST_ERROR, Math.min(LARGEST_ERROR, error));

function covarianceByLook(a: Lesson, b: Lesson) {
  const look = likeness(a.fingerprint, b.fingerprint);
  return (
    SPREAD_OF_USER ** 2 + SPREAD_OF_KIND ** 2 * look + SPREAD_OF_MEAL ** 2 * Math.exp((look - 1) / MEAL_REACH)
  );
}

function fit(lessons: readonly Lesson[]) {
  // Measured from the lessons' own mean, or one small meal made larger would make all large meals smaller.
  const meanSize = lessons.reduce((sum, lesson) => sum + estimatedSize(lesson), 0) / lessons.length;
  const leverOf = (lesson: Lesson) => SPREAD_OF_SLOPE * (estimatedSize(lesson) - meanSize);
  const levers = lessons.map(leverOf);

  function covariances(meal: Lesson, count: number) {
    const lever = leverOf(meal);
    return lessons.slice(0, count).map((lesson, at) => covarianceByLook(meal, lesson) + lever * levers[at]!);
  }

  const matrix = lessons.map((lesson, at) => {
    const row = covariances(lesson, at + 1);
    row[at]! += (wasCorrected(lesson) ? NOISE.corrected : NOISE.unchanged) ** 2;
    return row;
  });
  const errors = lessons.map((lesson) => limited(confirmedSize(lesson) - estimatedSize(lesson)));
  const weights = solveSymmetric(matrix, errors);
  const predict = (meal: Lesson) =>
    limited(
      covariances(meal, lessons.length).reduce((sum, covariance, at) => sum + weights[at]! * covariance, 0),
    );
  return { lessons, predict };
}

/** By newest lesson. Records never change in place, so the same records give the same fit. */
const fits = new WeakMap<Lesson, ReturnType<typeof fit>>();

/** By how much this user's meals like this one have exceeded the estimate. Zero if none was ever corrected. */
export function usualError(meal: Lesson, lessons: readonly Lesson[]): number {
  const [newest] = lessons;
  if (!newest) return 0;
  const known = fits.get(newest)?.lessons;
  if (known?.length !== lessons.length || known.some((lesson, at) => lesson !== lessons[at]))
    fits.set(newest, fit(lessons));
  return fits.get(newest)!.predict(meal);
}

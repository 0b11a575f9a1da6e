import { mealTotals } from '../nutrition/totals.ts';
import { likeness } from './fingerprint.ts';
import { type Lesson, wasCorrected } from './lesson.ts';
import { solveSymmetric } from './solve.ts';

const MAX_FACTOR = 3;
const limited = (logFactor: number) =>
  Math.max(-Math.log(MAX_FACTOR), Math.min(Math.log(MAX_FACTOR), logFactor));
const sizeOf = ({ estimate }: Lesson) => Math.log((estimate.kcal + 50) / 500);

function covariance(a: Lesson, b: Lesson) {
  const look = likeness(a.fingerprint, b.fingerprint);
  return (
    0.2 ** 2 + 0.3 ** 2 * sizeOf(a) * sizeOf(b) + 0.25 ** 2 * look + 0.3 ** 2 * Math.exp((look - 1) / 0.25)
  );
}

/** By how much this user's meals like this one have outweighed the server's estimate. */
export function portionFactor(meal: Lesson, lessons: readonly Lesson[]): number {
  const errors = lessons.map((lesson) =>
    limited(Math.log(((mealTotals(lesson.items).kcal ?? 0) + 50) / (lesson.estimate.kcal + 50))),
  );
  const matrix = lessons.map((a, i) =>
    Float64Array.from(
      { length: i + 1 },
      (_, j) => covariance(a, lessons[j]!) + (i === j ? (wasCorrected(a) ? 0.15 : 0.4) ** 2 : 0),
    ),
  );
  const weights = solveSymmetric(matrix, errors);
  return Math.exp(
    limited(lessons.reduce((sum, lesson, i) => sum + weights[i]! * covariance(meal, lesson), 0)),
  );
}

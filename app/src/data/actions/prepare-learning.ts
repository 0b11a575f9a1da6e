import { LESSONS_KEPT } from '@tracker/core/learning/lesson';
import type { Diary } from '../diary';
import { applyLearning } from './apply-learning';

/**
 * A dry run on the last photo, for while the server is busy with the next. It loads the dishes and builds their
 * indexes, the only part of matching that grows with the diary.
 */
export async function prepareLearning(diary: Pick<Diary, 'meals' | 'dishes'>) {
  const [[last]] = await Promise.all([diary.meals.latestEstimated(LESSONS_KEPT), diary.dishes.all()]);
  if (last) await applyLearning(diary, last);
}

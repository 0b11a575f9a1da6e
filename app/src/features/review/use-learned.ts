import type { Meal } from '@tracker/core/meals/meal';
import { useEffect } from 'react';
import { applyLearning, type Learned } from '../../data/actions/apply-learning';
import { prepareLearning } from '../../data/actions/prepare-learning';
import { useDiary } from '../../data/diary-context';
import { useLoaded } from '../../data/use-loaded';
import { useAttempt } from '../../ui/use-action';

/** Every new result brings new items, and with them a fresh form. */
export const resultKey = (meal: Meal | null | undefined) =>
  `${meal?.id} ${meal?.status} ${meal?.items[0]?.id}`;

/** The meal fitted to the user, and the saved dishes it may show. */
export function useLearned(meal: Meal | null | undefined): Learned | undefined {
  const diary = useDiary();
  const attempt = useAttempt();
  const isPending = meal?.status === 'pending';

  useEffect(() => {
    // Whatever fails in this head start fails again, and is shown, when the result arrives.
    if (isPending) void Promise.allSettled([prepareLearning(diary)]);
  }, [diary, isPending]);

  return useLoaded(resultKey(meal), async () => {
    if (!meal || isPending) return undefined;
    let learned: Learned = { meal, changes: [], offers: [] };
    // If learning fails, the cause is shown and the meal can still be saved as the server saw it.
    if (meal.fingerprint) await attempt(async () => (learned = await applyLearning(diary, meal)));
    return learned;
  });
}

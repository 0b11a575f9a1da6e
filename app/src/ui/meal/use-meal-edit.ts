import type { Meal } from '@tracker/core/meals/meal';
import { startEdit, withItems, withName, withPortions } from '@tracker/core/meals/meal-edit';
import type { MealItem } from '@tracker/core/meals/meal-item';
import { useState } from 'react';
import { saveMeal } from '../../data/actions/save-meal';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { haptics } from '../../platform/haptics';
import { useDiscardGuard } from '../discard-guard';
import { showToast } from '../toast-store';
import type { LeaveAfter } from './use-open-meal';

/** What Review and the Meal Editor share: the changes so far, Save, and the question before they are lost. */
export function useMealEdit(opened: Meal, leaveAfter: LeaveAfter, isUnstored = false) {
  const diary = useDiary();
  const { messages: t, format } = useLocale();
  const [initial] = useState(() => startEdit(opened));
  const [edit, setEdit] = useState(initial);
  const { meal } = edit;
  const { guard, release } = useDiscardGuard(
    isUnstored || JSON.stringify(meal) !== JSON.stringify(initial.meal),
  );

  const finish = (write: () => Promise<unknown>) =>
    leaveAfter(async () => {
      await write();
      release();
    });

  const save = () =>
    finish(async () => {
      await saveMeal(diary, meal);
      haptics.success();
      if (meal.localDate !== initial.meal.localDate)
        showToast({ message: t.photo.meal.savedTo(format.date(meal.localDate, 'short')) });
    });

  return {
    edit,
    meal,
    guard,
    save,
    finish,
    setEdit,
    setName: (name: string) => setEdit((now) => withName(now, name)),
    setItems: (items: MealItem[]) => setEdit((now) => withItems(now, items)),
    setPortions: (portions: number) => setEdit((now) => withPortions(now, portions)),
    setWhen: (moved: Meal) => setEdit((now) => ({ ...now, meal: moved })),
  };
}

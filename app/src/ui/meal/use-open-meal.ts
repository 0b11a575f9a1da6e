import { useNavigation } from '@react-navigation/native';
import type { Meal } from '@tracker/core/meals/meal';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';

/** The meal a screen is about: `undefined` while it loads, `null` if there is none. */
export function useOpenMeal(mealId: string | undefined) {
  const navigation = useNavigation();
  const stored = useLive(useDiary().meals.byId(mealId ?? ''));
  const [held, hold] = useState<Meal | null>();
  const meal = held ?? stored;

  /** Keeps the screen as it is while it closes, whatever the write does to the meal. */
  const leaveAfter = async (write: () => Promise<unknown>) => {
    hold(meal);
    try {
      await write();
    } catch (error) {
      hold(held);
      throw error;
    }
    if (navigation.isFocused()) navigation.goBack();
  };

  return { meal, hold, leaveAfter };
}

export type LeaveAfter = ReturnType<typeof useOpenMeal>['leaveAfter'];

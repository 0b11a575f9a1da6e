import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import { timestampOn, toTimestamp } from '@tracker/core/time/local-time';
import { parseISO } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import { logDish, logFood } from '../../data/actions/log-food';
import { useDiary } from '../../data/diary-context';
import { type Habits, useHabits } from '../../data/use-habits';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useClock } from '../../platform/clock';
import { confirmLogged } from '../../ui/confirm-logged';

/** Foods tapped within this long of each other are one meal. */
const SITTING_MS = 3 * 60 * 1000;

const NO_HABITS: Habits = { dishes: [], foods: [] };

export function useSuggestions(date: string) {
  const t = useMessages().logging;
  const diary = useDiary();
  const navigation = useAppNavigation();
  const now = parseISO(useClock(toTimestamp));
  const latest = useHabits({ at: timestampOn(date, now) }) ?? NO_HABITS;
  const sitting = useRef<{ mealId: string; date: string; until: number }>(undefined);
  // Each tap changes the ranking, so the order is held while the thumb is still at work.
  const [held, setHeld] = useState<{ habits: Habits; date: string; until: number }>();
  const habits = held?.date === date && now.getTime() < held.until ? held.habits : latest;

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        sitting.current = undefined;
        setHeld(undefined);
      }),
    [navigation],
  );

  function holdOrder() {
    const until = Date.now() + SITTING_MS;
    setHeld({ habits, date, until });
    return until;
  }

  async function addDish(dish: Dish) {
    holdOrder();
    sitting.current = undefined;
    const { undo } = await logDish(diary, dish, { date });
    confirmLogged(t.logged(dish.name), undo);
  }

  async function addFood(food: SavedFood) {
    const earlier = sitting.current;
    const mealId = earlier?.date === date && Date.now() < earlier.until ? earlier.mealId : diary.newId();
    sitting.current = { mealId, date, until: holdOrder() };
    const { undo } = await logFood(diary, food, { mealId, date });
    confirmLogged(t.logged(food.name), undo);
  }

  return { ...habits, addDish, addFood };
}

import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import { alreadyEaten } from '@tracker/core/logging/habits';
import { mealTypeAt } from '@tracker/core/meals/meal-time';
import { timestampOn, toLocalDate, toTimestamp } from '@tracker/core/time/local-time';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState } from 'react';
import { logDish, logFood } from '../../data/actions/log-food';
import { useDiary } from '../../data/diary-context';
import { type Habits, useHabits } from '../../data/use-habits';
import { useLive } from '../../data/use-live';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { useClock } from '../../platform/clock';
import { confirmLogged } from '../../ui/confirm-logged';

/** Foods tapped within this long of each other are one meal. */
const SITTING_MS = 3 * 60 * 1000;

/** Leaves out what the present meal already holds, or on a past day, what the day does. */
function useUneatenHabits(date: string, now: Date) {
  const at = timestampOn(date, now);
  const habits = useHabits({ at });
  const meals = useLive(useDiary().meals.on(date));
  const eaten = alreadyEaten(meals ?? [], date === toLocalDate(now) ? mealTypeAt(at) : undefined);
  const fresh: Habits = {
    dishes: (meals && habits?.dishes.filter(({ id }) => !eaten.has(id))) ?? [],
    foods: (meals && habits?.foods.filter(({ foodRef }) => !eaten.has(foodRef))) ?? [],
  };
  return { fresh, eaten };
}

export function useSuggestions(date: string) {
  const t = useMessages().logging;
  const diary = useDiary();
  const navigation = useAppNavigation();
  const now = parseISO(useClock(toTimestamp));
  const { fresh, eaten } = useUneatenHabits(date, now);
  const sitting = useRef<{ mealId: string; date: string; until: number }>(undefined);
  // Each tap changes the ranking, so the order is held while the thumb is still at work.
  const [held, setHeld] = useState<{ habits: Habits; date: string; until: number }>();
  const habits = held?.date === date && now.getTime() < held.until ? held.habits : fresh;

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

  return { ...habits, eaten, addDish, addFood };
}

import { HABIT_MEALS, inOrderOf, isJustAFood, type Occasion, rankHabits } from '@tracker/core/logging/habits';
import { useDiary } from './diary-context';
import { useLive } from './use-live';

/** More than are shown, since some will turn out to be plain foods or to have been deleted. */
const CANDIDATES = 30;

/** The dishes and foods likeliest for the occasion. It reads only recent meals and its few answers. */
export function useHabits(occasion: Occasion) {
  const diary = useDiary();
  const meals = useLive(diary.meals.latestConfirmed(HABIT_MEALS));
  const ranked = meals && rankHabits(meals, occasion);
  const dishIds = ranked?.dishIds.slice(0, CANDIDATES);
  const foodRefs = ranked?.foodRefs.slice(0, CANDIDATES);
  const dishes = useLive(dishIds && diary.dishes.byIds(dishIds), { keepPrevious: true });
  const foods = useLive(foodRefs && diary.foods.byIds(foodRefs), { keepPrevious: true });
  if (!dishIds || !foodRefs || !dishes || !foods) return undefined;
  const usual = inOrderOf(dishIds, dishes, (dish) => dish.id).filter((dish) => !isJustAFood(dish));
  const recent = inOrderOf(foodRefs, foods, (food) => food.foodRef);
  return { dishes: usual, foods: recent.filter((food) => !usual.some(({ name }) => name === food.name)) };
}

export type Habits = NonNullable<ReturnType<typeof useHabits>>;

import type { MealItem } from '@tracker/core/meals/meal-item';
import { createReplies } from './replies';
import { useAppNavigation } from './routes';

export const pickedFoods = createReplies<MealItem[]>();

export interface PickOptions {
  /** What the search starts with. */
  query?: string;
  /** The first tap answers, with that food's usual amount. */
  single?: boolean;
}

/** Opens food search on top, and resolves with what the user chose: nothing, if they closed it. */
export function usePickFoods() {
  const navigation = useAppNavigation();
  return async (options: PickOptions = {}): Promise<MealItem[]> =>
    (await pickedFoods.ask((replyTo) => navigation.push('PickFoods', { ...options, replyTo }))) ?? [];
}

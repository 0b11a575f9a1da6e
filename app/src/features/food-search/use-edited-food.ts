import { ownFoodRef } from '@tracker/core/foods/saved-food';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLoaded } from '../../data/use-loaded';

/** `food` is read once: undefined while loading, and null when a new one is being made. */
export function useEditedFood(existingRef: string | undefined) {
  const diary = useDiary();
  const [foodRef] = useState(() => existingRef ?? ownFoodRef(diary.newId()));
  const stored = useLoaded(foodRef, async () => diary.foods.byId(foodRef));
  return { foodRef, food: existingRef ? stored : null };
}

import type { Dish } from '@tracker/core/dishes/dish';
import type { Food } from '@tracker/core/foods/food';
import { withExtra } from '@tracker/core/meals/correct-items';
import type { Meal } from '@tracker/core/meals/meal';
import {
  type MealEdit,
  withDish,
  withItems,
  withoutPersonalization,
  withSize,
} from '@tracker/core/meals/meal-edit';
import { movedTo } from '@tracker/core/meals/new-meal';
import { withHint } from '@tracker/core/meals/status';
import { useState } from 'react';
import type { Learned } from '../../data/actions/apply-learning';
import { useDiary } from '../../data/diary-context';
import { usePhotoSender } from '../../data/recognition/recognition-provider';
import { haptics } from '../../platform/haptics';
import { useMealEdit } from '../../ui/meal/use-meal-edit';
import type { LeaveAfter } from '../../ui/meal/use-open-meal';

const atTimeOf = (meal: Meal, { eatenAt, mealType }: Meal) => movedTo({ ...meal, mealType }, eatenAt);

export function useReview(recognized: Meal, learned: Learned, leaveAfter: LeaveAfter) {
  const { newId } = useDiary();
  const sender = usePhotoSender();
  const form = useMealEdit(learned.meal, leaveAfter, !recognized.recognition);
  const { edit, meal, setEdit } = form;
  const [beforeDish, setBeforeDish] = useState<MealEdit>();
  const [personalized, setPersonalized] = useState(learned.changes.length > 0);

  const takeDish = (dish: Dish) => {
    haptics.tap();
    setBeforeDish(beforeDish ?? edit);
    setEdit(withDish(edit, dish, newId));
  };

  const dropDish = () => {
    if (beforeDish) setEdit({ ...beforeDish, meal: atTimeOf(beforeDish.meal, meal) });
    setBeforeDish(undefined);
  };

  const undoPersonalization = () => {
    setEdit(withoutPersonalization(edit, recognized, learned.meal.name));
    setPersonalized(false);
  };

  const lookAgain = (hint: string) =>
    sender.send(meal.id, (stored) =>
      withHint({ ...atTimeOf(stored, meal), request: { ...stored.request, mealType: meal.mealType } }, hint),
    );

  return {
    ...form,
    isPersonalized: personalized && !meal.dishId,
    takeDish,
    dropDish,
    undoPersonalization,
    lookAgain,
    setSize: (size: number) => setEdit((now) => withSize(now, size)),
    addExtra: (food: Food) => setEdit((now) => withItems(now, withExtra(now.meal.items, food, newId()))),
  };
}

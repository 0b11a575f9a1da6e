import { type DishOffer, offerDishes } from '@tracker/core/learning/dish-offers';
import { LESSONS_KEPT } from '@tracker/core/learning/lesson';
import { personalize, type Personalized } from '@tracker/core/learning/personalize';
import type { Meal } from '@tracker/core/meals/meal';
import type { Diary } from '../diary';

export type Learned = Personalized & { offers: DishOffer[] };

/** What the diary knows about a freshly recognised meal. It writes nothing. */
export async function applyLearning(diary: Pick<Diary, 'meals' | 'dishes'>, meal: Meal): Promise<Learned> {
  const [confirmed, dishes] = await Promise.all([
    diary.meals.latestEstimated(LESSONS_KEPT),
    diary.dishes.all(),
  ]);
  const personalized = personalize(meal, confirmed, dishes);
  return { ...personalized, offers: offerDishes(personalized.meal, dishes) };
}

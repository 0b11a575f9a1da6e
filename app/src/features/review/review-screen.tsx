import type { Meal } from '@tracker/core/meals/meal';
import { showsPackage } from '@tracker/core/meals/status';
import { useEffect } from 'react';
import { usePhotoUri } from '../../data/use-photo-uri';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { MealGone } from '../../ui/meal/meal-gone';
import { useOpenMeal } from '../../ui/meal/use-open-meal';
import { Screen } from '../../ui/screen';
import { Recognizing } from './recognizing';
import { ReviewForm } from './review-form';
import { SetbackView } from './setback-view';
import { resultKey, useLearned } from './use-learned';

/** A meal that was saved meanwhile belongs to the editor, and a package to the product screen. */
function useHandOver(meal: Meal | null | undefined, navigation: ScreenProps<'Review'>['navigation']) {
  useEffect(() => {
    if (meal?.status === 'confirmed') navigation.replace('MealEditor', { mealId: meal.id });
    else if (meal?.status === 'recognized' && showsPackage(meal))
      navigation.replace('Product', { mealId: meal.id, barcode: meal.request?.barcode });
  }, [meal, navigation]);
}

/** Opens a photo meal in any status: on its way, waiting, failed or recognised. */
export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const t = useMessages();
  const { meal, hold, leaveAfter } = useOpenMeal(route.params?.mealId);
  const photoUri = usePhotoUri(meal?.photoPath);
  const learned = useLearned(meal);
  useHandOver(meal, navigation);

  if (!meal) {
    return (
      <Screen kind="modal" title={t.photo.review.title}>
        {meal === null && <MealGone />}
      </Screen>
    );
  }
  const shared = { meal, photoUri, leaveAfter };
  if (meal.status === 'draft' || meal.status === 'failed') {
    return <SetbackView {...shared} offers={learned?.offers ?? []} onEntered={hold} />;
  }
  if (meal.status !== 'recognized' || showsPackage(meal) || !learned) return <Recognizing {...shared} />;
  return <ReviewForm key={resultKey(meal)} {...shared} learned={learned} />;
}

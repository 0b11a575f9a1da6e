import { useEffect } from 'react';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { MealGone } from '../../ui/meal/meal-gone';
import { useOpenMeal } from '../../ui/meal/use-open-meal';
import { Screen } from '../../ui/screen';
import { MealEditor } from './meal-editor';

export function MealEditorScreen({ route, navigation }: ScreenProps<'MealEditor'>) {
  const t = useMessages();
  const { meal, leaveAfter } = useOpenMeal(route.params?.mealId);
  const unreviewedId = meal && meal.status !== 'confirmed' ? meal.id : undefined;

  useEffect(() => {
    if (unreviewedId) navigation.replace('Review', { mealId: unreviewedId });
  }, [navigation, unreviewedId]);

  if (meal?.status === 'confirmed') return <MealEditor key={meal.id} opened={meal} leaveAfter={leaveAfter} />;
  return (
    <Screen kind="modal" title={t.photo.editor.title}>
      {meal === null && <MealGone />}
    </Screen>
  );
}

import { canSaveItems, type MealItem } from '@tracker/core/meals/meal-item';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { useLocale } from '../../i18n/locale';
import { Button } from '../button';

/** Carries the total, which has scrolled out of sight by the time the last food is weighed. */
export function SaveMealButton({ items, onPress }: { items: readonly MealItem[]; onPress: () => unknown }) {
  const { messages: t, format } = useLocale();
  const valid = canSaveItems(items);
  const { kcal } = mealTotals(items);
  const label = valid && kcal !== undefined ? t.photo.meal.saveTotal(format.kcal(kcal)) : t.common.save;
  return <Button label={label} spokenLabel={t.common.save} disabled={!valid} onPress={onPress} />;
}

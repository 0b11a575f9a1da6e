import { type KnownFood, startingGrams } from '@tracker/core/logging/plate';
import { itemNutrients } from '@tracker/core/nutrition/totals';
import { useLocale } from '../../i18n/locale';
import { useAmountText } from '../../i18n/use-amount-text';

/** The line under a food's name: exactly what one tap would add. */
export function useFoodDetail() {
  const { messages: t, format } = useLocale();
  const { amount } = useAmountText();
  return (food: KnownFood, grams = startingGrams(food)) => {
    const kind = food.kind && food.kind !== 'reference' && t.logging.myFoods.kinds[food.kind];
    const kcal = format.kcal(itemNutrients({ grams, per100g: food.per100g }).kcal);
    return [kcal, amount(food, grams), kind].filter(Boolean).join(' · ');
  };
}

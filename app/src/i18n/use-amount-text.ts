import type { Food } from '@tracker/core/foods/food';
import { SERVING } from '@tracker/core/logging/custom-food';
import { countOf, wholePortion } from '@tracker/core/logging/plate';
import { useLocale } from './locale';

/** The amount of a food in words: grams, or a volume for a drink, and household portions. */
export function useAmountText() {
  const { messages: t, format } = useLocale();
  const measure = ({ gramsPerMl }: Food, grams: number) =>
    gramsPerMl ? format.volume(grams / gramsPerMl) : format.grams(grams, 0);
  const portionName = (label: string) => (label === SERVING ? t.logging.serving : label);
  // "2 × slice" needs no plural, which labels from the food table do not have.
  const counted = (count: number, label: string) =>
    `${format.number(count, 1)}${count === 1 ? '' : ' ×'} ${portionName(label)}`;

  function amount(food: Food, grams: number) {
    const portion = wholePortion(food, grams);
    return portion
      ? `${counted(countOf(grams, portion), portion.label)}, ${measure(food, grams)}`
      : measure(food, grams);
  }

  return { measure, counted, amount };
}

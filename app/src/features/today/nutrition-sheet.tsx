import type { Meal } from '@tracker/core/meals/meal';
import { NUTRIENT_KEYS, type NutrientKey, type Nutrients } from '@tracker/core/nutrition/nutrients';
import { countsTowardDay, itemNutrients } from '@tracker/core/nutrition/totals';
import { useFormat, useMessages } from '../../i18n/locale';
import { List, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface NutritionSheetProps {
  meals: readonly Meal[];
  eaten: Nutrients;
  onClose: () => void;
}

export function NutritionSheet({ meals, eaten, onClose }: NutritionSheetProps) {
  const t = useMessages();
  const format = useFormat();
  const items = meals.filter(countsTowardDay).flatMap((meal) => meal.items.map(itemNutrients));

  function caveat(key: NutrientKey) {
    if (items.every((item) => item[key] !== undefined)) return undefined;
    return eaten[key] === undefined ? t.today.detail.unknown : t.today.detail.partial;
  }

  function amount(key: NutrientKey) {
    const value = items.length > 0 ? eaten[key] : 0;
    if (key === 'kcal') return format.kcal(value);
    return key === 'sodiumMg' ? format.amount(value, t.common.units.mg) : format.grams(value);
  }

  return (
    <Sheet title={t.today.detail.title} onClose={onClose}>
      <List>
        {NUTRIENT_KEYS.map((key) => (
          <ListRow key={key} title={t.common.nutrient[key]} detail={caveat(key)} value={amount(key)} />
        ))}
      </List>
    </Sheet>
  );
}

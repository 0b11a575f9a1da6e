import type { Dish } from '@tracker/core/dishes/dish';
import { TAGS } from '@tracker/core/foods/tags';
import type { MealItem } from '@tracker/core/meals/meal-item';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Row, Stack } from '../../ui/layout';
import { MacroLine } from '../../ui/macro-line';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { useDishHistory } from './use-dish-history';

export function DishSummary({ dish, items }: { dish: Dish; items: readonly MealItem[] }) {
  const { messages: t, format } = useLocale();
  const colors = useColors();
  const history = useDishHistory(dish);
  const totals = mealTotals(items);
  const labels = [
    ...dish.mealTypes.map((type) => t.common.mealType[type]),
    t.common.timeOfDay[dish.timeOfDay],
    ...TAGS.filter((tag) => dish.tags.includes(tag)).map((tag) => t.logging.dishes.tags[tag]),
  ];
  return (
    <Stack gap="md">
      <Row gap="lg">
        <PhotoTile photoPath={dish.photoPath} mealType={dish.mealTypes[0]} size={104} />
        <Stack grow gap="xs">
          <Text variant="title">{format.kcal(totals.kcal)}</Text>
          <MacroLine nutrients={totals} digits={0} />
          <Text variant="caption" color="muted">
            {history}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="xs">
        {[...new Set(labels)].map((label) => (
          <Text
            key={label}
            variant="small"
            color="muted"
            style={[styles.label, { backgroundColor: colors.panel }]}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});

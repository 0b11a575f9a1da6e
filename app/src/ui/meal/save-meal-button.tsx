import { canSaveItems, type MealItem } from '@tracker/core/meals/meal-item';
import { itemNutrients, mealTotals } from '@tracker/core/nutrition/totals';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Button } from '../button';
import { Row, Stack } from '../layout';
import { Text } from '../text';

/** Beside the total, which has scrolled out of sight by the time the last food is weighed. */
export function SaveMealButton({ items, onPress }: { items: readonly MealItem[]; onPress: () => unknown }) {
  const { messages: t, format } = useLocale();
  const valid = canSaveItems(items);
  const unknown = items.filter((item) => itemNutrients(item).kcal === undefined).length;
  return (
    <Row gap="md">
      <Stack accessible style={styles.total}>
        <Text variant="heading">{format.kcal(valid ? mealTotals(items).kcal : undefined)}</Text>
        <Text variant="caption" color={unknown > 0 ? 'caution' : 'muted'}>
          {unknown > 0 ? t.photo.meal.withoutKcal(unknown) : t.photo.meal.foods(items.length)}
        </Text>
      </Stack>
      <Button label={t.common.save} disabled={!valid} onPress={onPress} style={styles.save} />
    </Row>
  );
}

const styles = StyleSheet.create({ total: { minWidth: 104, flexShrink: 1 }, save: { flexGrow: 1 } });

import type { Meal } from '@tracker/core/meals/meal';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { StyleSheet } from 'react-native';
import { useFormat, useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Row, Stack } from '../../ui/layout';
import { MacroLine, useMacroTexts } from '../../ui/macro-line';
import { PhotoTile } from '../../ui/photo-tile';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export function MealRow({ meal, when }: { meal: Meal; when: string }) {
  const t = useMessages();
  const format = useFormat();
  const navigation = useAppNavigation();
  const name = meal.name ?? t.today.unnamed;
  const totals = mealTotals(meal.items);
  const macros = useMacroTexts(totals, 0);
  const kcal = meal.items.length > 0 ? format.kcal(totals.kcal) : undefined;
  const status = meal.status === 'confirmed' ? undefined : t.today.status[meal.status];
  return (
    <Touchable
      label={[name, kcal, when, ...(status ? [status] : macros)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(status ? 'Review' : 'MealEditor', { mealId: meal.id })}
    >
      <Row gap="md">
        <PhotoTile photoPath={meal.photoPath} mealType={meal.mealType} size={84} />
        <Stack grow style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap style={styles.figures}>
            {kcal && <Text variant="label">{kcal}</Text>}
            <Text variant="caption" color="muted">
              {when}
            </Text>
          </Row>
          {status ? (
            <Text variant="label" color="caution">
              {status}
            </Text>
          ) : (
            <MacroLine nutrients={totals} digits={0} />
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ words: { gap: 2 }, figures: { rowGap: 0 } });

import type { Targets } from '@tracker/core/goals/goal';
import type { Meal } from '@tracker/core/meals/meal';
import type { Nutrients } from '@tracker/core/nutrition/nutrients';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat, useMessages } from '../../i18n/locale';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { MACROS } from '../../ui/macro-line';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useShareOfRow } from '../../ui/use-share-of-row';
import { CalorieRing } from './calorie-ring';
import { NutritionSheet } from './nutrition-sheet';

interface NutritionSummaryProps {
  meals: readonly Meal[];
  eaten: Nutrients;
  targets: Targets;
}

export function NutritionSummary({ meals, eaten, targets }: NutritionSummaryProps) {
  const t = useMessages();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const share = useShareOfRow(140);
  const [showsDetail, setShowsDetail] = useState(false);
  const energy = `${format.number(eaten.kcal ?? 0)} / ${format.kcal(targets.kcal)}`;
  return (
    <Row wrap gap={width < 360 ? 'lg' : 'xl'} justify="center">
      <CalorieRing eaten={eaten.kcal ?? 0} target={targets.kcal} size={width < 360 ? 120 : 152} />
      <Stack gap="sm" style={share}>
        <Touchable
          label={`${energy}, ${t.today.detail.title}`}
          onPress={() => setShowsDetail(true)}
          style={styles.energy}
        >
          <Row gap="xs" justify="space-between">
            <Text variant={width < 360 ? 'strong' : 'heading'} style={styles.shrink}>
              {energy}
            </Text>
            <Icon glyph={ChevronRight} color="muted" size={16} />
          </Row>
        </Touchable>
        {MACROS.map(({ key, color }) => (
          <Stack key={key} gap="xs">
            <Row wrap justify="space-between" style={styles.macro}>
              <Text variant="label">{t.common.nutrient[key]}</Text>
              <Text variant="caption" color="muted">
                {format.number(eaten[key] ?? 0)} / {format.grams(targets[key])}
              </Text>
            </Row>
            <ProgressBar
              label={t.common.nutrient[key]}
              color={color}
              height={6}
              share={(eaten[key] ?? 0) / Math.max(targets[key], 1)}
            />
          </Stack>
        ))}
      </Stack>
      {showsDetail && <NutritionSheet meals={meals} eaten={eaten} onClose={() => setShowsDetail(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  energy: { marginVertical: -8 },
  shrink: { flexShrink: 1 },
  macro: { rowGap: 0 },
});

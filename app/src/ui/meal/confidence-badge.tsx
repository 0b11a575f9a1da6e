import { confidenceLevel } from '@tracker/core/meals/confidence';
import Check from 'lucide-react-native/icons/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { radius, space, useColors } from '../theme';

const LOOKS = {
  high: { fill: 'actionTint', ink: 'action', glyph: Check },
  medium: { fill: 'panel', ink: 'muted', glyph: undefined },
  low: { fill: 'cautionTint', ink: 'caution', glyph: CircleHelp },
} as const;

export function ConfidenceBadge({ confidence }: { confidence: number }) {
  const t = useMessages().photo.items;
  const level = confidenceLevel(confidence);
  const { fill, ink, glyph } = LOOKS[level];
  return (
    <Row
      accessible
      role="img"
      aria-label={t.confidenceOf(t.confidence[level])}
      gap="xs"
      style={[styles.badge, { backgroundColor: useColors()[fill] }]}
    >
      {glyph && <Icon glyph={glyph} color={ink} size={12} />}
      <Text variant="small" color={ink}>
        {t.confidence[level]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 2 },
});

import type { PersonalChange } from '@tracker/core/learning/personalize';
import type { MealItem } from '@tracker/core/meals/meal-item';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { amountScale } from '../../ui/meal/item-amount';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

interface PersonalizedNoteProps {
  changes: readonly PersonalChange[];
  items: readonly MealItem[];
  onUndo: () => void;
}

export function PersonalizedNote({ changes, items, onUndo }: PersonalizedNoteProps) {
  const { messages, format, volumeUnit } = useLocale();
  const t = messages.photo.review;

  const describe = (change: PersonalChange) => {
    if (change.kind === 'name') return [`${change.from} → ${change.to}`];
    const item = items.find(({ id }) => id === change.itemId);
    if (!item) return [];
    const { toAmount, unit } = amountScale(item, volumeUnit);
    const to = format.amount(toAmount(change.to), messages.common.units[unit]);
    return [`${item.name} ${format.number(toAmount(change.from))} → ${to}`];
  };

  return (
    <Panel role="status" style={styles.note}>
      <Row style={styles.title}>
        <Icon glyph={Sparkles} color="action" size={18} />
        <Text variant="label" style={styles.grow}>
          {t.personalized}
        </Text>
        <Button
          compact
          variant="plain"
          label={messages.common.undo}
          spokenLabel={t.undoPersonalized}
          onPress={onUndo}
        />
      </Row>
      <Text variant="caption" color="muted">
        {[...new Set(changes.flatMap(describe))].join(' · ')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: 0, paddingBottom: space.md, gap: 0 },
  title: { marginRight: -space.lg, marginBottom: -space.xs },
  grow: { flex: 1 },
});

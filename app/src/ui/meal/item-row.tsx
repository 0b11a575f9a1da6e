import type { MealItem } from '@tracker/core/meals/meal-item';
import { itemNutrients } from '@tracker/core/nutrition/totals';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useLocale, useMessages } from '../../i18n/locale';
import { IconButton } from '../button';
import { Chip, ChipRow } from '../chip';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { MacroLine } from '../macro-line';
import { Text } from '../text';
import { space } from '../theme';
import { Touchable } from '../touchable';
import { AmountField } from './amount-field';
import { ConfidenceBadge } from './confidence-badge';
import { amountScale, hasValidAmount } from './item-amount';

interface ItemRowProps {
  item: MealItem;
  confidence: number | undefined;
  alternatives: readonly MealItem[];
  onChange: (item: MealItem) => void;
  onOpen: () => void;
  onRemove: () => void;
}

export function ItemRow({ item, confidence, alternatives, onChange, onOpen, onRemove }: ItemRowProps) {
  const t = useMessages().photo.items;
  return (
    <Stack role="group" aria-label={item.name} style={styles.row}>
      <Row gap="xs">
        <Touchable label={t.edit(item.name)} onPress={onOpen} style={styles.name}>
          <Row>
            <Text variant="strong" numberOfLines={3} style={styles.shrink}>
              {item.name}
            </Text>
            <View>
              <Icon glyph={Pencil} color="muted" size={14} />
            </View>
          </Row>
        </Touchable>
        {item.grams !== undefined && <AmountField item={item} onChange={onChange} />}
        <View style={styles.remove}>
          <IconButton icon={X} color="muted" label={t.remove(item.name)} onPress={onRemove} />
        </View>
      </Row>
      <ItemFigures item={item} confidence={confidence} onOpen={onOpen} />
      {alternatives.length > 0 && (
        <ChipRow>
          <Text variant="caption" color="muted" aria-hidden style={styles.or}>
            {t.or}
          </Text>
          {alternatives.map((other) => (
            <Chip
              key={other.name}
              label={other.name}
              spokenLabel={t.changeTo(item.name, other.name)}
              onPress={() => onChange(other)}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

function ItemFigures({ item, confidence, onOpen }: Pick<ItemRowProps, 'item' | 'confidence' | 'onOpen'>) {
  const { messages: t, format, volumeUnit } = useLocale();
  const nutrients = itemNutrients(item);
  if (!hasValidAmount(item)) {
    const { min, max, unit } = amountScale(item, volumeUnit);
    return (
      <Text variant="caption" color="danger" role="alert" style={styles.figures}>
        {t.common.range(format.number(min), format.number(max), t.common.units[unit])}
      </Text>
    );
  }
  return (
    <Row wrap style={styles.figures}>
      {confidence !== undefined && <ConfidenceBadge confidence={confidence} />}
      {nutrients.kcal === undefined ? (
        <Touchable
          label={`${item.name}: ${t.photo.items.noNutrients}`}
          onPress={onOpen}
          style={styles.shrink}
        >
          <Row gap="xs">
            <Icon glyph={CircleAlert} color="caution" size={16} />
            <Text variant="label" color="caution" style={styles.shrink}>
              {t.photo.items.noNutrients}
            </Text>
          </Row>
        </Touchable>
      ) : (
        <>
          <Text variant="label">{format.kcal(nutrients.kcal)}</Text>
          <MacroLine nutrients={nutrients} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  name: { flex: 1, paddingRight: space.xs },
  shrink: { flexShrink: 1 },
  remove: { marginRight: -space.md },
  figures: { paddingVertical: space.xs, rowGap: 2 },
  or: { alignSelf: 'center' },
});

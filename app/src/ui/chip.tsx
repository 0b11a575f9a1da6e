import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, even as false, the chip is a toggle; otherwise it is a plain button. */
  selected?: boolean;
  icon?: Glyph;
  spokenLabel?: string;
}

export function Chip({ label, onPress, selected, icon, spokenLabel }: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'onAction' : 'ink';
  const fill = selected ? colors.action : colors.raised;
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      style={styles.target}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
    >
      <View style={[styles.chip, { backgroundColor: fill, borderColor: selected ? fill : colors.line }]}>
        {icon && <Icon glyph={icon} color={selected ? ink : 'action'} size={16} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of its screen or panel. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 272 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { marginHorizontal: -space.lg, flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: space.lg, gap: space.sm },
});

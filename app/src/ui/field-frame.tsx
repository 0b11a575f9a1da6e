import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already say what the field is. */
  hideLabel?: boolean;
  error?: string;
  /** A doubt that does not stop a save. */
  caution?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, box and error that every kind of field shares. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  caution,
  style,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }) {
  const colors = useColors();
  const note = error ?? caution;
  const tone = error ? 'danger' : 'caution';
  const borderColor = colors[note ? tone : focused ? 'action' : 'line'];
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colors.raised, borderColor }]}>{children}</View>
      {note && (
        <Text variant="caption" color={tone} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
  },
});

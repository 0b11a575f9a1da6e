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
  style?: StyleProp<ViewStyle>;
}

/** The label, box and error that every kind of field shares. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  style,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }) {
  const colors = useColors();
  const borderColor = error ? colors.danger : focused ? colors.action : colors.line;
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colors.raised, borderColor }]}>{children}</View>
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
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

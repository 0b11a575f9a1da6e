import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { type ColorName, radius, space, useColors } from './theme';
import { Touchable } from './touchable';
import { useAction } from './use-action';

const VARIANTS = {
  primary: { fill: 'action', ink: 'onAction' },
  secondary: { fill: 'actionTint', ink: 'action' },
  plain: { fill: undefined, ink: 'action' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button spins and ignores taps; a failure is shown. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  compact?: boolean;
  disabled?: boolean;
  /** For screen readers, when `label` needs its context. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { run, busy } = useAction(onPress);
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.button, !compact && styles.full, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ label, icon, onPress, disabled, color = 'ink', fill }: IconButtonProps) {
  const colors = useColors();
  const { run } = useAction(onPress);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={run}
      style={[styles.round, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  full: { minHeight: 52, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', borderRadius: radius.pill },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '../i18n/locale';
import { type Glyph, Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Stack gap="md" align="center" style={styles.frame}>
      <Stack
        align="center"
        justify="center"
        style={[styles.tile, { backgroundColor: useColors().actionTint }]}
      >
        <Icon glyph={icon} color="action" size={30} />
      </Stack>
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center" level={2}>
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

export function Loading({ label }: { label?: string }) {
  const t = useMessages();
  return (
    <Stack gap="md" align="center" style={styles.frame}>
      <ActivityIndicator size="large" aria-label={label ?? t.common.loading} color={useColors().action} />
      {label && <Text color="muted">{label}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.lg },
  tile: { width: 64, height: 64, borderRadius: radius.lg, transform: [{ rotate: '-6deg' }] },
  words: { maxWidth: 340 },
});

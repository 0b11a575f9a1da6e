import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text';
import { type ColorName, radius, space, useColors } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap, grow, align, justify, style, ...rest }: StackProps) {
  const arrangement = { alignItems: align, justifyContent: justify };
  return <View {...rest} style={[gap && gaps[gap], arrangement, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack gap="sm" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Panel({ color = 'panel', style, ...rest }: StackProps & { color?: ColorName }) {
  return <Stack gap="md" {...rest} style={[styles.panel, { backgroundColor: useColors()[color] }, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="heading" level={2} style={styles.shrink}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

// Not inline: on the web an inline gap would beat a caller's own rowGap.
const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  panel: { borderRadius: radius.lg, padding: space.lg },
});

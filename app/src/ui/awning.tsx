import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from './layout';
import { Text } from './text';
import { column, space, useColors } from './theme';

const STRIPE_WIDTH = 36;
const SCALLOP_DEPTH = 14;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** The header of the four tabs. Content scrolls under its scalloped edge. */
export function Awning({ title, subtitle, actions }: HeaderProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const stripes = 2 * Math.round(useWindowDimensions().width / STRIPE_WIDTH / 2) + 1;
  return (
    <View style={[styles.awning, { paddingTop: insets.top }]}>
      <View style={[styles.cloth, { backgroundColor: colors.awning }]} />
      <View style={styles.stripes}>
        {Array.from({ length: stripes }, (_, index) => (
          <View
            key={index}
            style={[styles.stripe, { backgroundColor: index % 2 ? colors.awningStripe : colors.awning }]}
          />
        ))}
      </View>
      <Row gap="xs" style={styles.content}>
        <Stack grow>
          <Text variant="title" color="onAwning" level={1}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="label" color="onAwningMuted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  awning: { zIndex: 1 },
  cloth: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 4 },
  stripes: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -SCALLOP_DEPTH,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  stripe: { flex: 1, borderBottomLeftRadius: STRIPE_WIDTH, borderBottomRightRadius: STRIPE_WIDTH },
  content: {
    ...column,
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Divider, Panel, Row, Stack } from './layout';
import { Text } from './text';
import { type ColorName, space, useColors } from './theme';
import { Touchable } from './touchable';
import { useAction, useAttempt } from './use-action';

interface ListRowProps {
  title: string;
  detail?: string;
  /** Short text at the end of the row. */
  value?: string;
  icon?: Glyph;
  color?: ColorName;
  leading?: ReactNode;
  /** Sits outside the row's own touch target, so it may be a button. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, value, icon, color, leading, trailing, onPress }: ListRowProps) {
  const { run } = useAction(() => onPress?.());
  const content = (
    <Row gap="md" style={styles.content}>
      {icon ? <Icon glyph={icon} color={color ?? 'action'} size={22} /> : leading}
      <Stack grow>
        <Text variant="strong" color={color} numberOfLines={3}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {value && (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && trailing === undefined && <Icon glyph={ChevronRight} color="muted" size={18} />}
    </Row>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          label={[title, detail, value].filter(Boolean).join(', ')}
          onPress={run}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  const attempt = useAttempt();
  const toggle = (
    <Switch
      accessible
      aria-label={row.title}
      value={value}
      onValueChange={(next) => attempt(() => onChange(next))}
      trackColor={{ false: colors.outline, true: colors.action }}
      thumbColor={colors.onAwning}
      {...{ activeThumbColor: colors.onAwning }}
      style={styles.toggle}
    />
  );
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.main}
        onPress={() => attempt(() => onChange(!value))}
      >
        <ListRow {...row} />
      </Pressable>
      {toggle}
    </Row>
  );
}

/** Rows with hairlines between them; `panel` puts them on a tinted ground. */
export function List({ panel, children }: { panel?: boolean; children: ReactNode }) {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
  return panel ? <Panel style={styles.panel}>{rows}</Panel> : <View>{rows}</View>;
}

const styles = StyleSheet.create({
  main: { flex: 1, minWidth: 0 },
  content: { minHeight: 56, paddingVertical: space.sm },
  value: { maxWidth: '45%' },
  toggle: Platform.select({ web: { width: 48, height: 26 }, default: {} }),
  panel: { paddingVertical: 0, gap: 0 },
});

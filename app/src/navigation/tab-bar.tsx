import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Soup from 'lucide-react-native/icons/soup';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/locale';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { column, radius, space, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { TabParams } from './routes';

const ICONS = { Today: Sun, History: ChartColumn, Dishes: Soup, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useMessages();
  const colors = useColors();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.ground, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const color = selected ? 'action' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              label={t.common.tabs[name]}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && { backgroundColor: colors.actionTint }]}>
                <Icon glyph={ICONS[name]} color={color} size={22} />
              </View>
              <Text variant="small" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {t.common.tabs[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.pill },
});

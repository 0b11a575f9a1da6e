import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormat, useMessages } from '../../i18n/locale';
import { toPercent } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const STROKE = 13;

export function CalorieRing({ eaten, target, size }: { eaten: number; target: number; size: number }) {
  const t = useMessages();
  const colors = useColors();
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.energyTint} />
          {eaten > 0 && (
            <Circle
              {...circle}
              stroke={colors.energy}
              strokeLinecap="round"
              strokeDasharray={[(length * toPercent(eaten / target)) / 100, length]}
            />
          )}
        </Svg>
      </View>
      <Text variant={size > 140 ? 'figure' : 'title'} maxFontSizeMultiplier={1.1}>
        {useFormat().number(Math.abs(target - eaten))}
      </Text>
      <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={1.2}>
        {eaten > target ? t.today.over : t.today.left}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: STROKE, paddingBottom: 4 },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});

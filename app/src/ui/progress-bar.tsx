import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { type ColorName, radius, useColors } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0; anything past 1 fills the bar. */
  share: number;
  color?: ColorName;
  height?: number;
  /** A share to mark with a notch. */
  mark?: number;
}

export const toPercent = (share: number) => Math.round(Math.min(Math.max(share, 0), 1) * 1000) / 10;

export const progressRole = (label: string, share: number) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': toPercent(share),
  }) as const;

export function ProgressBar({ label, share, color = 'action', height = 8, mark }: ProgressBarProps) {
  const colors = useColors();
  const motion = { transitionProperty: 'width', transitionDuration: useReducedMotion() ? 0 : 300 } as const;
  return (
    <View
      {...progressRole(label, share)}
      style={[styles.track, { height, backgroundColor: `${colors[color]}2E` }]}
    >
      <Animated.View
        style={[styles.fill, motion, { width: `${toPercent(share)}%`, backgroundColor: colors[color] }]}
      />
      {mark !== undefined && (
        <View style={[styles.mark, { left: `${toPercent(mark)}%`, backgroundColor: colors.ink }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
  mark: { position: 'absolute', top: -4, bottom: -4, width: 3, marginLeft: -1.5, borderRadius: 2 },
});

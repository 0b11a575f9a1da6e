import { clamp } from '@tracker/core/nutrition/clamp';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../platform/reduced-motion';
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

export const toPercent = (share: number) => Math.round(clamp(share, { min: 0, max: 1 }) * 1000) / 10;

const progressRole = (label: string, share: number) =>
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
  const percent = toPercent(share);
  const duration = useReducedMotion() ? 0 : 250;
  const [filled] = useState(() => new Animated.Value(percent));
  const width = filled.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
  useEffect(() => {
    const glide = Animated.timing(filled, { toValue: percent, duration, useNativeDriver: false });
    glide.start();
    return glide.stop;
  }, [filled, percent, duration]);
  return (
    <View
      {...progressRole(label, share)}
      style={[styles.track, { height, backgroundColor: `${colors[color]}2E` }]}
    >
      <Animated.View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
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

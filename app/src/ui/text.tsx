import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { fontFamily } from './fonts';
import { type ColorName, useColors } from './theme';

export const typography = StyleSheet.create({
  figure: { fontFamily: fontFamily('heavy'), fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fontFamily('heavy'), fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamily('heavy'), fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fontFamily('strong'), fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily('regular'), fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily('strong'), fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamily('regular'), fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamily('strong'), fontSize: 12, lineHeight: 16 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks a heading for screen readers: 1 is the screen's title, 2 a section's. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', align, level, style, ...rest }: TextProps) {
  const colors = useColors();
  const isLarge = variant === 'figure' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.5 : 2.5}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[typography[variant], styles.digits, { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

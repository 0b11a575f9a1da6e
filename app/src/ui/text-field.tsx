import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldProps } from './field-frame';
import { fontFamily } from './fonts';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { TOUCH_TARGET, useColors } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: Glyph;
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<React.ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  error,
  caution,
  style,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, error, caution, style, focused }}>
      {icon && <Icon glyph={icon} color="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2.5}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.ink }]}
      />
      {unit && <Text color="muted">{unit}</Text>}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fontFamily('strong'),
    fontSize: 16,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable } from './touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among two to four short options. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.panel }]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && { backgroundColor: colors.action }]}
          >
            <Text variant="label" align="center" color={checked ? 'onAction' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface LabelledChoiceProps<Value extends string> extends Omit<ChoiceProps<Value>, 'options'> {
  values: readonly Value[];
  names: Record<NoInfer<Value>, string>;
  style?: StyleProp<ViewStyle>;
}

/** A `Segmented` as a form's field, under its label. */
export function LabelledChoice<Value extends string>({
  values,
  names,
  style,
  ...choice
}: LabelledChoiceProps<Value>) {
  return (
    <Stack gap="xs" style={style}>
      <Text variant="label" color="muted" aria-hidden>
        {choice.label}
      </Text>
      <Segmented {...choice} options={values.map((value) => ({ value, label: names[value] }))} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 22 },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.pill },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTimeOf, momentAt, toLocalDate, toTimestamp } from '@tracker/core/time/local-time';
import { Platform } from 'react-native';
import { useFormat, useLocale } from '../i18n/locale';
import type { DateTimeFieldProps } from './date-time-props';
import { FieldFrame } from './field-frame';
import { Text } from './text';
import { Touchable } from './touchable';

export function DateTimeField({ mode, value, onChange, ...frame }: DateTimeFieldProps) {
  const format = useFormat();
  const { locale } = useLocale();
  const picker = {
    mode,
    // Any day without a clock change serves to carry a time.
    value: mode === 'date' ? momentAt(value, '12:00') : momentAt('2001-01-15', value),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mode === 'date' ? toLocalDate(picked) : clockTimeOf(toTimestamp(picked))),
  };
  const shown = mode === 'date' ? format.date(value, 'short') : format.clock(value);
  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...picker} display="compact" locale={locale} accessibilityLabel={frame.label} />
      ) : (
        <Touchable
          label={`${frame.label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          style={{ flex: 1 }}
        >
          <Text variant="strong">{shown}</Text>
        </Touchable>
      )}
    </FieldFrame>
  );
}

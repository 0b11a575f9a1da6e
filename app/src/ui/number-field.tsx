import { useState } from 'react';
import { useFormat } from '../i18n/locale';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | undefined;
  /** Undefined for an empty field and NaN for text that is no number; a zod number refuses both. */
  onChange: (value: number | undefined) => void;
  /** For a value that is stored in one unit and typed in another. */
  toShown?: (stored: number) => number;
  toStored?: (shown: number) => number;
}

export const unconverted = (value: number) => value;

/** Accepts either decimal mark, and leaves the text as typed for as long as it still means `value`. */
export function NumberField({
  value,
  onChange,
  toShown = unconverted,
  toStored = unconverted,
  ...field
}: NumberFieldProps) {
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; value: number | undefined }>();
  const shown = value === undefined || Number.isNaN(value) ? '' : format.number(toShown(value), 2);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...field}
      value={typed && Object.is(typed.value, value) ? typed.text : shown}
      onChangeText={(text) => {
        const parsed = text.trim() === '' ? undefined : toStored(format.parse(text) ?? NaN);
        setTyped({ text, value: parsed });
        onChange(parsed);
      }}
    />
  );
}

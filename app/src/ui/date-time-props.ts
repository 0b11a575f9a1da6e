import type { FieldProps } from './field-frame';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

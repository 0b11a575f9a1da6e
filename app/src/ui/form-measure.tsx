import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { MeasureField, type MeasureFieldProps } from './measure-field';

interface FormMeasureProps<Values extends FieldValues> extends Omit<MeasureFieldProps, 'value' | 'onChange'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `MeasureField` held by a form. */
export function FormMeasure<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormMeasureProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  // The form would put its default back in place of undefined.
  return (
    <MeasureField
      {...props}
      ref={ref}
      value={value ?? undefined}
      onChange={(next) => onChange(next ?? null)}
      invalid={fieldState.invalid}
    />
  );
}

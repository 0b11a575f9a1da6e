import { fromMl, toMl } from '@tracker/core/water/volume';
import { useFormat, useLocale, useMessages } from '../i18n/locale';
import { NumberField, type NumberFieldProps, unconverted } from './number-field';

/** A quantity as it is stored, and how it is shown. */
export interface Measure extends Pick<NumberFieldProps, 'toShown' | 'toStored'> {
  range: { min: number; max: number };
  unit: string;
}

export interface MeasureFieldProps extends Omit<NumberFieldProps, 'unit' | 'error'> {
  measure: Measure;
  invalid?: boolean;
}

/** Takes and gives the stored unit while showing the user's. When invalid, it names the range. */
export function MeasureField({ measure, invalid, ...field }: MeasureFieldProps) {
  const t = useMessages();
  const format = useFormat();
  const { range, unit, toShown = unconverted, toStored } = measure;
  const [min, max] = [Math.ceil(toShown(range.min) * 10) / 10, Math.floor(toShown(range.max) * 10) / 10];
  return (
    <NumberField
      {...field}
      unit={unit}
      toShown={toShown}
      toStored={toStored}
      error={invalid ? t.common.range(format.number(min, 1), format.number(max, 1), unit) : undefined}
    />
  );
}

export function useVolumeMeasure(range: Measure['range']): Measure {
  const { volumeUnit, messages } = useLocale();
  return {
    range,
    unit: messages.common.units[volumeUnit],
    toShown: (ml) => fromMl(ml, volumeUnit),
    toStored: (amount) => toMl(amount, volumeUnit),
  };
}

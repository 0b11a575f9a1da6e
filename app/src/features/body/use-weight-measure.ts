import { fromKg, toKg } from '@tracker/core/body/body-units';
import { WEIGHT_KG } from '@tracker/core/body/weight-entry';
import { useSettings } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';

/** Body weight in the user's unit, for fields and as text. */
export function useWeightMeasure() {
  const format = useFormat();
  const { weightUnit } = useSettings();
  const unit = useMessages().common.units[weightUnit];
  return {
    range: WEIGHT_KG,
    unit,
    toShown: (kg: number) => fromKg(kg, weightUnit),
    toStored: (weight: number) => toKg(weight, weightUnit),
    describe: (kg: number, digits = 1) => format.amount(fromKg(kg, weightUnit), unit, digits),
  };
}

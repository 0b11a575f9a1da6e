import type { NutrientKey, Nutrients } from '@tracker/core/nutrition/nutrients';
import { useMessages } from '../../i18n/locale';
import { Row } from '../layout';
import { NumberField } from '../number-field';
import { useShareOfRow } from '../use-share-of-row';

export const MAIN_NUTRIENTS: NutrientKey[] = ['kcal', 'proteinG', 'fatG', 'carbsG'];

const unitOf = (key: NutrientKey) => (key === 'kcal' ? 'kcal' : key === 'sodiumMg' ? 'mg' : 'g');

interface NutrientInputsProps {
  keys: readonly NutrientKey[];
  values: Nutrients;
  onChange: (change: Nutrients) => void;
  errorOf: (key: NutrientKey) => string | undefined;
  cautionOf?: (key: NutrientKey) => string | undefined;
  autoFocus?: boolean;
}

export function NutrientInputs({
  keys,
  values,
  onChange,
  errorOf,
  cautionOf,
  autoFocus,
}: NutrientInputsProps) {
  const share = useShareOfRow(130);
  const t = useMessages().common;
  return (
    <Row wrap gap="md" align="flex-start">
      {keys.map((key, index) => (
        <NumberField
          key={key}
          label={t.nutrient[key]}
          unit={t.units[unitOf(key)]}
          value={values[key]}
          error={errorOf(key)}
          caution={cautionOf?.(key)}
          autoFocus={autoFocus && index === 0}
          onChange={(amount) => onChange({ [key]: amount })}
          style={share}
        />
      ))}
    </Row>
  );
}

import type { CustomFoodFields, CustomFoodProblem } from '@tracker/core/logging/custom-food';
import { MAX_GRAMS, MAX_NAME_LENGTH, MIN_GRAMS } from '@tracker/core/meals/meal-item';
import type { NutrientKey } from '@tracker/core/nutrition/nutrients';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import { Button } from '../button';
import { Stack } from '../layout';
import { List, SwitchRow } from '../list-row';
import { NumberField } from '../number-field';
import { Segmented } from '../segmented';
import { TextField } from '../text-field';
import { MAIN_NUTRIENTS, NutrientInputs } from './nutrient-inputs';
import type { Form } from './use-fields';

const MORE_NUTRIENTS: NutrientKey[] = ['fiberG', 'sugarG', 'saturatedFatG', 'sodiumMg'];

interface CustomFoodInputsProps {
  form: Form<CustomFoodFields>;
  /** Marks a value that is allowed but should be checked. */
  cautionOf?: (field: keyof CustomFoodFields) => string | undefined;
  namePlaceholder?: string;
}

export function CustomFoodInputs({ form, cautionOf, namePlaceholder }: CustomFoodInputsProps) {
  const { common, logging } = useMessages();
  const t = logging.customFood;
  const { values, set, problemOf } = form;
  const [showsMore, setShowsMore] = useState(MORE_NUTRIENTS.some((key) => values[key] !== undefined));
  const unit = values.drink ? common.units.ml : common.units.g;

  function errorOf(field: keyof CustomFoodFields, otherwise: string) {
    const problem = problemOf(field);
    return problem?.code === 'custom'
      ? t.problems[problem.message as CustomFoodProblem]
      : problem && otherwise;
  }

  return (
    <Stack gap="lg">
      <TextField
        label={common.name}
        value={values.name}
        placeholder={namePlaceholder}
        onChangeText={(name) => set({ name })}
        maxLength={MAX_NAME_LENGTH}
        error={errorOf('name', logging.nameNeeded)}
      />
      <Segmented
        label={t.basis}
        value={values.basis}
        onChange={(basis) => set({ basis })}
        options={[
          { value: 'per100', label: t.per100(unit) },
          { value: 'serving', label: t.perServing },
        ]}
      />
      <NumberField
        label={t.serving}
        placeholder={values.basis === 'per100' ? logging.optional : undefined}
        unit={unit}
        value={values.serving}
        caution={cautionOf?.('serving')}
        onChange={(serving) => set({ serving })}
        error={errorOf('serving', common.range(String(MIN_GRAMS), String(MAX_GRAMS), unit))}
      />
      <NutrientInputs
        keys={showsMore ? [...MAIN_NUTRIENTS, ...MORE_NUTRIENTS] : MAIN_NUTRIENTS}
        values={values}
        cautionOf={cautionOf}
        onChange={set}
        errorOf={(key) => errorOf(key, t.numberNeeded)}
      />
      {!showsMore && (
        <Button compact variant="plain" label={t.moreNutrients} onPress={() => setShowsMore(true)} />
      )}
      <List panel>
        <SwitchRow
          title={t.drink}
          detail={t.drinkDetail}
          value={values.drink}
          onChange={(drink) => set({ drink })}
        />
      </List>
    </Stack>
  );
}

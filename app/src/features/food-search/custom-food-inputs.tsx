import type { CustomFoodFields, CustomFoodProblem } from '@tracker/core/logging/custom-food';
import { MAX_GRAMS, MAX_NAME_LENGTH, MIN_GRAMS } from '@tracker/core/meals/meal-item';
import type { NutrientKey } from '@tracker/core/nutrition/nutrients';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { List, SwitchRow } from '../../ui/list-row';
import { NumberField } from '../../ui/number-field';
import { Segmented } from '../../ui/segmented';
import { TextField } from '../../ui/text-field';
import { MAIN_NUTRIENTS, NutrientInputs } from './nutrient-inputs';
import type { Form } from './use-fields';

const MORE_NUTRIENTS: NutrientKey[] = ['fiberG', 'sugarG', 'saturatedFatG', 'sodiumMg'];

export function CustomFoodInputs({ form }: { form: Form<CustomFoodFields> }) {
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
        onChange={(serving) => set({ serving })}
        error={errorOf('serving', common.range(String(MIN_GRAMS), String(MAX_GRAMS), unit))}
      />
      <NutrientInputs
        keys={showsMore ? [...MAIN_NUTRIENTS, ...MORE_NUTRIENTS] : MAIN_NUTRIENTS}
        values={values}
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

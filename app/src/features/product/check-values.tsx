import type { ProductDraft } from '@tracker/core/labels/label-fields';
import { type CustomFoodFields, customFoodSchema, doubtEnergy } from '@tracker/core/logging/custom-food';
import { useState } from 'react';
import { z } from 'zod';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { CustomFoodInputs } from '../../ui/food/custom-food-inputs';
import { EnergyQuestion } from '../../ui/food/energy-question';
import { useFields } from '../../ui/food/use-fields';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import type { StepProps } from './step-props';

interface CheckValuesProps extends StepProps {
  draft: ProductDraft;
  defaultName: string;
  onChange: () => void;
  onChecked: (fields: CustomFoodFields) => void;
}

export function CheckValues({
  draft,
  defaultName,
  photoUri,
  actions,
  onChange,
  onChecked,
}: CheckValuesProps) {
  const { common, logging, packages } = useMessages();
  const t = packages.check;
  const names = { ...common.nutrient, serving: logging.customFood.serving };
  const withName = (fields: CustomFoodFields) => ({ ...fields, name: fields.name.trim() || defaultName });
  const form = useFields(z.preprocess(withName, customFoodSchema), draft.fields);
  const [questioned, setQuestioned] = useState(false);
  const doubt = doubtEnergy(form.values);

  const set = (change: Partial<CustomFoodFields>) => {
    form.set(change);
    onChange();
  };
  const cautionOf = (field: keyof CustomFoodFields) => {
    if (!draft.doubtful.some((doubted) => doubted === field) || form.values[field] !== draft.fields[field])
      return undefined;
    return form.values[field] === undefined ? t.unread : t.field;
  };
  const next = () => {
    setQuestioned(doubt !== undefined);
    form.submit((fields) => doubt ?? onChecked(fields));
  };

  const question = questioned && doubt && (
    <EnergyQuestion
      typed={form.values.kcal}
      doubt={doubt}
      onUse={(kcal) => set({ kcal })}
      onKeep={form.checked && (() => form.submit(onChecked))}
    />
  );
  return (
    <Screen
      kind="modal"
      title={t.title}
      actions={actions}
      footer={question || <Button label={t.next} onPress={next} />}
    >
      {photoUri && <MealPhoto uri={photoUri} />}
      {draft.doubtful.length > 0 && (
        <Notice tone="caution" message={t.notice(draft.doubtful.map((field) => names[field]))} />
      )}
      <CustomFoodInputs form={{ ...form, set }} cautionOf={cautionOf} namePlaceholder={defaultName} />
    </Screen>
  );
}

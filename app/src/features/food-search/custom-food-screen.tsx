import type { SavedFood } from '@tracker/core/foods/saved-food';
import {
  customFood,
  type CustomFoodFields,
  customFoodFields,
  customFoodSchema,
  doubtEnergy,
} from '@tracker/core/logging/custom-food';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/empty-state';
import { EnergyQuestion } from '../../ui/food/energy-question';
import { Screen } from '../../ui/screen';
import { CustomFoodInputs } from '../../ui/food/custom-food-inputs';
import { useOwnFoodEditor } from './own-foods';
import { useEditedFood } from './use-edited-food';
import { useFields } from '../../ui/food/use-fields';

export function CustomFoodScreen({ route: { params } }: ScreenProps<'CustomFood'>) {
  const t = useMessages().logging.customFood;
  const { foodRef, food } = useEditedFood(params?.foodRef);
  if (food === undefined) {
    return (
      <Screen kind="modal" title={t.editTitle}>
        <Loading />
      </Screen>
    );
  }
  return <CustomFoodForm {...params} foodRef={foodRef} food={food ?? undefined} />;
}

interface CustomFoodFormProps {
  foodRef: string;
  food?: SavedFood;
  name?: string;
  replyTo?: string;
}

function CustomFoodForm({ foodRef, food, name = '', replyTo }: CustomFoodFormProps) {
  const { common, logging: t } = useMessages();
  const initial: CustomFoodFields = food ? customFoodFields(food) : { name, drink: false, basis: 'per100' };
  const form = useFields(customFoodSchema, initial);
  const editor = useOwnFoodEditor({ hasChanges: form.hasChanges, replyTo });
  const [questioned, setQuestioned] = useState(false);
  const doubt = doubtEnergy(form.values);

  const store = (fields: CustomFoodFields) => editor.save(customFood(fields, foodRef, food));
  const save = () => {
    setQuestioned(doubt !== undefined);
    return form.submit((fields) => (doubt ? undefined : store(fields)));
  };

  const question = questioned && doubt && (
    <EnergyQuestion
      typed={form.values.kcal}
      doubt={doubt}
      onUse={(kcal) => form.set({ kcal })}
      onKeep={form.checked && (() => form.submit(store))}
    />
  );

  return (
    <Screen
      kind="modal"
      title={food ? t.customFood.editTitle : t.myFoods.newFood}
      footer={question || <Button label={common.save} onPress={save} />}
    >
      <CustomFoodInputs form={form} />
      {food && (
        <Button
          variant="danger"
          icon={Trash}
          label={t.customFood.delete}
          onPress={() => editor.remove(food)}
        />
      )}
      {editor.guard}
    </Screen>
  );
}

import type { Food } from '@tracker/core/foods/food';
import { itemFromFood, usualGrams } from '@tracker/core/meals/item-from';
import type { Meal } from '@tracker/core/meals/meal';
import { canSaveItems } from '@tracker/core/meals/meal-item';
import { scaleNutrients } from '@tracker/core/nutrition/nutrients';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Panel, Row, Stack } from '../../ui/layout';
import { MacroLine } from '../../ui/macro-line';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { MealSummary } from '../../ui/meal/meal-summary';
import { SaveMealButton } from '../../ui/meal/save-meal-button';
import { WhenFields } from '../../ui/meal/when-fields';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { ProductAmount } from './product-amount';
import type { StepProps } from './step-props';
import type { Source } from './use-product';

interface LogProductProps extends StepProps {
  food: Food;
  defaultName: string;
  lastGrams?: number;
  source?: Source;
  meal: Meal;
  onMeal: (meal: Meal) => void;
  onEdit: (food: Food) => void;
  onSave: (meal: Meal, food: Food) => Promise<unknown>;
}

export function LogProduct({
  food,
  defaultName,
  lastGrams,
  source,
  meal,
  photoUri,
  actions,
  onMeal,
  onEdit,
  onSave,
}: LogProductProps) {
  const t = useLocale().messages.packages;
  const { newId } = useDiary();
  const [itemId] = useState(newId);
  const [name, setName] = useState(food.name === defaultName ? '' : food.name);
  const [grams, setGrams] = useState(lastGrams ?? usualGrams(food));
  const named = { ...food, name: name.trim() || defaultName };
  const item = { ...itemFromFood(named, itemId), grams };
  const items = [item];
  const save = () => (canSaveItems(items) ? onSave({ ...meal, name: named.name, items }, named) : undefined);
  const submit = useAction(save);

  return (
    <Screen
      kind="modal"
      title={t.title}
      actions={actions}
      footer={<SaveMealButton items={items} onPress={save} />}
    >
      {source === 'label' && <MealPhoto uri={photoUri} />}
      <MealSummary meal={{ ...meal, name, items }} onName={setName} />
      <ProductAmount
        item={item}
        servingGrams={food.portions[0]?.grams}
        autoFocus={source !== 'label'}
        onChange={setGrams}
        onSubmit={submit.run}
      />
      <Facts food={food} source={source} onEdit={() => onEdit({ ...food, name })} />
      <WhenFields meal={meal} onChange={onMeal} />
    </Screen>
  );
}

function Facts({ food, source, onEdit }: { food: Food; source?: Source; onEdit: () => void }) {
  const { messages, format } = useLocale();
  const { packages: t, common } = messages;
  const per100 = scaleNutrients(food.per100g, food.gramsPerMl ?? 1);
  return (
    <Panel gap="sm">
      <Row wrap justify="space-between">
        <Stack>
          <Text variant="strong">
            {t.per100(format.kcal(per100.kcal), common.units[food.gramsPerMl ? 'ml' : 'g'])}
          </Text>
          <MacroLine nutrients={per100} />
        </Stack>
        <Button compact variant="secondary" label={common.edit} spokenLabel={t.editValues} onPress={onEdit} />
      </Row>
      {source && (
        <Text variant="caption" color="muted">
          {t.sources[source]}
        </Text>
      )}
    </Panel>
  );
}

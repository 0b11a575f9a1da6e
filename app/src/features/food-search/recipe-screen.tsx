import type { SavedFood } from '@tracker/core/foods/saved-food';
import {
  COOKED_GRAMS,
  rawGrams,
  type RecipeFields,
  recipeFields,
  recipeFood,
  type RecipeProblem,
  recipeSchema,
  SERVINGS,
} from '@tracker/core/logging/recipe';
import { usualGrams } from '@tracker/core/meals/item-from';
import { canSaveItems, MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import { nameOfItems } from '@tracker/core/meals/meal-name';
import { itemNutrients } from '@tracker/core/nutrition/totals';
import Trash from 'lucide-react-native/icons/trash';
import { useLocale, useMessages } from '../../i18n/locale';
import { usePickFoods } from '../../navigation/pick-foods';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/empty-state';
import { Panel, Row, Section, Stack } from '../../ui/layout';
import { MacroLine } from '../../ui/macro-line';
import { ItemList } from '../../ui/meal/item-list';
import { NumberField } from '../../ui/number-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useOwnFoodEditor } from './own-foods';
import { useEditedFood } from './use-edited-food';
import { type Form, useFields } from '../../ui/food/use-fields';

type TypedRecipe = Omit<RecipeFields, 'servings'> & { servings: number | undefined };

const NEW_RECIPE: TypedRecipe = { name: '', items: [], servings: 1 };

export function RecipeScreen({ route: { params } }: ScreenProps<'Recipe'>) {
  const t = useMessages().logging.recipe;
  const { foodRef, food } = useEditedFood(params?.foodRef);
  if (food === undefined) {
    return (
      <Screen kind="modal" title={t.editTitle}>
        <Loading />
      </Screen>
    );
  }
  return <RecipeForm foodRef={foodRef} food={food ?? undefined} replyTo={params?.replyTo} />;
}

function RecipeForm({ foodRef, food, replyTo }: { foodRef: string; food?: SavedFood; replyTo?: string }) {
  const { common, logging: t } = useMessages();
  const pickFoods = usePickFoods();
  const form = useFields<TypedRecipe, RecipeFields>(
    recipeSchema,
    food?.recipe ? recipeFields(food.name, food.recipe) : NEW_RECIPE,
  );
  const editor = useOwnFoodEditor({ hasChanges: form.hasChanges, replyTo });
  const { name, items } = form.values;
  const save = () => form.submit((fields) => editor.save(recipeFood(fields, foodRef)));
  return (
    <Screen
      kind="modal"
      title={food ? t.recipe.editTitle : t.myFoods.newRecipe}
      footer={<Button label={common.save} disabled={!canSaveItems(items)} onPress={save} />}
    >
      <TextField
        label={common.name}
        value={name}
        onChangeText={(name) => form.set({ name })}
        maxLength={MAX_NAME_LENGTH}
        placeholder={nameOfItems(items)}
      />
      <Section title={t.recipe.ingredients}>
        <ItemList items={items} onChange={(items) => form.set({ items })} pickFoods={pickFoods} />
      </Section>
      <YieldInputs form={form} />
      <OneServing recipe={form.values} />
      {food && (
        <Button variant="danger" icon={Trash} label={t.recipe.delete} onPress={() => editor.remove(food)} />
      )}
      {editor.guard}
    </Screen>
  );
}

function YieldInputs({ form: { values, set, problemOf } }: { form: Form<TypedRecipe> }) {
  const { messages, format } = useLocale();
  const { common } = messages;
  const t = messages.logging.recipe;
  const raw = rawGrams(values.items);
  const problem = problemOf('cookedGrams');
  const range = ({ min, max }: typeof SERVINGS, unit: string) =>
    common.range(format.number(min), format.number(max), unit).trim();
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-start">
        <Stack grow>
          <NumberField
            label={t.cookedWeight}
            unit={common.units.g}
            placeholder={raw === undefined ? undefined : format.number(raw)}
            value={values.cookedGrams}
            onChange={(cookedGrams) => set({ cookedGrams })}
            error={
              problem?.code === 'custom'
                ? t.problems[problem.message as RecipeProblem]
                : problem && range(COOKED_GRAMS, common.units.g)
            }
          />
        </Stack>
        <Stack grow>
          <NumberField
            label={t.servings}
            value={values.servings}
            onChange={(servings) => set({ servings })}
            error={problemOf('servings') && range(SERVINGS, '')}
          />
        </Stack>
      </Row>
      <Text variant="caption" color="muted">
        {t.cookedHelp}
      </Text>
    </Stack>
  );
}

function OneServing({ recipe }: { recipe: TypedRecipe }) {
  const { messages: t, format } = useLocale();
  const checked = recipeSchema.safeParse(recipe).data;
  if (!checked) return null;
  const food = recipeFood(checked, '');
  const grams = usualGrams(food);
  const nutrients = itemNutrients({ grams, per100g: food.per100g });
  return (
    <Panel gap="xs">
      <Text variant="label" color="muted">
        {t.logging.recipe.oneServing(format.grams(grams, 0))}
      </Text>
      <Text variant="title">{format.kcal(nutrients.kcal)}</Text>
      <MacroLine nutrients={nutrients} />
    </Panel>
  );
}

import {
  QUICK_ADD_KCAL,
  QUICK_ADD_MACRO_G,
  type QuickAdd,
  quickAddSchema,
} from '@tracker/core/logging/quick-add';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import type { NutrientKey, Nutrients } from '@tracker/core/nutrition/nutrients';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { MAIN_NUTRIENTS, NutrientInputs } from '../../ui/food/nutrient-inputs';
import { useFields } from '../../ui/food/use-fields';

interface QuickAddSheetProps {
  /** What was already typed into the search field. */
  typed?: QuickAdd;
  label: string;
  onDone: (quickAdd: QuickAdd) => unknown;
  onClose: () => void;
}

export function QuickAddSheet({ typed, label, onDone, onClose }: QuickAddSheetProps) {
  const { common, logging } = useMessages();
  const t = logging.quickAdd;
  const form = useFields<Nutrients & { name: string }, QuickAdd>(quickAddSchema, typed ?? { name: '' });

  function errorOf(key: NutrientKey) {
    const [{ min, max }, unit] =
      key === 'kcal' ? [QUICK_ADD_KCAL, common.units.kcal] : [QUICK_ADD_MACRO_G, common.units.g];
    return form.problemOf(key) && common.range(String(min), String(max), unit);
  }

  return (
    <Sheet title={t.title} onClose={onClose}>
      <NutrientInputs
        autoFocus
        keys={MAIN_NUTRIENTS}
        values={form.values}
        onChange={form.set}
        errorOf={errorOf}
      />
      <TextField
        label={common.name}
        placeholder={logging.optional}
        value={form.values.name}
        onChangeText={(name) => form.set({ name })}
        maxLength={MAX_NAME_LENGTH}
      />
      <Button label={label} onPress={() => form.submit(onDone)} />
      {!typed && (
        <Text variant="caption" color="muted" align="center">
          {t.tip}
        </Text>
      )}
    </Sheet>
  );
}

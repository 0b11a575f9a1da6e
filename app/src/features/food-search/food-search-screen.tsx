import type { PlateEntry } from '@tracker/core/logging/plate';
import { suggestedName } from '@tracker/core/logging/plate-meal';
import { MAX_NAME_LENGTH } from '@tracker/core/meals/meal-item';
import { mealTypeAt, mealTypeSchema } from '@tracker/core/meals/meal-time';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { localDateSchema, timestampOn } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { logPlate } from '../../data/actions/log-food';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../platform/clock';
import { confirmLogged } from '../../ui/confirm-logged';
import { Segmented } from '../../ui/segmented';
import { TextField } from '../../ui/text-field';
import { FinderScreen } from './finder-screen';
import { useFinder } from './use-finder';

export function FoodSearchScreen({ route: { params }, navigation }: ScreenProps<'FoodSearch'>) {
  const { messages, format } = useLocale();
  const { common, logging: t } = messages;
  const diary = useDiary();
  const today = useToday();
  // A link can hold anything.
  const date = localDateSchema.safeParse(params?.date).data;
  const drinks = String(params?.drinks) === 'true';
  const [mealType, setMealType] = useState(mealTypeSchema.safeParse(params?.mealType).data);
  const [{ mealId, at }] = useState(() => ({ mealId: diary.newId(), at: timestampOn(date, new Date()) }));
  const [typedName, setTypedName] = useState('');
  const finder = useFinder({ shelf: drinks ? 'drinks' : 'suggested' });

  async function save(entries: PlateEntry[]) {
    const name = typedName.trim() || suggestedName(entries, finder.pantry.dishes);
    const { result: meal, undo } = await logPlate(diary, entries, { mealId, name, date, mealType });
    // A drink or a bare number leaves nothing to go over.
    const isDone = drinks || entries.every((entry) => entry.kind === 'calories');
    confirmLogged(
      t.logged(meal.dishId ? name : format.kcal(mealTotals(meal.items).kcal)),
      isDone ? undo : undefined,
    );
    return () => (isDone ? navigation.goBack() : navigation.replace('MealEditor', { mealId }));
  }

  return (
    <FinderScreen
      title={drinks ? t.search.drinkTitle : t.search.title}
      subtitle={date && date !== today ? format.date(date, 'short') : undefined}
      finder={finder}
      occasion={{ at, mealType }}
      drinks={drinks}
      doneLabel={common.save}
      onDone={save}
    >
      <TextField
        label={t.search.dishName}
        placeholder={suggestedName(finder.plate, finder.pantry.dishes)}
        value={typedName}
        onChangeText={setTypedName}
        maxLength={MAX_NAME_LENGTH}
      />
      <Segmented
        label={t.dishes.mealType}
        options={mealTypeSchema.options.map((value) => ({ value, label: common.mealType[value] }))}
        value={mealType ?? mealTypeAt(at)}
        onChange={setMealType}
      />
    </FinderScreen>
  );
}

import type { Meal } from '@tracker/core/meals/meal';
import { nameOfItems } from '@tracker/core/meals/meal-name';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { deleteMeal } from '../../data/actions/delete-meal';
import { useDiary } from '../../data/diary-context';
import { usePhotoUri } from '../../data/use-photo-uri';
import { useMessages } from '../../i18n/locale';
import { usePickFoods } from '../../navigation/pick-foods';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Stack } from '../../ui/layout';
import { ItemList } from '../../ui/meal/item-list';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { MealSummary } from '../../ui/meal/meal-summary';
import { PortionPicker } from '../../ui/meal/portion-picker';
import { SaveMealButton } from '../../ui/meal/save-meal-button';
import { useMealEdit } from '../../ui/meal/use-meal-edit';
import type { LeaveAfter } from '../../ui/meal/use-open-meal';
import { useWhenText } from '../../ui/meal/use-when-text';
import { WhenFields } from '../../ui/meal/when-fields';
import { Screen } from '../../ui/screen';
import { CopyActions } from './copy-actions';

export function MealEditor({ opened, leaveAfter }: { opened: Meal; leaveAfter: LeaveAfter }) {
  const { common, photo } = useMessages();
  const diary = useDiary();
  const pickFoods = usePickFoods();
  const photoUri = usePhotoUri(opened.photoPath);
  const form = useMealEdit(opened, leaveAfter);
  const { meal } = form;
  const [asksToDelete, setAsksToDelete] = useState(false);

  const remove = async () => {
    setAsksToDelete(false);
    await form.finish(() => deleteMeal(diary, meal.id));
  };

  return (
    <Screen
      kind="modal"
      title={photo.editor.title}
      subtitle={useWhenText(meal)}
      actions={
        <IconButton
          icon={Trash}
          label={photo.editor.delete}
          fill="panel"
          onPress={() => setAsksToDelete(true)}
        />
      }
      footer={<SaveMealButton items={meal.items} onPress={form.save} />}
    >
      <Stack gap="md">
        {opened.photoPath && <MealPhoto uri={photoUri} />}
        <MealSummary meal={meal} onName={form.setName} />
        <PortionPicker value={form.edit.size} onChange={form.setPortions} />
        <ItemList items={meal.items} onChange={form.setItems} pickFoods={pickFoods} />
      </Stack>
      <WhenFields meal={meal} onChange={form.setWhen} />
      <CopyActions meal={meal} />
      {asksToDelete && (
        <ConfirmSheet
          title={photo.editor.deleteTitle}
          message={photo.editor.deleteMessage(opened.name ?? nameOfItems(opened.items))}
          confirmLabel={common.delete}
          onConfirm={remove}
          onCancel={() => setAsksToDelete(false)}
        />
      )}
      {form.guard}
    </Screen>
  );
}

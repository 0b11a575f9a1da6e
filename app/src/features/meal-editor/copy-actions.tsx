import type { Meal } from '@tracker/core/meals/meal';
import { canSaveItems } from '@tracker/core/meals/meal-item';
import { copyMeal } from '@tracker/core/meals/new-meal';
import { shiftDate, toLocalDate } from '@tracker/core/time/local-time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { deleteMeal } from '../../data/actions/delete-meal';
import { saveMeal } from '../../data/actions/save-meal';
import { useDiary } from '../../data/diary-context';
import { useLocale } from '../../i18n/locale';
import { haptics } from '../../platform/haptics';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time-field';
import { List, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast-store';

const today = () => toLocalDate(new Date());

/** Copies the meal as it stands on the screen, and leaves the original as it was saved. */
export function CopyActions({ meal }: { meal: Meal }) {
  const { messages, format } = useLocale();
  const t = messages.photo.editor;
  const diary = useDiary();
  const [day, setDay] = useState<string>();

  const copyTo = async (date: string) => {
    const copy = copyMeal(meal, date, { now: new Date(), newId: diary.newId });
    await saveMeal(diary, copy, { asDish: meal.dishId !== undefined });
    setDay(undefined);
    haptics.success();
    showToast({ message: t.copiedTo(format.date(date, 'short')), undo: () => deleteMeal(diary, copy.id) });
  };

  if (!canSaveItems(meal.items)) return null;
  return (
    <>
      <List panel>
        <ListRow icon={CopyPlus} title={t.copyToToday} trailing={null} onPress={() => copyTo(today())} />
        <ListRow icon={CalendarPlus} title={t.copyToDay} onPress={() => setDay(shiftDate(today(), -1))} />
      </List>
      {day && (
        <Sheet title={t.copyToDay} onClose={() => setDay(undefined)}>
          <DateTimeField mode="date" label={messages.common.date} value={day} onChange={setDay} />
          <Button label={t.copy} onPress={() => copyTo(day)} />
        </Sheet>
      )}
    </>
  );
}

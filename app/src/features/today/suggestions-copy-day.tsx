import type { Meal } from '@tracker/core/meals/meal';
import { nameOfItems } from '@tracker/core/meals/meal-name';
import { mealTotals } from '@tracker/core/nutrition/totals';
import { shiftDate } from '@tracker/core/time/local-time';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { copyDay } from '../../data/actions/copy-day';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useLocale, useMessages } from '../../i18n/locale';
import { useToday } from '../../platform/clock';
import { Button } from '../../ui/button';
import { confirmLogged } from '../../ui/confirm-logged';
import { List, SwitchRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';

interface DayToCopy {
  title: string;
  meals: Meal[];
  toDate: string;
}

const useConfirmedMeals = (date: string) =>
  useLive(useDiary().meals.on(date))?.filter(({ status }) => status === 'confirmed');

/** Today and an empty past day take the day before; a past day with meals gives them to today. */
export function useDayToCopy(date: string): DayToCopy | undefined {
  const t = useMessages().logging.suggestions;
  const today = useToday();
  const own = useConfirmedMeals(date);
  const before = useConfirmedMeals(shiftDate(date, -1));
  if (!own || !before) return undefined;
  if (date !== today && own.length > 0) return { title: t.copyToToday, meals: own, toDate: today };
  if (before.length === 0) return undefined;
  return { title: date === today ? t.copyYesterday : t.copyDayBefore, meals: before, toDate: date };
}

export function CopyDayButton(day: DayToCopy) {
  const [open, setOpen] = useState<DayToCopy>();
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={Copy}
        label={day.title}
        onPress={() => setOpen(day)}
        style={styles.button}
      />
      {open && <CopyDaySheet {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function CopyDaySheet({ title, meals, toDate, onClose }: DayToCopy & { onClose: () => void }) {
  const { messages, format } = useLocale();
  const t = messages.logging.suggestions;
  const diary = useDiary();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const chosen = meals.filter(({ id }) => !leftOut[id]);

  const copy = async () => {
    const { undo } = await copyDay(diary, chosen, toDate);
    onClose();
    confirmLogged(t.copied(chosen.length), undo);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <List>
        {meals.map((meal) => (
          <SwitchRow
            key={meal.id}
            title={meal.name ?? nameOfItems(meal.items)}
            detail={`${messages.common.mealType[meal.mealType]} · ${format.kcal(mealTotals(meal.items).kcal)}`}
            value={!leftOut[meal.id]}
            onChange={(copied) => setLeftOut({ ...leftOut, [meal.id]: !copied })}
          />
        ))}
      </List>
      <Button label={t.copy(chosen.length)} disabled={chosen.length === 0} onPress={copy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, marginRight: -space.lg, marginVertical: -space.xs },
});

import type { Meal } from '@tracker/core/meals/meal';
import { toLocalDate } from '@tracker/core/time/local-time';
import { useState } from 'react';
import { useLocale } from '../../i18n/locale';

/** "Lunch · 12:30", with the date unless it is today's. */
export function useWhenText({ mealType, localDate, eatenAt }: Meal) {
  const { messages: t, format } = useLocale();
  const [today] = useState(() => toLocalDate(new Date()));
  const date = localDate === today ? [] : [format.date(localDate, 'short')];
  return [t.common.mealType[mealType], ...date, format.time(eatenAt)].join(' · ');
}

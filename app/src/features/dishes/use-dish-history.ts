import type { Dish } from '@tracker/core/dishes/dish';
import { daysBetween, localDateOf } from '@tracker/core/time/local-time';
import { useLocale } from '../../i18n/locale';
import { useToday } from '../../platform/clock';

/** "Used 3 times · Yesterday" */
export function useDishHistory({ timesUsed, lastUsedAt }: Dish) {
  const { messages: t, format } = useLocale();
  const today = useToday();
  const date = localDateOf(lastUsedAt);
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  const last =
    [t.common.today, t.common.yesterday][daysBetween(date, today)] ??
    format.date(date, sameYear ? 'dayMonth' : 'withYear');
  return `${t.logging.dishes.used(timesUsed)} · ${last}`;
}

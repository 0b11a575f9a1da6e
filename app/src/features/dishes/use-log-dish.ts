import type { Dish } from '@tracker/core/dishes/dish';
import { logDish } from '../../data/actions/log-food';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { confirmLogged } from '../../ui/confirm-logged';

export function useLogDish() {
  const t = useMessages().logging;
  const diary = useDiary();
  return async (dish: Dish, portions = 1) => {
    const { undo } = await logDish(diary, dish, { portions });
    confirmLogged(t.logged(dish.name), undo);
  };
}

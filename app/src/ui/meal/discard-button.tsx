import type { Meal } from '@tracker/core/meals/meal';
import Trash from 'lucide-react-native/icons/trash';
import { deleteMeal } from '../../data/actions/delete-meal';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { IconButton } from '../button';
import type { LeaveAfter } from './use-open-meal';
import { showToast } from '../toast-store';

export function DiscardButton({ mealId, leaveAfter }: { mealId: Meal['id']; leaveAfter: LeaveAfter }) {
  const t = useMessages().photo.review;
  const diary = useDiary();
  const discard = async () => {
    const stored = await diary.meals.byId(mealId);
    await deleteMeal(diary, mealId);
    if (stored) showToast({ message: t.discarded, undo: () => diary.meals.put(stored) });
  };
  return <IconButton icon={Trash} label={t.discardPhoto} fill="panel" onPress={() => leaveAfter(discard)} />;
}

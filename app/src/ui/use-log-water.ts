import { logWater } from '../data/actions/log-water';
import { useDiary } from '../data/diary-context';
import { useFormat, useMessages } from '../i18n/locale';
import { haptics } from '../platform/haptics';
import { showToast } from './toast-store';

/** Logs a drink and offers to undo it. */
export function useLogWater() {
  const t = useMessages();
  const format = useFormat();
  const diary = useDiary();
  return async (volumeMl: number, options?: Parameters<typeof logWater>[2]) => {
    haptics.tap();
    const id = await logWater(diary, volumeMl, options);
    showToast({ message: t.today.water.added(format.volume(volumeMl)), undo: () => diary.water.remove(id) });
  };
}

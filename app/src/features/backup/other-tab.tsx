import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useEffectEvent } from 'react';
import { useMessages } from '../../i18n/locale';
import { askOtherTabToLeave, storageFreed } from '../../platform/storage-access';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** Goes on by itself as soon as the other tab lets go. */
export function OtherTab({ onFree }: { onFree: () => void }) {
  const t = useMessages().backup.gate;
  const goOn = useEffectEvent(onFree);
  useEffect(() => void storageFreed().then(() => goOn()), []);

  return (
    <EmptyState icon={AppWindow} title={t.otherTabTitle} message={t.otherTab}>
      <Button label={t.useHere} onPress={askOtherTabToLeave} />
    </EmptyState>
  );
}

import { useDiary } from '../../data/diary-context';
import { forgetServer } from '../../data/server-connection';
import { eraseDiary } from '../../data/upkeep/erase';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { removeTemporaryFiles } from '../../platform/files';
import { notifications } from '../../platform/notifications';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast-store';

export function DeleteAllSheet({ onClose }: { onClose: () => void }) {
  const t = useMessages().backup;
  const diary = useDiary();
  const navigation = useAppNavigation();

  async function deleteAll() {
    await eraseDiary(diary);
    await Promise.all([notifications.cancelAll(), removeTemporaryFiles(), forgetServer()]);
    onClose();
    navigation.popTo('Tabs', { screen: 'Today' });
    showToast({ message: t.deleted });
  }

  return (
    <ConfirmSheet
      title={t.deleteTitle}
      message={t.deleteMessage}
      confirmLabel={t.deleteConfirm}
      onConfirm={deleteAll}
      onCancel={onClose}
    />
  );
}

import type { BackupError } from '@tracker/core/backup/backup-error';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function RefusalSheet({ refusal, onClose }: { refusal: BackupError; onClose: () => void }) {
  const { backup: t, common } = useMessages();
  return (
    <Sheet title={t.refusedTitle} onClose={onClose}>
      <Notice tone="danger" message={t.problems[refusal.problem](refusal.place)} />
      <Text color="muted">{t.unchanged}</Text>
      <Button label={common.done} onPress={onClose} />
    </Sheet>
  );
}

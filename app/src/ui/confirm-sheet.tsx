import { useMessages } from '../i18n/locale';
import { Button } from './button';
import { Stack } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onCancel }: ConfirmSheetProps) {
  const t = useMessages();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="muted">{message}</Text>
      <Stack gap="sm">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="plain" label={t.common.cancel} onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}

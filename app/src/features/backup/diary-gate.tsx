import type { GateProps } from '../../data/diary-provider';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

export function DiaryGate({ error, retry }: GateProps) {
  const t = useMessages();
  return (
    <Notice tone="danger" message={t.common.failed(String(error))}>
      <Button label={t.common.tryAgain} onPress={retry} />
    </Notice>
  );
}

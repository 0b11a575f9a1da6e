import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { GateProps } from '../../data/diary-provider';
import { isDiskFull, OpenError } from '../../data/storage-errors';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { OtherTab } from './other-tab';
import { Recovery } from './recovery';

function Explanation({ error, retry }: GateProps) {
  const { backup, common } = useMessages();
  const t = backup.gate;
  const obstacle = (title: string, message: string) => (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button label={common.tryAgain} onPress={retry} />
    </EmptyState>
  );

  switch (error instanceof OpenError ? error.problem : undefined) {
    case 'other-tab':
      return <OtherTab onFree={retry} />;
    case 'damaged':
      return <Recovery title={t.damagedTitle} onRecovered={retry} />;
    case 'missing':
      return <Recovery title={t.missingTitle} onRecovered={retry} />;
    case 'newer':
      return obstacle(t.newerTitle, t.newer);
    case 'insecure-page':
      return obstacle(t.insecureTitle, t.insecure);
    case undefined:
      return isDiskFull(error)
        ? obstacle(t.fullTitle, t.full)
        : obstacle(t.failedTitle, `${backup.unchanged} ${String(error)}`);
  }
}

/** Stands in for the whole app while the diary cannot be opened. */
export function DiaryGate(props: GateProps) {
  return (
    <Screen title={useMessages().common.appName}>
      <Explanation {...props} />
    </Screen>
  );
}

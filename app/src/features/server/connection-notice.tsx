import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Platform } from 'react-native';
import { getDefaultServer } from '../../data/server-connection';
import type { ConnectionOutcome } from '../../data/test-connection';
import { useMessages } from '../../i18n/locale';
import { Notice } from '../../ui/notice';

export function ConnectionNotice({ outcome, url }: { outcome: ConnectionOutcome; url: string }) {
  const t = useMessages().server;
  const { title, message } = t.outcomes[outcome];
  if (outcome === 'connected') return <Notice icon={CircleCheck} title={title} message={message} />;

  // A browser does not tell a page whether a request was blocked or went unanswered.
  const mayBeBlocked = outcome === 'unreachable' && Platform.OS === 'web' && url !== getDefaultServer()?.url;
  return (
    <Notice tone="caution" title={title} message={mayBeBlocked ? `${message} ${t.otherOrigin}` : message} />
  );
}

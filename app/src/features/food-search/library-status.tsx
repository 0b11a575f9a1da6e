import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMessages } from '../../i18n/locale';
import { Loading } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import type { LibraryState } from './use-pantry';

export function LibraryStatus({ state }: { state: LibraryState }) {
  const t = useMessages().logging.search;
  if (state === 'unreachable') return <Notice tone="caution" icon={WifiOff} message={t.unreachable} />;
  return state === 'loading' && <Loading />;
}

import { problemOf, serverConnectionSchema } from '@tracker/core/pairing/server-connection';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { PairQuestion } from './pair-question';

/** Any page or poster can hold a pairing link, so nothing is sent or saved until the user has confirmed. */
export function PairScreen({ route, navigation }: ScreenProps<'Pair'>) {
  const t = useMessages().server;
  const { data: server, error } = serverConnectionSchema.safeParse(route.params);
  if (server) return <PairQuestion key={JSON.stringify(server)} server={server} />;

  return (
    <Screen kind="modal" title={t.pair.title}>
      <EmptyState
        icon={QrCode}
        title={t.pair.invalid}
        message={t.problems[problemOf(error.issues[0]?.message)]}
      >
        <Button variant="secondary" label={t.pair.byHand} onPress={() => navigation.replace('Server')} />
      </EmptyState>
    </Screen>
  );
}

import { isPrivateHost } from '@tracker/core/pairing/private-address';
import type { ServerConnection } from '@tracker/core/pairing/server-connection';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { saveServer } from '../../data/server-connection';
import { type ConnectionOutcome, testConnection } from '../../data/test-connection';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { haptics } from '../../platform/haptics';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { ConnectionNotice } from './connection-notice';
import { useSavedServer } from './use-saved-server';

export function PairQuestion({ server }: { server: ServerConnection }) {
  const { server: t, common } = useMessages();
  const navigation = useAppNavigation();
  const saved = useSavedServer();
  const [failure, setFailure] = useState<ConnectionOutcome>();

  const save = async (message: string) => {
    await saveServer(server);
    haptics.success();
    showToast({ message });
    navigation.goBack();
  };
  const pair = async () => {
    const outcome = await testConnection(server);
    // Closing the screen during the test takes the consent back.
    if (!navigation.isFocused()) return;
    if (outcome === 'connected') await save(t.pair.done);
    else setFailure(outcome);
  };

  const footer = (
    <>
      <Button label={failure ? common.tryAgain : t.pair.confirm} onPress={pair} />
      {failure ? (
        <Button variant="plain" label={t.pair.anyway} onPress={() => save(t.saved)} />
      ) : (
        <Button variant="plain" label={common.cancel} onPress={() => navigation.goBack()} />
      )}
    </>
  );
  return (
    <Screen kind="modal" title={t.pair.title} footer={footer}>
      {failure ? (
        <ConnectionNotice outcome={failure} url={server.url} />
      ) : (
        <EmptyState icon={Server} title={t.pair.question} message={t.pair.check} />
      )}
      <AddressPanel url={server.url} />
      {saved && saved.url !== server.url && (
        <Text variant="caption" color="muted" align="center">
          {t.pair.replaces(saved.url)}
        </Text>
      )}
    </Screen>
  );
}

function AddressPanel({ url }: { url: string }) {
  const t = useMessages().server.pair;
  const isLocal = isPrivateHost(new URL(url).hostname);
  return (
    <Panel gap="sm">
      {/* Never shortened: the end of a name is what says whose it is. */}
      <Text variant="heading" align="center" selectable>
        {url}
      </Text>
      <Row justify="center">
        <Icon glyph={isLocal ? Wifi : Globe} color="muted" />
        <Text variant="caption" color="muted">
          {isLocal ? t.local : t.internet}
        </Text>
      </Row>
    </Panel>
  );
}

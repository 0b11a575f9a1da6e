import { zodResolver } from '@hookform/resolvers/zod';
import { type ServerConnection, serverConnectionSchema } from '@tracker/core/pairing/server-connection';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { forgetServer, getDefaultServer, saveServer } from '../../data/server-connection';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { ConnectionFields } from './connection-fields';
import { ConnectionNotice } from './connection-notice';
import { PairingPanel } from './pairing-panel';
import { useConnectionTest } from './use-connection-test';

export function ServerForm({ saved }: { saved: ServerConnection | null }) {
  const { server: t, common } = useMessages();
  const inUse = saved ?? getDefaultServer();
  const defaultValues = { url: inUse?.url ?? '', token: inUse?.token ?? '' };
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(serverConnectionSchema),
    defaultValues,
  });
  const { tested, outcome, test, clear } = useConnectionTest(inUse);
  const { guard } = useDiscardGuard(formState.isDirty);

  const save = async (server: ServerConnection) => {
    await saveServer(server);
    // Saving what was saved already starts no new form.
    reset({ url: server.url, token: server.token ?? '' });
    test(server);
    showToast({ message: t.saved });
  };
  const forget = async (server: ServerConnection) => {
    await forgetServer();
    showToast({ message: t.forgotten, undo: () => saveServer(server) });
  };

  return (
    <Screen title={t.title} footer={<Button label={common.save} onPress={handleSubmit(save)} />}>
      {!inUse && <Notice title={t.noneTitle} message={t.noneMessage} />}
      {!inUse && <PairingPanel />}
      <ConnectionFields control={control} onEdit={clear} />
      {tested &&
        (outcome ? <ConnectionNotice outcome={outcome} url={tested.url} /> : <Notice message={t.testing} />)}
      <Button variant="secondary" label={t.test} onPress={handleSubmit(test)} />
      {inUse && Platform.OS !== 'web' && <PairingPanel />}
      {saved && <Button variant="plain" label={t.forget} onPress={() => forget(saved)} />}
      {guard}
    </Screen>
  );
}

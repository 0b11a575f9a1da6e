import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { Platform } from 'react-native';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

const COMMAND = 'npm start -- --lan';

export function PairingPanel() {
  const t = useMessages().server;
  const navigation = useAppNavigation();
  return (
    <Panel>
      <Text variant="heading" level={2}>
        {t.pairTitle}
      </Text>
      <Text variant="caption" color="muted">
        {t.pairMessage}
      </Text>
      <Text selectable style={{ fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }}>
        {COMMAND}
      </Text>
      <Button
        variant="secondary"
        icon={ScanQrCode}
        label={t.scan}
        onPress={() => navigation.navigate('Capture')}
      />
    </Panel>
  );
}

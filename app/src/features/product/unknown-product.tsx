import type { ProductDraft } from '@tracker/core/labels/label-fields';
import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { Panel } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { StepProps } from './step-props';
import { useLookUp } from './use-look-up';

interface UnknownProductProps extends StepProps {
  barcode: string;
  onFound: (draft: ProductDraft) => void;
  onPhotograph: () => unknown;
  onType: () => void;
}

export function UnknownProduct({ barcode, actions, onFound, onPhotograph, onType }: UnknownProductProps) {
  const { packages } = useMessages();
  const t = packages.unknown;
  const { isAsking, failure, ask } = useLookUp(barcode, onFound);
  const footer = (
    <>
      <Button icon={Camera} label={t.photographLabel} onPress={onPhotograph} />
      <Button compact variant="plain" label={t.typeValues} onPress={onType} />
    </>
  );
  return (
    <Screen kind="modal" title={packages.title} actions={actions} footer={footer}>
      <EmptyState icon={ScanBarcode} title={t.title} message={t.message}>
        <Text variant="label" selectable>
          {t.code(barcode)}
        </Text>
      </EmptyState>
      <Panel gap="sm">
        {isAsking && <Loading label={t.lookingUp} />}
        {failure && (
          <Text role="alert" align="center">
            {t.outcomes[failure]}
          </Text>
        )}
        {!isAsking && failure !== 'unknown' && (
          <>
            <Button compact variant="secondary" icon={Globe} label={t.lookUp} onPress={ask} />
            <Text variant="caption" color="muted" align="center">
              {t.lookUpDetail}
            </Text>
          </>
        )}
      </Panel>
    </Screen>
  );
}

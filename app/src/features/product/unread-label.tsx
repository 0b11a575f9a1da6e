import Camera from 'lucide-react-native/icons/camera';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import type { StepProps } from './step-props';

interface UnreadLabelProps extends StepProps {
  lacksOcr: boolean;
  onRetake: () => unknown;
  onType: () => void;
}

export function UnreadLabel({ photoUri, actions, lacksOcr, onRetake, onType }: UnreadLabelProps) {
  const { title, unread, unknown } = useMessages().packages;
  const footer = (
    <>
      {!lacksOcr && <Button icon={Camera} label={unread.retake} onPress={onRetake} />}
      <Button
        variant={lacksOcr ? 'primary' : 'plain'}
        compact={!lacksOcr}
        label={unknown.typeValues}
        onPress={onType}
      />
    </>
  );
  return (
    <Screen kind="modal" title={title} actions={actions} footer={footer}>
      <MealPhoto uri={photoUri} />
      <Notice tone="caution" title={unread.labelTitle} message={lacksOcr ? unread.noOcr : unread.label} />
    </Screen>
  );
}

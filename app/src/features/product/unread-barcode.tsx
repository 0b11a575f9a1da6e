import { toGtin } from '@tracker/core/barcodes/gtin';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { MealPhoto } from '../../ui/meal/meal-photo';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import type { StepProps } from './step-props';

interface UnreadBarcodeProps extends StepProps {
  onBarcode: (barcode: string) => void;
  onRetake: () => unknown;
}

export function UnreadBarcode({ photoUri, actions, onBarcode, onRetake }: UnreadBarcodeProps) {
  const { title, unread: t, check } = useMessages().packages;
  const [digits, setDigits] = useState('');
  const [refused, setRefused] = useState<string>();
  const submit = () => {
    const barcode = toGtin(digits);
    return barcode ? onBarcode(barcode) : setRefused(digits);
  };
  const footer = digits ? (
    <Button label={check.next} onPress={submit} />
  ) : (
    <Button icon={Camera} label={t.retake} onPress={onRetake} />
  );
  return (
    <Screen kind="modal" title={title} actions={actions} footer={footer}>
      {photoUri && <MealPhoto uri={photoUri} />}
      <Notice tone="caution" title={t.barcodeTitle} message={t.barcode} />
      <TextField
        label={t.digits}
        inputMode="numeric"
        maxLength={24}
        value={digits}
        onChangeText={setDigits}
        onSubmitEditing={submit}
        error={digits === refused ? t.wrongDigits : undefined}
      />
    </Screen>
  );
}

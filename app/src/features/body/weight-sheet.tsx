import { zodResolver } from '@hookform/resolvers/zod';
import { type WeightEntry, weightEntrySchema } from '@tracker/core/body/weight-entry';
import { Controller, useForm } from 'react-hook-form';
import { logWeight } from '../../data/actions/log-weight';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { useToday } from '../../platform/clock';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time-field';
import { FormMeasure } from '../../ui/form-measure';
import { Sheet } from '../../ui/sheet';
import { useAction } from '../../ui/use-action';
import { useWeightMeasure } from './use-weight-measure';

const resolver = zodResolver(weightEntrySchema.pick({ kg: true, localDate: true }));

export function WeightSheet({ lastKg, onClose }: { lastKg?: number; onClose: () => void }) {
  const t = useMessages();
  const diary = useDiary();
  const { control, handleSubmit } = useForm<Pick<WeightEntry, 'kg' | 'localDate'>>({
    resolver,
    defaultValues: { kg: lastKg, localDate: useToday() },
  });
  const { run: save } = useAction(
    handleSubmit(async ({ localDate, kg }) => {
      await logWeight(diary, localDate, kg);
      onClose();
    }),
  );
  return (
    <Sheet title={t.body.weight.log} onClose={onClose}>
      <FormMeasure
        autoFocus
        control={control}
        name="kg"
        label={t.body.weight.title}
        measure={useWeightMeasure()}
        onSubmitEditing={save}
      />
      <Controller
        control={control}
        name="localDate"
        render={({ field }) => (
          <DateTimeField mode="date" label={t.common.date} value={field.value} onChange={field.onChange} />
        )}
      />
      <Button label={t.common.save} onPress={save} />
    </Sheet>
  );
}

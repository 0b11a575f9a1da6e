import type { ImportBatch } from '@tracker/core/import/import-batch';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { sizeOf } from '../../data/actions/import-diary';
import { useMessages } from '../../i18n/locale';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState, Loading } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { ProgressBar, toPercent } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/use-action';
import { ImportPreview, isAnswered } from './import-preview';
import { ImportStart } from './import-start';
import { useImport } from './use-import';

export function ImportScreen() {
  const t = useMessages().importing;
  const attempt = useAttempt();
  const flow = useImport();
  const { step } = flow;
  const [toUndo, setToUndo] = useState<ImportBatch>();
  const hasActions = step.name === 'start' || step.name === 'preview' || step.name === 'done';

  return (
    <Screen title={t.title} footer={hasActions && <Actions {...flow} />}>
      {step.name === 'start' && <ImportStart refusal={step.refusal} onUndo={setToUndo} />}
      {step.name === 'reading' && <Loading label={t.reading} />}
      {step.name === 'preview' && (
        <ImportPreview preview={step.preview} onAnswer={(given) => void flow.answer(step.preview, given)} />
      )}
      {'share' in step && <Progress label={t[step.name]} share={step.share} />}
      {step.name === 'done' && (
        <EmptyState icon={CircleCheck} title={t.done} message={t.added(step.batch)}>
          <Button variant="plain" label={t.undoConfirm} onPress={() => flow.undo(step.batch)} />
        </EmptyState>
      )}
      {toUndo && (
        <ConfirmSheet
          title={t.undoTitle}
          message={t.undoMessage(t.added(toUndo))}
          confirmLabel={t.undoConfirm}
          onCancel={() => setToUndo(undefined)}
          onConfirm={() => {
            setToUndo(undefined);
            void attempt(() => flow.undo(toUndo));
          }}
        />
      )}
    </Screen>
  );
}

function Actions({ step, choose, run }: ReturnType<typeof useImport>) {
  const t = useMessages().importing;
  const navigation = useAppNavigation();
  if (step.name === 'done')
    return (
      <>
        <Button label={t.showHistory} onPress={() => navigation.popTo('Tabs', { screen: 'History' })} />
        <Button compact variant="plain" label={t.chooseAnother} onPress={choose} />
      </>
    );
  if (step.name !== 'preview') return <Button label={t.choose} onPress={choose} />;

  const { preview } = step;
  if (sizeOf(preview.plan) === 0 && isAnswered(preview))
    return <Button label={t.chooseAnother} onPress={choose} />;
  return (
    <>
      <Button
        label={isAnswered(preview) ? t.import : t.answerFirst}
        disabled={!isAnswered(preview)}
        onPress={() => run(preview)}
      />
      <Button compact variant="plain" label={t.chooseAnother} onPress={choose} />
    </>
  );
}

function Progress({ label, share }: { label: string; share: number }) {
  return (
    <Stack gap="md">
      <Text variant="strong" color="action">
        {label}
      </Text>
      <Text variant="figure">{`${Math.floor(toPercent(share))}%`}</Text>
      <ProgressBar label={label} share={share} height={12} />
    </Stack>
  );
}

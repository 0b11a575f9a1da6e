import { BackupError } from '@tracker/core/backup/backup-error';
import { countRecords } from '@tracker/core/backup/contents';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { appDevice, closeAppDiary, openAppDiary } from '../../data/app-diary';
import { readBackup } from '../../data/backup/read-backup';
import { restoreBackup } from '../../data/backup/restore';
import { findRescue, recoverDiary, type Rescue } from '../../data/upkeep/recover';
import { useLoaded } from '../../data/use-loaded';
import { useFormat, useMessages } from '../../i18n/locale';
import { pickFile } from '../../platform/files';
import { Button } from '../../ui/button';
import { EmptyState, Loading } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { RefusalSheet } from './refusal-sheet';

async function lookForRescue() {
  await closeAppDiary();
  return findRescue(appDevice);
}

/** What can be rescued is kept too, since it may be newer than the file. */
async function recoverWithFile(rescue: Rescue) {
  const file = await pickFile();
  if (!file) return false;
  const backup = await readBackup(file);
  await recoverDiary(appDevice, rescue);
  await restoreBackup(await openAppDiary(), backup);
  return true;
}

export function Recovery({ title, onRecovered }: { title: string; onRecovered: () => void }) {
  const t = useMessages().backup;
  const format = useFormat();
  const rescue = useLoaded('rescue', lookForRescue);
  const [refusal, setRefusal] = useState<BackupError>();
  const [isBusy, setBusy] = useState(false);
  if (!rescue) return <Loading label={t.gate.looking} />;

  const { contents, snapshotDate } = rescue;
  const hasRecords = countRecords(contents) > 0;
  const found = [
    t.gate.recoverable(t.holds(contents.meals.length, contents.water.length)),
    snapshotDate && t.gate.fromSnapshot(format.date(snapshotDate, 'withYear')),
  ];

  const attempt = (recover: () => Promise<boolean | void>) => () => {
    setBusy(true);
    return recover()
      .then((isDone) => isDone !== false && onRecovered())
      .catch((error: unknown) => (error instanceof BackupError ? setRefusal(error) : Promise.reject(error)))
      .finally(() => setBusy(false));
  };

  return (
    <EmptyState
      icon={LifeBuoy}
      title={title}
      message={hasRecords ? found.join(' ').trim() : t.gate.nothingRecoverable}
    >
      <Stack gap="sm">
        <Button
          variant={hasRecords ? 'primary' : 'secondary'}
          label={hasRecords ? t.gate.recover : t.gate.startEmpty}
          disabled={isBusy}
          onPress={attempt(() => recoverDiary(appDevice, rescue))}
        />
        <Button
          variant={hasRecords ? 'secondary' : 'primary'}
          label={t.restoreFile}
          disabled={isBusy}
          onPress={attempt(() => recoverWithFile(rescue))}
        />
      </Stack>
      {refusal && <RefusalSheet refusal={refusal} onClose={() => setRefusal(undefined)} />}
    </EmptyState>
  );
}

import { BackupError } from '@tracker/core/backup/backup-error';
import { useState } from 'react';
import type { Progress } from '../../data/backup/export';
import { type Backup, readBackup, withoutPhotos } from '../../data/backup/read-backup';
import { previewRestore, restoreBackup, type RestorePreview } from '../../data/backup/restore';
import { useDiary } from '../../data/diary-context';
import { readSnapshot, type Snapshot } from '../../data/upkeep/snapshots';
import { useMessages } from '../../i18n/locale';
import { pickFile } from '../../platform/files';
import { showToast } from '../../ui/toast-store';
import type { RunJob } from './use-job';

type Step = { backup: Backup; preview: RestorePreview } | { refusal: BackupError };

export function useRestore(run: RunJob) {
  const t = useMessages().backup;
  const diary = useDiary();
  const [step, setStep] = useState<Step>();
  const dismiss = () => setStep(undefined);

  const check = (read: (onProgress: Progress) => Promise<Backup>) =>
    run(t.working.checking, async (onProgress) => {
      const backup = await read(onProgress);
      setStep({ backup, preview: await previewRestore(diary, backup) });
    }).catch((error: unknown) => {
      if (!(error instanceof BackupError)) throw error;
      setStep({ refusal: error });
    });

  return {
    step,
    dismiss,
    async checkFile() {
      const file = await pickFile();
      if (file) await check((onProgress) => readBackup(file, onProgress));
    },
    checkSnapshot: (snapshot: Snapshot) =>
      check(async () => withoutPhotos(await readSnapshot(diary.vault.device, snapshot), snapshot.localDate)),
    restore: (backup: Backup) =>
      run(t.working.restoring, async (onProgress) => {
        dismiss();
        await restoreBackup(diary, backup, onProgress);
        showToast({ message: t.restored });
      }),
  };
}

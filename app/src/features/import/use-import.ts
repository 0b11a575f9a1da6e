import type { ImportBatch } from '@tracker/core/import/import-batch';
import { MAX_FILE_BYTES, MAX_FILE_MB, openFile, type Source } from '@tracker/core/import/open-file';
import type { ImportPlan } from '@tracker/core/import/plan-import';
import { ImportError } from '@tracker/core/import/problems';
import type { Answers } from '@tracker/core/import/questions';
import { type DiaryExport, readExport } from '@tracker/core/import/read-export';
import { useState } from 'react';
import { importDiary, previewImport, undoImport } from '../../data/actions/import-diary';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import type { PickedFile } from '../../platform/file-types';
import { pickFile } from '../../platform/files';
import { showToast } from '../../ui/toast-store';

interface Opened {
  fileName: string;
  sources: Source[];
  answers: Answers;
}

export interface Preview extends Opened {
  read: DiaryExport;
  plan: ImportPlan;
  sharedDays: number;
  /** Why the last try at importing it ended early. */
  stoppedBy?: string;
}

type Step =
  | { name: 'start'; refusal?: string }
  | { name: 'reading' }
  | { name: 'preview'; preview: Preview }
  | { name: 'importing' | 'undoing'; share: number }
  | { name: 'done'; batch: ImportBatch };

const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

async function open({ name, size, read }: PickedFile): Promise<Opened> {
  if (size > MAX_FILE_BYTES) throw new ImportError('tooLarge', MAX_FILE_MB);
  return { fileName: name, sources: await openFile({ name, bytes: await read(0, size) }), answers: {} };
}

export function useImport() {
  const t = useMessages().importing;
  const diary = useDiary();
  const [step, setStep] = useState<Step>({ name: 'start' });

  async function show(opened: Opened, stoppedBy?: string) {
    const read = readExport(opened.sources, opened.answers);
    setStep({
      name: 'preview',
      preview: { ...opened, read, ...(await previewImport(diary, read)), stoppedBy },
    });
  }

  function refuse(error: unknown) {
    const refusal = error instanceof ImportError ? t.problems[error.problem](error.detail) : causeOf(error);
    setStep({ name: 'start', refusal });
  }

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    setStep({ name: 'reading' });
    await open(file).then(show).catch(refuse);
  }

  async function run(preview: Preview) {
    const onProgress = (share: number) => setStep({ name: 'importing', share });
    onProgress(0);
    await importDiary(diary, preview.read, { fileName: preview.fileName, names: t.names, onProgress }).then(
      (batch) => setStep({ name: 'done', batch }),
      (error) => show(preview, causeOf(error)).catch(refuse),
    );
  }

  async function undo({ id }: ImportBatch) {
    const onProgress = (share: number) => setStep({ name: 'undoing', share });
    onProgress(0);
    await undoImport(diary, id, onProgress).finally(() => setStep({ name: 'start' }));
    showToast({ message: t.undone });
  }

  const answer = (preview: Preview, given: Answers) =>
    show({ ...preview, answers: { ...preview.answers, ...given } }).catch(refuse);

  return { step, choose, answer, run, undo };
}

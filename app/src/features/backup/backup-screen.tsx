import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Import from 'lucide-react-native/icons/import';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { DeleteAllSheet } from './delete-all-sheet';
import { DiarySummary } from './diary-summary';
import { ExportSection } from './export-section';
import { JobStatus } from './job-status';
import { RefusalSheet } from './refusal-sheet';
import { RestoreSheet } from './restore-sheet';
import { SnapshotSection } from './snapshot-section';
import { useJob } from './use-job';
import { useRestore } from './use-restore';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>) {
  const t = useMessages().backup;
  const { job, run } = useJob();
  const { step, dismiss, checkFile, checkSnapshot, restore } = useRestore(run);
  const [asksToDelete, setAsksToDelete] = useState(route.params?.ask === 'delete');

  return (
    <Screen title={t.title} footer={job && <JobStatus job={job} />}>
      <DiarySummary />
      <ExportSection run={run} />
      <Section title={t.bringSection}>
        <List panel>
          <ListRow
            icon={ArchiveRestore}
            title={t.restoreFile}
            detail={t.restoreFileDetail}
            onPress={checkFile}
          />
          <ListRow
            icon={Import}
            title={t.importApp}
            detail={t.importAppDetail}
            onPress={() => navigation.navigate('Import')}
          />
        </List>
      </Section>
      <SnapshotSection onChoose={checkSnapshot} />
      <Button
        variant="danger"
        icon={Trash}
        label={t.deleteAll}
        disabled={!!job}
        onPress={() => setAsksToDelete(true)}
      />

      {step && 'refusal' in step && <RefusalSheet refusal={step.refusal} onClose={dismiss} />}
      {step && 'backup' in step && (
        <RestoreSheet
          preview={step.preview}
          madeOn={step.backup.madeOn}
          onRestore={() => restore(step.backup)}
          onClose={dismiss}
        />
      )}
      {asksToDelete && <DeleteAllSheet onClose={() => setAsksToDelete(false)} />}
    </Screen>
  );
}

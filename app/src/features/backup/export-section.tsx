import Archive from 'lucide-react-native/icons/archive';
import Braces from 'lucide-react-native/icons/braces';
import Table from 'lucide-react-native/icons/table';
import { csvExport, jsonExport, type Progress, zipBackup } from '../../data/backup/export';
import { useDiary } from '../../data/diary-context';
import { useFormat, useMessages } from '../../i18n/locale';
import type { OutgoingFile } from '../../platform/file-types';
import { shareFile } from '../../platform/files';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import type { RunJob } from './use-job';

export function ExportSection({ run }: { run: RunJob }) {
  const t = useMessages().backup;
  const diary = useDiary();
  const decimalMark = useFormat().number(0.5, 1).includes(',') ? ',' : '.';
  const save = (fileOf: (onProgress: Progress) => OutgoingFile) => () =>
    run(t.working.saving, (onProgress) => shareFile(fileOf(onProgress)));

  return (
    <Section title={t.saveSection}>
      <List panel>
        <ListRow
          icon={Archive}
          title={t.fullBackup}
          detail={t.fullBackupDetail}
          onPress={save((onProgress) => zipBackup(diary, onProgress))}
        />
        <ListRow
          icon={Braces}
          title={t.exportJson}
          detail={t.exportJsonDetail}
          onPress={save(() => jsonExport(diary))}
        />
        <ListRow
          icon={Table}
          title={t.exportCsv}
          detail={t.exportCsvDetail}
          onPress={save(() => csvExport(diary, decimalMark))}
        />
      </List>
    </Section>
  );
}

import { type ImportBatch, importFormatSchema } from '@tracker/core/import/import-batch';
import { localDateOf } from '@tracker/core/time/local-time';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { APP_NAMES } from './app-names';

interface ImportStartProps {
  refusal?: string;
  onUndo: (batch: ImportBatch) => void;
}

export function ImportStart({ refusal, onUndo }: ImportStartProps) {
  const t = useMessages().importing;
  return (
    <>
      {refusal ? (
        <Notice tone="danger" title={t.refused} message={refusal} />
      ) : (
        <EmptyState icon={FolderInput} title={t.introTitle} message={t.intro} />
      )}
      <EarlierImports onUndo={onUndo} />
      <Section title={t.sources}>
        <List>
          {importFormatSchema.options.map((format) => (
            <ListRow key={format} title={APP_NAMES[format]} detail={t.files[format]} />
          ))}
        </List>
      </Section>
    </>
  );
}

function EarlierImports({ onUndo }: Pick<ImportStartProps, 'onUndo'>) {
  const t = useMessages();
  const format = useFormat();
  const batches = [...(useLive(useDiary().imports.all()) ?? [])].sort(
    (a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt),
  );
  if (batches.length === 0) return null;
  return (
    <Section title={t.importing.earlier}>
      <List>
        {batches.map((batch) => (
          <ListRow
            key={batch.id}
            title={`${APP_NAMES[batch.format]} · ${format.date(localDateOf(batch.importedAt), 'withYear')}`}
            detail={t.importing.added(batch)}
            trailing={
              <Button
                compact
                variant="secondary"
                label={t.common.undo}
                spokenLabel={t.importing.undoOf(batch.fileName)}
                onPress={() => onUndo(batch)}
              />
            }
          />
        ))}
      </List>
    </Section>
  );
}

import type { RestorePreview } from '../../data/backup/restore';
import { useFormat, useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const COUNTED = ['meals', 'drinks', 'dishes', 'photos', 'others'] as const;

interface RestoreSheetProps {
  preview: RestorePreview;
  madeOn?: string;
  onRestore: () => unknown;
  onClose: () => void;
}

export function RestoreSheet({ preview, madeOn, onRestore, onClose }: RestoreSheetProps) {
  const { backup: t, common } = useMessages();
  const format = useFormat();
  const additions = COUNTED.filter((kind) => preview[kind] > 0);

  if (additions.length === 0)
    return (
      <Sheet title={t.nothingNewTitle} onClose={onClose}>
        <Text color="muted">{t.nothingNew}</Text>
        <Button label={common.done} onPress={onClose} />
      </Sheet>
    );

  return (
    <Sheet title={t.previewTitle} onClose={onClose}>
      <Text color="muted">
        {madeOn && `${t.madeOn(format.date(madeOn, 'withYear'))} `}
        {t.willAdd}
      </Text>
      <List panel>
        {additions.map((kind) => (
          <ListRow key={kind} title={t.counts[kind]} value={format.number(preview[kind])} />
        ))}
      </List>
      {preview.lostPhotos > 0 && <Notice tone="caution" message={t.lostPhotos(preview.lostPhotos)} />}
      <Button label={t.restore} onPress={onRestore} />
    </Sheet>
  );
}

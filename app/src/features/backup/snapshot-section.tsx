import History from 'lucide-react-native/icons/history';
import { useDiary } from '../../data/diary-context';
import { listSnapshots, type Snapshot } from '../../data/upkeep/snapshots';
import { useLoaded } from '../../data/use-loaded';
import { useFormat, useMessages } from '../../i18n/locale';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function SnapshotSection({ onChoose }: { onChoose: (snapshot: Snapshot) => unknown }) {
  const t = useMessages().backup;
  const format = useFormat();
  const { device } = useDiary().vault;
  const snapshots = useLoaded('snapshots', () => listSnapshots(device)) ?? [];

  return (
    <Section title={t.snapshotsSection}>
      <Text variant="caption" color="muted">
        {t.snapshotsDetail}
      </Text>
      {snapshots.length > 0 && (
        <List panel>
          {snapshots.map((snapshot) => (
            <ListRow
              key={snapshot.file}
              icon={History}
              title={format.date(snapshot.localDate)}
              detail={snapshot.reason === 'update' ? t.beforeUpdate : undefined}
              onPress={() => onChoose(snapshot)}
            />
          ))}
        </List>
      )}
    </Section>
  );
}

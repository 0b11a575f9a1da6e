import type { WeightEntry } from '@tracker/core/body/weight-entry';
import { weightTrend } from '@tracker/core/body/weight-trend';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useLive } from '../../data/use-live';
import { useFormat, useMessages } from '../../i18n/locale';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { EnergyUse } from './energy-use';
import { useWeightMeasure } from './use-weight-measure';
import { WeightChart } from './weight-chart';
import { WeightSheet } from './weight-sheet';

const PAGE = 30;

export function WeightScreen() {
  const { weight: t } = useMessages().body;
  const format = useFormat();
  const diary = useDiary();
  const { describe } = useWeightMeasure();
  const entries = useLive(diary.weights.all());
  const [logs, setLogs] = useState(false);
  const [shown, setShown] = useState(PAGE);
  const trend = weightTrend(entries ?? []);
  const latest = trend.at(-1);

  async function remove(entry: WeightEntry) {
    await diary.weights.remove(entry.id);
    showToast({ message: t.removed, undo: () => diary.weights.put(entry) });
  }

  const row = (entry: WeightEntry) => {
    const date = format.date(entry.localDate, 'withYear');
    return (
      <ListRow
        key={entry.id}
        title={date}
        value={describe(entry.kg)}
        trailing={
          <IconButton icon={Trash} color="muted" label={t.remove(date)} onPress={() => remove(entry)} />
        }
      />
    );
  };

  return (
    <Screen title={t.title} footer={<Button icon={Plus} label={t.log} onPress={() => setLogs(true)} />}>
      {entries && !latest && <EmptyState icon={Weight} title={t.emptyTitle} message={t.emptyMessage} />}
      {latest && (
        <>
          <WeightChart trend={trend} latest={latest} />
          <EnergyUse trend={trend} kg={latest.trendKg} />
          <Section title={t.entries}>
            <List>{trend.slice(-shown).reverse().map(row)}</List>
            {trend.length > shown && (
              <Button variant="plain" label={t.more} onPress={() => setShown(shown * 2)} />
            )}
          </Section>
        </>
      )}
      {logs && <WeightSheet lastKg={latest?.kg} onClose={() => setLogs(false)} />}
    </Screen>
  );
}

import type { Occasion } from '@tracker/core/logging/habits';
import type { PlateEntry } from '@tracker/core/logging/plate';
import { caloriesEntry, type QuickAdd } from '@tracker/core/logging/quick-add';
import { type ReactNode, useState } from 'react';
import { useDiary } from '../../data/diary-context';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { Screen } from '../../ui/screen';
import { FinderView } from './finder-view';
import { PlateFooter } from './plate-footer';
import { QuickAddSheet } from './quick-add-sheet';
import type { Finder } from './use-finder';

interface FinderScreenProps {
  title: string;
  subtitle?: string;
  finder: Finder;
  occasion: Occasion;
  drinks?: boolean;
  single?: boolean;
  doneLabel: string;
  /** Takes the finished plate, and gives the way to leave the screen. */
  onDone: (entries: PlateEntry[]) => Promise<() => void>;
  children?: ReactNode;
}

/** Food search, whether it logs a meal or answers an editor. */
export function FinderScreen({ title, subtitle, single, doneLabel, onDone, ...view }: FinderScreenProps) {
  const { common, logging: t } = useMessages();
  const { newId } = useDiary();
  const { finder } = view;
  const [quickAdding, setQuickAdding] = useState(false);
  const { guard, release } = useDiscardGuard(finder.whole.length > 0);
  const isFirst = finder.plate.length === 0;

  async function finish(entries: PlateEntry[]) {
    const leave = await onDone(entries);
    setQuickAdding(false);
    release();
    leave();
  }

  function quickAdd(values: QuickAdd) {
    const entry = caloriesEntry(values, t.quickAdd.title, newId());
    if (isFirst) return finish([entry]);
    setQuickAdding(false);
    return finder.choose(entry);
  }

  return (
    <Screen
      kind="modal"
      scroll={false}
      title={title}
      subtitle={subtitle}
      actions={
        !single && (
          <Button compact variant="secondary" label={t.quickAdd.title} onPress={() => setQuickAdding(true)} />
        )
      }
      footer={finder.whole.length > 0 && <PlateFooter finder={finder} label={doneLabel} onDone={finish} />}
    >
      <FinderView
        {...view}
        onPickOne={single ? (entry) => void finish([entry]) : undefined}
        onQuickAdd={() => setQuickAdding(true)}
      />
      {quickAdding && (
        <QuickAddSheet
          typed={finder.findings?.quickAdd}
          label={isFirst ? doneLabel : common.add}
          onDone={quickAdd}
          onClose={() => setQuickAdding(false)}
        />
      )}
      {guard}
    </Screen>
  );
}

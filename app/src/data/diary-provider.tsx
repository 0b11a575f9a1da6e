import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import type { Diary } from './diary';
import { DiaryContext, SettingsContext } from './diary-context';
import { OpenError } from './storage-errors';
import { useLive } from './use-live';

export interface GateProps {
  error: unknown;
  /** Opens the diary again. */
  retry: () => void;
}

interface DiaryProviderProps {
  /** Must keep its identity between renders. */
  open: () => Promise<Diary>;
  /** Shown in place of the app when the diary cannot be opened, or proves damaged while in use. */
  Gate: ComponentType<GateProps>;
  loading?: ReactNode;
  children: ReactNode;
}

type Outcome = { diary: Diary } | { error: unknown };

export function DiaryProvider({ open, Gate, loading, children }: DiaryProviderProps) {
  const [outcome, setOutcome] = useState<Outcome>();
  const isOpening = !outcome;
  const diary = outcome && 'diary' in outcome ? outcome.diary : undefined;

  useEffect(() => {
    if (!isOpening) return;
    open().then(
      (opened) => setOutcome({ diary: opened }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [open, isOpening]);

  useEffect(() => {
    const subscription = diary?.vault.store.connection.damage$.subscribe((cause) =>
      setOutcome({ error: new OpenError('damaged', cause) }),
    );
    return () => subscription?.unsubscribe();
  }, [diary]);

  const settings = useLive(diary?.settings.current());
  if (outcome && 'error' in outcome)
    return <Gate error={outcome.error} retry={() => setOutcome(undefined)} />;
  if (!diary || !settings) return loading;
  return (
    <DiaryContext value={diary}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </DiaryContext>
  );
}

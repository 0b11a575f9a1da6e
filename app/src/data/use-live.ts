import { useEffect, useEffectEvent, useState } from 'react';
import type { Query } from './query';

type Answer<T> = { key: string; value: T } | { key: string; error: unknown };

/**
 * The query's answer, kept current; `undefined` until the first one arrives, or with no query.
 * With `keepPrevious`, a changed query shows the old answer meanwhile, as a growing list wants.
 */
export function useLive<T>(query: Query<T> | undefined, { keepPrevious = false } = {}): T | undefined {
  const [answer, setAnswer] = useState<Answer<T>>();
  const key = query?.key;
  const observe = useEffectEvent(() => query?.observe());

  useEffect(() => {
    if (key === undefined) return;
    const subscription = observe()?.subscribe({
      next: (value) => setAnswer({ key, value }),
      error: (error: unknown) => setAnswer({ key, error }),
    });
    return () => subscription?.unsubscribe();
  }, [key]);

  if (!answer || (answer.key !== key && !keepPrevious)) return undefined;
  if ('error' in answer) throw answer.error;
  return answer.value;
}

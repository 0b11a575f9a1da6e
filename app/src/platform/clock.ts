import { toLocalDate } from '@tracker/core/time/local-time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls back on each return to the app. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Something read off the clock, kept current on each minute and each return to the app. */
export function useClock<T extends string>(read: (now: Date) => T): T {
  const [value, setValue] = useState(() => read(new Date()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
      setValue(read(new Date()));
    };
    tick();
    const stop = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [read]);
  return value;
}

export const useToday = () => useClock(toLocalDate);

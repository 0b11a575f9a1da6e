import { useRef, useState } from 'react';
import { useMessages } from '../i18n/locale';
import { showToast } from './toast-store';

/** Turns a write into a handler that shows the cause when it fails. Every call runs. */
export function useAttempt() {
  const t = useMessages();
  return async (action: () => unknown) => {
    try {
      await action();
    } catch (error) {
      showToast({ message: t.common.failed(error instanceof Error ? error.message : String(error)) });
    }
  };
}

/** Like `useAttempt`, but a second call while the first still runs is ignored. */
export function useAction(action: () => unknown) {
  const attempt = useAttempt();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async () => {
    if (running.current) return;
    running.current = true;
    await attempt(async () => {
      const result = action();
      if (!(result instanceof Promise)) return;
      setBusy(true);
      await result;
    });
    running.current = false;
    setBusy(false);
  };
  return { run, busy };
}

import type { ServerConnection } from '@tracker/core/pairing/server-connection';
import { useEffect, useState } from 'react';
import { type ConnectionOutcome, testConnection } from '../../data/test-connection';

/** Tests the server it starts with, and then each one given to `test`. A late answer to an earlier test is dropped. */
export function useConnectionTest(initial: ServerConnection | undefined) {
  const [tested, setTested] = useState(initial);
  const [answer, setAnswer] = useState<{ server: ServerConnection; outcome: ConnectionOutcome }>();

  useEffect(() => {
    let current = true;
    if (tested)
      void testConnection(tested).then((outcome) => current && setAnswer({ server: tested, outcome }));
    return () => {
      current = false;
    };
  }, [tested]);

  return {
    tested,
    outcome: answer?.server === tested ? answer?.outcome : undefined,
    test: (server: ServerConnection) => setTested({ ...server }),
    clear: () => setTested(undefined),
  };
}

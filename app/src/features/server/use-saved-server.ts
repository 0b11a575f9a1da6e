import type { ServerConnection } from '@tracker/core/pairing/server-connection';
import { useEffect, useState } from 'react';
import { getSavedServer, onServerChange } from '../../data/server-connection';

/** Undefined while it is being read, null when the user has chosen none or it cannot be read. */
export function useSavedServer() {
  const [saved, setSaved] = useState<ServerConnection | null>();
  useEffect(() => {
    const read = () =>
      void getSavedServer().then(
        (server) => setSaved(server ?? null),
        () => setSaved(null),
      );
    read();
    return onServerChange(read);
  }, []);
  return saved;
}

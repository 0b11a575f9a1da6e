import { ServerForm } from './server-form';
import { useSavedServer } from './use-saved-server';

export function ServerScreen() {
  const saved = useSavedServer();
  // The form starts afresh whenever the saved server changes, also by pairing or undo.
  return saved === undefined ? null : <ServerForm key={JSON.stringify(saved)} saved={saved} />;
}

export type StorageClaim = 'granted' | 'other-tab' | 'insecure-page';

// SQLite's files can be open in one tab only. That tab holds this lock until it is closed or reloaded.
const LOCK = 'diary';
/** Covers a reload, when the page before may not have let go yet. */
const PATIENCE_MS = 1000;

const channel = new BroadcastChannel(LOCK);
let held: Promise<void> | undefined;

/** Resolves once this tab holds the lock. */
export const storageFreed = () =>
  (held ??= new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      channel.onmessage = () => location.reload();
      resolve();
      return new Promise(() => {});
    });
  }));

export async function claimStorage(): Promise<StorageClaim> {
  if (!isSecureContext) return 'insecure-page';
  return Promise.race([
    storageFreed().then((): StorageClaim => 'granted'),
    new Promise<StorageClaim>((resolve) => setTimeout(resolve, PATIENCE_MS, 'other-tab')),
  ]);
}

export const askOtherTabToLeave = () => channel.postMessage('leave');

/** Without it a browser may clear the diary when the disk runs low. */
export const askToKeepStorage = () => navigator.storage.persist();

/** Long enough for the first screen to have the network to itself. */
const DELAY_MS = 3000;

/** Has the service worker store the whole app, so that it opens offline. */
export function installOfflineSupport() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => navigator.serviceWorker.register('/sw.js').catch(console.warn), DELAY_MS);
}

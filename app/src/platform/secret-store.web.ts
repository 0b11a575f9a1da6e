import type { secretStore as nativeStore } from './secret-store';

/** Browsers have no keychain: this is the page's own storage, which no other origin can read. */
export const secretStore: typeof nativeStore = {
  read: (key) => Promise.resolve().then(() => localStorage.getItem(key)),
  write: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
};

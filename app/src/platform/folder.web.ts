import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { Folder } from './storage-types';

export function openFolder(folderName: string): Folder {
  const store = createStore(folderName, 'files');
  const urls = new Map<string, string>();
  const forgetUrl = (name: string) => {
    URL.revokeObjectURL(urls.get(name) ?? '');
    urls.delete(name);
  };
  // Safari's private windows refuse Blobs in IndexedDB, but take bytes.
  const read = (name: string) => get<Uint8Array<ArrayBuffer>>(name, store);

  return {
    list: () => keys<string>(store),
    read,
    write: (name, bytes) => set(name, bytes, store),
    async remove(name) {
      await del(name, store);
      forgetUrl(name);
    },
    async clear() {
      await clear(store);
      [...urls.keys()].forEach(forgetUrl);
    },
    async uri(name) {
      const bytes = urls.has(name) ? undefined : await read(name);
      if (bytes && !urls.has(name)) urls.set(name, URL.createObjectURL(new Blob([bytes])));
      return urls.get(name);
    },
  };
}

import { fromByteArray, toByteArray } from 'base64-js';
import type { Folder } from '../platform/storage-types';
import type { Photos } from './diary';

export function createPhotos(folder: Folder, newId: () => string): Photos {
  async function save(jpeg: Uint8Array) {
    const path = `${newId()}.jpg`;
    await folder.write(path, jpeg);
    return path;
  }

  return {
    save,
    saveBase64: async (jpeg) => save(toByteArray(jpeg)),
    read: folder.read,
    async readBase64(path) {
      const bytes = await folder.read(path);
      return bytes && fromByteArray(bytes);
    },
    discard: folder.remove,
    uri: folder.uri,
  };
}

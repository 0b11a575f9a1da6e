import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from './storage-types';

const UNFINISHED = '.part';

export function openFolder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);
  const existing = (name: string) => {
    const file = new File(directory, name);
    return file.exists ? file : undefined;
  };
  const names = () => (directory.exists ? directory.list().map((entry) => entry.name) : []);

  return {
    list: async () => names().filter((name) => !name.endsWith(UNFINISHED)),
    read: async (name) => existing(name)?.bytes(),
    async write(name, bytes) {
      directory.create({ idempotent: true });
      const unfinished = new File(directory, name + UNFINISHED);
      try {
        await unfinished.write(bytes);
        await unfinished.move(new File(directory, name), { overwrite: true });
      } finally {
        existing(name + UNFINISHED)?.delete();
      }
    },
    remove: async (name) => existing(name)?.delete(),
    async clear() {
      if (directory.exists) directory.delete();
    },
    uri: async (name) => existing(name)?.uri,
  };
}

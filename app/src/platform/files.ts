import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile, PickedFile } from './file-types';

const outbox = () => new Directory(Paths.cache, 'exports');

function removeIfPresent(directory: Directory) {
  if (directory.exists) directory.delete();
}

/** Any type is offered, because phones often know a backup or a CSV file only as "data". */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** The receiving app may still be reading when the share sheet closes, so the file stays until the next one. */
export async function shareFile({ name, mimeType, produce }: OutgoingFile) {
  removeIfPresent(outbox());
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await produce((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}

/** Exports, and the copies that the pickers, the camera and the photo shrinker leave in the cache. */
export async function removeTemporaryFiles() {
  for (const name of ['exports', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera'])
    removeIfPresent(new Directory(Paths.cache, name));
}

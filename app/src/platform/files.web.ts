import { getDocumentAsync } from 'expo-document-picker';
import type { OutgoingFile, PickedFile } from './file-types';

const BYTES_PER_PART = 4 * 1024 * 1024;
let lastDownload = '';

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  };
}

/** Chunks become Blobs as they arrive, which a browser keeps outside the page's memory. */
export async function shareFile({ name, mimeType, produce }: OutgoingFile) {
  const parts: Blob[] = [];
  let waiting: BlobPart[] = [];
  let waitingBytes = 0;
  await produce(async (chunk) => {
    waiting.push(chunk as Uint8Array<ArrayBuffer>);
    waitingBytes += chunk.length;
    if (waitingBytes < BYTES_PER_PART) return;
    parts.push(new Blob(waiting));
    [waiting, waitingBytes] = [[], 0];
  });
  await removeTemporaryFiles();
  lastDownload = URL.createObjectURL(new Blob([...parts, ...waiting], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}

export async function removeTemporaryFiles() {
  URL.revokeObjectURL(lastDownload);
}

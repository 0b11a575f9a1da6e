/** A file that the user chose. It is read in pieces, so its size does not matter. */
export interface PickedFile {
  name: string;
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  produce(write: WriteChunk): Promise<void>;
}

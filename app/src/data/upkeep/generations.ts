import type { Device } from '../../platform/storage-types';

// A damaged database stays where it is, since a browser's SQLite cannot rename one. An empty marker file
// retires it, and the diary moves on to the next number.

/** A browser's SQLite has room for six files, journals included. */
const DAMAGED_KEPT = 2;

const markers = (device: Device) => device.folder('retired');

export const databaseName = (generation: number) => `diary-${generation}.db`;

export const currentGeneration = async (device: Device) => (await markers(device).list()).length + 1;

export async function retire(device: Device, generation: number) {
  await markers(device).write(String(generation), new Uint8Array());
  if (generation > DAMAGED_KEPT) await device.sqlite.remove(databaseName(generation - DAMAGED_KEPT));
}

export async function removeRetired(device: Device) {
  for (const generation of await markers(device).list())
    await device.sqlite.remove(databaseName(Number(generation)));
}

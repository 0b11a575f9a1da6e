import { randomUUID } from 'expo-crypto';
import { openFolder } from './folder';
import { sqlite } from './sqlite';
import type { Device } from './storage-types';

export const device: Device = {
  sqlite,
  folder: openFolder,
  newId: () => randomUUID(),
  now: () => new Date(),
};

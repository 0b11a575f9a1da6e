import type { Device } from '../../platform/storage-types';
import type { Diary } from '../diary';
import { openDiary } from '../open-diary';
import { memoryDevice } from './node-device';

let current: Diary | undefined;

export async function closeTestDiary() {
  const last = current;
  current = undefined;
  await last?.close();
}

/**
 * The real diary on real SQLite. It closes the one opened before, since RxDB allows a process 13 collections.
 * Pass `diary.vault.device` to reopen the same data, as after a restart.
 */
export async function openTestDiary(device: Device = memoryDevice()): Promise<Diary> {
  await closeTestDiary();
  current = await openDiary(device);
  return current;
}

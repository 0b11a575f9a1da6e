import type { Device } from '../platform/storage-types';
import { createDiary } from './create-diary';
import type { Diary } from './diary';
import { createLedger } from './store/ledger';
import { openStore } from './store/store';

export async function openDiary(device: Device): Promise<Diary> {
  const driver = await device.sqlite.open('diary-1.db');
  const store = await openStore(driver);
  const ledger = createLedger(store, device.now);
  const vault = {
    device,
    store,
    ledger,
    photos: device.folder('photos'),
    snapshots: device.folder('snapshots'),
  };
  return createDiary(vault, async () => {
    await ledger.transact(() => undefined);
    await store.close();
    await store.connection.use(() => driver.close());
  });
}

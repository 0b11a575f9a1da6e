import { daysWithEntries } from './days';
import type { Diary } from './diary';
import { createPhotos } from './photos';
import { createRepositories, currentSettings } from './repositories';
import { createTransaction, withWrites } from './transaction';
import type { Vault } from './vault';

export function createDiary(vault: Vault): Diary {
  const { device, store, ledger } = vault;
  const transact: Diary['transact'] = (work) => ledger.transact((draft) => work(createTransaction(draft)));

  return {
    ...withWrites(createRepositories(store.source), (kind) => ({
      put: (records) => transact((tx) => tx[kind].put(records as never)),
      remove: (ids) => transact((tx) => tx[kind].remove(ids)),
    })),
    settings: {
      current: () => currentSettings(store.source),
      update: (change) => transact((tx) => tx.settings.update(change)),
    },
    days: (count, before) => daysWithEntries(store, count, before),
    transact,
    photos: createPhotos(vault.photos, device.newId),
    newId: device.newId,
    now: device.now,
    vault,
    close: vault.close,
  };
}

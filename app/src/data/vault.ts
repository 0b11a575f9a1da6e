import type { Device, Folder } from '../platform/storage-types';
import type { Ledger } from './store/ledger';
import type { Store } from './store/store';

/** The parts behind a diary. Only the code that backs it up, repairs or erases it reaches for them. */
export interface Vault {
  device: Device;
  store: Store;
  ledger: Ledger;
  photos: Folder;
  snapshots: Folder;
}

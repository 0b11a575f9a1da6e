import { from } from 'rxjs';
import { createQuery } from './query';
import { useLive } from './use-live';

/** What `load` resolves with, asked once for each `key`; `undefined` meanwhile. */
export const useLoaded = <T>(key: string, load: () => Promise<T>) =>
  useLive(createQuery(key, load, () => from(load())));

export type StorageClaim = 'granted' | 'other-tab' | 'insecure-page';

// A phone runs one copy of the app and never evicts its documents; the web twin has the work to do.
export const claimStorage = async (): Promise<StorageClaim> => 'granted';
export const storageFreed = async () => {};
export const askOtherTabToLeave = () => {};
export const askToKeepStorage = async () => true;

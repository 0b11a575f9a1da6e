import type { Device } from '../../platform/storage-types';

/** Calls `beforeWrite` ahead of every statement that changes a database and every file written. */
export function watchWrites(device: Device, beforeWrite: () => void): Device {
  const watched =
    <A extends unknown[]>(write: (...args: A) => Promise<void>) =>
    async (...args: A) => {
      if (args[0] !== 'ROLLBACK' && !String(args[0]).startsWith('PRAGMA')) beforeWrite();
      return write(...args);
    };

  return {
    ...device,
    sqlite: {
      ...device.sqlite,
      async open(name) {
        const driver = await device.sqlite.open(name);
        return { ...driver, exec: watched(driver.exec), run: watched(driver.run) };
      },
    },
    folder(name) {
      const folder = device.folder(name);
      return { ...folder, write: watched(folder.write) };
    },
  };
}

import type { KeyValueStorage, StorageProvider } from '../../src/device/key-value-storage';

function openStorage(name: string): KeyValueStorage {
  const prefix = `${name}:`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const browserStorageProvider: StorageProvider = {
  openStorage,
  deleteStorage(name) {
    const storage = openStorage(name);
    storage.getAllKeys().forEach(storage.remove);
    return Promise.resolve();
  },
};

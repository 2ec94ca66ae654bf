/** Synchronous storage. Each write is atomic, but there is no transaction over several keys. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
};

export type StorageProvider = {
  openStorage: (name: string) => KeyValueStorage;
  deleteStorage: (name: string) => Promise<void>;
};

/** Returns the parsed value of `key`, or undefined when it is absent. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const text = storage.getString(key);
  return text === undefined ? undefined : JSON.parse(text);
}

export function createFakeKeyValueStorage(entries = new Map()) {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}

/** Keeps its contents when a storage is opened again, so a test can simulate a restart. */
export function createFakeStorageProvider() {
  const storages = new Map();
  return {
    openStorage(name) {
      if (!storages.has(name)) {
        storages.set(name, createFakeKeyValueStorage());
      }
      return storages.get(name);
    },
    deleteStorage: (name) => storages.delete(name),
    countKeys: () => [...storages.values()].flatMap((storage) => storage.getAllKeys()).length,
  };
}

/** `readSource` supplies the bytes of an imported URI. Transfers go through `fetch`. */
export function createFakeFileStorage(fetch, readSource = (uri) => uri) {
  const files = new Map();
  return {
    files,
    async importFile(sourceUri, filePath) {
      files.set(filePath, await readSource(sourceUri));
    },
    deleteCachedFile() {},
    findFileUri: async (filePath) => (files.has(filePath) ? `file:///${filePath}` : null),
    async uploadFile(filePath, { url, headers }) {
      const body = new FormData();
      body.append('file', new Blob([files.get(filePath)]), filePath.split('/').at(-1));
      const response = await fetch(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(filePath, { url, headers }) {
      files.set(filePath, await fetch(url, { method: 'GET', headers }));
      return `file:///${filePath}`;
    },
    async deleteDirectory(directoryPath) {
      [...files.keys()]
        .filter((filePath) => filePath.startsWith(`${directoryPath}/`))
        .forEach((filePath) => files.delete(filePath));
    },
  };
}

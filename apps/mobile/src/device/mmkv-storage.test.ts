import { createMmkvStorageProvider } from './mmkv-storage';

const mockKeystore = new Map();
const mockInstances = new Map();

jest.mock('expo-secure-store', () => ({
  getItem: (name) => mockKeystore.get(name) ?? null,
  setItem: (name, value) => mockKeystore.set(name, value),
  deleteItemAsync: async (name) => mockKeystore.delete(name),
}));

// Like the native library, this ignores the options for an instance that is already open.
jest.mock('react-native-mmkv', () => ({
  createMMKV({ id, encryptionKey }) {
    const instance = mockInstances.get(id) ?? {
      encryptionKey,
      clearAll: jest.fn(),
      encrypt: (key) => Object.assign(instance, { encryptionKey: key }),
    };
    mockInstances.set(id, instance);
    return instance;
  },
}));

function restartApp() {
  mockInstances.clear();
  return createMmkvStorageProvider();
}

beforeEach(() => mockKeystore.clear());

describe('createMmkvStorageProvider', () => {
  it('uses a key of the 32 bytes that AES-256 takes', () => {
    expect(restartApp().openStorage('replica').encryptionKey).toHaveLength(32);
  });

  it('deletes only the key of a deleted storage', async () => {
    const provider = restartApp();
    provider.openStorage('session');
    provider.openStorage('replica');

    await provider.deleteStorage('replica');

    expect([...mockKeystore.keys()]).toEqual(['encryption-key.session']);
  });

  it('writes a recreated storage with the key that the next start reads', async () => {
    const provider = restartApp();
    await provider.deleteStorage('replica');

    const { encryptionKey } = provider.openStorage('replica');

    expect(restartApp().openStorage('replica').encryptionKey).toBe(encryptionKey);
  });
});

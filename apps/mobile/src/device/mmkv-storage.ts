import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { StorageProvider } from './key-value-storage';

const ENCRYPTION_TYPE = 'AES-256';

// MMKV truncates a key to 32 bytes for AES-256. 24 random bytes are 32 characters of base64.
const ENCRYPTION_KEY_BYTES = 24;

function getKeyName(id: string): string {
  return `encryption-key.${id}`;
}

function loadEncryptionKey(id: string): string {
  const storedKey = SecureStore.getItem(getKeyName(id));
  if (storedKey !== null) {
    return storedKey;
  }
  const key = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTES)));
  SecureStore.setItem(getKeyName(id), key, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  return key;
}

/** Encrypted MMKV instances. Each has its own key in the system's keystore, which is deleted with it. */
export function createMmkvStorageProvider(): StorageProvider {
  const openInstances = new Map<string, MMKV>();
  const deletedIds = new Set<string>();

  function createInstance(id: string): MMKV {
    const encryptionKey = loadEncryptionKey(id);
    // By default MMKV discards a whole instance after a checksum error, which would lose the mutation queue.
    const instance = createMMKV({
      id,
      encryptionKey,
      encryptionType: ENCRYPTION_TYPE,
      recoveryStrategy: 'recover-on-error',
    });
    // MMKV reuses a native instance that this process has opened, and that instance still has the deleted key.
    if (deletedIds.delete(id)) {
      instance.encrypt(encryptionKey, ENCRYPTION_TYPE);
    }
    openInstances.set(id, instance);
    return instance;
  }

  function openStorage(id: string): MMKV {
    return openInstances.get(id) ?? createInstance(id);
  }

  async function deleteStorage(id: string): Promise<void> {
    // clearAll truncates the file. deleteMMKV would also free the native instance, which mounted screens still read.
    openStorage(id).clearAll();
    openInstances.delete(id);
    deletedIds.add(id);
    await SecureStore.deleteItemAsync(getKeyName(id));
  }

  return { openStorage, deleteStorage };
}

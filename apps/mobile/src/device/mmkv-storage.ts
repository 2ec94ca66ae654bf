import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { StorageProvider } from './key-value-storage';

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';

// MMKV truncates a key to 32 bytes for AES-256. 24 random bytes are 32 characters of base64.
const ENCRYPTION_KEY_BYTES = 24;

function loadEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) {
    return storedKey;
  }
  const key = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTES)));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, key, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  return key;
}

/** Encrypted MMKV instances, whose key is kept in the system's keystore. */
export function createMmkvStorageProvider(): StorageProvider {
  const encryptionKey = loadEncryptionKey();

  function openStorage(id: string): MMKV {
    // By default MMKV discards a whole instance after a checksum error, which would lose the mutation queue.
    return createMMKV({ id, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });
  }

  // clearAll truncates the file. deleteMMKV would also free the native instance, which mounted screens still read.
  return { openStorage, deleteStorage: (name) => openStorage(name).clearAll() };
}

import type { Profile } from '@expense-tracker/domain';

import { type KeyValueStorage, readJson, type StorageProvider } from '../device/key-value-storage';

/** The profile whose data the device has for one email address. */
type LocalAccount = {
  profileId: string;
  databaseEpoch: string;
  /** The first `profileId`. It stays the same when a database restore makes the user sign up again. */
  storageId: string;
};

/** `renewedAt` is in milliseconds since the epoch, on the device's clock. */
export type ActiveSession = { status: 'active'; profile: Profile; storageId: string; token: string; renewedAt: number };

/** An `expired` session keeps its local data for the next sign-in. That of a `clearing` one is being deleted. */
export type StoredSession = ActiveSession | { status: 'expired' | 'clearing'; profile: Profile };

type SessionStorage = {
  readSession: () => StoredSession | undefined;
  writeSession: (session: StoredSession) => void;
  findLocalAccount: (email: string) => LocalAccount | undefined;
  writeLocalAccount: (email: string, localAccount: LocalAccount) => void;
  deleteSession: (email: string) => Promise<void>;
};

const STORAGE_NAME = 'session';
const SESSION_KEY = 'session';

function getLocalAccountKey(email: string): string {
  return `account/${email}`;
}

export function createSessionStorage(storageProvider: StorageProvider): SessionStorage {
  const openStorage = (): KeyValueStorage => storageProvider.openStorage(STORAGE_NAME);
  return {
    readSession: () => readJson(openStorage(), SESSION_KEY) as StoredSession | undefined,
    writeSession: (session) => openStorage().set(SESSION_KEY, JSON.stringify(session)),
    findLocalAccount: (email) => readJson(openStorage(), getLocalAccountKey(email)) as LocalAccount | undefined,
    writeLocalAccount: (email, localAccount) =>
      openStorage().set(getLocalAccountKey(email), JSON.stringify(localAccount)),

    async deleteSession(email) {
      const storage = openStorage();
      storage.remove(getLocalAccountKey(email));
      const hasOtherProfiles = storage.getAllKeys().some((key) => key !== SESSION_KEY);
      if (hasOtherProfiles) {
        storage.remove(SESSION_KEY);
      } else {
        await storageProvider.deleteStorage(STORAGE_NAME);
      }
    },
  };
}

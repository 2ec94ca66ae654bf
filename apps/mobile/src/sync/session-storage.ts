import type { Profile } from '@expense-tracker/domain';

import { type KeyValueStorage, readJson, type StorageProvider } from '../device/key-value-storage';

/** `renewedAt` is in milliseconds since the epoch, on the device's clock. */
export type ActiveSession = { status: 'active'; profile: Profile; token: string; renewedAt: number };

/** An `expired` session keeps its local data for the next sign-in. That of a `clearing` one is being deleted. */
export type StoredSession = ActiveSession | { status: 'expired' | 'clearing'; profile: Profile };

type SessionStorage = {
  readSession: () => StoredSession | undefined;
  writeSession: (session: StoredSession) => void;
  /** Returns the id of the profile whose data the device has for `email`. */
  findProfileId: (email: string) => string | undefined;
  deleteSession: (email: string) => Promise<void>;
};

const STORAGE_NAME = 'session';
const SESSION_KEY = 'session';

function getProfileIdKey(email: string): string {
  return `profileId/${email}`;
}

export function createSessionStorage(storageProvider: StorageProvider): SessionStorage {
  const openStorage = (): KeyValueStorage => storageProvider.openStorage(STORAGE_NAME);
  return {
    readSession: () => readJson(openStorage(), SESSION_KEY) as StoredSession | undefined,

    writeSession(session) {
      const storage = openStorage();
      storage.set(getProfileIdKey(session.profile.email), session.profile.id);
      storage.set(SESSION_KEY, JSON.stringify(session));
    },

    findProfileId: (email) => openStorage().getString(getProfileIdKey(email)),

    async deleteSession(email) {
      const storage = openStorage();
      storage.remove(getProfileIdKey(email));
      const hasOtherProfiles = storage.getAllKeys().some((key) => key !== SESSION_KEY);
      if (hasOtherProfiles) {
        storage.remove(SESSION_KEY);
      } else {
        await storageProvider.deleteStorage(STORAGE_NAME);
      }
    },
  };
}

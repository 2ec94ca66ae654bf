import { createStore, type StoreApi } from 'zustand/vanilla';

import { type KeyValueStorage, readJson } from '../device/key-value-storage';

/** One profile's settings on this device. They are not synced. */
export type Preferences = { isAppLockEnabled: boolean; isPasskeyOfferPending: boolean };

const PREFERENCES_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { isAppLockEnabled: false, isPasskeyOfferPending: false };

export function openPreferences(storage: KeyValueStorage): StoreApi<Preferences> {
  const storedPreferences = readJson(storage, PREFERENCES_KEY) as Preferences | undefined;
  const preferences = createStore<Preferences>(() => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));
  preferences.subscribe((state) => storage.set(PREFERENCES_KEY, JSON.stringify(state)));
  return preferences;
}

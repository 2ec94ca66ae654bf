import type { Profile, SignInResponse } from '@expense-tracker/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, type SessionEndReason } from '../api/api-client';
import { readJson } from '../device/key-value-storage';
import { type Account, type AccountDependencies, closeAccount, deleteAccountData, openAccount } from './account';

type SessionState = {
  account: Account | null;
  /** The address whose session the server ended. Its data and queue are kept for its next sign-in. */
  expiredEmail: string | null;
};

export type SessionManager = {
  state: StoreApi<SessionState>;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  startSession: (response: SignInResponse) => Promise<void>;
  /** Ends the session on this device and deletes the profile's local data, unsent writes included. */
  clearSession: () => Promise<void>;
};

/** `token` is null after the server has ended the session. */
type StoredSession = { token: string | null; profile: Profile };

const SESSION_KEY = 'session';

/** This key holds the id of the profile whose data the device has for `email`. */
function getProfileIdKey(email: string): string {
  return `profileId/${email}`;
}

export function createSessionManager(dependencies: AccountDependencies): SessionManager {
  const storage = dependencies.storageProvider.openStorage('session');
  const state = createStore<SessionState>(() => ({ account: null, expiredEmail: null }));

  function readSession(): StoredSession | undefined {
    return readJson(storage, SESSION_KEY) as StoredSession | undefined;
  }

  function activateSession(session: StoredSession | undefined): void {
    const previousAccount = state.getState().account;
    if (previousAccount) {
      closeAccount(previousAccount);
    }
    if (!session?.token) {
      state.setState({ account: null, expiredEmail: session?.profile.email ?? null });
      return;
    }
    const { token, profile } = session;
    const account: Account = openAccount(dependencies, profile, {
      getToken: () => token,
      onSessionEnd: (reason) => handleSessionEnd(account, profile, reason),
    });
    state.setState({ account, expiredEmail: null });
  }

  function saveSession(session: StoredSession): void {
    storage.set(SESSION_KEY, JSON.stringify(session));
    activateSession(session);
  }

  function handleSessionEnd(account: Account, profile: Profile, reason: SessionEndReason): void {
    // A late response to a previous session's request must not end the current one.
    if (account !== state.getState().account) {
      return;
    }
    if (reason === 'account_deleted') {
      void clearSession();
    } else {
      saveSession({ token: null, profile });
    }
  }

  async function startSession({ token, profile }: SignInResponse): Promise<void> {
    // Another id for the same address means that the earlier account was deleted.
    const previousProfileId = storage.getString(getProfileIdKey(profile.email));
    if (previousProfileId !== undefined && previousProfileId !== profile.id) {
      await deleteAccountData(dependencies, previousProfileId);
    }
    storage.set(getProfileIdKey(profile.email), profile.id);
    saveSession({ token, profile });
  }

  async function clearSession(): Promise<void> {
    const profile = readSession()?.profile;
    activateSession(undefined);
    if (profile) {
      // The session is removed last, so that data is never left behind without a reference to it.
      await deleteAccountData(dependencies, profile.id);
      storage.remove(getProfileIdKey(profile.email));
      storage.remove(SESSION_KEY);
    }
  }

  activateSession(readSession());
  return { state, publicApi: createApiClient(dependencies), startSession, clearSession };
}

import type { Profile, SignInResponse } from '@expense-tracker/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, type SessionEndReason } from '../api/api-client';
import { type Account, type AccountDependencies, closeAccount, deleteAccountData, openAccount } from './account';
import { renewSessionAfterSyncs } from './session-renewal';
import { type ActiveSession, createSessionStorage, type StoredSession } from './session-storage';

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
  /**
   * Ends the session on this device and deletes the profile's local data, unsent writes included. An interrupted
   * deletion is completed at the next start.
   */
  clearSession: () => Promise<void>;
};

export function createSessionManager(dependencies: AccountDependencies): SessionManager {
  const storage = createSessionStorage(dependencies.storageProvider);
  const state = createStore<SessionState>(() => ({ account: null, expiredEmail: null }));
  let runningDeletion: Promise<void> | null = null;

  function openSessionAccount(initialSession: ActiveSession): Account {
    let session = initialSession;
    // A late response to a previous session's request must not change the current one.
    const isCurrent = (): boolean => account === state.getState().account;

    function handleSessionEnd(reason: SessionEndReason): void {
      if (isCurrent() && reason === 'account_deleted') {
        void clearSession();
      } else if (isCurrent()) {
        saveSession({ status: 'expired', profile: session.profile });
      }
    }

    function saveToken(token: string): void {
      if (isCurrent()) {
        session = { ...session, token, renewedAt: Date.now() };
        storage.writeSession(session);
      }
    }

    const credentials = { getToken: () => session.token, onSessionEnd: handleSessionEnd };
    const account = openAccount(dependencies, session, credentials);
    renewSessionAfterSyncs(account, { getRenewedAt: () => session.renewedAt, onRenewal: saveToken });
    return account;
  }

  function activateSession(session: StoredSession): void {
    const previousAccount = state.getState().account;
    if (previousAccount) {
      closeAccount(previousAccount);
    }
    state.setState({
      account: session.status === 'active' ? openSessionAccount(session) : null,
      expiredEmail: session.status === 'expired' ? session.profile.email : null,
    });
  }

  function saveSession(session: StoredSession): void {
    storage.writeSession(session);
    activateSession(session);
  }

  async function deleteLocalData(profile: Profile): Promise<void> {
    try {
      await deleteAccountData(dependencies, storage.findLocalAccount(profile.email)?.storageId ?? profile.id);
      await storage.deleteSession(profile.email);
    } finally {
      runningDeletion = null;
    }
  }

  async function clearSession(): Promise<void> {
    const profile = runningDeletion ? undefined : storage.readSession()?.profile;
    if (profile) {
      saveSession({ status: 'clearing', profile });
      runningDeletion = deleteLocalData(profile);
    }
    await runningDeletion;
  }

  /**
   * Another profile id for the same address means that the earlier account was deleted. In another database epoch it
   * means that the restored backup is older than the account, so the device's data is kept and uploaded.
   */
  async function prepareStorage(profile: Profile, databaseEpoch: string): Promise<string> {
    const previous = storage.findLocalAccount(profile.email);
    if (previous && previous.profileId !== profile.id && previous.databaseEpoch === databaseEpoch) {
      await deleteAccountData(dependencies, previous.storageId);
      return profile.id;
    }
    return previous?.storageId ?? profile.id;
  }

  async function startSession({ token, profile, databaseEpoch }: SignInResponse): Promise<void> {
    if (runningDeletion !== null || storage.readSession()?.status === 'clearing') {
      await clearSession();
    }
    const storageId = await prepareStorage(profile, databaseEpoch);
    storage.writeLocalAccount(profile.email, { profileId: profile.id, databaseEpoch, storageId });
    saveSession({ status: 'active', profile, storageId, token, renewedAt: Date.now() });
  }

  const storedSession = storage.readSession();
  if (storedSession?.status === 'clearing') {
    void clearSession();
  } else if (storedSession) {
    activateSession(storedSession);
  }
  return { state, publicApi: createApiClient(dependencies), startSession, clearSession };
}

import type { StoreApi } from 'zustand/vanilla';

import { type ApiClient, type ApiConnection, type ApiCredentials, createApiClient } from '../api/api-client';
import type { KeyValueStorage, StorageProvider } from '../device/key-value-storage';
import { type DownloadCache, openDownloadCache } from './download-cache';
import { startFileCleanup } from './file-cleanup';
import { openMutationQueue } from './mutation-queue';
import { openPreferences, type Preferences } from './preferences';
import { openReplica } from './replica';
import type { ActiveSession } from './session-storage';
import { createSyncClient, type SyncClient } from './sync-client';
import { openUploadQueue, type UploadQueue } from './upload-queue';

export type AccountDependencies = ApiConnection & {
  deleteCachedFiles: () => Promise<void>;
  generateId: () => string;
  storageProvider: StorageProvider;
};

/** One profile's data and connection on this device. */
export type Account = {
  profileId: string;
  /** Names the account's storage and file directory. See `LocalAccount`. */
  storageId: string;
  api: ApiClient;
  downloadCache: DownloadCache;
  preferences: StoreApi<Preferences>;
  stopFileCleanup: () => void;
  syncClient: SyncClient;
  uploadQueue: UploadQueue;
};

// Separate instances, so that a corrupt replica cannot take the queues with it.
const STORAGE_KINDS = ['replica', 'mutations', 'uploads', 'downloads', 'preferences'] as const;

type StorageKind = (typeof STORAGE_KINDS)[number];

/** Storage is named by account, so queued writes can never reach another account. */
function getStorageName(storageId: string, kind: StorageKind): string {
  return `${storageId}.${kind}`;
}

export function openAccount(
  dependencies: AccountDependencies,
  { profile, storageId }: ActiveSession,
  credentials: ApiCredentials,
): Account {
  const { fileStorage, generateId, storageProvider } = dependencies;
  const openStorage = (kind: StorageKind): KeyValueStorage =>
    storageProvider.openStorage(getStorageName(storageId, kind));

  // Deferred, because the replica can find corruption while syncClient is being created.
  const requestSync = (): void => queueMicrotask(() => void syncClient.runSync());

  const api = createApiClient(dependencies, credentials);
  const replica = openReplica(openStorage('replica'), profile, requestSync);
  const mutationQueue = openMutationQueue(openStorage('mutations'), generateId);
  const syncClient = createSyncClient(api, replica, mutationQueue, () => uploadQueue.repeatUploads());
  const uploadQueue = openUploadQueue({ api, fileStorage, storageId, storage: openStorage('uploads'), syncClient });
  const downloadCache = openDownloadCache({ api, fileStorage, storageId, storage: openStorage('downloads') });
  const stopFileCleanup = startFileCleanup({ api, downloadCache, syncClient, uploadQueue });
  const preferences = openPreferences(openStorage('preferences'));
  return {
    profileId: profile.id,
    storageId,
    api,
    downloadCache,
    preferences,
    stopFileCleanup,
    syncClient,
    uploadQueue,
  };
}

export function closeAccount({ api, stopFileCleanup, syncClient, uploadQueue }: Account): void {
  api.abortDownloads();
  stopFileCleanup();
  syncClient.stopSync();
  uploadQueue.stopUploads();
}

export async function deleteAccountData(
  { deleteCachedFiles, fileStorage, storageProvider }: AccountDependencies,
  storageId: string,
): Promise<void> {
  await Promise.all(STORAGE_KINDS.map((kind) => storageProvider.deleteStorage(getStorageName(storageId, kind))));
  await fileStorage.deleteDirectory(storageId);
  await deleteCachedFiles();
}

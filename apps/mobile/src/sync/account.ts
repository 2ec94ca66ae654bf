import type { Profile } from '@expense-tracker/domain';
import type { StoreApi } from 'zustand/vanilla';

import { type ApiClient, type ApiConnection, type ApiCredentials, createApiClient } from '../api/api-client';
import type { KeyValueStorage, StorageProvider } from '../device/key-value-storage';
import { type DownloadCache, openDownloadCache } from './download-cache';
import { startFileCleanup } from './file-cleanup';
import { openMutationQueue } from './mutation-queue';
import { openPreferences, type Preferences } from './preferences';
import { openReplica } from './replica';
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

/** Storage is named by profile id, so queued writes can never reach another account. */
function getStorageName(profileId: string, kind: StorageKind): string {
  return `${profileId}.${kind}`;
}

export function openAccount(dependencies: AccountDependencies, profile: Profile, credentials: ApiCredentials): Account {
  const { fileStorage, generateId, storageProvider } = dependencies;
  const profileId = profile.id;
  const openStorage = (kind: StorageKind): KeyValueStorage =>
    storageProvider.openStorage(getStorageName(profileId, kind));

  const api = createApiClient(dependencies, credentials);
  const replica = openReplica(openStorage('replica'), profile);
  const syncClient = createSyncClient(api, replica, openMutationQueue(openStorage('mutations'), generateId));
  const uploadQueue = openUploadQueue({ api, fileStorage, profileId, storage: openStorage('uploads'), syncClient });
  const downloadCache = openDownloadCache({ api, fileStorage, profileId, storage: openStorage('downloads') });
  const stopFileCleanup = startFileCleanup({ api, downloadCache, syncClient, uploadQueue });
  const preferences = openPreferences(openStorage('preferences'));
  return { profileId, api, downloadCache, preferences, stopFileCleanup, syncClient, uploadQueue };
}

export function closeAccount({ api, stopFileCleanup, syncClient, uploadQueue }: Account): void {
  api.abortDownloads();
  stopFileCleanup();
  syncClient.stopSync();
  uploadQueue.stopUploads();
}

export async function deleteAccountData(
  { deleteCachedFiles, fileStorage, storageProvider }: AccountDependencies,
  profileId: string,
): Promise<void> {
  await Promise.all(STORAGE_KINDS.map((kind) => storageProvider.deleteStorage(getStorageName(profileId, kind))));
  await fileStorage.deleteDirectory(profileId);
  await deleteCachedFiles();
}

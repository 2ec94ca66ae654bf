import { ApiError, type ApiErrorCode } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/api-client';
import type { FileStorage } from '../device/file-storage';
import { type KeyValueStorage, readJson } from '../device/key-value-storage';
import { createRetryingTask } from './retrying-task';
import type { SyncClient } from './sync-client';
import { getFileDirectory, getFilePath, getUploadRoute, type Upload, type UploadRequest } from './upload';

type UploadState = {
  /** Oldest first. */
  uploads: Upload[];
  transfer: { uploadId: string; progress: number } | null;
  /** Why the latest attempt failed. It stays set during automatic retries, until one succeeds. */
  error: unknown;
};

/** Keeps files on the device until the server has them, across restarts. */
export type UploadQueue = {
  state: StoreApi<UploadState>;
  /** Copies the file at `sourceUri` to durable storage and starts its upload. */
  addUpload: (request: UploadRequest, sourceUri: string) => Promise<void>;
  /** Also deletes the device's copy of the file. */
  removeUpload: (id: string) => Promise<void>;
  retryUpload: (id: string) => void;
  /** Makes each uploaded file that the device still has pending again. The server ignores those that it has. */
  repeatUploads: () => void;
  runUploads: () => Promise<boolean>;
  stopUploads: () => void;
};

type UploadQueueDependencies = {
  api: ApiClient;
  fileStorage: FileStorage;
  storageId: string;
  storage: KeyValueStorage;
  syncClient: SyncClient;
};

// Sending the same file again would get the same answer.
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  'invalid_request',
  'not_found',
  'pro_required',
  'too_large',
  'unsupported_file',
];

/** No screen shows a recording or a CSV file, and a retry uses the server's copy. */
function isKeptAfterUpload({ kind }: Upload): boolean {
  return kind !== 'voice' && kind !== 'csv';
}

export function openUploadQueue({
  api,
  fileStorage,
  storageId,
  storage,
  syncClient,
}: UploadQueueDependencies): UploadQueue {
  const state = createStore<UploadState>(() => ({ uploads: readUploads(), transfer: null, error: null }));
  const uploadTask = createRetryingTask(sendPendingUploads, (error) => state.setState({ error }));
  let isStopped = false;

  function readUploads(): Upload[] {
    return sortBy(
      storage.getAllKeys().map((id) => readJson(storage, id) as Upload),
      ['createdAt'],
    );
  }

  function saveUpload(upload: Upload): void {
    storage.set(upload.id, JSON.stringify(upload));
    state.setState({ uploads: readUploads() });
  }

  /** Returns undefined once the upload was removed or the queue stopped. */
  function findActiveUpload(id: string): Upload | undefined {
    return isStopped ? undefined : state.getState().uploads.find((upload) => upload.id === id);
  }

  function setStatus(id: string, status: Upload['status'], error?: string): void {
    const upload = findActiveUpload(id);
    if (upload) {
      saveUpload({ ...upload, status, error });
    }
  }

  async function removeUpload(id: string): Promise<void> {
    storage.remove(id);
    state.setState({ uploads: readUploads() });
    await fileStorage.deleteDirectory(getFileDirectory(storageId, id));
  }

  async function sendFile(upload: Upload): Promise<void> {
    const filePath = getFilePath(storageId, upload);
    // The upload would fail like a lost connection, and its retries would block every later one.
    if ((await fileStorage.findFileUri(filePath)) === null) {
      setStatus(upload.id, 'rejected', 'This file is no longer on your phone.');
      return;
    }
    const reportProgress = (progress: number): void => state.setState({ transfer: { uploadId: upload.id, progress } });
    try {
      await api.uploadFile(getUploadRoute(upload), filePath, reportProgress);
      setStatus(upload.id, 'uploaded');
      if (!isKeptAfterUpload(upload)) {
        await fileStorage.deleteDirectory(getFileDirectory(storageId, upload.id));
      }
      // The upload has created a draft or changed a transaction.
      void syncClient.runSync();
    } catch (error) {
      if (!(error instanceof ApiError && PERMANENT_ERROR_CODES.includes(error.code))) {
        throw error;
      }
      setStatus(upload.id, 'rejected', error.message);
    } finally {
      state.setState({ transfer: null });
    }
    state.setState({ error: null });
  }

  /** A photo waits until its transaction is on the server, and stays until the replica refers to it. */
  async function advanceAttachment(upload: Upload, transactionId: string): Promise<void> {
    const { view } = syncClient.state.getState();
    const transaction = view.findTransaction(transactionId);
    const isObsolete = transaction ? transaction.attachmentId === upload.id : view.isComplete();
    if (isObsolete) {
      await removeUpload(upload.id);
    } else if (upload.status === 'pending' && transaction && !transaction.isPending && !transaction.rejections) {
      await sendFile(upload);
    }
  }

  async function sendPendingUploads(): Promise<void> {
    for (const { id } of state.getState().uploads) {
      const upload = findActiveUpload(id);
      if (upload?.kind === 'attachment') {
        await advanceAttachment(upload, upload.transactionId);
      } else if (upload?.status === 'pending') {
        await sendFile(upload);
      }
    }
  }

  // A successful sync shows that the server is reachable, and may have delivered a photo's transaction.
  const unsubscribe = syncClient.state.subscribe(({ error }) => {
    if (error === null) {
      void uploadTask.runNow();
    }
  });

  return {
    state,
    async addUpload(request, sourceUri) {
      await fileStorage.importFile(sourceUri, getFilePath(storageId, request));
      saveUpload({ ...request, createdAt: new Date().toISOString(), status: 'pending' });
      state.setState({ error: null });
      void uploadTask.runNow();
    },
    removeUpload,
    retryUpload(id) {
      setStatus(id, 'pending');
      state.setState({ error: null });
      void uploadTask.runNow();
    },
    repeatUploads() {
      const uploads = readUploads().filter((upload) => upload.status === 'uploaded' && isKeptAfterUpload(upload));
      uploads.forEach(({ id }) => setStatus(id, 'pending'));
    },
    runUploads: uploadTask.runNow,
    stopUploads() {
      isStopped = true;
      unsubscribe();
      uploadTask.stopRetries();
    },
  };
}

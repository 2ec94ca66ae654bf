import type { BatchesResponse } from '@expense-tracker/domain';
import { noop } from 'es-toolkit';

import type { ApiClient } from '../api/api-client';
import type { DownloadCache } from './download-cache';
import { createRetryingTask } from './retrying-task';
import type { SyncClient } from './sync-client';
import { isBatchUpload } from './upload';
import type { UploadQueue } from './upload-queue';

type CleanupDependencies = {
  api: ApiClient;
  downloadCache: DownloadCache;
  syncClient: SyncClient;
  uploadQueue: UploadQueue;
};

async function deleteDetachedDownloads({ downloadCache, syncClient }: CleanupDependencies): Promise<void> {
  const { view } = syncClient.state.getState();
  for (const { attachmentId, transactionId } of downloadCache.listDownloads()) {
    if (transactionId !== undefined && view.findTransaction(transactionId)?.attachmentId !== attachmentId) {
      await downloadCache.removeDownload(attachmentId);
    }
  }
}

async function deleteClosedBatchFiles({ api, downloadCache, uploadQueue }: CleanupDependencies): Promise<void> {
  // Listed before the request, because a batch that is uploaded during it may be missing from the response.
  const { uploads } = uploadQueue.state.getState();
  const batchUploads = uploads.filter(isBatchUpload).filter(({ status }) => status === 'uploaded');
  const batchDownloads = downloadCache.listDownloads().filter(({ transactionId }) => transactionId === undefined);
  if (batchUploads.length === 0 && batchDownloads.length === 0) {
    return;
  }

  const { batches } = await api.requestJson<BatchesResponse>('GET', '/batches');
  const isClosed = (batchId: string | undefined): boolean => !batches.some(({ id }) => id === batchId);
  for (const upload of batchUploads.filter(({ id }) => isClosed(id))) {
    await uploadQueue.removeUpload(upload.id);
  }
  for (const download of batchDownloads.filter(({ batchId }) => isClosed(batchId))) {
    await downloadCache.removeDownload(download.attachmentId);
  }
}

/**
 * Deletes the device's copy of a file once its batch is closed or its transaction no longer has it, wherever that
 * happened. Runs after the first sync and after each that finds a change. Returns the function that stops it.
 */
export function startFileCleanup(dependencies: CleanupDependencies): () => void {
  // A failure is retried with backoff, and there is nothing to tell the user.
  const cleanupTask = createRetryingTask(async () => {
    await deleteDetachedDownloads(dependencies);
    await deleteClosedBatchFiles(dependencies);
  }, noop);
  let cleanedCursor: string | null = null;

  const unsubscribe = dependencies.syncClient.state.subscribe(({ view: { cursor }, error }) => {
    if (error === null && cursor !== null && cursor !== cleanedCursor) {
      cleanedCursor = cursor;
      void cleanupTask.runNow();
    }
  });
  return () => {
    unsubscribe();
    cleanupTask.stopRetries();
  };
}

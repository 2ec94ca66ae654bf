import type { ExportEstimate, ReportScope } from '@expense-tracker/domain';

import type { DeviceAdapters } from '../../device/device-adapters';
import type { Account } from '../../sync/account';
import { requireSync } from '../../sync/require-sync';

export type ArchiveProgress = { receivedBytes: number; estimatedBytes: number };

type ArchiveRequest = {
  scope: ReportScope;
  controller: AbortController;
  onProgress: (progress: ArchiveProgress) => void;
};

/** A rejected change exists only on the device, so the archive would differ from what the screens show. */
export class RejectedChangesError extends Error {
  override readonly name = 'RejectedChangesError';
}

/** The server builds the archive, so it needs every queued write and photo. A photo follows its transaction. */
async function pushPendingChanges({ syncClient, uploadQueue }: Account): Promise<void> {
  await requireSync(syncClient);
  if (!(await uploadQueue.runUploads())) {
    throw uploadQueue.state.getState().error;
  }
}

function buildQuery({ from, to, tagIds = [] }: ReportScope): string {
  return new URLSearchParams([['from', from], ['to', to], ...tagIds.map((tagId) => ['tagId', tagId])]).toString();
}

/** Downloads the ZIP of `scope` and opens the share sheet. Rejects when `controller` is aborted. */
export async function shareArchive(
  account: Account,
  { fileSharing, fileStorage }: DeviceAdapters,
  { scope, controller, onProgress }: ArchiveRequest,
): Promise<void> {
  const { api, storageId, syncClient } = account;
  await pushPendingChanges(account);
  const { view } = syncClient.state.getState();
  if (view.queryTransactions(scope).some(({ rejections }) => rejections !== undefined)) {
    throw new RejectedChangesError('scope contains a transaction with a rejected mutation');
  }

  const query = buildQuery(scope);
  const { sizeBytes } = await api.requestJson<ExportEstimate>('GET', `/export/estimate?${query}`);
  const reportProgress = (receivedBytes: number): void => onProgress({ receivedBytes, estimatedBytes: sizeBytes });
  reportProgress(0);

  const directoryPath = `${storageId}/export`;
  const options = { controller, onProgress: reportProgress };
  const uri = await api.downloadFile(`/export?${query}`, `${directoryPath}/archive.zip`, options);
  try {
    await fileSharing.shareFile(`transactions-${scope.from}-to-${scope.to}.zip`, uri);
  } finally {
    await fileStorage.deleteDirectory(directoryPath);
  }
}

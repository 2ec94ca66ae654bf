import { randomUUID } from 'expo-crypto';

import { useDeviceAdapters } from '../../device/device-adapters';
import type { BatchUpload } from '../../sync/upload';
import { useAccount } from '../account/use-account';

/** `originalUri` is the file that `uri` was compressed from. */
type BatchFile = Pick<BatchUpload, 'kind' | 'fileName'> & { uri: string; originalUri?: string };

/** The uploader moves a file from the cache into the upload queue, and resolves to the id of its batch. */
export function useBatchUploader(): (file: BatchFile) => Promise<string> {
  const { uploadQueue } = useAccount();
  const { fileStorage } = useDeviceAdapters();
  return async ({ kind, fileName, uri, originalUri = uri }) => {
    const batchId = randomUUID();
    await uploadQueue.addUpload({ kind, id: batchId, fileName }, uri);
    fileStorage.deleteCachedFile(uri);
    fileStorage.deleteCachedFile(originalUri);
    return batchId;
  };
}

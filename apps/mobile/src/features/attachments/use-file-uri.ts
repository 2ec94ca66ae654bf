import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceAdapters } from '../../device/device-adapters';
import type { FileVariant } from '../../sync/download-cache';
import { getFilePath } from '../../sync/upload';
import { useAccount } from '../account/use-account';

/**
 * A file that this device has under `uploadId`, that the server has under `attachmentId`, or both. A download is
 * deleted with `transactionId`, or else with the batch whose id is `uploadId`.
 */
export type FileReference = { uploadId?: string; attachmentId?: string | null; transactionId?: string };

/** The loader resolves to a local URI. */
export function useFileLoader(reference: FileReference, variant: FileVariant): () => Promise<string> {
  const { downloadCache, storageId, uploadQueue } = useAccount();
  const { fileStorage } = useDeviceAdapters();
  const { uploadId, attachmentId, transactionId } = reference;

  async function findUploadUri(): Promise<string | null> {
    const upload = uploadQueue.state.getState().uploads.find(({ id }) => id === uploadId);
    return upload && variant !== 'thumbnail' ? fileStorage.findFileUri(getFilePath(storageId, upload)) : null;
  }

  return async () => {
    const uploadUri = await findUploadUri();
    if (uploadUri !== null) {
      return uploadUri;
    }
    if (!attachmentId) {
      throw new Error(`No file exists for uploadId ${uploadId ?? 'undefined'}`);
    }
    return downloadCache.loadFile({ attachmentId, transactionId, batchId: uploadId }, variant);
  };
}

export function useFileUri(reference: FileReference, variant: FileVariant): UseQueryResult<string> {
  return useQuery({
    queryKey: ['file', variant, reference],
    queryFn: useFileLoader(reference, variant),
    staleTime: Infinity,
    gcTime: 0,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceAdapters } from '../../device/device-adapters';
import { getFilePath, PHOTO_FILE_NAME } from '../../sync/upload';
import { useAccount } from '../account/use-account';

/** A file that this device has under `uploadId`, that the server has under `attachmentId`, or both. */
export type FileReference = { uploadId?: string; attachmentId?: string | null };

const FILE_VARIANTS = {
  photo: { fileName: PHOTO_FILE_NAME, routeSuffix: '' },
  pdf: { fileName: 'Document.pdf', routeSuffix: '' },
  thumbnail: { fileName: 'thumbnail.jpg', routeSuffix: '/thumbnail' },
};

type FileVariant = keyof typeof FILE_VARIANTS;

/** The loader resolves to a local URI. A file is downloaded once, and is then available offline. */
export function useFileLoader({ uploadId, attachmentId }: FileReference, variant: FileVariant): () => Promise<string> {
  const { api, profileId, uploadQueue } = useAccount();
  const { fileStorage } = useDeviceAdapters();
  const { fileName, routeSuffix } = FILE_VARIANTS[variant];

  return async () => {
    const upload = uploadQueue.state.getState().uploads.find(({ id }) => id === uploadId);
    const uploadUri =
      upload && variant !== 'thumbnail' && (await fileStorage.findFileUri(getFilePath(profileId, upload)));
    if (uploadUri) {
      return uploadUri;
    }
    if (!attachmentId) {
      throw new Error(`No file exists for uploadId ${uploadId ?? 'undefined'}`);
    }
    const filePath = getFilePath(profileId, { id: attachmentId, fileName });
    const downloadedUri = await fileStorage.findFileUri(filePath);
    return downloadedUri ?? api.downloadFile(`/attachments/${attachmentId}${routeSuffix}`, filePath);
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

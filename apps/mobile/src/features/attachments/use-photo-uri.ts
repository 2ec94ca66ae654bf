import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { useDeviceAdapters } from '../../device/device-adapters';
import { getFilePath, PHOTO_FILE_NAME } from '../../sync/upload';
import { useAccount } from '../account/use-account';

/** A photo that this device has under `uploadId`, that the server has under `attachmentId`, or both. */
export type PhotoReference = { uploadId?: string; attachmentId?: string | null };

/** Resolves to a local URI. A photo is downloaded once, and is then available offline. */
export function usePhotoUri({ uploadId, attachmentId }: PhotoReference): UseQueryResult<string> {
  const { api, profileId } = useAccount();
  const { fileStorage } = useDeviceAdapters();
  const getPhotoPath = (id: string): string => getFilePath(profileId, { id, fileName: PHOTO_FILE_NAME });

  async function loadPhotoUri(): Promise<string> {
    for (const id of compact([uploadId, attachmentId])) {
      const uri = await fileStorage.findFileUri(getPhotoPath(id));
      if (uri !== null) {
        return uri;
      }
    }
    if (!attachmentId) {
      throw new Error(`No file exists for uploadId ${uploadId ?? 'undefined'}`);
    }
    return api.downloadFile(`/attachments/${attachmentId}`, getPhotoPath(attachmentId));
  }

  return useQuery({
    queryKey: ['photo', uploadId, attachmentId],
    queryFn: loadPhotoUri,
    staleTime: Infinity,
    gcTime: 0,
  });
}

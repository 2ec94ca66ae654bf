import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import { useBatchUploader } from '../drafts/use-batch-uploader';
import { getReviewHref } from '../review/review-route';
import { findFileError, IMPORT_FORMATS, type ImportKind, sanitizeFileName } from './import-formats';

type FileImport = { importFile: () => void; isImporting: boolean; errorMessage: string | null };

/** Opens the system's document picker, queues the chosen file and continues in Review. */
export function useFileImport(kind: ImportKind): FileImport {
  const { fileStorage } = useDeviceAdapters();
  const uploadBatch = useBatchUploader();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves to the batch id, or to null when the user cancels or the file is refused. */
  async function pickAndQueueFile(): Promise<string | null> {
    const { assets } = await getDocumentAsync({ type: IMPORT_FORMATS[kind].mimeTypes });
    const [file] = assets ?? [];
    if (!file) {
      return null;
    }
    const fileError = findFileError(file, kind);
    setErrorMessage(fileError);
    if (fileError !== null) {
      fileStorage.deleteCachedFile(file.uri);
      return null;
    }
    return uploadBatch({ kind, fileName: sanitizeFileName(file.name), uri: file.uri });
  }

  function openReview(batchId: string | null): void {
    if (batchId !== null) {
      router.replace(getReviewHref(batchId));
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: pickAndQueueFile,
    onError: () => setErrorMessage("Couldn't open that file. Save it to your phone and try again."),
  });
  return { importFile: () => mutate(undefined, { onSuccess: openReview }), isImporting: isPending, errorMessage };
}

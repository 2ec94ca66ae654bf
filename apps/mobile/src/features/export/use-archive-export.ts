import type { ReportScope } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import { useAccount } from '../account/use-account';
import { type ArchiveProgress, shareArchive } from './share-archive';

type ArchiveExport = {
  /** Null while pending changes are pushed. */
  progress: ArchiveProgress | null;
  error: Error | null;
  startExport: () => void;
  cancelExport: () => void;
};

/** Runs one export at a time. Starting another, or unmounting, cancels the one in progress. */
export function useArchiveExport(scope: ReportScope, onSuccess: () => void): ArchiveExport {
  const account = useAccount();
  const adapters = useDeviceAdapters();
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);

  const mutation = useMutation({
    mutationFn(controller: AbortController) {
      function reportProgress(latestProgress: ArchiveProgress): void {
        if (!controller.signal.aborted) {
          setProgress(latestProgress);
        }
      }
      return shareArchive(account, adapters, { scope, controller, onProgress: reportProgress });
    },
  });
  const latestController = mutation.variables;
  useEffect(() => () => latestController?.abort(), [latestController]);

  return {
    progress,
    error: mutation.error,
    startExport() {
      setProgress(null);
      mutation.mutate(new AbortController(), { onSuccess });
    },
    cancelExport() {
      if (mutation.isPending) {
        latestController?.abort();
        // Detaches from the aborted mutation, so that its rejection is not shown as an error.
        mutation.reset();
      }
    },
  };
}

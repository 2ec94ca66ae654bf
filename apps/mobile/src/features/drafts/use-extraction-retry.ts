import type { Draft, ExtractionOptions } from '@expense-tracker/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/network-error';
import { showToast } from '../../ui';
import { useAccount } from '../account/use-account';

export type ExtractionRetry = UseMutationResult<undefined, Error, ExtractionOptions>;

/** Extracts the batch of a failed draft again. The retry stays pending until `reloadBatch` has resolved. */
export function useExtractionRetry({ batchId, source }: Draft, reloadBatch: () => Promise<unknown>): ExtractionRetry {
  const { api } = useAccount();
  const route = source === 'csv' ? '/import-csv/retry' : '/extract/retry';
  return useMutation({
    mutationFn: (options: ExtractionOptions) => api.requestJson('POST', `${route}?batchId=${batchId}`, options),
    onSuccess: () => reloadBatch(),
    onError: (error) => showToast('error', getErrorMessage(error)),
    // The cache would keep the password in the options.
    gcTime: 0,
  });
}

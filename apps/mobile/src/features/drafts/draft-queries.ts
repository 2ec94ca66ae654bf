import type { BatchesResponse, Draft, DraftsResponse } from '@expense-tracker/domain';
import { keepPreviousData, type QueryStatus, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount, useReplicaView } from '../account/use-account';

/** `unsentUploadIds` were not uploaded when the request began, so `batches` can lack them. */
type OpenBatches = BatchesResponse & { unsentUploadIds: string[] };

const BATCH_POLL_INTERVAL_MS = 250;
const LIST_POLL_INTERVAL_MS = 2000;

export function isOpenDraft({ status }: Draft): boolean {
  return status !== 'saved' && status !== 'discarded';
}

/** A failed request ends polling, so that the screen can offer Retry. */
function shouldPoll(queryStatus: QueryStatus, items: Pick<Draft, 'status'>[] = []): boolean {
  return queryStatus === 'success' && items.some(({ status }) => status === 'processing');
}

/** Loads the drafts of one batch, and polls while it is being extracted. */
export function useBatchDrafts(batchId: string): UseQueryResult<DraftsResponse> {
  const { api } = useAccount();
  return useQuery<DraftsResponse>({
    queryKey: ['batchDrafts', batchId],
    queryFn: () => api.requestJson('GET', `/drafts?batchId=${encodeURIComponent(batchId)}`),
    refetchInterval: ({ state }) => shouldPoll(state.status, state.data?.drafts) && BATCH_POLL_INTERVAL_MS,
    // A response can have 20,000 drafts, and a cached one would still list those that have been saved since.
    refetchOnWindowFocus: ({ state }) => state.status === 'error',
    gcTime: 0,
  });
}

/** Loads the open batches from all of the user's devices. */
export function useOpenBatches(): UseQueryResult<OpenBatches> {
  const { api, uploadQueue } = useAccount();

  async function fetchOpenBatches(): Promise<OpenBatches> {
    const unsentUploads = uploadQueue.state.getState().uploads.filter(({ status }) => status !== 'uploaded');
    const { batches } = await api.requestJson<BatchesResponse>('GET', '/batches');
    return { batches, unsentUploadIds: unsentUploads.map(({ id }) => id) };
  }

  return useQuery<OpenBatches>({
    // Every write on the server advances the cursor, so each sync that finds a change reloads the list.
    queryKey: ['openBatches', useReplicaView().cursor],
    placeholderData: keepPreviousData,
    queryFn: fetchOpenBatches,
    refetchInterval: ({ state }) => shouldPoll(state.status, state.data?.batches) && LIST_POLL_INTERVAL_MS,
    // Subscribing again on focus refetches, so the list is current after a visit to Review.
    subscribed: useIsFocused(),
  });
}

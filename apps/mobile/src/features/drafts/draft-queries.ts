import type { Draft, DraftsResponse } from '@expense-tracker/domain';
import { keepPreviousData, type Query, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount, useReplicaView } from '../account/use-account';

const BATCH_POLL_INTERVAL_MS = 250;
const LIST_POLL_INTERVAL_MS = 2000;

export function isOpenDraft({ status }: Draft): boolean {
  return status !== 'saved' && status !== 'discarded';
}

/** A failed request ends polling, so that the screen can offer Retry. */
function isProcessing({ state }: Query<DraftsResponse>): boolean {
  return state.status === 'success' && state.data?.drafts.some(({ status }) => status === 'processing') === true;
}

/** Loads the drafts of one batch, and polls while it is being extracted. */
export function useBatchDrafts(batchId: string): UseQueryResult<DraftsResponse> {
  const { api } = useAccount();
  return useQuery<DraftsResponse>({
    queryKey: ['batchDrafts', batchId],
    queryFn: () => api.requestJson('GET', `/drafts?batchId=${encodeURIComponent(batchId)}`),
    refetchInterval: (query) => isProcessing(query) && BATCH_POLL_INTERVAL_MS,
  });
}

/** Loads the open drafts from all of the user's devices. */
export function useOpenDrafts(): UseQueryResult<DraftsResponse> {
  const { api } = useAccount();
  return useQuery<DraftsResponse>({
    // Every write on the server advances the cursor, so each sync that finds a change reloads the list.
    queryKey: ['openDrafts', useReplicaView().cursor],
    placeholderData: keepPreviousData,
    queryFn: () => api.requestJson('GET', '/drafts'),
    refetchInterval: (query) => isProcessing(query) && LIST_POLL_INTERVAL_MS,
    // Subscribing again on focus refetches, so the list is current after a visit to Review.
    subscribed: useIsFocused(),
  });
}

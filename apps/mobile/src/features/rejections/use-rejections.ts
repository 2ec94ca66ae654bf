import { useStore } from 'zustand';

import type { QueueEntry } from '../../sync/mutation-queue';
import { useFormatters } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { describeMutation } from './describe-mutation';
import type { RejectionCardProps } from './rejection-card';

export type Rejection = RejectionCardProps & { id: string; transactionId: string | undefined };

function getTransactionId({ mutation: { type, payload } }: QueueEntry): string | undefined {
  return type === 'createTransaction' || type === 'updateTransaction' ? payload.id : undefined;
}

/** Lists the mutations and attached photos that the server rejected. */
export function useRejections(): Rejection[] {
  const { syncClient, uploadQueue } = useAccount();
  const view = useReplicaView();
  const formatters = useFormatters();
  const uploads = useStore(uploadQueue.state, (state) => state.uploads);

  const mutationRejections = view.queueEntries
    .filter(({ status }) => status === 'rejected')
    .map((entry) => ({
      id: entry.mutation.id,
      transactionId: getTransactionId(entry),
      title: describeMutation(entry.mutation, view, formatters),
      reason: entry.error,
      onDiscard: () => syncClient.discardRejections([entry]),
    }));
  const photoRejections = uploads
    .filter((upload) => upload.kind === 'attachment')
    .filter(({ status }) => status === 'rejected')
    .map(({ id, transactionId, error }) => ({
      id,
      transactionId,
      title: 'Attach a photo',
      reason: error,
      onDiscard: () => void uploadQueue.removeUpload(id),
    }));
  return [...mutationRejections, ...photoRejections];
}

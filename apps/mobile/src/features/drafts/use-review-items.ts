import type { Draft, Mutation } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Upload } from '../../sync/upload';
import { useAccount, useReplicaView } from '../account/use-account';
import { useOpenDrafts } from './draft-queries';

type ReviewItems = { drafts: Draft[]; unsentUploads: Upload[]; itemCount: number };

function listClosedDraftIds({ type, payload }: Mutation): (string | undefined)[] {
  switch (type) {
    case 'createTransaction':
    case 'attachDraft':
      return [payload.draftId];
    case 'createTransactions':
      return payload.transactions.map(({ draftId }) => draftId);
    case 'discardDrafts':
      return payload.draftIds;
    default:
      return [];
  }
}

/** An id stays after its mutation has left the queue, because the loaded list may be older than that. */
function useClosedDraftIds(): Set<string> {
  const { queueEntries } = useReplicaView();
  const [closedDraftIds, setClosedDraftIds] = useState(new Set<string>());
  const queuedIds = compact(queueEntries.flatMap(({ mutation }) => listClosedDraftIds(mutation)));
  if (queuedIds.some((id) => !closedDraftIds.has(id))) {
    setClosedDraftIds(new Set([...closedDraftIds, ...queuedIds]));
  }
  return closedDraftIds;
}

/** Lists what awaits review: the server's open drafts, less those closed by a queued mutation, and unsent scans. */
export function useReviewItems(): ReviewItems {
  const closedDraftIds = useClosedDraftIds();
  const uploads = useStore(useAccount().uploadQueue.state, (state) => state.uploads);
  const openDrafts = useOpenDrafts().data?.drafts ?? [];

  const drafts = openDrafts.filter(({ id }) => !closedDraftIds.has(id));
  const unsentUploads = uploads.filter(
    ({ id, kind, status }) =>
      kind !== 'attachment' && status !== 'uploaded' && !drafts.some(({ batchId }) => batchId === id),
  );
  return { drafts, unsentUploads, itemCount: drafts.length + unsentUploads.length };
}

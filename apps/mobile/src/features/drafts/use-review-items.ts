import type { OpenBatch } from '@expense-tracker/domain';
import { useStore } from 'zustand';

import { type BatchUpload, isBatchUpload } from '../../sync/upload';
import { useAccount } from '../account/use-account';
import { useClosedDraftIds } from './closed-drafts';
import { useOpenBatches } from './draft-queries';

type ReviewItems = { batches: OpenBatch[]; localUploads: BatchUpload[]; itemCount: number };

/** Lists what awaits review: the server's open batches, less those closed by a queued mutation, and unsent files. */
export function useReviewItems(): ReviewItems {
  const closedDraftIds = useClosedDraftIds();
  const uploads = useStore(useAccount().uploadQueue.state, (state) => state.uploads);
  const { data, isLoading } = useOpenBatches();
  const openBatches = data?.batches ?? [];

  // A batch that was saved in part returns after the sync, with another first draft.
  const batches = openBatches.filter(({ firstDraft }) => !closedDraftIds.has(firstDraft.id));
  // A file that has just been uploaded stays listed until the server's list can include its batch.
  const localUploads = uploads
    .filter(isBatchUpload)
    .filter(({ id, status }) => status !== 'uploaded' || isLoading || data?.unsentUploadIds.includes(id))
    .filter(({ id }) => !openBatches.some((batch) => batch.id === id));
  return { batches, localUploads, itemCount: batches.length + localUploads.length };
}

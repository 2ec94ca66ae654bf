import type { Mutation } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';

import type { ReplicaView } from '../../sync/replica-view';
import { useReplicaView } from '../account/use-account';

function listDraftIds({ type, payload }: Mutation): (string | undefined)[] {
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

/** Lists the drafts that a queued mutation saves or discards. The server may still report them as open. */
export function listClosedDraftIds({ queueEntries }: ReplicaView): string[] {
  return compact(queueEntries.flatMap(({ mutation }) => listDraftIds(mutation)));
}

/** An id stays after its mutation has left the queue, because the caller's drafts may be older than that. */
export function useClosedDraftIds(): Set<string> {
  const queuedIds = listClosedDraftIds(useReplicaView());
  const [closedDraftIds, setClosedDraftIds] = useState(new Set<string>());
  if (queuedIds.some((id) => !closedDraftIds.has(id))) {
    setClosedDraftIds(new Set([...closedDraftIds, ...queuedIds]));
  }
  return closedDraftIds;
}

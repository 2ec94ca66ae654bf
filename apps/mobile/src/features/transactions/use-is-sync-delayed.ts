import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useReplicaView } from '../account/use-account';

const EXPECTED_SYNC_DURATION_MS = 2000;

/** True once a sync has failed or a write has waited unusually long. Until then "Pending sync" would only flicker. */
export function useIsSyncDelayed(): boolean {
  const hasFailed = useStore(useAccount().syncClient.state, ({ error }) => error !== null);
  const queuedAt = useReplicaView().queueEntries.find(({ status }) => status === 'pending')?.createdAt;
  const [overdueQueuedAt, setOverdueQueuedAt] = useState<string | null>(null);

  useEffect(() => {
    if (queuedAt === undefined) {
      return;
    }
    const delay = Date.parse(queuedAt) + EXPECTED_SYNC_DURATION_MS - Date.now();
    const timeout = setTimeout(() => setOverdueQueuedAt(queuedAt), Math.max(delay, 0));
    return () => clearTimeout(timeout);
  }, [queuedAt]);

  return hasFailed || overdueQueuedAt === queuedAt;
}

import type { SyncClient } from './sync-client';

/** Syncs, and throws the reason for a failure. For a caller that cannot continue without the sync. */
export async function requireSync(syncClient: SyncClient): Promise<void> {
  if (!(await syncClient.runSync())) {
    throw syncClient.state.getState().error;
  }
}

import {
  ApiError,
  type DraftsResponse,
  type MutationRequest,
  type PullResponse,
  type PushResponse,
  type RateSnapshot,
} from '@expense-tracker/domain';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/api-client';
import type { MutationQueue, QueueEntry } from './mutation-queue';
import { findProfileUpdate, listRecoveryMutations } from './recovery/restore-recovery';
import type { Replica } from './replica';
import { createReplicaView, type ReplicaView } from './replica-view';
import { createRetryingTask } from './retrying-task';

type SyncState = {
  view: ReplicaView;
  /** Why the latest sync failed, or null when it succeeded. */
  error: unknown;
};

export type SyncClient = {
  state: StoreApi<SyncState>;
  /** Stores `requests`, shows their effect and starts a sync. Throws when they cannot be stored. */
  enqueueMutations: (...requests: MutationRequest[]) => void;
  discardRejections: (entries: QueueEntry[]) => void;
  /** Pushes the queue, then pulls. Resolves to false after a failure, which is retried with backoff. */
  runSync: () => Promise<boolean>;
  /** After this call nothing is written to storage, not even the response to a request in flight. */
  stopSync: () => void;
};

/** A restored server accepts no push until the device has pulled, which the caller does next. */
function ignoreRestoreError(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'database_restored')) {
    throw error;
  }
}

export function createSyncClient(
  api: ApiClient,
  replica: Replica,
  queue: MutationQueue,
  onDatabaseRestore: () => void,
): SyncClient {
  const state = createStore<SyncState>(() => ({ view: createReplicaView(replica, queue.listEntries()), error: null }));
  const syncTask = createRetryingTask(exchangeChanges, (error) => state.setState({ error }));
  let isStopped = false;

  function publishView(): void {
    state.setState({ view: createReplicaView(replica, queue.listEntries()) });
  }

  async function requestJson<Result>(method: 'GET' | 'POST' | 'PATCH', path: string, body?: object): Promise<Result> {
    const result = await api.requestJson<Result>(method, path, body);
    if (isStopped) {
      throw new Error(`Sync was stopped during the request to ${path}`);
    }
    return result;
  }

  function pullPage(cursor: string | null): Promise<PullResponse> {
    return requestJson('GET', `/sync/pull?cursor=${cursor ?? ''}`);
  }

  async function pushMutations(): Promise<void> {
    for (let mutations = queue.getNextBatch(); mutations.length > 0; mutations = queue.getNextBatch()) {
      const { cursor } = replica.getHead();
      const { results } = await requestJson<PushResponse>('POST', '/sync/push', { cursor, mutations });
      results.forEach(queue.recordResult);
    }
  }

  /** The mutations are stored before the replica, their only source, is replaced. An interruption repeats both. */
  async function recoverFromRestore(
    pages: PullResponse[],
    lastPage: PullResponse,
    isDeviceAhead: boolean,
  ): Promise<void> {
    const profileUpdate = isDeviceAhead && findProfileUpdate(replica.getHead().profile, lastPage.profile);
    const { drafts } = await requestJson<DraftsResponse>('GET', '/drafts');
    const serverDraftIds = new Set(drafts.map(({ id }) => id));
    queue.addRecoveryMutations(listRecoveryMutations(replica, pages, isDeviceAhead), serverDraftIds);
    onDatabaseRestore();
    if (profileUpdate) {
      await requestJson('PATCH', '/profile', profileUpdate);
    }
    replica.replaceContents(pages, lastPage);
    publishView();
    await pushMutations();
  }

  /** Collects all pages before it replaces the replica, so that screens never mix two home currencies. */
  async function completeFullDownload(firstPage: PullResponse): Promise<PullResponse> {
    let page = firstPage;
    let pages = [page];
    while (page.hasMore) {
      page = await pullPage(page.cursor);
      pages = page.resetReason === null ? [...pages, page] : [page];
    }
    if (firstPage.resetReason === 'databaseRestored') {
      await recoverFromRestore(pages, page, firstPage.isDeviceAhead);
      return pullChanges();
    }
    replica.replaceContents(pages, page);
    // The previous view would mix its cached months with the new ones.
    publishView();
    return page;
  }

  /** Returns the last page, or else the first page of a full download, which it does not apply. */
  async function pullIncrementalPages(): Promise<PullResponse> {
    let page = await pullPage(replica.getHead().cursor);
    const pages = [page];
    while (page.hasMore && page.resetReason === null) {
      page = await pullPage(page.cursor);
      pages.push(page);
    }
    replica.applyPages(pages.filter(({ resetReason }) => resetReason === null));
    return page;
  }

  async function pullChanges(): Promise<PullResponse> {
    let page: PullResponse;
    do {
      page = await pullIncrementalPages();
      if (page.resetReason !== null) {
        page = await completeFullDownload(page);
      }
    } while (replica.getHead().cursor === null);
    return page;
  }

  async function exchangeChanges(): Promise<void> {
    const previousHead = replica.getHead();
    const hadQueuedEntries = queue.listEntries().length > 0;
    try {
      await pushMutations().catch(ignoreRestoreError);
      const { latestRateDate } = await pullChanges();
      // The pull began after these were applied, so the replica includes them.
      const appliedEntries = queue.listEntries().filter(({ status }) => status === 'applied');
      appliedEntries.forEach(queue.removeEntry);
      if (latestRateDate > replica.getHead().rateSnapshot.date) {
        replica.saveRateSnapshot(await requestJson<RateSnapshot>('GET', '/rates/latest'));
      }
      state.setState({ error: null });
    } finally {
      // A sync without changes keeps the view, so that screens do not recompute.
      if (!isStopped && (hadQueuedEntries || !isEqual(replica.getHead(), previousHead))) {
        publishView();
      }
    }
  }

  return {
    state,
    enqueueMutations(...requests) {
      requests.forEach(queue.addMutation);
      publishView();
      void syncTask.runNow();
    },
    discardRejections(entries) {
      entries.forEach(queue.removeEntry);
      publishView();
    },
    runSync: syncTask.runNow,
    stopSync() {
      isStopped = true;
      syncTask.stopRetries();
    },
  };
}

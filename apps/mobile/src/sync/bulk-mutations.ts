import { type Category, MAX_PUSH_ROWS, type MutationRequest, type TagChange } from '@expense-tracker/domain';
import { chunk } from 'es-toolkit';

import type { SyncClient } from './sync-client';
import type { LocalTransaction } from './transaction-overlay';

/** Queues one mutation for each `MAX_PUSH_ROWS` of `items`. */
export function enqueueInChunks<Item>(
  syncClient: SyncClient,
  items: Item[],
  buildRequest: (items: Item[]) => MutationRequest,
): void {
  syncClient.enqueueMutations(...chunk(items, MAX_PUSH_ROWS).map(buildRequest));
}

function listIds(transactions: LocalTransaction[]): string[] {
  return transactions.map(({ id }) => id);
}

export function tagTransactions(syncClient: SyncClient, transactions: LocalTransaction[], change: TagChange): void {
  enqueueInChunks(syncClient, listIds(transactions), (transactionIds) => ({
    type: 'tagTransactions',
    payload: { transactionIds, ...change },
  }));
}

export function categorizeTransactions(
  syncClient: SyncClient,
  transactions: LocalTransaction[],
  category: Category,
): void {
  enqueueInChunks(syncClient, listIds(transactions), (transactionIds) => ({
    type: 'categorizeTransactions',
    payload: { transactionIds, type: category.kind, categoryId: category.id },
  }));
}

/** Also discards the rejected changes of `transactions`. */
export function deleteTransactions(syncClient: SyncClient, transactions: LocalTransaction[]): void {
  enqueueInChunks(syncClient, listIds(transactions), (transactionIds) => ({
    type: 'deleteTransactions',
    payload: { transactionIds },
  }));
  syncClient.discardRejections(transactions.flatMap(({ rejections = [] }) => rejections));
}

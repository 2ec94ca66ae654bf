import { getChangedFields, type TransactionFields, type TransactionUpdate } from '@expense-tracker/domain';
import { pickBy } from 'es-toolkit';

import type { SyncClient } from './sync-client';
import type { LocalTransaction } from './transaction-overlay';

/**
 * Queues the difference between `original`, the row as the form first showed it, and `edited`. The row's rejected
 * changes are sent again with the edited values, and then leave the queue.
 */
export function editTransaction(syncClient: SyncClient, original: LocalTransaction, edited: TransactionFields): void {
  const { id, rejections = [] } = original;
  const rejectedMutations = rejections.map(({ mutation }) => mutation);

  if (rejectedMutations.some(({ type }) => type === 'createTransaction')) {
    syncClient.enqueueMutations({ type: 'createTransaction', payload: { ...edited, id } });
  } else {
    const rejectedFields = pickBy(edited, (_value, name) => rejectedMutations.some(({ payload }) => name in payload));
    const changes: Omit<TransactionUpdate, 'id'> = { ...rejectedFields, ...getChangedFields(original, edited) };
    if (Object.keys(changes).length > 0) {
      syncClient.enqueueMutations({ type: 'updateTransaction', payload: { ...changes, id } });
    }
  }
  syncClient.discardRejections(rejections);
}

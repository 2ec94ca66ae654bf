import {
  BUNDLED_RATE_SNAPSHOT,
  convertTransactionAmounts,
  type ExchangeRate,
  getExchangeRate,
  type IndexedTransaction,
  needsNewRate,
  type NewTransaction,
  type Transaction,
  type TransactionFields,
  type TransactionUpdate,
} from '@expense-tracker/domain';

import type { QueueEntry } from './mutation-queue';
import type { Replica } from './replica';

type SyncState = {
  /** True while a change to the row has not reached the server. */
  isPending?: boolean;
  /** The queued changes to the row that the server rejected. */
  rejections?: QueueEntry[];
};

/** A transaction as screens show it. */
export type LocalTransaction = IndexedTransaction & SyncState;

/** A transaction with queued changes, before its category and tags have been resolved. */
export type OverlayRow = Omit<Transaction, 'categoryId'> & Pick<TransactionFields, 'categoryId'> & SyncState;

function getSyncState(entry: QueueEntry, previous: SyncState = {}): SyncState {
  const { isPending = false, rejections } = previous;
  return {
    isPending: isPending || entry.status === 'pending',
    rejections: entry.status === 'rejected' ? [...(rejections ?? []), entry] : rejections,
  };
}

/** Replays `entries` over the replica. Returns the affected transactions by id, with null for a deleted one. */
export function buildTransactionOverlay(replica: Replica, entries: QueueEntry[]): Map<string, OverlayRow | null> {
  const { profile, rateSnapshot } = replica.getHead();
  const { homeCurrency } = profile;
  const overlay = new Map<string, OverlayRow | null>();

  function findRow(id: string): OverlayRow | null | undefined {
    return overlay.has(id) ? overlay.get(id) : replica.findTransaction(id);
  }

  function getProvisionalRate({ currency, date }: TransactionFields): ExchangeRate {
    return getExchangeRate([rateSnapshot, BUNDLED_RATE_SNAPSHOT], { currency, homeCurrency, date });
  }

  function createRow(entry: QueueEntry, { draftId, ...fields }: NewTransaction): void {
    if (findRow(fields.id) !== undefined) {
      return;
    }
    overlay.set(fields.id, {
      ...fields,
      ...convertTransactionAmounts(fields, getProvisionalRate(fields), homeCurrency),
      ...getSyncState(entry),
      // The server takes these three from the draft, if there is one.
      source: 'manual',
      attachmentId: null,
      documentType: null,
      createdAt: entry.createdAt,
      updatedAt: entry.createdAt,
    });
  }

  function updateRow(entry: QueueEntry, update: TransactionUpdate): void {
    const stored = findRow(update.id);
    if (!stored) {
      return;
    }
    const edited = { ...stored, ...update };
    const rate = needsNewRate(stored, edited) ? getProvisionalRate(edited) : stored;
    overlay.set(update.id, {
      ...edited,
      ...convertTransactionAmounts(edited, rate, homeCurrency),
      ...getSyncState(entry, stored),
      documentType: edited.attachmentId === null ? null : stored.documentType,
      updatedAt: entry.createdAt,
    });
  }

  for (const entry of entries) {
    const { type, payload } = entry.mutation;
    if (type === 'createTransaction') {
      createRow(entry, payload);
    } else if (type === 'createTransactions') {
      payload.transactions.forEach((transaction) => createRow(entry, transaction));
    } else if (type === 'updateTransaction') {
      updateRow(entry, payload);
    } else if (type === 'deleteTransaction') {
      overlay.set(payload.id, null);
    }
  }
  return overlay;
}

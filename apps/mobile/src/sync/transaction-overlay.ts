import {
  type BulkEdit,
  BUNDLED_RATE_SNAPSHOT,
  type CalendarMonth,
  convertTransactionAmounts,
  type ExchangeRate,
  getBulkEditChanges,
  getExchangeRate,
  getMonth,
  type IndexedTransaction,
  mergeTransactionChanges,
  type NewTransaction,
  type Transaction,
  type TransactionFields,
  type TransactionUpdate,
} from '@expense-tracker/domain';
import { groupBy, union } from 'es-toolkit';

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

type TransactionOverlay = {
  /** The transactions that were edited individually, by id, with null for a deleted one. */
  overlay: Map<string, OverlayRow | null>;
  /** The bulk edits of the other transactions, by id. They can span the history, so they apply when a row is read. */
  bulkEditsById: Map<string, QueuedBulkEdit[]>;
  /** The months for which `listQueuedRows` can return rows. */
  queuedMonths: CalendarMonth[];
  /** Returns the created and the individually edited rows. An import has thousands, so they are built on demand. */
  listQueuedRows: (month: CalendarMonth) => OverlayRow[];
  findRow: (id: string) => OverlayRow | null | undefined;
};

type QueuedBulkEdit = { entry: QueueEntry; edit: BulkEdit };
type QueuedCreation = { entry: QueueEntry; transaction: NewTransaction };

function getSyncState(entry: QueueEntry, previous: SyncState = {}): SyncState {
  const { isPending = false, rejections } = previous;
  return {
    isPending: isPending || entry.status === 'pending',
    rejections: entry.status === 'rejected' ? [...(rejections ?? []), entry] : rejections,
  };
}

export function applyBulkEdits<Row extends OverlayRow>(stored: Row, bulkEdits: QueuedBulkEdit[] = []): Row {
  return bulkEdits.reduce(
    (row, { entry, edit }) => ({ ...row, ...getBulkEditChanges(row, edit), ...getSyncState(entry, row) }),
    stored,
  );
}

/** Replays `entries` over the replica. */
export function buildTransactionOverlay(replica: Replica, entries: QueueEntry[]): TransactionOverlay {
  const { profile, rateSnapshot } = replica.getHead();
  const { homeCurrency } = profile;
  const overlay = new Map<string, OverlayRow | null>();
  const bulkEditsById = new Map<string, QueuedBulkEdit[]>();
  const creationsById = new Map<string, QueuedCreation>();

  function findRow(id: string): OverlayRow | null | undefined {
    if (overlay.has(id)) {
      return overlay.get(id);
    }
    const creation = creationsById.get(id);
    const row = replica.findTransaction(id) ?? (creation && buildCreatedRow(creation));
    return row && applyBulkEdits(row, bulkEditsById.get(id));
  }

  function getProvisionalRate({ currency, date }: Pick<TransactionFields, 'currency' | 'date'>): ExchangeRate {
    return getExchangeRate([rateSnapshot, BUNDLED_RATE_SNAPSHOT], { currency, homeCurrency, date });
  }

  function addCreation(entry: QueueEntry, transaction: NewTransaction): void {
    if (!creationsById.has(transaction.id)) {
      creationsById.set(transaction.id, { entry, transaction });
    }
  }

  function buildCreatedRow({ entry, transaction: { draftId, ...fields } }: QueuedCreation): OverlayRow {
    return {
      ...fields,
      ...convertTransactionAmounts(fields, getProvisionalRate, homeCurrency),
      ...getSyncState(entry),
      // The server takes these three from the draft, if there is one.
      source: 'manual',
      attachmentId: null,
      documentType: null,
      recurringRuleId: null,
      createdAt: entry.createdAt,
      updatedAt: entry.createdAt,
    };
  }

  function updateRow(entry: QueueEntry, update: TransactionUpdate & { recurringRuleId?: string }): void {
    const stored = findRow(update.id);
    if (!stored) {
      return;
    }
    const edited = mergeTransactionChanges(stored, update);
    overlay.set(update.id, {
      ...edited,
      ...convertTransactionAmounts(edited, getProvisionalRate, homeCurrency, stored),
      ...getSyncState(entry, stored),
      documentType: edited.attachmentId === null ? null : stored.documentType,
      updatedAt: entry.createdAt,
    });
  }

  function addBulkEdit(bulkEdit: QueuedBulkEdit): void {
    for (const id of bulkEdit.edit.payload.transactionIds) {
      const row = overlay.get(id);
      if (row) {
        overlay.set(id, applyBulkEdits(row, [bulkEdit]));
      } else {
        bulkEditsById.set(id, [...(bulkEditsById.get(id) ?? []), bulkEdit]);
      }
    }
  }

  for (const entry of entries) {
    const { mutation } = entry;
    const { type, payload } = mutation;
    if (type === 'createTransaction') {
      addCreation(entry, payload);
    } else if (type === 'createTransactions') {
      payload.transactions.forEach((transaction) => addCreation(entry, transaction));
    } else if (type === 'updateTransaction') {
      updateRow(entry, payload);
    } else if (entry.status === 'rejected') {
      // Only a rejected change that the user can correct in the form stays applied to its row.
      continue;
    } else if (type === 'attachDraft') {
      // The attachment arrives with the next pull. Until then the row only shows as pending.
      updateRow(entry, { id: payload.transactionId });
    } else if (type === 'createRecurringRule' && payload.firstOccurrence) {
      updateRow(entry, { id: payload.firstOccurrence.id, recurringRuleId: payload.id });
    } else if (type === 'deleteTransaction') {
      overlay.set(payload.id, null);
    } else if (type === 'deleteTransactions') {
      payload.transactionIds.forEach((id) => overlay.set(id, null));
    } else if (type === 'tagTransactions' || type === 'categorizeTransactions') {
      addBulkEdit({ entry, edit: mutation });
    }
  }

  const editedRows = [...overlay.values()].filter((row) => row !== null);
  const editedRowsByMonth = groupBy(editedRows, ({ date }) => getMonth(date));
  const uneditedCreations = [...creationsById.values()].filter(({ transaction }) => !overlay.has(transaction.id));
  const creationsByMonth = groupBy(uneditedCreations, ({ transaction }) => getMonth(transaction.date));
  const queuedMonths = union(Object.keys(editedRowsByMonth), Object.keys(creationsByMonth));

  function listQueuedRows(month: CalendarMonth): OverlayRow[] {
    const createdRows = (creationsByMonth[month] ?? [])
      .filter(({ transaction }) => !replica.findTransaction(transaction.id))
      .map((creation) => applyBulkEdits(buildCreatedRow(creation), bulkEditsById.get(creation.transaction.id)));
    return createdRows.concat(editedRowsByMonth[month] ?? []);
  }

  return { overlay, bulkEditsById, queuedMonths, listQueuedRows, findRow };
}

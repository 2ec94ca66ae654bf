import {
  convertTransactionAmounts,
  mergeTransactionChanges,
  type NewTransaction,
  type TransactionFields,
} from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { releaseAttachments } from '../attachments/attachment-service';
import { markDraftsSaved } from '../drafts/draft-service';
import { loadRateLookup, requestMissingRates } from '../rates/rate-lookup';
import { assertDeleted, findDeletedIds, insertTombstones } from '../sync/tombstone-repository';
import { loadReferenceResolver } from './reference-resolver';
import { findTransactions } from './transaction-queries';
import {
  deleteTransactionRows,
  insertTransactions,
  type TransactionRecord,
  updateTransactionRow,
} from './transaction-repository';
import { parseTransactionFields } from './transaction-validation';

/** `id` and any of the transaction's fields, not yet validated. `attachmentId: null` removes the attachment. */
type UnvalidatedUpdate = Partial<TransactionFields> & { id: string; attachmentId?: unknown };

/** Only the server sets `recurringRuleId`. */
export type TransactionInput = NewTransaction & { recurringRuleId?: string };

async function omitKnownTransactions(scope: WriteScope, transactions: TransactionInput[]): Promise<TransactionInput[]> {
  const ids = transactions.map(({ id }) => id);
  const storedTransactions = await findTransactions(scope, ids);
  const deletedIds = await findDeletedIds(scope, 'transaction', ids);
  const knownIds = new Set([...storedTransactions.map(({ id }) => id), ...deletedIds]);
  return transactions.filter(({ id }) => !knownIds.has(id));
}

/** Skips an id that exists or was deleted, so that a row is never doubled and never returns. */
export async function createTransactions(scope: WriteScope, transactions: TransactionInput[]): Promise<void> {
  const newTransactions = await omitKnownTransactions(scope, transactions);
  const draftIds = newTransactions.flatMap(({ draftId }) => draftId ?? []);
  const draftsById = await markDraftsSaved(scope, draftIds);
  const resolveReferences = await loadReferenceResolver(scope);
  const getRate = await loadRateLookup(scope, newTransactions);

  const records = newTransactions.map(({ draftId, ...fields }): TransactionRecord => {
    const draft = draftId === undefined ? undefined : draftsById.get(draftId);
    return {
      ...fields,
      ...resolveReferences(fields),
      ...convertTransactionAmounts(fields, getRate, scope.homeCurrency),
      source: draft?.source ?? 'manual',
      attachmentId: draft?.attachmentId ?? null,
      recurringRuleId: fields.recurringRuleId ?? null,
    };
  });
  await insertTransactions(scope, records);
  await requestMissingRates(scope, records);
}

export async function updateTransaction(scope: WriteScope, update: UnvalidatedUpdate): Promise<void> {
  const { id } = update;
  const [stored] = await findTransactions(scope, [id]);
  if (!stored) {
    return assertDeleted(scope, { type: 'transaction', id });
  }

  const fields = parseTransactionFields(mergeTransactionChanges(stored, update));
  const resolveReferences = await loadReferenceResolver(scope);
  const getRate = await loadRateLookup(scope, [fields]);
  const record: TransactionRecord = {
    ...fields,
    ...resolveReferences(fields),
    ...convertTransactionAmounts(fields, getRate, scope.homeCurrency, stored),
    id,
    source: stored.source,
    recurringRuleId: stored.recurringRuleId,
    attachmentId: update.attachmentId === null ? null : stored.attachmentId,
  };
  await updateTransactionRow(scope, record);
  await requestMissingRates(scope, [record]);
  await releaseAttachments(scope, [stored]);
}

export async function deleteTransactions(scope: WriteScope, ids: string[]): Promise<void> {
  const deletedRows = await deleteTransactionRows(scope, ids);
  await insertTombstones(
    scope,
    deletedRows.map(({ id }) => ({ type: 'transaction', id })),
  );
  await releaseAttachments(scope, deletedRows);
}

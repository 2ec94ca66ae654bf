import type { TransactionFields, TransactionType } from './transaction';

/** Names the difference instead of the resulting list, so that the tags set on another device survive. */
export type TagChange = { addedTagIds: string[]; removedTagIds: string[] };

/** Applies only to transactions of `type`, the kind of the category. */
export type CategoryAssignment = { type: TransactionType; categoryId: string };

/** At most `MAX_PUSH_ROWS` ids. An id that does not exist is skipped. */
export type TransactionSelection = { transactionIds: string[] };

export type BulkEdit =
  | { type: 'tagTransactions'; payload: TransactionSelection & TagChange }
  | { type: 'categorizeTransactions'; payload: TransactionSelection & CategoryAssignment };

/** Returns the fields that `edit` changes in one of its transactions. */
export function getBulkEditChanges(
  transaction: TransactionFields,
  edit: BulkEdit,
): { tagIds?: string[]; categoryId?: string } {
  if (edit.type === 'categorizeTransactions') {
    return transaction.type === edit.payload.type ? { categoryId: edit.payload.categoryId } : {};
  }
  const { addedTagIds, removedTagIds } = edit.payload;
  const otherTagIds = transaction.tagIds.filter((id) => !removedTagIds.includes(id) && !addedTagIds.includes(id));
  return { tagIds: otherTagIds.concat(addedTagIds).sort() };
}

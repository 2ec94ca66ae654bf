import type { Budget } from '../budgets/budget';
import type { Category } from '../catalog/category';
import type { Tag } from '../catalog/tag';
import type { NewRecurringRule, RecurringRuleChange, RecurringRuleUpdate } from '../recurring/recurring-rule';
import type { BulkEdit, TransactionSelection } from '../transactions/bulk-edit';
import type { Transaction, TransactionFields } from '../transactions/transaction';

/** With `draftId`, the transaction takes that draft's source and attachment, and the draft becomes `saved`. */
export type NewTransaction = TransactionFields & { id: string; draftId?: string };

/** The changed fields. `attachmentId: null` removes the attachment. */
export type TransactionUpdate = Partial<TransactionFields> & { id: string; attachmentId?: null };

export type TransactionMetadata = Pick<Transaction, 'id' | 'source' | 'recurringRuleId' | 'createdAt' | 'updatedAt'>;

export type DraftAttachment = { transactionId: string; draftId: string };

export type CategoryUpdate = Partial<Pick<Category, 'name' | 'color' | 'icon'>> & { id: string };

/** `replacementId: null` reassigns the category's transactions to the fallback category. */
export type CategoryDeletion = { id: string; replacementId: string | null };

export type MutationRequest =
  | { type: 'createTransaction'; payload: NewTransaction }
  | { type: 'createTransactions'; payload: { transactions: NewTransaction[] } }
  | { type: 'updateTransaction'; payload: TransactionUpdate }
  | { type: 'deleteTransaction'; payload: { id: string } }
  | { type: 'deleteTransactions'; payload: TransactionSelection }
  // Follows the transactions that a device uploads again after a database restore.
  | { type: 'restoreTransactionMetadata'; payload: { transactions: TransactionMetadata[] } }
  | BulkEdit
  | { type: 'createCategory'; payload: Omit<Category, 'key'> }
  | { type: 'updateCategory'; payload: CategoryUpdate }
  | { type: 'deleteCategory'; payload: CategoryDeletion }
  | { type: 'createTag'; payload: Tag }
  | { type: 'updateTag'; payload: Tag }
  | { type: 'deleteTag'; payload: { id: string } }
  // A budget is addressed by its category, so two devices that each create one edit the same row.
  | { type: 'setBudget'; payload: Budget }
  | { type: 'deleteBudget'; payload: Pick<Budget, 'categoryId'> }
  | { type: 'createRecurringRule'; payload: NewRecurringRule }
  | { type: 'updateRecurringRule'; payload: RecurringRuleUpdate }
  | { type: 'deleteRecurringRule'; payload: RecurringRuleChange }
  // Makes the draft's document the attachment of an existing transaction, and the draft becomes `saved`.
  | { type: 'attachDraft'; payload: DraftAttachment }
  | { type: 'discardDrafts'; payload: { draftIds: string[] } };

export type MutationType = MutationRequest['type'];

/** The device generates `id`. The server applies each id once, and a repeat returns the first result. */
export type Mutation = MutationRequest & { id: string };

/** `error` is the reason for a rejection, written for the user. */
export type MutationResult = { id: string; status: 'applied' } | { id: string; status: 'rejected'; error: string };

export type PushResponse = { results: MutationResult[] };

/** Returns how much a mutation counts toward `MAX_PUSH_ROWS`: the number of transactions that it lists, else 1. */
export function countMutationRows({ payload }: { payload?: unknown }): number {
  const { transactions, transactionIds } = (payload ?? {}) as { transactions?: unknown; transactionIds?: unknown };
  return Math.max(...[transactions, transactionIds].map((rows) => (Array.isArray(rows) ? rows.length : 1)));
}

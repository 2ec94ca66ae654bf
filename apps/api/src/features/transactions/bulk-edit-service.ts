import type { CategoryAssignment, TagChange, TransactionSelection } from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { updateTransactionCategories, updateTransactionTags } from './bulk-edit-repository';
import { loadReferenceResolver } from './reference-resolver';

export async function categorizeTransactions(
  scope: WriteScope,
  { transactionIds, ...change }: TransactionSelection & CategoryAssignment,
): Promise<void> {
  const resolveReferences = await loadReferenceResolver(scope);
  const { categoryId } = resolveReferences({ ...change, tagIds: [] });
  await updateTransactionCategories(scope, transactionIds, { ...change, categoryId });
}

export async function tagTransactions(
  scope: WriteScope,
  { transactionIds, addedTagIds, removedTagIds }: TransactionSelection & TagChange,
): Promise<void> {
  const resolveReferences = await loadReferenceResolver(scope);
  const resolveTagIds = (tagIds: string[]): string[] =>
    resolveReferences({ type: 'expense', categoryId: null, tagIds }).tagIds;
  await updateTransactionTags(scope, transactionIds, {
    addedTagIds: resolveTagIds(addedTagIds),
    removedTagIds: resolveTagIds(removedTagIds),
  });
}

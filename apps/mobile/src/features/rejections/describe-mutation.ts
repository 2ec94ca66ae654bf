import { countMutationRows, type Mutation } from '@expense-tracker/domain';

import type { ReplicaView } from '../../sync/replica-view';
import type { Formatters } from '../../ui';

function quoteName(name: string | undefined, fallback: string): string {
  return name ? `“${name}”` : fallback;
}

/** Names the change that `mutation` makes, in the user's words. */
export function describeMutation(mutation: Mutation, view: ReplicaView, { formatCount }: Formatters): string {
  const { type, payload } = mutation;
  const countLabel = formatCount(countMutationRows(mutation), 'transaction');
  const getTransactionName = (id: string): string => quoteName(view.findTransaction(id)?.merchant, 'a transaction');
  const getTagName = (id: string): string => quoteName(view.tags.find((tag) => tag.id === id)?.name, 'a tag');
  const getCategoryName = (id: string): string =>
    quoteName(view.categories.find((category) => category.id === id)?.name, 'a category');
  const getRuleName = (id: string): string =>
    quoteName(view.recurringRules.find((rule) => rule.id === id)?.merchant, 'an entry');
  const getBudgetName = (categoryId: string | null): string =>
    categoryId === null ? 'the monthly budget' : `the budget for ${getCategoryName(categoryId)}`;

  switch (type) {
    case 'createTransaction':
      return `Add ${getTransactionName(payload.id)}`;
    case 'updateTransaction':
      return `Edit ${getTransactionName(payload.id)}`;
    case 'createTransactions':
      return `Add ${countLabel}`;
    case 'restoreTransactionMetadata':
      return `Restore the details of ${countLabel}`;
    case 'tagTransactions':
      return `Change the tags of ${countLabel}`;
    case 'categorizeTransactions':
      return `Move ${countLabel} to ${getCategoryName(payload.categoryId)}`;
    case 'deleteTransaction':
    case 'deleteTransactions':
      return `Delete ${countLabel}`;
    case 'createCategory':
    case 'createTag':
      return `Create “${payload.name}”`;
    case 'updateCategory':
      return payload.name === undefined
        ? `Edit ${getCategoryName(payload.id)}`
        : `Rename ${getCategoryName(payload.id)} to “${payload.name}”`;
    case 'deleteCategory':
      return `Delete ${getCategoryName(payload.id)}`;
    case 'updateTag':
      return `Rename ${getTagName(payload.id)} to “${payload.name}”`;
    case 'deleteTag':
      return `Delete ${getTagName(payload.id)}`;
    case 'setBudget':
      return `Set ${getBudgetName(payload.categoryId)}`;
    case 'deleteBudget':
      return `Remove ${getBudgetName(payload.categoryId)}`;
    case 'createRecurringRule':
      return `Repeat ${quoteName(payload.merchant, 'an entry')}`;
    case 'updateRecurringRule':
      return `Change how ${getRuleName(payload.id)} repeats`;
    case 'deleteRecurringRule':
      return `Stop repeating ${getRuleName(payload.id)}`;
    case 'attachDraft':
      return `Add a receipt to ${getTransactionName(payload.transactionId)}`;
    case 'discardDrafts':
      return `Discard ${formatCount(payload.draftIds.length, 'draft')}`;
  }
}

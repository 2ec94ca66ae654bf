import type { Category } from '@expense-tracker/domain';
import { difference } from 'es-toolkit';

import { categorizeTransactions, deleteTransactions, tagTransactions } from '../../../sync/bulk-mutations';
import { showToast, tryWrite, useFormatters } from '../../../ui';
import { useAccount, useReplicaView } from '../../account/use-account';
import { resolveTagIds } from '../../transaction-form/resolve-tags';
import type { Selection } from './use-selection';

type BulkEditActions = {
  /** Adds `tagNames`, and removes those of `sharedNames` that are not among them. */
  tagSelection: (tagNames: string[], sharedNames: string[]) => void;
  categorizeSelection: (category: Category) => void;
  deleteSelection: () => void;
};

export function useBulkEdit({ transactions, endSelection }: Selection): BulkEditActions {
  const { syncClient } = useAccount();
  const { tags } = useReplicaView();
  const { formatCount } = useFormatters();
  // A rejected row may not exist on the server, where its edit would have no effect.
  const editableTransactions = transactions.filter(({ rejections }) => !rejections);

  function finishEdit(rowCount: number, outcome: string): void {
    showToast('success', `${formatCount(rowCount, 'transaction')} ${outcome}`);
    endSelection();
  }

  function tagSelection(tagNames: string[], sharedNames: string[]): void {
    const sharedTagIds = tags.filter(({ name }) => sharedNames.includes(name)).map(({ id }) => id);
    tryWrite(() => {
      const tagIds = resolveTagIds(syncClient, tagNames);
      tagTransactions(syncClient, editableTransactions, {
        addedTagIds: difference(tagIds, sharedTagIds),
        removedTagIds: difference(sharedTagIds, tagIds),
      });
      finishEdit(editableTransactions.length, 'updated');
    });
  }

  function categorizeSelection(category: Category): void {
    const movedTransactions = editableTransactions.filter(({ type }) => type === category.kind);
    tryWrite(() => {
      categorizeTransactions(syncClient, movedTransactions, category);
      finishEdit(movedTransactions.length, `moved to ${category.name}`);
    });
  }

  function deleteSelection(): void {
    tryWrite(() => {
      deleteTransactions(syncClient, transactions);
      finishEdit(transactions.length, 'deleted');
    });
  }

  return { tagSelection, categorizeSelection, deleteSelection };
}

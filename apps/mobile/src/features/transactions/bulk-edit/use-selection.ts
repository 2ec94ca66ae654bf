import { useMemo, useState } from 'react';

import type { LocalTransaction } from '../../../sync/transaction-overlay';
import { playSelectionHaptic } from '../../../ui';

export type Selection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The selected transactions that match the current filter. A hidden one is never edited. */
  transactions: LocalTransaction[];
  toggleTransaction: (id: string) => void;
  selectAll: () => void;
  selectNone: () => void;
  endSelection: () => void;
};

export function useSelection(matches: LocalTransaction[]): Selection {
  const [selectedIds, setSelectedIds] = useState<Selection['selectedIds']>(null);
  const transactions = useMemo(
    () => (selectedIds ? matches.filter(({ id }) => selectedIds.has(id)) : []),
    [matches, selectedIds],
  );

  function toggleTransaction(id: string): void {
    playSelectionHaptic();
    const ids = new Set(selectedIds);
    if (ids.has(id)) {
      ids.delete(id);
    } else {
      ids.add(id);
    }
    setSelectedIds(ids);
  }

  return {
    selectedIds,
    transactions,
    toggleTransaction,
    selectAll: () => setSelectedIds(new Set(matches.map(({ id }) => id))),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}

import { type DraftFields, type DraftsResponse, getMaxTransactionDate, type ReadyDraft } from '@expense-tracker/domain';
import { useMemo, useState } from 'react';

import { useFormatters } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { checkRows } from './check-rows';
import type { ReviewRow } from './review-row';

type RowPredicate = (row: ReviewRow) => boolean;

export type RowActions = {
  /** Selects exactly the complete rows that satisfy `shouldSelect`. */
  selectRows: (shouldSelect: RowPredicate) => void;
  setRowSelected: (id: string, isSelected: boolean) => void;
  editRows: (shouldEdit: RowPredicate, editFields: (fields: DraftFields) => DraftFields) => void;
  markUsedAsCharge: (id: string) => void;
  removeSelectedRows: () => void;
};

type ReviewRows = { rows: ReviewRow[]; hasChanges: boolean; actions: RowActions };

function toUncheckedRow(draft: ReadyDraft): ReviewRow {
  return { ...draft, isSelected: !draft.fields.transferKind, missingField: null, duplicate: undefined };
}

/** An empty selection, as after a partial save, is no change that leaving would lose. */
function hasUnsavedChanges(rows: ReviewRow[], initialRowsById: Map<string, ReviewRow>): boolean {
  const hasEdits = rows.some(({ id, fields }) => fields !== initialRowsById.get(id)?.fields);
  const isSelectionChanged = rows.some(({ id, isSelected }) => isSelected !== initialRowsById.get(id)?.isSelected);
  return hasEdits || (isSelectionChanged && rows.some(({ isSelected }) => isSelected));
}

/** Holds the selection and the edits. Its inputs are read once, so that a sync never changes what the user has chosen. */
export function useReviewRows(batch: DraftsResponse, drafts: ReadyDraft[]): ReviewRows {
  const view = useReplicaView();
  const { today } = useFormatters();
  const [context] = useState(() => ({ batch, view, maxDate: getMaxTransactionDate(today) }));
  const [initialRows] = useState(() => checkRows(drafts.map(toUncheckedRow), context));
  const [initialRowsById] = useState(() => new Map(initialRows.map((row) => [row.id, row])));
  const [rows, setRows] = useState(initialRows);

  // Stable, so that a change of the selection renders only the rows that it affects.
  const actions = useMemo((): RowActions => {
    function selectRows(shouldSelect: RowPredicate): void {
      function selectRow(row: ReviewRow): ReviewRow {
        const isSelected = !row.missingField && shouldSelect(row);
        return isSelected === row.isSelected ? row : { ...row, isSelected };
      }
      setRows((current) => current.map(selectRow));
    }

    return {
      selectRows,
      setRowSelected: (id, isSelected) => selectRows((row) => (row.id === id ? isSelected : row.isSelected)),
      editRows(shouldEdit, editFields) {
        const editRow = (row: ReviewRow): ReviewRow =>
          shouldEdit(row) ? { ...row, fields: editFields(row.fields) } : row;
        setRows((current) => checkRows(current.map(editRow), context));
      },
      markUsedAsCharge: (id) =>
        setRows((current) =>
          current.map((row) => (row.id === id ? { ...row, isSelected: false, isUsedAsCharge: true } : row)),
        ),
      removeSelectedRows: () => setRows((current) => current.filter(({ isSelected }) => !isSelected)),
    };
  }, [context]);

  return { rows, hasChanges: hasUnsavedChanges(rows, initialRowsById), actions };
}

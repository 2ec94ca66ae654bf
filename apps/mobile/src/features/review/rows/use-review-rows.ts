import { type DraftFields, type DraftsResponse, getMaxTransactionDate, type ReadyDraft } from '@expense-tracker/domain';
import { useMemo, useState } from 'react';

import { useFormatters } from '../../../ui';
import { useReplicaView } from '../../account/use-account';
import { findDuplicates } from '../find-duplicates';
import { findMissingField, isSuggested, type ReviewRow } from './review-row';

type RowPredicate = (row: ReviewRow) => boolean;

export type RowActions = {
  /** Selects exactly the complete rows that satisfy `shouldSelect`. */
  selectRows: (shouldSelect: RowPredicate) => void;
  setRowSelected: (id: string, isSelected: boolean) => void;
  editRows: (shouldEdit: RowPredicate, editFields: (fields: DraftFields) => DraftFields) => void;
  removeSelectedRows: () => void;
};

type ReviewRows = { rows: ReviewRow[]; hasChanges: boolean; actions: RowActions };

/** Holds the selection and the edits. `drafts` are read once, so that a sync never changes what the user has chosen. */
export function useReviewRows(batch: DraftsResponse, drafts: ReadyDraft[]): ReviewRows {
  const view = useReplicaView();
  const maxDate = getMaxTransactionDate(useFormatters().today);
  const [initialRows] = useState(() => {
    const duplicates = findDuplicates(view, batch, drafts);
    return drafts.map((draft): ReviewRow => {
      const row = {
        ...draft,
        missingField: findMissingField(draft.fields, maxDate),
        duplicate: duplicates.get(draft.id),
      };
      return { ...row, isSelected: isSuggested(row) };
    });
  });
  const [rows, setRows] = useState(initialRows);

  // Stable, so that a change renders only the rows that it affects.
  const actions = useMemo((): RowActions => {
    const updateRows = (updateRow: (row: ReviewRow) => ReviewRow): void => setRows((current) => current.map(updateRow));
    const selectRows = (shouldSelect: RowPredicate): void =>
      updateRows((row) => {
        const isSelected = !row.missingField && shouldSelect(row);
        return isSelected === row.isSelected ? row : { ...row, isSelected };
      });
    function replaceFields(row: ReviewRow, fields: DraftFields): ReviewRow {
      const missingField = findMissingField(fields, maxDate);
      return { ...row, fields, missingField, isSelected: row.isSelected && !missingField };
    }

    return {
      selectRows,
      setRowSelected: (id, isSelected) => selectRows((row) => (row.id === id ? isSelected : row.isSelected)),
      editRows: (shouldEdit, editFields) =>
        updateRows((row) => (shouldEdit(row) ? replaceFields(row, editFields(row.fields)) : row)),
      removeSelectedRows: () => setRows((current) => current.filter(({ isSelected }) => !isSelected)),
    };
  }, [maxDate]);

  return { rows, hasChanges: rows !== initialRows, actions };
}

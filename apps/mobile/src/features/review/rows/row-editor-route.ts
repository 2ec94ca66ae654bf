import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import type { ReviewedFields } from '../../drafts/resolve-draft';
import { applyEdit, type ReviewRow } from './review-row';
import type { RowActions } from './use-review-rows';

export type RowEditorRequest = { row: ReviewRow; onSubmit: (fields: ReviewedFields) => void };

/** Passes the request to the editor's screen, because route parameters are only text. That screen clears it. */
export const rowEditorStore = createStore<{ request: RowEditorRequest | null }>(() => ({ request: null }));

export function openRowEditor(row: ReviewRow, { editRows }: RowActions): void {
  function applyRowEdit(edited: ReviewedFields): void {
    editRows(
      ({ id }) => id === row.id,
      (fields) => applyEdit(fields, edited),
    );
  }

  rowEditorStore.setState({ request: { row, onSubmit: applyRowEdit } });
  router.navigate('/review-row');
}

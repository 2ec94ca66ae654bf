import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import {
  Button,
  ConfirmSheet,
  playSuccessHaptic,
  Row,
  showToast,
  Text,
  tryWrite,
  UnsavedChangesGuard,
  useFormatters,
  useIsCompactLayout,
  useIsTextLarge,
  useLeaveScreen,
  useSheet,
} from '../../../ui';
import { useDraftActions } from '../../drafts/use-draft-actions';
import { useReviewRoute } from '../review-route';
import { type ReviewRow, toReviewedDraft } from './review-row';
import type { RowActions } from './use-review-rows';

type SaveControlsProps = { rows: ReviewRow[]; hasChanges: boolean; actions: RowActions };

/** Save skips unselected duplicates and transfers, and says so. It asks before it drops any other row. */
export function SaveControls({ rows, hasChanges, actions }: SaveControlsProps): ReactNode {
  const { formatCount, formatNumber } = useFormatters();
  const { saveDrafts, discardDrafts } = useDraftActions();
  const { finishReview } = useReviewRoute();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const isCompact = useIsCompactLayout();
  const isTextLarge = useIsTextLarge();
  const remainderSheet = useSheet();
  const discardSheet = useSheet();
  const [selectedRows, unselectedRows] = partition(rows, ({ isSelected }) => isSelected);
  const needsConfirmation = unselectedRows.some(({ duplicate, fields }) => !duplicate && !fields.transferKind);
  const selectedLabel = formatCount(selectedRows.length, 'transaction');
  const saveLabel = `Save ${isCompact || isTextLarge ? formatNumber(selectedRows.length) : selectedLabel}`;
  const unselectedLabel = formatCount(unselectedRows.length, 'unselected row');

  function closeBatch(discardedRows: ReviewRow[]): void {
    discardDrafts(discardedRows);
    leaveScreen(finishReview);
  }

  function saveSelection(onSaved: () => void): void {
    tryWrite(() => {
      saveDrafts(selectedRows.map(toReviewedDraft));
      playSuccessHaptic();
      showToast('success', `Saved ${selectedLabel}`);
      onSaved();
    });
  }

  function saveAndClose(): void {
    saveSelection(() => closeBatch(unselectedRows));
  }

  function saveAndContinue(): void {
    remainderSheet.control.onClose();
    saveSelection(actions.removeSelectedRows);
  }

  return (
    <>
      <Row gap="gap">
        <Button variant="secondary" label="Discard" onPress={discardSheet.openSheet} />
        <Button
          isFlexible
          label={selectedRows.length > 0 ? saveLabel : 'None selected'}
          isDisabled={selectedRows.length === 0 || isLeaving}
          onPress={needsConfirmation ? remainderSheet.openSheet : saveAndClose}
        />
      </Row>
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {unselectedRows.length > 0 ? `${unselectedLabel} won't be saved` : 'All rows are selected'}
      </Text>
      <ConfirmSheet
        {...remainderSheet.control}
        title={`Save ${selectedLabel}`}
        message={`You can keep the ${unselectedLabel} to review, or discard what's left.`}
        confirmLabel="Save and discard the rest"
        onConfirm={saveAndClose}
      >
        <Button label="Save and keep the rest" isDisabled={selectedRows.length === 0} onPress={saveAndContinue} />
      </ConfirmSheet>
      <ConfirmSheet
        {...discardSheet.control}
        title={`Discard ${formatCount(rows.length, 'row')}?`}
        message="Nothing in this list is saved, whether it's selected or not."
        confirmLabel="Discard all"
        onConfirm={() => tryWrite(() => closeBatch(rows))}
      />
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
    </>
  );
}

import type { DraftsResponse, ReadyDraft } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  playSuccessHaptic,
  playWarningHaptic,
  Row,
  Screen,
  tryWrite,
  UnsavedChangesGuard,
  useFormatters,
  useLeaveScreen,
  useSheet,
} from '../../ui';
import type { ReviewedDraft } from '../drafts/resolve-draft';
import { useDraftActions } from '../drafts/use-draft-actions';
import { type SubmittedFields, useTransactionForm } from '../transaction-form/transaction-form';
import { BatchSummary } from './batch-summary';
import { DiscardSheet } from './discard-sheet';
import { DraftFieldsCard } from './draft-fields-card';
import { REQUIRED_FIELDS, toDraftFormValues, toReviewedFields } from './draft-values';
import { DuplicateWarning } from './duplicate-warning';
import { ReviewHeader } from './review-header';
import { useReviewRoute } from './review-route';

export function DraftReview({ batch, draft }: { batch: DraftsResponse; draft: ReadyDraft }): ReactNode {
  const { decimalSeparator } = useFormatters();
  const { saveDraft, attachDraft, discardDrafts } = useDraftActions();
  const { finishReview } = useReviewRoute();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const discardSheet = useSheet();
  const form = useTransactionForm(toDraftFormValues(draft.fields, decimalSeparator));
  const isComplete = useWatch({ control: form.control, name: REQUIRED_FIELDS }).every(Boolean);

  function submitForm(writeDraft: (reviewedDraft: ReviewedDraft) => void): void {
    const handleValid = (fields: SubmittedFields): void =>
      tryWrite(() => {
        writeDraft({ id: draft.id, fields: toReviewedFields(draft.fields, fields) });
        playSuccessHaptic();
        leaveScreen(finishReview);
      });
    void form.handleSubmit(handleValid, playWarningHaptic)();
  }

  function discardDraft(): void {
    discardDrafts([draft]);
    leaveScreen(finishReview);
  }

  const footer = (
    <Row gap="gap">
      <Button variant="secondary" label="Discard" onPress={discardSheet.openSheet} />
      <Button isFlexible label="Save" isDisabled={!isComplete || isLeaving} onPress={() => submitForm(saveDraft)} />
    </Row>
  );
  return (
    <Screen header={<ReviewHeader />} footer={footer}>
      <BatchSummary batch={batch} />
      <DuplicateWarning
        form={form}
        batch={batch}
        draft={draft}
        onUsedAsCharge={discardDraft}
        onAttach={(transaction) => submitForm((reviewedDraft) => attachDraft(reviewedDraft, transaction))}
      />
      <DraftFieldsCard form={form} draft={draft} />
      <DiscardSheet {...discardSheet.control} onConfirm={() => tryWrite(discardDraft)} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}

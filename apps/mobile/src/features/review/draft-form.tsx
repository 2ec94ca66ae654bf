import type { Draft, DraftFields, ExtractedFieldName } from '@expense-tracker/domain';
import { compact, mapValues } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Banner,
  Button,
  playSuccessHaptic,
  playWarningHaptic,
  Row,
  RowGroup,
  Screen,
  showToast,
  UnsavedChangesGuard,
  useFormatters,
  useSheet,
} from '../../ui';
import { useAccount } from '../account/use-account';
import { StoredPhotoCard } from '../attachments/photo-card';
import { useDraftActions } from '../drafts/use-draft-actions';
import { CategoryField } from '../entry/fields/category-field';
import { DateField } from '../entry/fields/date-field';
import { MerchantField } from '../entry/fields/merchant-field';
import { NoteField } from '../entry/fields/note-field';
import { TagsField } from '../entry/fields/tags-field';
import { TaxField } from '../entry/fields/tax-field';
import { resolveTags } from '../entry/resolve-tags';
import { SAVE_FAILED_MESSAGE, type SubmittedFields, useTransactionForm } from '../entry/transaction-form';
import { useLeaveScreen } from '../entry/use-leave-screen';
import { AmountSection } from './amount-section';
import { DiscardSheet } from './discard-sheet';
import { getFieldMark, toDraftFormValues } from './draft-values';
import { ReviewHeader } from './review-header';
import { useReviewRoute } from './review-route';

const REQUIRED_FIELDS: ExtractedFieldName[] = ['amount', 'currency', 'date', 'type'];

export function DraftForm({ draft, fields }: { draft: Draft; fields: DraftFields }): ReactNode {
  const { syncClient } = useAccount();
  const { decimalSeparator } = useFormatters();
  const { saveDraft, discardDraft } = useDraftActions();
  const { finishReview } = useReviewRoute();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const discardSheet = useSheet();

  const form = useTransactionForm(toDraftFormValues(fields, decimalSeparator));
  const values = useWatch({ control: form.control });
  const { dirtyFields, touchedFields, isDirty } = form.formState;
  const marks = mapValues(fields.confidence, (_confidence, name) =>
    getFieldMark(fields, name, {
      value: values[name] ?? null,
      isConfirmed: Boolean(dirtyFields[name]) || Boolean(touchedFields[name]),
    }),
  );
  const isIncomplete = REQUIRED_FIELDS.some((name) => marks[name] === 'missing');
  const { amount, taxAmount, merchant, date } = fields.regions ?? {};

  function handleSave(submittedFields: SubmittedFields): void {
    try {
      saveDraft(draft, resolveTags(syncClient, submittedFields));
      playSuccessHaptic();
      leaveScreen(finishReview);
    } catch {
      showToast('error', SAVE_FAILED_MESSAGE);
    }
  }

  function handleDiscard(): void {
    discardDraft(draft);
    leaveScreen(finishReview);
  }

  const footer = (
    <Row gap="gap">
      <Button variant="secondary" label="Discard" onPress={discardSheet.openSheet} />
      <Button
        isFlexible
        label="Save"
        isDisabled={isIncomplete || isLeaving}
        onPress={() => void form.handleSubmit(handleSave, playWarningHaptic)()}
      />
    </Row>
  );
  return (
    <Screen header={<ReviewHeader />} footer={footer}>
      {draft.documentType === 'receipt' && (
        <StoredPhotoCard
          reference={{ uploadId: draft.batchId, attachmentId: draft.attachmentId }}
          regions={compact([amount, taxAmount, merchant, date])}
        />
      )}
      <Banner icon={Sparkles} message="Check AI-extracted values before saving" />
      <RowGroup>
        <AmountSection form={form} fields={fields} marks={marks} />
        <MerchantField form={form} mark={marks.merchant} />
        <DateField form={form} mark={marks.date} />
        <CategoryField form={form} mark={marks.categoryId} />
        <TaxField form={form} mark={marks.taxAmount} />
        <TagsField form={form} />
        <NoteField form={form} />
      </RowGroup>
      <DiscardSheet {...discardSheet.control} onConfirm={handleDiscard} />
      <UnsavedChangesGuard hasChanges={isDirty && !isLeaving} />
    </Screen>
  );
}

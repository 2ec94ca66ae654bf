import { type Frequency, NO_CHARGE } from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { editTransaction } from '../../sync/edit-transaction';
import { useFormatters } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { usePhotoUploads } from '../attachments/use-photo-uploads';
import { getInitialCurrency } from '../currencies/recent-currencies';
import { buildRepeatMutation } from '../recurring/rule-mutations';
import { resolveTags } from '../transaction-form/resolve-tags';
import { createBlankValues, type SubmittedFields, toFormValues } from '../transaction-form/transaction-form';
import { EntryForm } from './entry-form';
import type { EntryPhoto } from './photo-field';

export type NewEntryParameters = {
  /** Starts from a copy of this transaction, dated today. */
  duplicateId?: string;
  /** The scan that "Enter manually" replaces. Its photo is carried along. */
  batchId?: string;
  /** The failed draft of that scan and its photo, when the scan reached the server. */
  draftId?: string;
  attachmentId?: string;
  /** With `pdf`, the file of that draft is a PDF instead of a photo. */
  source?: string;
};

export function NewEntry({ duplicateId, batchId, draftId, attachmentId, source }: NewEntryParameters): ReactNode {
  const { syncClient, uploadQueue } = useAccount();
  const view = useReplicaView();
  const { decimalSeparator, today } = useFormatters();
  const { attachPhoto, attachScannedPhoto } = usePhotoUploads();
  // One id for the life of the screen, so that saving again after a failure cannot create a second transaction.
  const [id] = useState(randomUUID);
  const [initialValues] = useState(() => {
    const original = duplicateId === undefined ? undefined : view.findTransaction(duplicateId);
    return original
      ? toFormValues({ ...original, ...NO_CHARGE, date: today }, view, decimalSeparator)
      : createBlankValues(getInitialCurrency(view, new Date()), today);
  });

  async function saveEntry(
    fields: SubmittedFields,
    photo: EntryPhoto | null,
    frequency: Frequency | null,
  ): Promise<void> {
    const keepsScan = photo !== null && photo.kind !== 'new';
    const transactionFields = resolveTags(syncClient, fields);
    const payload = { ...transactionFields, id, draftId: keepsScan ? draftId : undefined };
    // An earlier attempt may have queued the transaction and then failed on its photo.
    const queuedTransaction = view.findTransaction(id);
    if (queuedTransaction) {
      editTransaction(syncClient, queuedTransaction, transactionFields);
    } else {
      syncClient.enqueueMutations({ type: 'createTransaction', payload });
    }
    if (frequency !== null && !queuedTransaction?.recurringRuleId) {
      syncClient.enqueueMutations(buildRepeatMutation(payload, frequency, today));
    }
    if (draftId !== undefined && !keepsScan) {
      syncClient.enqueueMutations({ type: 'discardDrafts', payload: { draftIds: [draftId] } });
    }

    if (photo?.kind === 'new') {
      await attachPhoto(id, photo);
    }
    if (batchId !== undefined) {
      // The device's copy is uploaded too, because the failed draft may expire before the transaction arrives.
      if (keepsScan) {
        await attachScannedPhoto(id, batchId);
      }
      await uploadQueue.removeUpload(batchId);
    }
  }

  const batchFile: EntryPhoto =
    source === 'pdf' ? { kind: 'pdf' } : { kind: 'stored', uploadId: batchId, attachmentId };
  const initialPhoto = batchId === undefined ? null : batchFile;
  return <EntryForm initialValues={initialValues} initialPhoto={initialPhoto} onSave={saveEntry} />;
}

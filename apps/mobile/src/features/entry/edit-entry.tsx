import { type ReactNode, useState } from 'react';

import { editTransaction } from '../../sync/edit-transaction';
import type { LocalTransaction } from '../../sync/transaction-overlay';
import { useFormatters } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { usePendingPhoto, usePhotoUploads } from '../attachments/use-photo-uploads';
import { NotFoundScreen } from '../not-found/not-found-screen';
import { resolveTags } from '../transaction-form/resolve-tags';
import { type SubmittedFields, toFormValues } from '../transaction-form/transaction-form';
import { EntryForm } from './entry-form';
import type { EntryPhoto } from './photo-field';

function getEntryPhoto(
  { id, attachmentId, documentType }: LocalTransaction,
  uploadId: string | undefined,
): EntryPhoto | null {
  if (uploadId !== undefined) {
    return { kind: 'stored', uploadId };
  }
  if (attachmentId === null) {
    return null;
  }
  return documentType === 'receipt' ? { kind: 'stored', attachmentId, transactionId: id } : { kind: 'pdf' };
}

export function EditEntry({ transactionId }: { transactionId: string }): ReactNode {
  const { syncClient, uploadQueue } = useAccount();
  const view = useReplicaView();
  const { decimalSeparator } = useFormatters();
  const { attachPhoto } = usePhotoUploads();
  const pendingPhoto = usePendingPhoto(transactionId);
  // Fixed at the first render, so that a change arriving from another device is not mistaken for the user's own.
  const [original] = useState(() => view.findTransaction(transactionId));
  if (!original) {
    return <NotFoundScreen />;
  }

  // Read on each render, because an upload can finish while the form is open.
  const storedPhoto = getEntryPhoto(view.findTransaction(transactionId) ?? original, pendingPhoto?.id);

  const saveEntry = async (fields: SubmittedFields, photo: EntryPhoto | null): Promise<void> => {
    editTransaction(syncClient, original, resolveTags(syncClient, fields));
    if (photo === null && storedPhoto !== null) {
      syncClient.enqueueMutations({ type: 'updateTransaction', payload: { id: transactionId, attachmentId: null } });
    }
    if (photo?.kind === 'new') {
      await attachPhoto(transactionId, photo);
    }
    if (pendingPhoto && photo?.kind !== 'stored') {
      await uploadQueue.removeUpload(pendingPhoto.id);
    }
  };

  return (
    <EntryForm
      initialValues={toFormValues(original, view, decimalSeparator)}
      initialPhoto={storedPhoto}
      stored={original}
      onSave={saveEntry}
    />
  );
}

import type { Draft } from '@expense-tracker/domain';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, Icon, IconButton, RADII, Screen, useColors, useSheet } from '../../ui';
import { useAccount } from '../account/use-account';
import { useDraftActions } from '../drafts/use-draft-actions';
import { DiscardSheet } from './discard-sheet';
import { PhotoThumbnail } from './photo-thumbnail';
import { ReviewHeader } from './review-header';
import { useReviewRoute } from './review-route';

type FailureViewProps = {
  /** Absent when the upload failed, before the server made a draft. */
  draft?: Draft;
  title: string;
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
};

export function FailureView({ draft, title, message, isRetrying, onRetry }: FailureViewProps): ReactNode {
  const colors = useColors();
  const { uploadQueue } = useAccount();
  const { discardDraft } = useDraftActions();
  const { batchId, finishReview } = useReviewRoute();
  const discardSheet = useSheet();

  function discardBatch(): void {
    if (draft) {
      discardDraft(draft);
    } else {
      void uploadQueue.removeUpload(batchId);
    }
    finishReview();
  }

  function openManualEntry(): void {
    router.replace({ pathname: '/entry', params: { batchId, draftId: draft?.id, attachmentId: draft?.attachmentId } });
  }

  const illustration = (
    <PhotoThumbnail attachmentId={draft?.attachmentId}>
      <Column
        align="center"
        justify="center"
        style={[styles.warning, { backgroundColor: colors.warningMuted, borderColor: colors.background }]}
      >
        <Icon icon={TriangleAlert} color="warning" />
      </Column>
    </PhotoThumbnail>
  );
  const footer = (
    <>
      <Button icon={RefreshCw} label="Retry" isLoading={isRetrying} onPress={onRetry} />
      <Button variant="secondary" label="Enter manually" onPress={openManualEntry} />
    </>
  );
  return (
    <Screen
      header={<ReviewHeader action={<IconButton icon={Trash} label="Discard" onPress={discardSheet.openSheet} />} />}
      footer={footer}
    >
      <EmptyState illustration={illustration} title={title} message={message} />
      <DiscardSheet {...discardSheet.control} onConfirm={discardBatch} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    right: -20,
    bottom: -12,
    width: 56,
    height: 56,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
});

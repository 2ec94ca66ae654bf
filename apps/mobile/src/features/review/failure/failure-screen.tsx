import type { Draft } from '@expense-tracker/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton, Screen, useSheet } from '../../../ui';
import { DiscardSheet } from '../discard-sheet';
import { ReviewHeader } from '../review-header';
import { useReviewRoute } from '../review-route';
import { useBatchDiscard } from './use-batch-discard';

type FailureScreenProps = { draft: Draft | undefined; footer: ReactNode; children: ReactNode };

/** The frame of a batch that has no fields to review. Its header offers Discard. */
export function FailureScreen({ draft, footer, children }: FailureScreenProps): ReactNode {
  const { finishReview } = useReviewRoute();
  const discardBatch = useBatchDiscard(draft);
  const { openSheet, control } = useSheet();
  return (
    <Screen
      header={<ReviewHeader action={<IconButton icon={Trash} label="Discard" onPress={openSheet} />} />}
      footer={footer}
    >
      {children}
      <DiscardSheet {...control} onConfirm={() => discardBatch(finishReview)} />
    </Screen>
  );
}

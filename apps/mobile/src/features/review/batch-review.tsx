import { type DraftSource, findDraftPeriod, isReadyDraft } from '@expense-tracker/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { Button, EmptyState, IconTile, Screen } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { DeferredContent } from '../charts/deferred-content';
import { PeriodPreloader } from '../charts/period-preloader';
import { listClosedDraftIds } from '../drafts/closed-drafts';
import { isOpenDraft, useBatchDrafts } from '../drafts/draft-queries';
import { DraftReview } from './draft-review';
import { ExtractionFailure } from './failure/extraction-failure';
import { ProgressView } from './progress-view';
import { ReviewHeader } from './review-header';
import { useReviewRoute } from './review-route';
import { RowsReview } from './rows/rows-review';

/** Shows the state of a batch that the server has received. `uploadSource` is known before its drafts have loaded. */
export function BatchReview({ uploadSource }: { uploadSource: DraftSource | undefined }): ReactNode {
  const view = useReplicaView();
  const { batchId, draftId, finishReview } = useReviewRoute();
  const { data: batch, error, isFetching, refetch } = useBatchDrafts(batchId);
  // Fixed at the first render, so that the form stays while the screen closes after Save.
  const [closedDraftIds] = useState(() => new Set(listClosedDraftIds(view)));
  const drafts = (batch?.drafts ?? [])
    .filter(isOpenDraft)
    .filter(({ id }) => !closedDraftIds.has(id) && (draftId === undefined || id === draftId));
  const [draft] = drafts;
  const progressView = (
    <ProgressView
      source={draft?.source ?? uploadSource}
      attachmentId={draft?.attachmentId}
      transcript={batch?.transcript}
    />
  );

  if (batch && draft && isReadyDraft(draft)) {
    const period = findDraftPeriod(drafts);
    return batch.drafts.length > 1 && draftId === undefined ? (
      <DeferredContent fallback={progressView}>
        {period && <PeriodPreloader period={period} />}
        <RowsReview batch={batch} drafts={drafts.filter(isReadyDraft)} />
      </DeferredContent>
    ) : (
      <DraftReview key={draft.id} batch={batch} draft={draft} />
    );
  }
  if (draft?.status === 'failed') {
    return <ExtractionFailure draft={draft} transcript={batch?.transcript} onRetried={refetch} />;
  }
  if (error) {
    return (
      <Screen
        header={<ReviewHeader />}
        footer={<Button label="Retry" isLoading={isFetching} onPress={() => void refetch()} />}
      >
        <EmptyState
          illustration={<IconTile icon={CloudOff} size={72} />}
          title="Couldn't load this draft"
          message={getErrorMessage(error)}
        />
      </Screen>
    );
  }
  if (batch && !draft) {
    return (
      <Screen header={<ReviewHeader />} footer={<Button label="Done" onPress={finishReview} />}>
        <EmptyState
          illustration={<IconTile icon={CheckCheck} size={72} />}
          title="Already reviewed"
          message="This draft was saved or discarded."
        />
      </Screen>
    );
  }
  return progressView;
}

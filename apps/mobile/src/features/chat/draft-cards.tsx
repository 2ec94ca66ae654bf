import type { ReadyDraft } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Badge, Button, Card, Row, SPACING, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { useClosedDraftIds } from '../drafts/closed-drafts';
import { SummaryRow } from '../drafts/summary-row';
import { getReviewHref } from '../review/review-route';
import { ReplyText } from './reply-parts';

function DraftCard({ draft, isClosed }: { draft: ReadyDraft; isClosed: boolean }): ReactNode {
  const transaction = useReplicaView().findTransaction(draft.id);
  const outcome = transaction ? (
    <Badge tone="primary" icon={Check} label="Saved" />
  ) : (
    isClosed && <Badge label="Discarded" />
  );

  function openReview(): void {
    Keyboard.dismiss();
    router.navigate(getReviewHref(draft.batchId, { draftId: draft.id }));
  }

  return (
    <Card style={styles.card}>
      <SummaryRow fields={transaction ?? draft.fields} />
      <Row style={styles.action}>
        {outcome || <Button isCompact isFlexible variant="tonal" label="Review" onPress={openReview} />}
      </Row>
    </Card>
  );
}

export function DraftCards({ extractedDrafts }: { extractedDrafts: ReadyDraft[] }): ReactNode {
  const { formatCount } = useFormatters();
  const closedDraftIds = useClosedDraftIds();
  // Fixed at the first render, because the server erases the fields of a closed draft.
  const [drafts] = useState(extractedDrafts);
  const hasOnlyExpenses = drafts.every(({ fields }) => fields.type === 'expense' && !fields.isRefund);
  const finding = `I found ${formatCount(drafts.length, hasOnlyExpenses ? 'expense' : 'transaction')}.`;
  return (
    <>
      <ReplyText
        text={drafts.some(({ id }) => closedDraftIds.has(id)) ? finding : `${finding} Nothing is saved yet.`}
      />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} isClosed={closedDraftIds.has(draft.id)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingHorizontal: 0, paddingTop: SPACING.tight },
  action: { paddingHorizontal: SPACING.margin },
});

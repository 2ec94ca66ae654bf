import { getCalendarDate, type OpenBatch } from '@expense-tracker/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import {
  Button,
  Chevron,
  EmptyState,
  type Formatters,
  IconTile,
  ListRow,
  navigateBack,
  Screen,
  ScreenHeader,
  SettingsSection,
  useColors,
  useFormatters,
} from '../../ui';
import { DRAFT_SOURCES } from '../drafts/draft-sources';
import { useReviewItems } from '../drafts/use-review-items';
import { getReviewHref } from './review-route';

function getBatchTitle({ source, openDraftCount, firstDraft }: OpenBatch): string {
  const sourceName = firstDraft.documentType === 'statement' ? 'Statement' : DRAFT_SOURCES[source].name;
  return openDraftCount > 1 ? sourceName : (firstDraft.fields?.merchant ?? sourceName);
}

function describeBatch({ source, openDraftCount, firstDraft, createdAt }: OpenBatch, formatters: Formatters): string {
  const { formatCount, formatOriginalAmount, formatRelativeDate } = formatters;
  const { fields, error } = firstDraft;
  if (fields === null) {
    return error ?? DRAFT_SOURCES[source].progressMessage;
  }
  const uploadDate = getCalendarDate(new Date(createdAt));
  if (openDraftCount > 1) {
    return `${formatCount(openDraftCount, 'row')} · ${formatRelativeDate(uploadDate, 'short')}`;
  }
  const amount = fields.amount === null ? 'No amount yet' : formatOriginalAmount(fields.amount, fields.currency);
  return `${amount} · ${formatRelativeDate(fields.date ?? uploadDate, 'short')}`;
}

function BatchRow({ batch }: { batch: OpenBatch }): ReactNode {
  const colors = useColors();
  const formatters = useFormatters();
  const iconColor = batch.status === 'failed' ? colors.warningFill : undefined;
  return (
    <ListRow
      leading={<IconTile icon={DRAFT_SOURCES[batch.source].icon} color={iconColor} />}
      title={getBatchTitle(batch)}
      subtitle={describeBatch(batch, formatters)}
      trailing={<Chevron />}
      onPress={() => router.navigate(getReviewHref(batch.id))}
    />
  );
}

export function DraftsScreen(): ReactNode {
  const { batches, localUploads, itemCount } = useReviewItems();
  return (
    <Screen header={<ScreenHeader title="To review" />}>
      {itemCount === 0 ? (
        <EmptyState
          illustration={<IconTile icon={CheckCheck} size={72} />}
          title="All reviewed"
          message="Anything you scan, import or say waits here until you save or discard it."
          action={<Button label="Done" onPress={navigateBack} />}
        />
      ) : (
        <SettingsSection footnote="These aren't in your totals until you save them.">
          {batches.map((batch) => (
            <BatchRow key={batch.id} batch={batch} />
          ))}
          {localUploads.map(({ id, kind, status, error }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={CloudUpload} />}
              title={DRAFT_SOURCES[kind].name}
              subtitle={status === 'uploaded' ? DRAFT_SOURCES[kind].progressMessage : (error ?? 'Waiting to upload')}
              trailing={<Chevron />}
              onPress={() => router.navigate(getReviewHref(id))}
            />
          ))}
        </SettingsSection>
      )}
    </Screen>
  );
}

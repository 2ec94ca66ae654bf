import { type Draft, getCalendarDate } from '@expense-tracker/domain';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import {
  Button,
  Chevron,
  EmptyState,
  IconTile,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  ScreenHeader,
  useColors,
  useFormatters,
} from '../../ui';
import { getReviewHref } from '../review/review-route';
import { useReviewItems } from './use-review-items';

function DraftRow({ draft: { id, batchId, fields, error, createdAt } }: { draft: Draft }): ReactNode {
  const colors = useColors();
  const { formatOriginalAmount, formatRelativeDate } = useFormatters();
  const date = formatRelativeDate(fields?.date ?? getCalendarDate(new Date(createdAt)), 'short');
  const amount = fields?.amount ? formatOriginalAmount(fields.amount, fields.currency) : 'No amount yet';
  return (
    <ListRow
      leading={
        error === null ? <IconTile icon={ScanLine} /> : <IconTile icon={TriangleAlert} color={colors.warningFill} />
      }
      title={fields?.merchant ?? 'Receipt'}
      subtitle={error ?? `${amount} · ${date}`}
      trailing={<Chevron />}
      onPress={() => router.push(getReviewHref(batchId, { draftId: id }))}
    />
  );
}

export function DraftsScreen(): ReactNode {
  const { drafts, unsentUploads, itemCount } = useReviewItems();
  return (
    <Screen header={<ScreenHeader title="To review" />}>
      {itemCount === 0 ? (
        <EmptyState
          illustration={<IconTile icon={CheckCheck} size={72} />}
          title="All reviewed"
          message="Anything you scan waits here until you save or discard it."
          action={<Button label="Done" onPress={navigateBack} />}
        />
      ) : (
        <RowGroup>
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
          {unsentUploads.map(({ id, error }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={CloudUpload} />}
              title="Receipt"
              subtitle={error ?? 'Waiting to upload'}
              trailing={<Chevron />}
              onPress={() => router.push(getReviewHref(id))}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

import type { DraftSource } from '@expense-tracker/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, IconTile, RADII, SPACING, useColors } from '../../ui';
import { useFileUri } from '../attachments/use-file-uri';
import { DRAFT_SOURCES } from '../drafts/draft-sources';
import { useReviewRoute } from './review-route';

type BatchIllustrationProps = { source: DraftSource | undefined; attachmentId?: string | null; children: ReactNode };

export const ILLUSTRATION_HEIGHT = 220;
const LINE_WIDTHS = ['100%', '72%', '88%', '54%', '80%'] as const;

function ReceiptPhoto({ attachmentId }: Pick<BatchIllustrationProps, 'attachmentId'>): ReactNode {
  const { data: uri } = useFileUri({ uploadId: useReviewRoute().batchId, attachmentId }, 'photo');
  return uri !== undefined && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}

/** The photo of the batch under review, or a drawn page with the icon of its source. `children` are drawn over it. */
export function BatchIllustration({ source, attachmentId, children }: BatchIllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Column gap="margin" style={[styles.page, { backgroundColor: colors.surface }]}>
        {source && <IconTile icon={DRAFT_SOURCES[source].icon} size={52} />}
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width, backgroundColor: colors.surfaceMuted }]} />
        ))}
        {source === 'receipt' && <ReceiptPhoto attachmentId={attachmentId} />}
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 170,
    height: ILLUSTRATION_HEIGHT,
    padding: SPACING.section,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  line: { height: 8, borderRadius: RADII.pill },
});

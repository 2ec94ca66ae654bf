import { Image } from 'expo-image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, RADII, useColors } from '../../ui';
import { useFileUri } from '../attachments/use-file-uri';
import { useReviewRoute } from './review-route';

export const THUMBNAIL_HEIGHT = 220;

/** The photo of the batch under review. `children` are drawn over it. */
export function PhotoThumbnail({
  attachmentId,
  children,
}: {
  attachmentId?: string | null;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const { data: uri } = useFileUri({ uploadId: useReviewRoute().batchId, attachmentId }, 'photo');
  return (
    <View aria-hidden>
      <Column align="center" justify="center" style={[styles.photo, { backgroundColor: colors.surface }]}>
        {uri === undefined ? (
          <Icon icon={ScanLine} color="textSecondary" size={40} />
        ) : (
          <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        )}
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 170, height: THUMBNAIL_HEIGHT, borderRadius: RADII.control, overflow: 'hidden' },
});

import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { EmptyState, ProgressBar, RADII, Screen, useColors } from '../../ui';
import { PhotoThumbnail, THUMBNAIL_HEIGHT } from './photo-thumbnail';
import { ReviewHeader } from './review-header';

type ProgressViewProps = {
  message: string;
  attachmentId?: string | null;
  /** From 0 to 1 during the upload; undefined during extraction. */
  uploadProgress?: number;
};

const SWEEP_DURATION_MS = 1200;

function SweepLine(): ReactNode {
  const colors = useColors();
  const translateY = useSharedValue(0);
  useEffect(() => {
    translateY.set(withRepeat(withTiming(THUMBNAIL_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [translateY]);
  return (
    <Animated.View style={[styles.sweepLine, { backgroundColor: colors.incomeFill, transform: [{ translateY }] }]} />
  );
}

export function ProgressView({ message, attachmentId, uploadProgress }: ProgressViewProps): ReactNode {
  const isUploading = uploadProgress !== undefined;
  return (
    <Screen header={<ReviewHeader />}>
      <EmptyState
        illustration={<PhotoThumbnail attachmentId={attachmentId}>{!isUploading && <SweepLine />}</PhotoThumbnail>}
        title={message}
        message="You can leave. It will wait for you on Home."
        action={
          <View style={styles.progress}>{isUploading && <ProgressBar label="Upload" fraction={uploadProgress} />}</View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sweepLine: { position: 'absolute', top: -2, right: -12, left: -12, height: 4, borderRadius: RADII.pill },
  progress: { width: 200, height: 10 },
});

import type { DraftSource } from '@expense-tracker/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { EmptyState, ProgressBar, RADII, Screen, useColors } from '../../ui';
import { DRAFT_SOURCES } from '../drafts/draft-sources';
import { BatchIllustration, ILLUSTRATION_HEIGHT } from './batch-illustration';
import { ReviewHeader } from './review-header';

type ProgressViewProps = {
  /** Undefined while a batch from another device is loading. */
  source: DraftSource | undefined;
  attachmentId?: string | null;
  transcript?: string;
  /** From 0 to 1 during the upload; undefined during extraction. */
  uploadProgress?: number;
};

const SWEEP_DURATION_MS = 1200;

function SweepLine(): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const translateY = useSharedValue(isMotionReduced ? ILLUSTRATION_HEIGHT / 2 : 0);
  useEffect(() => {
    if (!isMotionReduced) {
      translateY.set(withRepeat(withTiming(ILLUSTRATION_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, translateY]);
  return (
    <Animated.View style={[styles.sweepLine, { backgroundColor: colors.incomeFill, transform: [{ translateY }] }]} />
  );
}

export function ProgressView({ source, attachmentId, transcript, uploadProgress }: ProgressViewProps): ReactNode {
  const isUploading = uploadProgress !== undefined;
  const extractionTitle = source ? DRAFT_SOURCES[source].progressMessage : 'Loading…';
  return (
    <Screen header={<ReviewHeader />}>
      <EmptyState
        illustration={
          <BatchIllustration source={source} attachmentId={attachmentId}>
            {!isUploading && <SweepLine />}
          </BatchIllustration>
        }
        title={isUploading ? 'Uploading…' : extractionTitle}
        message={transcript === undefined ? 'You can leave. It will wait for you on Home.' : `“${transcript}”`}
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

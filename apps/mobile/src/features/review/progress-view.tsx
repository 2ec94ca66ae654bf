import type { DraftSource } from '@expense-tracker/domain';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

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

const SWEEP_CYCLE_MS = 2400;
const SWEEP_AMPLITUDE = ILLUSTRATION_HEIGHT / 2;

/** A cycle starts and ends in the middle, where the line stays when the system asks for reduced motion. */
function SweepLine(): ReactNode {
  const colors = useColors();
  const phase = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: SWEEP_AMPLITUDE * (1 + Math.sin(phase.get())) }] }),
    [phase],
  );
  useEffect(() => {
    phase.set(withRepeat(withTiming(2 * Math.PI, { duration: SWEEP_CYCLE_MS, easing: Easing.linear }), -1));
  }, [phase]);
  return <Animated.View style={[styles.sweepLine, { backgroundColor: colors.incomeFill }, sweepStyle]} />;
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

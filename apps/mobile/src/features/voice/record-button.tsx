import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { applyOpacity, Column, Icon, RADII, useColors } from '../../ui';

type RecordButtonProps = { isRecording: boolean; onStart: () => void; onStop: () => void };

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
// A thumb drifts while its owner speaks.
const PRESS_RETENTION_OFFSET = 200;

/** Records while it is held. With a screen reader, one activation starts the recording and the next stops it. */
export function RecordButton({ isRecording, onStart, onStop }: RecordButtonProps): ReactNode {
  const { accent } = useColors();
  const toggleRecording = isRecording ? onStop : onStart;
  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Record'}
      onPressIn={onStart}
      onPressOut={onStop}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      // VoiceOver's double tap arrives as an accessibility tap, and TalkBack's as the action `activate`.
      onAccessibilityTap={toggleRecording}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleRecording}
      style={[styles.ring, isRecording && { backgroundColor: applyOpacity(accent, 0.18) }]}
    >
      <Column align="center" justify="center" style={[styles.button, { backgroundColor: accent }]}>
        <Icon icon={Mic} color="onPrimary" size={36} />
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 14, borderRadius: RADII.pill },
  button: { width: 96, height: 96, borderRadius: RADII.pill },
});

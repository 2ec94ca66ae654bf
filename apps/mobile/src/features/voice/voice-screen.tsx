import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, PaletteContext, Screen, ScreenFrame, ScreenHeader, Text } from '../../ui';
import { ModelAccessGate } from '../add/model-access-gate';
import { LevelMeter, LiveLevelMeter } from './level-meter';
import { MicrophoneAccessView } from './microphone-access-view';
import { RecordButton } from './record-button';
import { useMicrophoneAccess } from './use-microphone-access';
import { useVoiceRecording, type VoiceRecording } from './use-voice-recording';

const EXAMPLE_HINT = 'Try “Paid 80 dollars for groceries at a supermarket”';
const STATUS_TEXTS = {
  idle: { title: 'Say what you spent', hint: EXAMPLE_HINT },
  recording: { title: 'Listening…', hint: EXAMPLE_HINT },
  tooShort: { title: 'That was too short', hint: 'Keep holding the button until you have finished speaking.' },
  failed: { title: "Couldn't record", hint: 'A call or another app may be using the microphone. Try again.' },
};

function RecorderView({ recorder, status, startRecording, stopRecording }: VoiceRecording): ReactNode {
  const access = useMicrophoneAccess();
  const header = <ScreenHeader exit="close" title="Voice" />;
  if (access.status === 'loading') {
    return <ScreenFrame>{header}</ScreenFrame>;
  }
  if (access.status !== 'granted') {
    return <MicrophoneAccessView status={access.status} onRequestAccess={access.requestAccess} />;
  }

  const isRecording = status === 'recording';
  const footer = (
    <Column align="center" gap="small">
      <RecordButton isRecording={isRecording} onStart={startRecording} onStop={stopRecording} />
      <Text aria-hidden variant="secondary" color="textSecondary">
        {isRecording ? 'Release to finish' : 'Hold to record'}
      </Text>
    </Column>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column align="center" justify="center" gap="margin" style={styles.content}>
        {/* Not announced during a recording, where the screen reader's voice would be recorded. */}
        <Text role="heading" aria-live={isRecording ? 'off' : 'polite'} variant="title" align="center">
          {STATUS_TEXTS[status].title}
        </Text>
        {isRecording ? <LiveLevelMeter recorder={recorder} /> : <LevelMeter />}
        <Text color="textSecondary" align="center" style={styles.hint}>
          {STATUS_TEXTS[status].hint}
        </Text>
      </Column>
    </Screen>
  );
}

export function VoiceScreen(): ReactNode {
  const recording = useVoiceRecording();
  return (
    <PaletteContext value="brand">
      <ModelAccessGate
        title="Voice"
        description="Say what you spent, and it becomes a transaction."
        isInUse={recording.status === 'recording'}
      >
        <RecorderView {...recording} />
      </ModelAccessGate>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, hint: { maxWidth: 270 } });

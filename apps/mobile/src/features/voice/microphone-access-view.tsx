import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button, EmptyState, IconTile, Screen, ScreenHeader } from '../../ui';

type MicrophoneAccessViewProps = { status: keyof typeof EXPLANATIONS; onRequestAccess: () => void };

const EXPLANATIONS = {
  undetermined: {
    icon: Mic,
    title: 'Add by speaking',
    message: 'The microphone is on only while you record. A recording is deleted once it has been transcribed.',
  },
  denied: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Voice entry needs the microphone. Allow it in Settings, or type your sentence.',
  },
};

export function MicrophoneAccessView({ status, onRequestAccess }: MicrophoneAccessViewProps): ReactNode {
  const { icon, title, message } = EXPLANATIONS[status];
  const footer = (
    <>
      {status === 'denied' ? (
        <Button icon={Settings} label="Open Settings" onPress={() => void Linking.openSettings()} />
      ) : (
        <Button icon={Mic} label="Continue" onPress={onRequestAccess} />
      )}
      <Button variant="secondary" label="Type instead" onPress={() => router.replace('/chat')} />
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" title="Voice" />} footer={footer}>
      <EmptyState illustration={<IconTile icon={icon} size={72} />} title={title} message={message} />
    </Screen>
  );
}

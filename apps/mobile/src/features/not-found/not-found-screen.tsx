import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button, EmptyState, IconTile, Screen } from '../../ui';
import { useSessionManager } from '../account/use-session';

export function NotFoundScreen(): ReactNode {
  const startPath = useStore(useSessionManager().state, ({ account }) => (account ? '/' : '/welcome'));
  return (
    <Screen footer={<Button label="Back to the start" onPress={() => router.replace(startPath)} />}>
      <EmptyState
        illustration={<IconTile icon={Compass} size={72} />}
        title="There's nothing here"
        message="This link doesn't lead anywhere in the app."
      />
    </Screen>
  );
}

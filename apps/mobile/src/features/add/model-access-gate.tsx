import { hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button, EmptyState, IconTile, Screen, ScreenHeader } from '../../ui';
import { useIsOffline, usePlan } from '../account/use-account';

type ModelAccessGateProps = {
  title: string;
  /** Tells a free user what the screen does. */
  description: string;
  /** Keeps `children` when the connection is lost, so that the user's input stays. */
  isInUse?: boolean;
  /** A button that leads to a free alternative. Default: manual entry. */
  alternative?: ReactNode;
  children: ReactNode;
};

/** Shows the lock or "Needs connection" instead of an entry method, which a link can open at any time. */
export function ModelAccessGate({
  title,
  description,
  isInUse = false,
  alternative,
  children,
}: ModelAccessGateProps): ReactNode {
  const isLocked = !hasProAccess(usePlan());
  const isOffline = useIsOffline();
  const header = <ScreenHeader exit="close" title={title} />;
  const manualEntryButton = (
    <Button variant="secondary" label="Enter manually" onPress={() => router.replace('/entry')} />
  );

  if (isLocked) {
    const footer = (
      <>
        <Button label="See Pro plans" onPress={() => router.navigate('/paywall')} />
        {alternative ?? manualEntryButton}
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration={<IconTile icon={Lock} size={72} />}
          title="This is part of Pro"
          message={description}
        />
      </Screen>
    );
  }
  if (isOffline && !isInUse) {
    return (
      <Screen header={header} footer={manualEntryButton}>
        <EmptyState
          illustration={<IconTile icon={CloudOff} size={72} />}
          title="Needs connection"
          message="This works again as soon as you're online. Manual entry works now."
        />
      </Screen>
    );
  }
  return children;
}

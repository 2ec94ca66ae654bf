import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/network-error';
import { Button, Column, EmptyState, IconTile, Screen, Skeleton, TabHeader } from '../../ui';
import { SignOutButton } from '../account/sign-out-button';
import { useAccount } from '../account/use-account';

export function FirstSyncScreen(): ReactNode {
  const { syncClient } = useAccount();
  const error = useStore(syncClient.state, (state) => state.error);

  if (error !== null) {
    const footer = (
      <>
        <Button label="Retry" onPress={() => void syncClient.runSync()} />
        <SignOutButton />
      </>
    );
    return (
      <Screen footer={footer}>
        <EmptyState
          illustration={<IconTile icon={CloudOff} size={72} />}
          title="Couldn't load your history"
          message={getErrorMessage(error)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<TabHeader title={<Skeleton width={130} height={30} />} />}>
      <Column accessible role="progressbar" aria-label="Loading your history" gap="gap">
        <Skeleton height={182} />
        <Skeleton height={104} />
        <Skeleton height={236} />
      </Column>
    </Screen>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../api/network-error';
import {
  BrandCard,
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  IconTile,
  RADII,
  Row,
  Screen,
  Skeleton,
  TabHeader,
} from '../../ui';
import { SignOutButton } from '../account/sign-out-button';
import { useAccount } from '../account/use-account';

const SKELETON_BAR_HEIGHTS = [96, 124, 80, 108, 148, 116];

function HomeSkeleton(): ReactNode {
  return (
    <>
      <BrandCard>
        <Skeleton width={96} height={14} />
        <Skeleton width="65%" height={52} borderRadius={RADII.control} />
        <Divider />
        <Skeleton height={40} borderRadius={RADII.control} />
      </BrandCard>
      <Card>
        <Skeleton width="40%" height={20} />
        <Skeleton height={10} />
        <Skeleton width="55%" height={14} />
      </Card>
      <Card>
        <Skeleton width="50%" height={20} />
        <Row align="flex-end" justify="space-between">
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width="12%" height={height} borderRadius={8} />
          ))}
        </Row>
      </Card>
    </>
  );
}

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
        <HomeSkeleton />
      </Column>
    </Screen>
  );
}

import { isSnapshotStale } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Banner, useFormatters } from '../../ui';
import { useIsOffline, useReplicaView } from '../account/use-account';
import { useReviewItems } from '../drafts/use-review-items';
import { RejectionsBanner } from '../rejections/rejections-banner';
import { TrialNotice } from './trial-notice';

export function HomeNotices(): ReactNode {
  const { formatDate, formatNumber, today } = useFormatters();
  const { rateSnapshot } = useReplicaView();
  const { itemCount } = useReviewItems();
  const isOffline = useIsOffline();
  return (
    <>
      <RejectionsBanner />
      {isOffline && <Banner tone="warning" icon={CloudOff} message="You're offline. New entries will sync later." />}
      {isSnapshotStale(rateSnapshot, today) && (
        <Banner
          tone="warning"
          icon={Clock}
          message={`Exchange rates were last updated on ${formatDate(rateSnapshot.date, 'short')}.`}
        />
      )}
      {itemCount > 0 && (
        <Banner
          icon={Sparkles}
          message={`${formatNumber(itemCount)} to review`}
          onPress={() => router.navigate('/drafts')}
        />
      )}
      <TrialNotice />
    </>
  );
}

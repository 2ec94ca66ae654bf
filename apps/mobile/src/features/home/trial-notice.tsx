import { countTrialDaysLeft } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useSyncExternalStore } from 'react';

import { subscribeToClock } from '../../device/clock';
import { Banner, useFormatters } from '../../ui';
import { usePlan, useReplicaView } from '../account/use-account';

const NOTICE_DAY_COUNT = 3;

export function TrialNotice(): ReactNode {
  const { formatCount } = useFormatters();
  const { profile } = useReplicaView();
  const daysLeft = useSyncExternalStore(subscribeToClock, () => countTrialDaysLeft(profile, new Date()));
  if (usePlan() !== 'trial' || daysLeft > NOTICE_DAY_COUNT) {
    return null;
  }
  return (
    <Banner
      icon={Hourglass}
      message={`${formatCount(daysLeft, 'day')} left in your Pro trial`}
      onPress={() => router.navigate('/paywall')}
    />
  );
}

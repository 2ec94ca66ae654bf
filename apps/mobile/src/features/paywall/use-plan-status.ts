import { countTrialDaysLeft, getCalendarDate } from '@expense-tracker/domain';

import { useFormatters } from '../../ui';
import { usePlan, useReplicaView } from '../account/use-account';

/** Returns how long the current plan lasts: "15 days left in your trial". */
export function usePlanStatus(): string {
  const { formatCount, formatDate } = useFormatters();
  const { profile } = useReplicaView();
  const plan = usePlan();
  if (plan === 'pro' && profile.proUntil !== null) {
    return `Paid until ${formatDate(getCalendarDate(new Date(profile.proUntil)))}`;
  }
  if (plan === 'trial') {
    return `${formatCount(countTrialDaysLeft(profile, new Date()), 'day')} left in your trial`;
  }
  return profile.isPaymentPastDue ? 'Waiting for your payment' : 'Your trial has ended';
}

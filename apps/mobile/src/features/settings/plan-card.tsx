import { countTrialDaysLeft, getCalendarDate } from '@expense-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BrandCard, Button, Column, Row, Text, useFormatters } from '../../ui';
import { usePlan, useReplicaView } from '../account/use-account';

const PLAN_TITLES = { free: 'Free plan', trial: 'Pro trial', pro: 'Pro' };

export function PlanCard(): ReactNode {
  const { formatCount, formatDate } = useFormatters();
  const { profile } = useReplicaView();
  const plan = usePlan();

  function describePlan(): string {
    if (plan === 'trial') {
      return `${formatCount(countTrialDaysLeft(profile, new Date()), 'day')} left`;
    }
    if (plan === 'pro' && profile.proUntil !== null) {
      return `Paid until ${formatDate(getCalendarDate(new Date(profile.proUntil)))}`;
    }
    return 'Manual tracking and full history';
  }

  return (
    <BrandCard>
      <Row gap="gap">
        <Column isFlexible>
          <Text variant="heading">{PLAN_TITLES[plan]}</Text>
          <Text variant="caption" color="textSecondary">
            {describePlan()}
          </Text>
        </Column>
        <Button isCompact label={plan === 'pro' ? 'Manage' : 'See plans'} onPress={() => router.navigate('/paywall')} />
      </Row>
    </BrandCard>
  );
}

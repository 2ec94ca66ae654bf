import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BrandCard, Button, Column, Row, Text } from '../../ui';
import { usePlan } from '../account/use-account';
import { usePlanStatus } from '../paywall/use-plan-status';

const PLAN_TITLES = { free: 'Free plan', trial: 'Pro trial', pro: 'Pro' };

export function PlanCard(): ReactNode {
  const plan = usePlan();
  const planStatus = usePlanStatus();
  return (
    <BrandCard>
      <Row gap="gap">
        <Column isFlexible>
          <Text variant="heading">{PLAN_TITLES[plan]}</Text>
          <Text variant="caption" color="textSecondary">
            {planStatus}
          </Text>
        </Column>
        <Button isCompact label={plan === 'pro' ? 'Manage' : 'See plans'} onPress={() => router.navigate('/paywall')} />
      </Row>
    </BrandCard>
  );
}

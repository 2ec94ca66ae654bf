import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BrandCard, Button, Column, ProBadge, Row, Text } from '../../ui';

/** Tells a free user what a Pro screen offers, and leads to Paywall. */
export function LockedFeature({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <BrandCard>
      <Row>
        <ProBadge tone="primary" />
      </Row>
      <Column gap="tight">
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Column>
      <Button label="See Pro plans" onPress={() => router.navigate('/paywall')} />
    </BrandCard>
  );
}

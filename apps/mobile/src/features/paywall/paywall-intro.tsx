import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, SPACING, Text } from '../../ui';
import { BenefitList } from './benefit-list';
import { usePlanStatus } from './use-plan-status';

export function PaywallIntro({ firstLine, secondLine }: { firstLine: string; secondLine: string }): ReactNode {
  return (
    <>
      <Row>
        <Badge tone="primary" label={usePlanStatus()} />
      </Row>
      <Text role="heading" variant="display" style={styles.heading}>
        {firstLine}
        {'\n'}
        <Text variant="display" color="accent">
          {secondLine}
        </Text>
      </Text>
      <BenefitList />
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: SPACING.tight } });

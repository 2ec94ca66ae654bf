import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row, SPACING, Text } from '../../ui';
import { BenefitList, CompactBenefitList } from './benefit-list';
import { usePlanStatus } from './use-plan-status';

type PaywallIntroProps = { firstLine: string; secondLine: string; isCompact?: boolean };

export function PaywallIntro({ firstLine, secondLine, isCompact = false }: PaywallIntroProps): ReactNode {
  const variant = isCompact ? 'subtitle' : 'display';
  return (
    <>
      <Row>
        <Badge tone="primary" label={usePlanStatus()} />
      </Row>
      <Text role="heading" variant={variant} style={styles.heading}>
        {firstLine}
        {isCompact ? ' ' : '\n'}
        <Text variant={variant} color="accent">
          {secondLine}
        </Text>
      </Text>
      {isCompact ? <CompactBenefitList /> : <BenefitList />}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: SPACING.tight } });
